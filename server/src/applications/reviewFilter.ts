import { foldText, type ReviewFilter, type ReviewSort } from '@scholarship/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { applications } from '../db/schema/applications';

const sorts: Record<ReviewSort, { key: SQL; order: 'asc' | 'desc' }> = {
  date: { key: sql`${applications.submittedAt}`, order: 'desc' },
  gpa: { key: sql`${applications.gpaKey}`, order: 'desc' },
  income: { key: sql`${applications.incomeKurus}`, order: 'asc' },
  name: { key: sql`${applications.nameKey} collate "C"`, order: 'asc' },
};

/** The staff list's SQL for one combination of filters. Values are placeholders, so that it can be prepared. */
export interface ReviewSql {
  /** Equal for two filters that give the same SQL. */
  shape: string;
  values: Record<string, unknown>;
  where: SQL | undefined;
  /** `where`, for the rows that follow the one whose id is the `after` placeholder. */
  whereAfter: SQL | undefined;
  orderBy: SQL[];
}

export function reviewShape(foundationId: string, filter: ReviewFilter): Pick<ReviewSql, 'shape' | 'values'> {
  const { periodId, status, sort, order = sorts[sort].order } = filter;
  const words = foldText(filter.q ?? '');
  const patterns = words ? JSON.stringify(words.split(' ').map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)) : '';
  return {
    shape: [sort, order, periodId && 'period', status && 'status', words && 'search'].filter(Boolean).join('_'),
    values: { foundationId, periodId, status, patterns },
  };
}

/**
 * A search that matches many fills its page soonest by reading rows in order. With `fewMatch`, the matches are found
 * first in the narrow search index, and only their rows are read.
 */
export function reviewSql(foundationId: string, filter: ReviewFilter, fewMatch = false): ReviewSql {
  const { shape, values } = reviewShape(foundationId, filter);
  const { key, order: usual } = sorts[filter.sort];
  const order = filter.order ?? usual;
  const ofFoundation = eq(applications.foundationId, sql.placeholder('foundationId'));
  const visible = and(ofFoundation, sql`${applications.status} <> 'draft'`);
  const patterns = sql`array(select json_array_elements_text(${sql.placeholder('patterns')}::text::json))`;
  const matches = sql`${applications.searchKey} like all (${patterns})`;
  const amongMatches = sql`${applications.id} = any (array(select ${applications.id} from ${applications} where ${visible} and ${matches}))`;
  const search = fewMatch ? amongMatches : matches;
  const where = and(
    visible,
    filter.periodId ? eq(applications.periodId, sql.placeholder('periodId')) : undefined,
    filter.status ? eq(applications.status, sql.placeholder('status')) : undefined,
    values.patterns ? search : undefined,
  );
  // The cursor is only an id: the sort keys never change after submission, and names stay out of URLs.
  const after = sql`${sql.placeholder('after')}::uuid`;
  const keyAfter = sql`(select ${key} from ${applications} where ${applications.id} = ${after} and ${ofFoundation})`;
  const follows = sql`(${key}, ${applications.id}) ${sql.raw(order === 'asc' ? '>' : '<')} (${keyAfter}, ${after})`;
  return {
    shape,
    values,
    where,
    whereAfter: and(where, follows),
    orderBy: [sql`${key} ${sql.raw(order)}`, sql`${applications.id} ${sql.raw(order)}`],
  };
}
