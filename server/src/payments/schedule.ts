import { fromKurus, paymentMonthsOf, toKurus, type PaymentInstallment, type RouteBody } from '@scholarship/domain';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import { findApplication, lockApplication } from '../applications/load';
import type { Context } from '../context';
import type { Db, Tx } from '../db/database';
import type { StoredApplication } from '../db/schema/applications';
import { periods } from '../db/schema/foundations';
import { payments } from '../db/schema/payments';
import type { Actor } from '../http/handler';
import { Refusal } from '../http/refusal';
import { assertAsSeen } from '../http/seen';

/** Gives each newly approved application its period's default schedule. */
export async function createSchedules(tx: Tx, approved: Pick<StoredApplication, 'id' | 'periodId'>[]): Promise<void> {
  const periodIds = [...new Set(approved.map(({ periodId }) => periodId))];
  for (const period of await tx.select().from(periods).where(inArray(periods.id, periodIds))) {
    const ids = approved.filter(({ periodId }) => periodId === period.id).map(({ id }) => id);
    await tx.execute(sql`
      insert into ${payments} (application_id, month, amount_kurus)
      select application_id, month, ${period.monthlyKurus}::int
      from unnest(${sql.param(ids)}::uuid[]) as application_id, unnest(${sql.param(paymentMonthsOf(period))}::text[]) as month`);
  }
}

export async function paymentsOf(db: Db | Tx, applicationId: string): Promise<PaymentInstallment[]> {
  const rows = await db
    .select()
    .from(payments)
    .where(eq(payments.applicationId, applicationId))
    .orderBy(payments.month);
  return rows.map(({ amountKurus, ...row }) => ({ ...row, amount: fromKurus(amountKurus) }));
}

export const readSchedule = async (ctx: Context, actor: Actor, id: string): Promise<PaymentInstallment[]> =>
  paymentsOf(ctx.db, (await findApplication(ctx.db, actor, id)).id);

/** A month that stays keeps its id. */
export const replaceSchedule = (
  ctx: Context,
  actor: Actor,
  id: string,
  { items, seen }: RouteBody<'replacePayments'>,
): Promise<PaymentInstallment[]> =>
  ctx.db.transaction(async (tx) => {
    const { id: applicationId, status } = await lockApplication(tx, actor, id);
    if (status !== 'approved') {
      throw new Refusal(409, 'not_approved', {
        tr: 'Ödeme planı yalnızca onaylanmış başvurularda düzenlenebilir.',
        en: 'The payment schedule can be edited only once the application is approved.',
      });
    }
    assertAsSeen(seen, { items: await paymentsOf(tx, applicationId) });
    await tx.delete(payments).where(
      and(
        eq(payments.applicationId, applicationId),
        notInArray(
          payments.month,
          items.map(({ month }) => month),
        ),
      ),
    );
    if (items.length) {
      await tx
        .insert(payments)
        .values(
          items.map(({ month, amount, state }) => ({ applicationId, month, state, amountKurus: toKurus(amount) })),
        )
        .onConflictDoUpdate({
          target: [payments.applicationId, payments.month],
          set: { amountKurus: sql`excluded.amount_kurus`, state: sql`excluded.state` },
        });
    }
    return paymentsOf(tx, applicationId);
  });
