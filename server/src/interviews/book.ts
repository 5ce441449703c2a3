import { awaitsDecision, placeAndRoom, type Interview, type NoticeContent, type RouteBody } from '@scholarship/domain';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { chunked } from '../applications/chunked';
import { addEvents } from '../applications/events';
import { lockApplication } from '../applications/load';
import { moveApplications } from '../applications/moves';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { StoredApplication } from '../db/schema/applications';
import { interviews } from '../db/schema/interviews';
import type { Actor } from '../http/handler';
import { assertAsSeen } from '../http/seen';
import { noticeAbout, notify } from '../notices/notify';
import { refusals } from './refusals';
import { toInterview, type StoredInterview } from './view';

type Details = Omit<RouteBody<'setInterview'>, 'seen'>;

interface Invitation {
  application: StoredApplication;
  details: Details;
}

interface Outcome {
  application: StoredApplication;
  row: StoredInterview;
  /** Absent when nothing changed, so that a repeated request tells the student nothing twice. */
  news?: Extract<NoticeContent, { place: string }>;
  onTimeline?: boolean;
}

const whereFields = ['place', 'room', 'address', 'meetingUrl'] as const;
const otherFields = ['durationMinutes', 'bring', 'notes'] as const;

const takeNewRow = Object.fromEntries(
  Object.entries(getTableColumns(interviews)).map(([key, column]) => [
    key,
    sql`excluded.${sql.identifier(column.name)}`,
  ]),
);

function outcomeOf({ application, details }: Invitation, old: StoredInterview | undefined, now: Date): Outcome {
  const fresh: StoredInterview = {
    ...details,
    applicationId: application.id,
    foundationId: application.foundationId,
    reply: null,
    replyReason: '',
    attendance: null,
    sequence: old ? old.sequence + 1 : 0,
    previousStartsAt: null,
    previousPlace: null,
    cancelled: false,
    updatedAt: now,
  };
  const current = { startsAt: details.startsAt.toISOString(), place: placeAndRoom(details) };
  if (!old || old.cancelled)
    return { application, row: fresh, news: { kind: 'interview_set', ...current }, onTimeline: true };

  const differs = (field: keyof Details): boolean => old[field].valueOf() !== details[field].valueOf();
  if (differs('startsAt') || whereFields.some(differs)) {
    const previousPlace = placeAndRoom(old);
    return {
      application,
      row: { ...fresh, previousStartsAt: old.startsAt, previousPlace },
      news: { kind: 'interview_moved', ...current, previousStartsAt: old.startsAt.toISOString(), previousPlace },
      onTimeline: true,
    };
  }
  if (!otherFields.some(differs)) return { application, row: old };
  // The time and place stand, so the student's reply does too.
  return {
    application,
    row: { ...old, ...details, sequence: fresh.sequence, updatedAt: now },
    news: { kind: 'interview_set', ...current },
  };
}

export function requireInvitable(applications: StoredApplication[]): void {
  const closed = applications.find(({ status }) => !awaitsDecision(status));
  if (closed) throw refusals.closed(closed);
}

/** Held until the transaction ends, and taken before any application's lock. */
export async function lockAgenda(tx: Tx, actor: Actor): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`agenda:${actor.foundationId}`}, 0))`);
}

/** Invites or moves locked applications, with their status moves, events and one notice each. */
export async function book(ctx: Context, tx: Tx, actor: Actor, invitations: Invitation[]): Promise<StoredInterview[]> {
  const applications = invitations.map(({ application }) => application);
  requireInvitable(applications);
  const held = await tx
    .select()
    .from(interviews)
    .where(
      inArray(
        interviews.applicationId,
        applications.map(({ id }) => id),
      ),
    );
  const heldById = new Map(held.map((row) => [row.applicationId, row]));
  const outcomes = invitations.map((invitation) =>
    outcomeOf(invitation, heldById.get(invitation.application.id), ctx.now()),
  );
  const changes = outcomes.flatMap(({ news, ...outcome }) => (news ? [{ ...outcome, news }] : []));

  await moveApplications(
    ctx,
    tx,
    actor,
    applications.filter(({ status }) => status !== 'interview'),
    'interview',
  );
  for (const rows of chunked(changes.map(({ row }) => row))) {
    await tx.insert(interviews).values(rows).onConflictDoUpdate({ target: interviews.applicationId, set: takeNewRow });
  }
  await addEvents(
    ctx,
    tx,
    actor,
    changes
      .filter(({ onTimeline }) => onTimeline)
      .map(({ application, news: { kind, ...detail } }) => ({
        applicationId: application.id,
        kind: kind === 'interview_moved' ? kind : 'interview_set',
        detail,
      })),
  );
  await notify(
    ctx,
    tx,
    changes.map(({ application, news }) => noticeAbout(application, news)),
  );
  return outcomes.map(({ row }) => row);
}

export const setInterview = (
  ctx: Context,
  actor: Actor,
  id: string,
  { seen, ...details }: RouteBody<'setInterview'>,
): Promise<Interview> =>
  ctx.db.transaction(async (tx) => {
    await lockAgenda(tx, actor);
    const application = await lockApplication(tx, actor, id);
    if (details.startsAt <= ctx.now()) throw refusals.inThePast('startsAt');
    const [held] = await tx.select().from(interviews).where(eq(interviews.applicationId, application.id));
    assertAsSeen(seen, { sequence: held && !held.cancelled ? held.sequence : null });
    const [row] = await book(ctx, tx, actor, [{ application, details }]);
    return toInterview(row!);
  });
