import { submittedStatuses, type Status, type StatusCounts } from '@scholarship/domain';
import { sql } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { statusCounts } from '../db/schema/applications';

type CountRow = typeof statusCounts.$inferSelect;

export async function adjustCounts(
  tx: Tx,
  changes: { periodId: string; status: Status; count: number }[],
): Promise<void> {
  const totals = new Map<string, CountRow>();
  for (const { periodId, status, count } of changes) {
    const key = periodId + status;
    if (status !== 'draft') totals.set(key, { periodId, status, count: count + (totals.get(key)?.count ?? 0) });
  }
  if (!totals.size) return;
  // A fixed order keeps two transactions from waiting on each other.
  const rows = [...totals].sort(([a], [b]) => a.localeCompare(b)).map(([, row]) => row);
  await tx
    .insert(statusCounts)
    .values(rows)
    .onConflictDoUpdate({
      target: [statusCounts.periodId, statusCounts.status],
      set: { count: sql`${statusCounts.count} + excluded.count` },
    });
}

export function sumCounts(rows: Pick<CountRow, 'status' | 'count'>[]): StatusCounts {
  const counts = Object.fromEntries(submittedStatuses.map((status) => [status, 0])) as StatusCounts;
  for (const { status, count } of rows) counts[status] += count;
  return counts;
}
