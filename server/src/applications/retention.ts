import { istanbulDay, parseNationalId, type RetainedApplication } from '@scholarship/domain';
import { and, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { users } from '../db/schema/accounts';
import { applications, events } from '../db/schema/applications';
import { foundations, periods } from '../db/schema/foundations';
import { payments } from '../db/schema/payments';
import { removeFiles } from '../documents/storage';
import { chunked } from './chunked';
import { adjustCounts } from './counts';
import { deleteApplications } from './drafts';
import { valuesOf } from './view';

/** The last day an application is kept: counted from its last status move or the end of its last payment's month. */
const keptUntil = sql<string>`to_char(greatest(
    (select (max(${events.at}) at time zone 'Europe/Istanbul')::date from ${events}
      where ${events.applicationId} = ${applications.id} and ${events.kind} = 'status'),
    (select ((max(${payments.month}) || '-01')::date + interval '1 month - 1 day')::date from ${payments}
      where ${payments.applicationId} = ${applications.id})
  ) + make_interval(months => ${foundations.retentionMonths}), 'YYYY-MM-DD')`;

export const retainedApplications = (ctx: Context, userId: string): Promise<RetainedApplication[]> =>
  ctx.db
    .select({
      applicationId: applications.id,
      foundationName: foundations.name,
      periodTitle: periods.title,
      retentionMonths: foundations.retentionMonths,
      keptUntil,
    })
    .from(applications)
    .innerJoin(foundations, eq(foundations.id, applications.foundationId))
    .innerJoin(periods, eq(periods.id, applications.periodId))
    .where(and(eq(applications.studentId, userId), ne(applications.status, 'draft')))
    .orderBy(applications.submittedAt);

/** Removes a closing account's drafts, and returns the files to remove after the commit. */
export async function discardDraftsOf(tx: Tx, userId: string): Promise<string[]> {
  return deleteApplications(tx, and(eq(applications.studentId, userId), eq(applications.status, 'draft')));
}

/** The valid national IDs in a user's applications, drafts included. */
export async function nationalIdsOf(ctx: Context, userId: string): Promise<string[]> {
  const rows = await ctx.db
    .select({ fields: applications.fields })
    .from(applications)
    .where(eq(applications.studentId, userId));
  return rows.flatMap((row) => {
    const id = parseNationalId(valuesOf(row.fields)['answers.nationalId'] ?? '');
    return id.ok ? [id.value] : [];
  });
}

/** Erases the applications of deleted accounts whose time is up. */
export async function eraseExpired(ctx: Context): Promise<void> {
  const files = await ctx.db.transaction(async (tx) => {
    const expired = await tx
      .select({ id: applications.id, periodId: applications.periodId, status: applications.status })
      .from(applications)
      .innerJoin(users, and(eq(users.id, applications.studentId), isNotNull(users.deletedAt)))
      .innerJoin(foundations, eq(foundations.id, applications.foundationId))
      .where(sql`${keptUntil} < ${istanbulDay(ctx.now())}`)
      .for('update', { of: applications, skipLocked: true });
    const storageIds: string[] = [];
    for (const chunk of chunked(expired.map((row) => row.id))) {
      storageIds.push(...(await deleteApplications(tx, inArray(applications.id, chunk))));
    }
    await adjustCounts(
      tx,
      expired.map((row) => ({ ...row, count: -1 })),
    );
    return storageIds;
  });
  await removeFiles(ctx, files);
}
