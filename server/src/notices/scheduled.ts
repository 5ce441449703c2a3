import { addDays, dayMs, istanbulDay, istanbulInstant, placeAndRoom, type NoticeContent } from '@scholarship/domain';
import { and, between, eq, gt, gte, lt, lte, notExists, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { applications } from '../db/schema/applications';
import { periods } from '../db/schema/foundations';
import { interviews } from '../db/schema/interviews';
import { notices } from '../db/schema/notices';
import { notify, noticeAbout, notifyFollowers } from './notify';

const addressee = { id: applications.id, studentId: applications.studentId, foundationId: applications.foundationId };

const notSent = (tx: Tx, onceKey: SQL): SQL =>
  notExists(
    tx
      .select({ id: notices.id })
      .from(notices)
      .where(and(eq(notices.userId, applications.studentId), eq(notices.onceKey, onceKey))),
  );

async function notifyScholars(ctx: Context, tx: Tx, foundationId: string, content: NoticeContent): Promise<void> {
  const scholars = await tx
    .selectDistinct({ userId: applications.studentId })
    .from(applications)
    .where(and(eq(applications.foundationId, foundationId), eq(applications.status, 'approved')));
  await notify(
    ctx,
    tx,
    scholars.map(({ userId }) => ({ userId, foundationId, content })),
  );
}

/**
 * Announces each newly open period: to followers or, for a renewal, to those who can renew. Setting the flag claims it
 * for one process.
 */
export async function announceOpenings(ctx: Context, tx: Tx, periodId?: string): Promise<void> {
  const today = istanbulDay(ctx.now());
  const opened = await tx
    .update(periods)
    .set({ openingAnnounced: true })
    .where(
      and(
        periodId ? eq(periods.id, periodId) : undefined,
        eq(periods.openingAnnounced, false),
        lte(periods.opensAt, today),
        gte(periods.closesAt, today),
      ),
    )
    .returning();
  for (const { foundationId, type, title, closesAt } of opened) {
    const tell = type === 'continuation' ? notifyScholars : notifyFollowers;
    await tell(ctx, tx, foundationId, { kind: 'period_opened', periodTitle: title, closesAt });
  }
}

/** Each reminder may be a day late, in case the server was down. A draft begun after it fell due gets none. */
async function remindOfDeadlines(ctx: Context, tx: Tx, daysBefore: number): Promise<void> {
  const today = istanbulDay(ctx.now());
  const closing = await tx
    .select()
    .from(periods)
    .where(between(periods.closesAt, addDays(today, daysBefore - 1), addDays(today, daysBefore)));
  for (const { id, title, closesAt } of closing) {
    const onceKey = `deadline:${id}:${closesAt}:${daysBefore}`;
    const drafts = await tx
      .select(addressee)
      .from(applications)
      .where(
        and(
          eq(applications.periodId, id),
          eq(applications.status, 'draft'),
          lt(applications.createdAt, istanbulInstant(addDays(closesAt, -daysBefore))),
          notSent(tx, sql`${onceKey}`),
        ),
      )
      .for('key share');
    await notify(
      ctx,
      tx,
      drafts.map((draft) => noticeAbout(draft, { kind: 'deadline_near', periodTitle: title, closesAt }, onceKey)),
    );
  }
}

/** An interview set less than a day ahead gets no reminder: its invitation is still fresh. */
async function remindOfInterviews(ctx: Context, tx: Tx): Promise<void> {
  const now = ctx.now();
  const onceKey = sql<string>`'interview:' || ${interviews.applicationId} || ':' || extract(epoch from ${interviews.startsAt})::bigint`;
  const due = await tx
    .select({ ...addressee, startsAt: interviews.startsAt, place: interviews.place, room: interviews.room, onceKey })
    .from(interviews)
    .innerJoin(applications, and(eq(applications.id, interviews.applicationId), eq(applications.status, 'interview')))
    .where(
      and(
        gt(interviews.startsAt, now),
        lte(interviews.startsAt, new Date(now.getTime() + dayMs)),
        sql`not ${interviews.cancelled} and ${interviews.reply} is distinct from 'declined'`,
        sql`${interviews.updatedAt} < ${interviews.startsAt} - interval '24 hours'`,
        notSent(tx, onceKey),
      ),
    );
  await notify(
    ctx,
    tx,
    due.map((row) =>
      noticeAbout(
        row,
        { kind: 'interview_reminder', startsAt: row.startsAt.toISOString(), place: placeAndRoom(row) },
        row.onceKey,
      ),
    ),
  );
}

/** Safe to run at any time and in several processes at once: each notice is stored once. */
export async function sendDueNotices(ctx: Context): Promise<void> {
  await ctx.db.transaction((tx) => announceOpenings(ctx, tx));
  for (const daysBefore of [3, 1]) await ctx.db.transaction((tx) => remindOfDeadlines(ctx, tx, daysBefore));
  await ctx.db.transaction((tx) => remindOfInterviews(ctx, tx));
}
