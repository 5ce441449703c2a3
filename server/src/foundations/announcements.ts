import { randomUUID } from 'node:crypto';
import type { Announcement, Page, RouteBody } from '@scholarship/domain';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { announcements } from '../db/schema/foundations';
import { assertOwnFoundation } from '../http/access';
import type { Actor } from '../http/handler';
import { offsetOf, offsetPage, type PageQuery } from '../http/paging';
import { found } from '../http/refusal';
import { assertAsSeen } from '../http/seen';
import { notifyFollowers } from '../notices/notify';
import { toAnnouncement } from './view';

export async function listAnnouncements(
  ctx: Context,
  foundationId: string,
  query: PageQuery,
): Promise<Page<Announcement>> {
  const rows = await ctx.db
    .select()
    .from(announcements)
    .where(eq(announcements.foundationId, foundationId))
    .orderBy(desc(announcements.publishedAt), announcements.id)
    .limit(query.limit + 1)
    .offset(offsetOf(query));
  return offsetPage(rows.map(toAnnouncement), query);
}

export const createAnnouncement = (
  ctx: Context,
  foundationId: string,
  input: RouteBody<'createAnnouncement'>,
): Promise<Announcement> =>
  ctx.db.transaction(async (tx) => {
    const row = { id: randomUUID(), foundationId, ...input, publishedAt: ctx.now() };
    await tx.insert(announcements).values(row);
    await notifyFollowers(ctx, tx, foundationId, { kind: 'announcement', title: row.title });
    return toAnnouncement(row);
  });

async function lockOwn(tx: Tx, actor: Actor, id: string): Promise<Announcement> {
  const [row] = await tx.select().from(announcements).where(eq(announcements.id, id)).for('update');
  const announcement = toAnnouncement(found(row));
  assertOwnFoundation(actor, announcement.foundationId);
  return announcement;
}

export const updateAnnouncement = (
  ctx: Context,
  actor: Actor,
  id: string,
  { seen, ...edit }: RouteBody<'updateAnnouncement'>,
): Promise<Announcement> =>
  ctx.db.transaction(async (tx) => {
    const before = await lockOwn(tx, actor, id);
    assertAsSeen(seen, before);
    if (Object.keys(edit).length) await tx.update(announcements).set(edit).where(eq(announcements.id, id));
    return { ...before, ...edit };
  });

export const deleteAnnouncement = (ctx: Context, actor: Actor, id: string): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    await lockOwn(tx, actor, id);
    await tx.delete(announcements).where(eq(announcements.id, id));
  });
