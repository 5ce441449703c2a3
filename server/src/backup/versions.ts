import { sql } from 'drizzle-orm';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../db/database';
import { migrationsDir } from '../paths';

// A schema's version is the number of migrations that it has had.
const journalFile = (folder: string): string => join(folder, 'meta', '_journal.json');
const readJournal = async (): Promise<{ entries: unknown[] }> =>
  JSON.parse(await readFile(journalFile(migrationsDir), 'utf8')) as { entries: unknown[] };

export const latestVersion = async (): Promise<number> => (await readJournal()).entries.length;

export async function schemaVersion(db: Db): Promise<number> {
  const log = await db.execute(sql`select 1 from pg_tables where tablename = '__drizzle_migrations'`);
  return log.rows.length && (await db.execute(sql`select 1 from drizzle.__drizzle_migrations`)).rows.length;
}

/** Fills `folder` with the migrations of the release whose schema had this version. */
export async function copyMigrations(version: number, folder: string): Promise<string> {
  const journal = await readJournal();
  await cp(migrationsDir, folder, { recursive: true });
  await writeFile(journalFile(folder), JSON.stringify({ ...journal, entries: journal.entries.slice(0, version) }));
  return folder;
}
