import type { Page } from '@scholarship/domain';
import { Refusal } from './refusal';

export interface PageQuery {
  limit: number;
  cursor?: string;
}

export const badCursor = (): Refusal =>
  new Refusal(400, 'bad_cursor', {
    tr: 'Sayfa işareti geçerli değil. Listeyi baştan açın.',
    en: 'The page cursor is not valid. Start from the first page.',
  });

/** Reads a cursor that is a whole number: an offset or a position. */
export function offsetOf({ cursor = '' }: PageQuery): number {
  if (!/^\d{0,15}$/.test(cursor)) throw badCursor();
  return Number(cursor);
}

/** Makes a page from up to `limit + 1` rows: the extra one only shows that more follow. */
export function pageOf<Row>(rows: Row[], limit: number, cursorAfter: (last: Row) => string): Page<Row> {
  const last = rows[limit - 1];
  return { items: rows.slice(0, limit), nextCursor: last && rows.length > limit ? cursorAfter(last) : null };
}

export const offsetPage = <Row>(rows: Row[], query: PageQuery): Page<Row> =>
  pageOf(rows, query.limit, () => String(offsetOf(query) + query.limit));
