import { sql, type SQL } from 'drizzle-orm';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db, Tx } from '../db/database';

// Each table is a file of JSON rows, written and read by the database itself, so both engines agree on every value.
const batchRows = 500;
const fileOf = (folder: string, table: string): string => join(folder, `${table}.ndjson`);
const name = sql.identifier;

const select = async <Row>(db: Db, query: SQL): Promise<Row[]> => (await db.execute(query)).rows as Row[];

async function tableNames(db: Db): Promise<string[]> {
  const tables = await select<{ tablename: string }>(
    db,
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  return tables.map(({ tablename }) => tablename);
}

export async function holdsRows(db: Db): Promise<boolean> {
  const probes = (await tableNames(db)).map((table) => sql`(select 1 from ${name(table)} limit 1)`);
  return probes.length > 0 && (await select(db, sql.join(probes, sql` union all `))).length > 0;
}

async function* linesOf(tx: Tx, table: string): AsyncGenerator<string> {
  await tx.execute(sql`declare dump cursor for select row_to_json(t.*)::text as line from ${name(table)} t`);
  for (;;) {
    const rows = await select<{ line: string }>(tx, sql.raw(`fetch ${batchRows} from dump`));
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await tx.execute(sql`close dump`);
}

export async function dumpTables(tx: Tx, folder: string): Promise<void> {
  for (const table of await tableNames(tx)) await writeFile(fileOf(folder, table), linesOf(tx, table));
}

async function loadTable(tx: Tx, folder: string, table: string): Promise<void> {
  let rest = '';
  // Not readline, which in newer Node also breaks lines at U+2028, and people's text can hold that.
  for await (const chunk of createReadStream(fileOf(folder, table), { encoding: 'utf8', highWaterMark: 2 ** 20 })) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop()!;
    const rows = `[${lines.join(',')}]`;
    await tx.execute(
      sql`insert into ${name(table)} select * from json_populate_recordset(null::${name(table)}, ${rows}::text::json)`,
    );
  }
}

async function advanceSequences(tx: Tx): Promise<void> {
  const serials = await select<{ table_name: string; column_name: string }>(
    tx,
    sql`select table_name, column_name from information_schema.columns
        where table_schema = 'public' and column_default like 'nextval(%'`,
  );
  for (const { table_name: table, column_name: column } of serials) {
    await tx.execute(
      sql`select setval(pg_get_serial_sequence(${table}, ${column}), max(${name(column)})) from ${name(table)}`,
    );
  }
}

/** Fills empty tables. As in pg_restore, foreign keys come off first and are checked when they go back on. */
export async function loadTables(tx: Tx, folder: string): Promise<void> {
  const keys = await select<{ owner: string; key: string; definition: string }>(
    tx,
    sql`select conrelid::regclass::text as owner, conname as key, pg_get_constraintdef(oid) as definition
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { owner, key } of keys) await tx.execute(sql`alter table ${sql.raw(owner)} drop constraint ${name(key)}`);
  for (const table of await tableNames(tx)) await loadTable(tx, folder, table);
  for (const { owner, key, definition } of keys) {
    await tx.execute(sql`alter table ${sql.raw(owner)} add constraint ${name(key)} ${sql.raw(definition)}`);
  }
  await advanceSequences(tx);
}
