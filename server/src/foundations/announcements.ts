import { randomUUID } from 'node:crypto';
import type { Announcement, RouteBody } from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { announcements } from '../db/schema/foundations';
import { assertOwnFoundation } from '../http/access';
import type { Actor } from '../http/handler';
import { found } from '../http/refusal';
import { notifyFollowers } from '../notices/notify';
import { toAnnouncement } from './view';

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

async function findOwn(ctx: Context, actor: Actor, id: string): Promise<Announcement> {
  const [row] = await ctx.db.select().from(announcements).where(eq(announcements.id, id));
  const announcement = toAnnouncement(found(row));
  assertOwnFoundation(actor, announcement.foundationId);
  return announcement;
}

export async function updateAnnouncement(
  ctx: Context,
  actor: Actor,
  id: string,
  edit: RouteBody<'updateAnnouncement'>,
): Promise<Announcement> {
  const before = await findOwn(ctx, actor, id);
  if (Object.keys(edit).length) await ctx.db.update(announcements).set(edit).where(eq(announcements.id, id));
  return { ...before, ...edit };
}

export async function deleteAnnouncement(ctx: Context, actor: Actor, id: string): Promise<void> {
  await findOwn(ctx, actor, id);
  await ctx.db.delete(announcements).where(eq(announcements.id, id));
}
