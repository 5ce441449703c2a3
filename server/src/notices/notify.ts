import type { NoticeContent, NoticeKind, NotificationSettings } from '@scholarship/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { chunked } from '../applications/chunked';
import type { Context } from '../context';
import type { Tx } from '../db/database';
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
    .where(and(inArray(users.id, userIds), isNull(users.deletedAt)));
  const readers = new Map(found.map((user) => [user.id, user]));
  const wanted = chunk.filter(({ userId, content }) => {
    const [reader, setting] = [readers.get(userId), switches[content.kind]];
    return reader && (!setting || reader.settings[setting]);
  });
  if (!wanted.length) return;

  const createdAt = ctx.now();
  const stored = await tx
    .insert(notices)
    .values(wanted.map((notice) => ({ ...notice, createdAt })))
    .onConflictDoNothing()
    .returning();
  const mails = stored.flatMap(({ userId, content }) => {
    const reader = readers.get(userId);
    if (!reader?.email || !reader.settings.mail) return [];
    return {
      to: reader.email,
      userId,
      ...noticeMail(content.kind, `${ctx.config.publicUrl}/app/notices`, reader.language),
    };
  });
  if (mails.length) await queueMail(ctx, tx, mails);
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
