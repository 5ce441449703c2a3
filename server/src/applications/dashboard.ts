import { fromKurus, istanbulDay, type OwnApplication, type Page } from '@scholarship/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { applications } from '../db/schema/applications';
import { documentRequests, documents } from '../db/schema/documents';
import { foundations, periods } from '../db/schema/foundations';
import { interviews } from '../db/schema/interviews';
import { payments } from '../db/schema/payments';
import { summaryColumns, toFoundationSummary, toPeriod } from '../foundations/view';
import { offsetOf, offsetPage, type PageQuery } from '../http/paging';
import { toInterview } from '../interviews/view';
import { applicationColumns, toApplication } from './view';

type ListOwn = (studentId: string, query: PageQuery, origin: string) => Promise<Page<OwnApplication>>;

/** The whole dashboard is one prepared statement. */
export function prepareDashboard(ctx: Context): ListOwn {
  const statement = ctx.db
    .select({
      application: applicationColumns,
      foundation: summaryColumns,
      period: periods,
      interview: interviews,
      attachedDocTypes: sql<string[]>`(
        select coalesce(json_agg(distinct ${documents.docType}), '[]') from ${documents}
        where ${documents.applicationId} = ${applications.id})`,
      // A month left pending in the past is not "next" while a later one is still due.
      nextPayment: sql<[month: string, kurus: number] | null>`case when ${applications.status} = 'approved' then (
        select json_build_array(${payments.month}, ${payments.amountKurus}) from ${payments}
        where ${payments.applicationId} = ${applications.id} and ${payments.state} = 'pending'
        order by ${payments.month} < ${sql.placeholder('month')}, ${payments.month} limit 1) end`,
      openRequests: sql<number>`case when ${applications.status} in ('submitted', 'under_review', 'interview') then (
        select count(*)::int from ${documentRequests}
        where ${documentRequests.applicationId} = ${applications.id} and not exists (
          select from ${documents}
          where ${documents.applicationId} = ${applications.id} and ${documents.requestId} = ${documentRequests.id}
        )) else 0 end`,
    })
    .from(applications)
    .innerJoin(foundations, eq(foundations.id, applications.foundationId))
    .innerJoin(periods, eq(periods.id, applications.periodId))
    .leftJoin(
      interviews,
      and(
        eq(interviews.applicationId, applications.id),
        sql`${applications.status} = 'interview' and not ${interviews.cancelled}`,
      ),
    )
    .where(eq(applications.studentId, sql.placeholder('studentId')))
    .orderBy(desc(applications.updatedAt), applications.id)
    .limit(sql.placeholder('limit'))
    .offset(sql.placeholder('offset'))
    .prepare('dashboard');

  return async (studentId, query, origin) => {
    const month = istanbulDay(ctx.now()).slice(0, 7);
    const rows = await statement.execute({ studentId, month, limit: query.limit + 1, offset: offsetOf(query) });
    const items = rows.map(
      ({ application, foundation, period, interview, attachedDocTypes, nextPayment, openRequests }) =>
        Object.assign(toApplication(application), {
          foundation: toFoundationSummary(foundation, origin),
          period: toPeriod(period),
          interview: interview && toInterview(interview),
          attachedDocTypes,
          nextPayment: nextPayment && { month: nextPayment[0], amount: fromKurus(nextPayment[1]) },
          openRequests,
        }),
    );
    return offsetPage(items, query);
  };
}
