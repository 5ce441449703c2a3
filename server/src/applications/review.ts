import {
  canMove,
  pathTo,
  type Application,
  type BulkResult,
  type Language,
  type RouteBody,
  type Status,
} from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { applications, type StoredApplication } from '../db/schema/applications';
import type { Actor } from '../http/handler';
import type { Refusal } from '../http/refusal';
import { assertAsSeen } from '../http/seen';
import { notify, noticeAbout } from '../notices/notify';
import { lockApplication, lockApplications } from './load';
import { moveAndNotify, moveOne } from './moves';
import { illegalMove, interviewNeedsDate, statusChanged, unknownApplication } from './refusals';
import { toApplication } from './view';

const withNote = (note: string | undefined): Partial<StoredApplication> => (note ? { staffNote: note } : {});

export const changeStatus = (
  ctx: Context,
  actor: Actor,
  id: string,
  { from, to, note }: RouteBody<'changeStatus'>,
): Promise<Application> =>
  ctx.db.transaction(async (tx) => {
    const row = await lockApplication(tx, actor, id);
    if (row.status !== from) throw statusChanged(row.status);
    if (!canMove(from, to, 'staff')) throw illegalMove(from, to);
    if (to === 'interview') throw interviewNeedsDate();
    return toApplication(await moveOne(ctx, tx, actor, row, to, withNote(note)));
  });

function bulkRefusal(row: StoredApplication | undefined, from: Status, to: Status): Refusal | null {
  if (!row) return unknownApplication();
  if (row.status !== from) return statusChanged(row.status);
  return pathTo(from, to, 'staff') ? null : illegalMove(from, to);
}

export async function changeStatuses(
  ctx: Context,
  actor: Actor,
  { items, to, note }: RouteBody<'changeStatuses'>,
  language: Language,
): Promise<BulkResult[]> {
  if (to === 'interview') throw interviewNeedsDate();
  const seenAs = new Map(items.map(({ id, from }) => [id, from]));
  return ctx.db.transaction(async (tx) => {
    const rows = new Map((await lockApplications(tx, actor, [...seenAs.keys()])).map((row) => [row.id, row]));
    const results = [...seenAs].map(([id, from]): BulkResult => {
      const refusal = bulkRefusal(rows.get(id), from, to);
      if (!refusal) return { id, ok: true };
      rows.delete(id);
      return { id, ok: false, code: refusal.code, message: refusal.text[language] };
    });
    await moveAndNotify(ctx, tx, actor, [...rows.values()], to, withNote(note));
    return results;
  });
}

export const updateNotes = (
  ctx: Context,
  actor: Actor,
  id: string,
  notes: RouteBody<'updateNotes'>,
): Promise<Application> =>
  ctx.db.transaction(async (tx) => {
    const row = await lockApplication(tx, actor, id);
    assertAsSeen(notes.seen, { staffNote: row.staffNote ?? '', internalNote: row.internalNote });
    const staffNote = notes.staffNote === undefined ? row.staffNote : notes.staffNote || null;
    const changed = staffNote !== row.staffNote;
    // The student sees `updatedAt`, so an internal note must not touch it.
    const change = {
      staffNote,
      internalNote: notes.internalNote ?? row.internalNote,
      updatedAt: changed ? ctx.now() : row.updatedAt,
    };
    await tx.update(applications).set(change).where(eq(applications.id, id));
    if (changed && staffNote) await notify(ctx, tx, [noticeAbout(row, { kind: 'note' })]);
    return toApplication({ ...row, ...change });
  });
