import { pathTo, type Status } from '@scholarship/domain';
import { inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { applications, type StoredApplication } from '../db/schema/applications';
import type { Actor } from '../http/handler';
import { notify, noticeAbout } from '../notices/notify';
import { createSchedules } from '../payments/schedule';
import { adjustCounts } from './counts';
import { insertEvents, type NewEvent } from './events';
import { illegalMove } from './refusals';

/** The one place where a status changes. The rows must be locked, and the caller sends the notice. */
export async function moveApplications(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  rows: StoredApplication[],
  to: Status,
  also: Partial<StoredApplication> = {},
): Promise<StoredApplication[]> {
  if (!rows.length) return [];
  const entries = rows.flatMap(({ id, status }): NewEvent[] => {
    const path = pathTo(status, to, actor.role === 'student' ? 'student' : 'staff');
    if (!path) throw illegalMove(status, to);
    return path.map((stop, index) => ({
      applicationId: id,
      kind: 'status',
      from: path[index - 1] ?? status,
      to: stop,
    }));
  });
  const change = { updatedAt: ctx.now(), ...also, status: to };
  const ids = rows.map((row) => row.id);
  await tx.update(applications).set(change).where(inArray(applications.id, ids));
  await insertEvents(tx, actor, change.updatedAt, entries);
  const moved = rows.map((row) => ({ ...row, ...change }));
  if (to === 'approved') await createSchedules(tx, moved);
  await adjustCounts(
    tx,
    rows.flatMap(({ periodId, status }) => [
      { periodId, status, count: -1 },
      { periodId, status: to, count: 1 },
    ]),
  );
  return moved;
}

export async function moveAndNotify(...move: Parameters<typeof moveApplications>): Promise<StoredApplication[]> {
  const [ctx, tx] = move;
  const moved = await moveApplications(...move);
  await notify(
    ctx,
    tx,
    moved.map((row) => noticeAbout(row, { kind: 'status', status: row.status })),
  );
  return moved;
}

export async function moveOne(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  row: StoredApplication,
  to: Status,
  also?: Partial<StoredApplication>,
): Promise<StoredApplication> {
  const [moved = row] = await moveAndNotify(ctx, tx, actor, [row], to, also);
  return moved;
}
