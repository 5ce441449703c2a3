import {
  addDays,
  dayMs,
  istanbulInstant,
  type AgendaEntry,
  type AgendaOverview,
  type Booking,
  type Page,
  type RouteQuery,
  type SubmittedStatus,
} from '@scholarship/domain';
import { and, count, desc, eq, gte, isNotNull, lt, not, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { users } from '../db/schema/accounts';
import { applications, events } from '../db/schema/applications';
import { interviews } from '../db/schema/interviews';
import { foundationOf } from '../http/access';
import type { Actor } from '../http/handler';
import { offsetOf, offsetPage } from '../http/paging';
import { toInterview, toVenue } from './view';

const itsApplication = eq(applications.id, interviews.applicationId);
const ofFoundation = (actor: Actor): SQL => eq(interviews.foundationId, foundationOf(actor));

/** A decision frees a coming slot for good, while an interview that was held before it stays on record. */
const stands = and(
  not(interviews.cancelled),
  or(
    eq(applications.status, 'interview'),
    isNotNull(interviews.attendance),
    sql`exists (select from ${events}
        where ${events.applicationId} = ${applications.id} and ${events.kind} = 'status' and ${events.at} >= ${interviews.startsAt})`,
  ),
);

const onAgenda = (actor: Actor): SQL | undefined => and(ofFoundation(actor), stands);

export async function isOnAgenda(tx: Tx, applicationId: string): Promise<boolean> {
  const found = await tx
    .select({ id: applications.id })
    .from(interviews)
    .innerJoin(applications, itsApplication)
    .where(and(eq(applications.id, applicationId), stands));
  return found.length > 0;
}

/** What still occupies a room, leaving out the interviews that are about to be replaced. */
export const takenSlots = (ctx: Context, tx: Tx, actor: Actor, replacedIds: string[]): Promise<Booking[]> =>
  tx
    .select({ startsAt: interviews.startsAt, durationMinutes: interviews.durationMinutes, room: interviews.room })
    .from(interviews)
    .innerJoin(applications, itsApplication)
    .where(
      and(
        onAgenda(actor),
        gte(interviews.startsAt, new Date(ctx.now().getTime() - dayMs)),
        notInArray(interviews.applicationId, replacedIds),
      ),
    );

export async function agendaOverview(ctx: Context, actor: Actor): Promise<AgendaOverview> {
  const day = sql<string>`to_char(${interviews.startsAt} at time zone interval '+03:00', 'YYYY-MM-DD')`;
  const days = await ctx.db
    .select({
      day,
      total: count(),
      declined: count(sql`case when ${interviews.reply} = 'declined' then 1 end`),
      unanswered: count(sql`case when ${interviews.reply} is null then 1 end`),
    })
    .from(interviews)
    .innerJoin(applications, itsApplication)
    .where(onAgenda(actor))
    .groupBy(day)
    .orderBy(day);
  const [last] = await ctx.db
    .select()
    .from(interviews)
    .where(ofFoundation(actor))
    .orderBy(desc(interviews.updatedAt))
    .limit(1);
  return { days, lastVenue: last ? toVenue(last) : null };
}

export async function listAgenda(
  ctx: Context,
  actor: Actor,
  { day, ...paging }: RouteQuery<'listAgenda'>,
): Promise<Page<AgendaEntry>> {
  const rows = await ctx.db
    .select({
      interview: interviews,
      fullName: sql<string>`${applications.summary} ->> 'fullName'`,
      reference: sql<string>`${applications.reference}`,
      phone: sql<string>`coalesce(nullif(${users.phone}, ''), ${applications.fields} -> 'answers.phone' ->> 0)`,
      status: sql<SubmittedStatus>`${applications.status}`,
    })
    .from(interviews)
    .innerJoin(applications, itsApplication)
    .innerJoin(users, eq(users.id, applications.studentId))
    .where(
      and(
        onAgenda(actor),
        gte(interviews.startsAt, istanbulInstant(day)),
        lt(interviews.startsAt, istanbulInstant(addDays(day, 1))),
      ),
    )
    .orderBy(interviews.startsAt, interviews.room, interviews.applicationId)
    .limit(paging.limit + 1)
    .offset(offsetOf(paging));
  return offsetPage(
    rows.map(({ interview, ...applicant }) => ({ ...toInterview(interview), ...applicant })),
    paging,
  );
}
