import { endOf, istanbulDay, placeAndRoom, type Attendance, type Interview, type RouteBody } from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import { addEvents } from '../applications/events';
import { lockApplication } from '../applications/load';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { StoredApplication } from '../db/schema/applications';
import { interviews } from '../db/schema/interviews';
import type { Actor } from '../http/handler';
import { noticeAbout, notify } from '../notices/notify';
import { refusals } from './refusals';
import { toInterview, type StoredInterview } from './view';

/** The interview may be a cancelled one. */
export async function lockInterview(
  tx: Tx,
  actor: Actor,
  id: string,
): Promise<{ application: StoredApplication; interview: StoredInterview }> {
  const application = await lockApplication(tx, actor, id);
  const [interview] = await tx.select().from(interviews).where(eq(interviews.applicationId, application.id));
  if (!interview) throw refusals.none();
  return { application, interview };
}

async function change(tx: Tx, interview: StoredInterview, values: Partial<StoredInterview>): Promise<Interview> {
  await tx.update(interviews).set(values).where(eq(interviews.applicationId, interview.applicationId));
  return toInterview({ ...interview, ...values });
}

export const cancelInterview = (ctx: Context, actor: Actor, id: string): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const { application, interview } = await lockInterview(tx, actor, id);
    if (interview.cancelled) return;
    if (application.status !== 'interview') throw refusals.closed(application);
    await change(tx, interview, { cancelled: true, sequence: interview.sequence + 1, reply: null, replyReason: '' });
    const startsAt = interview.startsAt.toISOString();
    await addEvents(ctx, tx, actor, [
      {
        applicationId: application.id,
        kind: 'interview_cancelled',
        detail: { startsAt, place: placeAndRoom(interview) },
      },
    ]);
    await notify(ctx, tx, [noticeAbout(application, { kind: 'interview_cancelled', startsAt })]);
  });

export const replyToInterview = (
  ctx: Context,
  actor: Actor,
  id: string,
  { reply, reason, sequence }: RouteBody<'replyToInterview'>,
): Promise<Interview> =>
  ctx.db.transaction(async (tx) => {
    const { application, interview } = await lockInterview(tx, actor, id);
    if (application.status !== 'interview') throw refusals.closed(application);
    if (interview.cancelled || (sequence ?? interview.sequence) !== interview.sequence) throw refusals.changed();
    if (endOf(interview) <= ctx.now().getTime()) throw refusals.over();
    return change(tx, interview, { reply, replyReason: reply === 'declined' ? reason : '' });
  });

export const markAttendance = (
  ctx: Context,
  actor: Actor,
  id: string,
  attendance: Attendance | null,
): Promise<Interview> =>
  ctx.db.transaction(async (tx) => {
    const { interview } = await lockInterview(tx, actor, id);
    if (interview.cancelled) throw refusals.none();
    if (istanbulDay(interview.startsAt) > istanbulDay(ctx.now())) throw refusals.notYet();
    return change(tx, interview, { attendance });
  });
