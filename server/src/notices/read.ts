import type { Language, Notice, NoticePage } from '@scholarship/domain';
import { and, desc, eq, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { applications } from '../db/schema/applications';
import { foundations } from '../db/schema/foundations';
import { notices } from '../db/schema/notices';
import { offsetOf, pageOf, type PageQuery } from '../http/paging';
import { noticeBody, noticeTitles } from './wording';

export interface AddressedNotice {
  userId: string;
  position: number;
  notice: Notice;
}

/** Newest first, in the given language or else each reader's own. */
async function selectNotices(
  ctx: Context,
  where: SQL | undefined,
  limit: number,
  language?: Language,
): Promise<AddressedNotice[]> {
  const rows = await ctx.db
    .select({ row: notices, from: foundations.name, periodId: applications.periodId, own: users.language })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .innerJoin(foundations, eq(foundations.id, notices.foundationId))
    .leftJoin(applications, eq(applications.id, notices.applicationId))
    .where(where)
    .orderBy(desc(notices.position))
    .limit(limit);
  return rows.map(({ row, from, periodId, own }) => ({
    userId: row.userId,
    position: row.position,
    notice: {
      id: row.id,
      kind: row.content.kind,
      status: row.content.kind === 'status' ? row.content.status : null,
      foundationId: row.foundationId,
      applicationId: row.applicationId,
      periodId,
      title: noticeTitles[row.content.kind][language ?? own],
      body: `${from}\n${noticeBody(row.content, language ?? own)}`,
      createdAt: row.createdAt.toISOString(),
      readAt: row.readAt?.toISOString() ?? null,
    },
  }));
}

/** Oldest first, for delivery. */
export const loadNotices = async (ctx: Context, ids: string[]): Promise<AddressedNotice[]> =>
  (await selectNotices(ctx, inArray(notices.id, ids), ids.length)).reverse();

const unreadOf = (userId: string): SQL | undefined => and(eq(notices.userId, userId), isNull(notices.readAt));

export async function listNotices(
  ctx: Context,
  userId: string,
  query: PageQuery,
  language: Language,
): Promise<NoticePage> {
  const older = query.cursor ? lt(notices.position, offsetOf(query)) : undefined;
  const [rows, unread] = await Promise.all([
    selectNotices(ctx, and(eq(notices.userId, userId), older), query.limit + 1, language),
    ctx.db.$count(notices, unreadOf(userId)),
  ]);
  const { items, nextCursor } = pageOf(rows, query.limit, (last) => String(last.position));
  return { items: items.map((item) => item.notice), nextCursor, unread };
}

export async function markRead(ctx: Context, userId: string, ids: string[] | undefined): Promise<void> {
  await ctx.db
    .update(notices)
    .set({ readAt: ctx.now() })
    .where(and(unreadOf(userId), ids && inArray(notices.id, ids)));
}
