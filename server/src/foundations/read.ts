import {
  fromKurus,
  istanbulDay,
  limits,
  periodState,
  type DirectoryEntry,
  type Foundation,
  type FoundationPage,
  type Page,
} from '@scholarship/domain';
import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { announcements, follows, foundations, periods } from '../db/schema/foundations';
import { offsetOf, offsetPage, type PageQuery } from '../http/paging';
import { findFoundation } from './load';
import { logoUrlOf, summaryColumns, toAnnouncement, toFoundation, toPeriod, type StoredFoundation } from './view';

const byName = [sql`${foundations.nameKey} collate "C"`, foundations.id];

/** Tells, for each of these foundations, whether it has a period open today. */
async function openAmong(ctx: Context, ids: string[]): Promise<Set<string>> {
  const now = ctx.now();
  const current = await ctx.db
    .select({ foundationId: periods.foundationId, opensAt: periods.opensAt, closesAt: periods.closesAt })
    .from(periods)
    .where(and(inArray(periods.foundationId, ids), gte(periods.closesAt, istanbulDay(now))));
  return new Set(current.filter((period) => periodState(period, now) === 'open').map((period) => period.foundationId));
}

export const describeFoundation = async (ctx: Context, row: StoredFoundation, origin: string): Promise<Foundation> =>
  toFoundation(row, (await openAmong(ctx, [row.id])).has(row.id), origin);

export async function listFoundations(ctx: Context, query: PageQuery, origin: string): Promise<Page<Foundation>> {
  const rows = await ctx.db
    .select()
    .from(foundations)
    .orderBy(...byName)
    .limit(query.limit + 1)
    .offset(offsetOf(query));
  const open = await openAmong(
    ctx,
    rows.map((row) => row.id),
  );
  return offsetPage(
    rows.map((row) => toFoundation(row, open.has(row.id), origin)),
    query,
  );
}

/** Every foundation in one slim reply, so that the phone can search and filter offline. */
export async function readDirectory(ctx: Context, userId: string, origin: string): Promise<Page<DirectoryEntry>> {
  const { id, foundationId, type, opensAt, closesAt, monthlyKurus } = periods;
  const [rows, current] = await Promise.all([
    ctx.db
      .select({ ...summaryColumns, follower: follows.userId })
      .from(foundations)
      .leftJoin(follows, and(eq(follows.foundationId, foundations.id), eq(follows.userId, userId)))
      .orderBy(...byName),
    ctx.db
      .select({ id, foundationId, type, opensAt, closesAt, monthlyKurus })
      .from(periods)
      .where(gte(closesAt, istanbulDay(ctx.now())))
      .orderBy(closesAt),
  ]);
  const entries = new Map<string, DirectoryEntry>(
    rows.map((row) => [
      row.id,
      { id: row.id, name: row.name, logoUrl: logoUrlOf(row, origin), following: row.follower !== null, periods: [] },
    ]),
  );
  for (const { foundationId: owner, monthlyKurus: kurus, ...period } of current) {
    entries.get(owner)?.periods.push({ ...period, monthlyAmount: fromKurus(kurus) });
  }
  return { items: [...entries.values()], nextCursor: null };
}

export async function readFoundationPage(
  ctx: Context,
  userId: string,
  id: string,
  origin: string,
): Promise<FoundationPage> {
  const [foundation, periodRows, announcementRows, followed] = await Promise.all([
    findFoundation(ctx.db, id),
    ctx.db
      .select()
      .from(periods)
      .where(eq(periods.foundationId, id))
      .orderBy(desc(periods.closesAt), periods.id)
      .limit(limits.pageRows),
    ctx.db
      .select()
      .from(announcements)
      .where(eq(announcements.foundationId, id))
      .orderBy(desc(announcements.publishedAt))
      .limit(limits.pageRows),
    ctx.db.$count(follows, and(eq(follows.userId, userId), eq(follows.foundationId, id))),
  ]);
  const isOpen = periodRows.some((period) => periodState(period, ctx.now()) === 'open');
  return {
    ...toFoundation(foundation, isOpen, origin),
    periods: periodRows.map(toPeriod),
    announcements: announcementRows.map(toAnnouncement),
    following: followed > 0,
  };
}
