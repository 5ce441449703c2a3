import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Config } from '../config';

/** All that the two drivers' results have in common. Count changed rows with `returning`. */
interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

export type Db = PgDatabase<Rows>;
/** Inside a transaction use only this: the embedded database hangs on the outer `db`. */
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];

export interface Listener {
  onPayload: (payload: string) => void;
  /** Notifications sent while this is false are lost. */
  onLive: (live: boolean) => void;
}

export interface Database {
  db: Db;
  query: (text: string, values?: unknown[]) => Promise<{ rows: unknown[] }>;
  listen: (channel: string, listener: Listener) => Promise<void>;
  /** Applies those of the folder's migrations that the database has not had. */
  migrate: (folder: string) => Promise<void>;
  /** The upkeep that the engine does not do by itself. */
  maintain: () => Promise<void>;
  close: () => Promise<void>;
}

/** Each driver is loaded only when chosen, since the embedded one holds much memory. */
export async function openDatabase(config: Config): Promise<Database> {
  if (config.databaseUrl) return (await import('./postgres')).openPostgres(config.databaseUrl);
  const embedded = await import('./embedded');
  return config.inMemory ? embedded.openInMemory() : embedded.openEmbedded(config.dataDir);
}
