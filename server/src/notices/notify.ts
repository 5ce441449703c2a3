import type { NoticeContent, NoticeKind, NotificationSettings } from '@scholarship/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { chunked } from '../applications/chunked';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { insertMany } from '../db/insertMany';
import { users } from '../db/schema/accounts';
import { follows } from '../db/schema/foundations';
import { notices } from '../db/schema/notices';
import { queueMail } from '../mail/queue';
import { noticeMail } from './wording';

export interface NewNotice {
  userId: string;
  foundationId: string;
  applicationId?: string;
  content: NoticeContent;
  onceKey?: string;
}

export const noticeAbout = (
  application: { id: string; studentId: string; foundationId: string },
  content: NoticeContent,
  onceKey?: string,
): NewNotice => ({
  userId: application.studentId,
  foundationId: application.foundationId,
  applicationId: application.id,
  content,
  onceKey,
});

/** The kinds that a student can switch off. News about a submitted application always reaches the inbox. */
const switches: Partial<Record<NoticeKind, keyof NotificationSettings>> = {
  period_opened: 'foundationNews',
  announcement: 'foundationNews',
  deadline_near: 'deadlines',
};

async function notifyChunk(ctx: Context, tx: Tx, chunk: NewNotice[]): Promise<void> {
  const userIds = chunk.map((notice) => notice.userId);
  const found = await tx
    .select({ id: users.id, email: users.email, language: users.language, settings: users.notifications })
    .from(users)
    .where(and(sql`${users.id} = any (${sql.param(userIds)}::uuid[])`, isNull(users.deletedAt)));
  const readers = new Map(found.map((user) => [user.id, user]));
  const wanted = chunk.filter(({ userId, content }) => {
    const [reader, setting] = [readers.get(userId), switches[content.kind]];
    return reader && (!setting || reader.settings[setting]);
  });
  if (!wanted.length) return;

  const createdAt = ctx.now();
  const insert = insertMany(
    notices,
    wanted.map((notice) => ({ ...notice, createdAt })),
  );
  const { rows: stored } = await tx.execute<{ id: string; userId: string; kind: NoticeKind }>(
    sql`${insert} on conflict do nothing returning id, user_id as "userId", content ->> 'kind' as kind`,
  );
  const mails = stored.flatMap(({ userId, kind }) => {
    const reader = readers.get(userId);
    if (!reader?.email || !reader.settings.mail) return [];
    return {
      to: reader.email,
      userId,
      ...noticeMail(kind, `${ctx.config.publicUrl}/app/notices`, reader.language),
    };
  });
  await queueMail(ctx, tx, mails);
  await ctx.bus.publish(tx, { type: 'notices', items: stored.map((notice) => [notice.userId, notice.id]) });
}

/** Stores notices, queues their mail and tells the open sockets, all in the transaction of the change itself. */
export async function notify(ctx: Context, tx: Tx, list: NewNotice[]): Promise<void> {
  for (const chunk of chunked(list)) await notifyChunk(ctx, tx, chunk);
}

export async function notifyFollowers(
  ctx: Context,
  tx: Tx,
  foundationId: string,
  content: NoticeContent,
): Promise<void> {
  const followers = await tx
    .select({ userId: follows.userId })
    .from(follows)
    .where(eq(follows.foundationId, foundationId));
  await notify(
    ctx,
    tx,
    followers.map(({ userId }) => ({ userId, foundationId, content })),
  );
}
