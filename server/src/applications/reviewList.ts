import {
  fields,
  fromKurus,
  limits,
  type ApplicationRow,
  type Page,
  type ReviewFilter,
  type ReviewPage,
  type RouteQuery,
  type SelectedApplication,
  type StatusCounts,
} from '@scholarship/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { applications, statusCounts } from '../db/schema/applications';
import { periods } from '../db/schema/foundations';
import { badCursor, pageOf } from '../http/paging';
import { sumCounts } from './counts';
import { selectionTooLarge } from './refusals';
import { reviewShape, reviewSql } from './reviewFilter';

const rowColumns = {
  id: applications.id,
  foundationId: applications.foundationId,
  periodId: applications.periodId,
  type: applications.type,
  status: sql<ApplicationRow['status']>`${applications.status}`,
  reference: sql<string>`${applications.reference}`,
  submittedAt: sql<string>`to_char(${applications.submittedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  updatedAt: sql<string>`to_char(${applications.updatedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  answers: sql<ApplicationRow['answers']>`${applications.summary}`,
  householdIncome: sql`${applications.incomeKurus}`.mapWith((kurus) => fromKurus(Number(kurus))),
};

type Prepared<Row> = { execute: (values: Record<string, unknown>) => Promise<Row[]> };
type ListForReview = (foundationId: string, query: RouteQuery<'listForReview'>) => Promise<ReviewPage>;

export function prepareReviewList(ctx: Context): ListForReview {
  const countsOf = ctx.db
    .select({ periodId: statusCounts.periodId, status: statusCounts.status, count: statusCounts.count })
    .from(statusCounts)
    .innerJoin(
      periods,
      and(eq(periods.id, statusCounts.periodId), eq(periods.foundationId, sql.placeholder('foundationId'))),
    )
    .prepare('review_counts');
  const pages = new Map<string, Prepared<ApplicationRow>>();

  function pageStatement(
    name: string,
    foundationId: string,
    query: RouteQuery<'listForReview'>,
  ): Prepared<ApplicationRow> {
    const { where, whereAfter, orderBy } = reviewSql(foundationId, query);
    const statement = ctx.db
      .select(rowColumns)
      .from(applications)
      .where(query.cursor ? whereAfter : where)
      .orderBy(...orderBy)
      .limit(sql.placeholder('limit'))
      .prepare(name);
    pages.set(name, statement);
    return statement;
  }

  async function totalOf(foundationId: string, filter: ReviewFilter, counts: StatusCounts): Promise<number> {
    if (filter.status === 'draft') return 0;
    if (!filter.q) return filter.status ? counts[filter.status] : Object.values(counts).reduce((a, b) => a + b);
    const { where, values } = reviewSql(foundationId, filter);
    const [found] = await ctx.db.select({ total: count() }).from(applications).where(where).execute(values);
    return found?.total ?? 0;
  }

  return async (foundationId, query) => {
    if (query.cursor && !fields.id.safeParse(query.cursor).success) throw badCursor();
    const { shape, values } = reviewShape(foundationId, query);
    const name = `review_${shape}${query.cursor ? '_after' : ''}`;
    const statement = pages.get(name) ?? pageStatement(name, foundationId, query);
    const [rows, countRows] = await Promise.all([
      statement.execute({ ...values, after: query.cursor, limit: query.limit + 1 }),
      countsOf.execute({ foundationId }),
    ]);
    const counts = sumCounts(countRows.filter((row) => !query.periodId || row.periodId === query.periodId));
    return {
      ...pageOf(rows, query.limit, (last) => last.id),
      total: await totalOf(foundationId, query, counts),
      counts,
    };
  };
}

export async function selectApplications(
  ctx: Context,
  foundationId: string,
  filter: ReviewFilter,
): Promise<Page<SelectedApplication>> {
  const { where, orderBy, values } = reviewSql(foundationId, filter);
  const items = await ctx.db
    .select({
      id: applications.id,
      status: rowColumns.status,
      fullName: sql<string>`${applications.summary} ->> 'fullName'`,
    })
    .from(applications)
    .where(where)
    .orderBy(...orderBy)
    .limit(limits.bulkApplications + 1)
    .execute(values);
  if (items.length > limits.bulkApplications) throw selectionTooLarge();
  return { items, nextCursor: null };
}
