import {
  clashes,
  endOf,
  epochMs,
  freeSlots,
  type Booking,
  type InterviewPreview,
  type RouteBody,
} from '@scholarship/domain';
import { lockApplications } from '../applications/load';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { StoredApplication } from '../db/schema/applications';
import type { Actor } from '../http/handler';
import { forbidden } from '../http/refusal';
import { takenSlots } from './agenda';
import { book, lockAgenda, requireInvitable } from './book';
import { refusals } from './refusals';

async function lockInOrder(tx: Tx, actor: Actor, ids: string[]): Promise<StoredApplication[]> {
  const found = new Map((await lockApplications(tx, actor, ids)).map((row) => [row.id, row]));
  return ids.map((id) => {
    const application = found.get(id);
    if (!application) throw forbidden();
    return application;
  });
}

/** The first wanted slot that clashes with another. Clashes among the taken ones were staff's own choice. */
export function firstClash(wanted: Booking[], taken: Booking[]): Booking | undefined {
  const timeline = [...wanted, ...taken]
    .map((booking, index) => ({
      booking,
      isNew: index < wanted.length,
      start: epochMs(booking.startsAt),
      end: endOf(booking),
    }))
    .sort((a, b) => a.start - b.start);
  let running: typeof timeline = [];
  for (const next of timeline) {
    running = running.filter(({ end }) => end > next.start);
    const other = running.find(({ booking, isNew }) => (isNew || next.isNew) && clashes(booking, next.booking));
    if (other) return (next.isNew ? next : other).booking;
    running.push(next);
  }
  return undefined;
}

export const previewInterviews = (
  ctx: Context,
  actor: Actor,
  { applicationIds, plan, from }: RouteBody<'previewInterviews'>,
): Promise<InterviewPreview> =>
  ctx.db.transaction(async (tx) => {
    const chosen = await lockInOrder(tx, actor, [...new Set(applicationIds)]);
    const applicants = chosen.filter(({ status }) => !from || from.includes(status));
    const ids = applicants.map(({ id }) => id);
    requireInvitable(applicants);
    const slots = freeSlots(plan, await takenSlots(ctx, tx, actor, ids), ctx.now(), ids.length);
    return {
      assignments: applicants.flatMap(({ id, summary }, index) => {
        const slot = slots[index];
        return slot ? [{ ...slot, applicationId: id, fullName: summary?.fullName ?? '' }] : [];
      }),
      missing: ids.length - slots.length,
    };
  });

export async function inviteMany(
  ctx: Context,
  actor: Actor,
  { assignments, from, ...shared }: RouteBody<'inviteMany'>,
): Promise<{ invited: number }> {
  const listed = new Set<string>();
  for (const [index, { applicationId, startsAt }] of assignments.entries()) {
    if (listed.has(applicationId)) throw refusals.listedTwice(`assignments.${index}.applicationId`);
    if (startsAt <= ctx.now()) throw refusals.inThePast(`assignments.${index}.startsAt`);
    listed.add(applicationId);
  }
  const wanted = assignments.map(({ startsAt, room }) => ({ ...shared, startsAt, room }));

  await ctx.db.transaction(async (tx) => {
    await lockAgenda(tx, actor);
    const applicants = await lockInOrder(tx, actor, [...listed]);
    const movedOn = applicants.find(({ status }) => from && !from.includes(status));
    if (movedOn) throw refusals.movedOn(movedOn);
    const clash = firstClash(wanted, await takenSlots(ctx, tx, actor, [...listed]));
    if (clash) throw refusals.slotTaken(clash.startsAt);
    await book(
      ctx,
      tx,
      actor,
      applicants.map((application, index) => ({ application, details: wanted[index]! })),
    );
  });
  return { invited: assignments.length };
}
