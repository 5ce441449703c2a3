import {
  fields,
  limits,
  type ApplicationRow,
  type Page,
  type ReviewFilter,
  type ReviewPage,
  type RouteQuery,
  type SelectedApplication,
  type StatusCounts,
  type SubmittedStatus,
} from '@scholarship/domain';
import { and, count, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { applications, statusCounts } from '../db/schema/applications';
import { periods } from '../db/schema/foundations';
import { jsonPage, type Json } from '../http/json';
import { badCursor, pageOf } from '../http/paging';
import { sumCounts } from './counts';
import { selectionTooLarge } from './refusals';
import { reviewShape, reviewSql } from './reviewFilter';

const iso = (column: Column): SQL => sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

// An `ApplicationRow` as JSON text, which goes out unread: parsing and writing a page's rows takes Node longest.
const row = sql<string>`(select row_to_json(shown)::text from (select
  ${applications.id},
  ${applications.foundationId} as "foundationId",
  ${applications.periodId} as "periodId",
  ${applications.type},
  ${applications.status},
  ${applications.reference},
  ${iso(applications.submittedAt)} as "submittedAt",
  ${iso(applications.updatedAt)} as "updatedAt",
  ${applications.summary} as answers,
  ${applications.incomeKurus} / 100::float8 as "householdIncome") shown)`;

type PageStatement = { execute: (values: Record<string, unknown>) => Promise<{ row: string }[]> };
type ListQuery = RouteQuery<'listForReview'>;
type ListForReview = (foundationId: string, query: ListQuery) => Promise<Json<ReviewPage>>;

const manyMatches = 500;

function totalOf(counts: StatusCounts, { status }: ReviewFilter): number {
  if (status === 'draft') return 0;
  return status ? counts[status] : Object.values(counts).reduce((a, b) => a + b);
}

export function prepareReviewList(ctx: Context): ListForReview {
  const countsOf = ctx.db
    .select({ periodId: statusCounts.periodId, status: statusCounts.status, count: statusCounts.count })
    .from(statusCounts)
    .innerJoin(
      periods,
      and(eq(periods.id, statusCounts.periodId), eq(periods.foundationId, sql.placeholder('foundationId'))),
    )
    .prepare('review_counts');
  const pages = new Map<string, PageStatement>();

  async function rowsOf(foundationId: string, query: ListQuery, fewMatch: boolean): Promise<string[]> {
    const { shape, values } = reviewShape(foundationId, query);
    const name = `review_${shape}${query.cursor ? '_after' : ''}${fewMatch ? '_few' : ''}`;
    let statement = pages.get(name);
    if (!statement) {
      const { where, whereAfter, orderBy } = reviewSql(foundationId, query, fewMatch);
      statement = ctx.db
        .select({ row })
        .from(applications)
        .where(query.cursor ? whereAfter : where)
        .orderBy(...orderBy)
        .limit(sql.placeholder('limit'))
        .prepare(name);
      pages.set(name, statement);
    }
    const rows = await statement.execute({ ...values, after: query.cursor, limit: query.limit + 1 });
    return rows.map((found) => found.row);
  }

  async function countMatches(foundationId: string, filter: ReviewFilter): Promise<number> {
    const { where, values } = reviewSql(foundationId, filter);
    const [found] = await ctx.db.select({ total: count() }).from(applications).where(where).execute(values);
    return found?.total ?? 0;
  }

  return async (foundationId, query) => {
    if (query.cursor && !fields.id.safeParse(query.cursor).success) throw badCursor();
    const matching = query.q ? await countMatches(foundationId, query) : undefined;
    const [rows, countRows] = await Promise.all([
      rowsOf(foundationId, query, matching !== undefined && matching < manyMatches),
      countsOf.execute({ foundationId }),
    ]);
    const counts = sumCounts(countRows.filter(({ periodId }) => !query.periodId || periodId === query.periodId));
    const { items, nextCursor } = pageOf(rows, query.limit, (last) => (JSON.parse(last) as ApplicationRow).id);
    return jsonPage<ReviewPage>(items, { nextCursor, total: matching ?? totalOf(counts, query), counts });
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
      status: sql<SubmittedStatus>`${applications.status}`,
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
