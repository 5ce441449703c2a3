import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * An insert that carries its rows as one JSON value. For thousands of rows, Drizzle's own takes longer to build than
 * to run. A column's default applies only when no row names that column.
 */
export function insertMany<Table extends PgTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  const named = Object.entries(getTableColumns(table)).filter(([key]) => rows.some((row) => key in row));
  const names = named.map(([, column]) => sql.identifier(column.name));
  const shape = named.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`);
  return sql`insert into ${table} ${names} select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given ${shape}`;
}
