import { randomUUID } from 'node:crypto';
import {
  closesAfterOpening,
  defaultFirstPaymentMonth,
  defaultPaymentMonths,
  messages,
  periodState,
  toKurus,
  type Page,
  type Period,
  type PeriodWithCounts,
  type RouteBody,
} from '@scholarship/domain';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { sumCounts } from '../applications/counts';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { applications, statusCounts } from '../db/schema/applications';
import { periods } from '../db/schema/foundations';
import { assertOwnFoundation } from '../http/access';
import type { Actor } from '../http/handler';
import { offsetOf, offsetPage, type PageQuery } from '../http/paging';
import { invalid, Refusal } from '../http/refusal';
import { assertAsSeen } from '../http/seen';
import { notify, noticeAbout } from '../notices/notify';
import { announceOpenings } from '../notices/scheduled';
import { findPeriod } from './load';
import { toPeriod, type StoredPeriod } from './view';

export async function listPeriods(
  ctx: Context,
  foundationId: string,
  query: PageQuery,
): Promise<Page<PeriodWithCounts>> {
  const rows = await ctx.db
    .select()
    .from(periods)
    .where(eq(periods.foundationId, foundationId))
    .orderBy(desc(periods.closesAt), periods.id)
    .limit(query.limit + 1)
    .offset(offsetOf(query));
  const ids = rows.map((row) => row.id);
  const counts = await ctx.db.select().from(statusCounts).where(inArray(statusCounts.periodId, ids));
  return offsetPage(
    rows.map((row) => ({ ...toPeriod(row), counts: sumCounts(counts.filter(({ periodId }) => periodId === row.id)) })),
    query,
  );
}

export const createPeriod = (
  ctx: Context,
  foundationId: string,
  { monthlyAmount, ...input }: RouteBody<'createPeriod'>,
): Promise<Period> =>
  ctx.db.transaction(async (tx) => {
    const period: StoredPeriod = {
      id: randomUUID(),
      foundationId,
      monthlyKurus: toKurus(monthlyAmount),
      firstPaymentMonth: defaultFirstPaymentMonth(input.closesAt),
      paymentMonths: defaultPaymentMonths,
      hints: {},
      openingAnnounced: false,
      ...input,
    };
    await tx.insert(periods).values(period);
    await announceOpenings(ctx, tx, period.id);
    return toPeriod(period);
  });

async function lockOwnPeriod(tx: Tx, actor: Actor, id: string): Promise<StoredPeriod> {
  const period = await findPeriod(tx, id, 'update');
  assertOwnFoundation(actor, period.foundationId);
  return period;
}

async function assertUnused(tx: Tx, periodId: string): Promise<void> {
  const [used] = await tx
    .select({ id: applications.id })
    .from(applications)
    .where(eq(applications.periodId, periodId))
    .limit(1);
  if (!used) return;
  throw new Refusal(409, 'period_in_use', {
    tr: 'Öğrenciler bu döneme başvurmaya başladı; dönem silinemez ve türü değiştirilemez.',
    en: 'Students have started applying, so this period cannot be deleted or change its type.',
  });
}

async function announceNewDeadline(ctx: Context, tx: Tx, { id, title, closesAt }: StoredPeriod): Promise<void> {
  const drafts = await tx
    .select({ id: applications.id, studentId: applications.studentId, foundationId: applications.foundationId })
    .from(applications)
    .where(and(eq(applications.periodId, id), eq(applications.status, 'draft')))
    .for('key share');
  await notify(
    ctx,
    tx,
    drafts.map((draft) => noticeAbout(draft, { kind: 'deadline_moved', periodTitle: title, closesAt })),
  );
}

export const updatePeriod = (
  ctx: Context,
  actor: Actor,
  id: string,
  { monthlyAmount, seen, ...edit }: RouteBody<'updatePeriod'>,
): Promise<Period> =>
  ctx.db.transaction(async (tx) => {
    const before = await lockOwnPeriod(tx, actor, id);
    assertAsSeen(seen, toPeriod(before));
    const after = { ...before, ...edit };
    if (!closesAfterOpening(after)) throw invalid([{ field: 'closesAt', text: messages.closesBeforeOpens }]);
    if (after.type !== before.type) await assertUnused(tx, id);
    if (monthlyAmount !== undefined) after.monthlyKurus = toKurus(monthlyAmount);
    if (periodState(after, ctx.now()) === 'upcoming') after.openingAnnounced = false;
    await tx.update(periods).set(after).where(eq(periods.id, id));
    if (after.closesAt !== before.closesAt) await announceNewDeadline(ctx, tx, after);
    await announceOpenings(ctx, tx, id);
    return toPeriod(after);
  });

export const deletePeriod = (ctx: Context, actor: Actor, id: string): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    await lockOwnPeriod(tx, actor, id);
    await assertUnused(tx, id);
    await tx.delete(periods).where(eq(periods.id, id));
  });
