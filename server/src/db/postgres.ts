import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { StartError } from '../config';
import type { Database, Db, Listener } from './database';
import { isNotPermitted } from './errors';

const migrationLock = 7_101_001;
const reconnectMs = 500;
const probeMs = 10_000;

// A lost connection also fails the query that used it, which is where it is handled.
const ignore = (): void => undefined;

async function checkConnection(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartError(`Cannot connect to PostgreSQL (${message || code}). Start it, or correct DATABASE_URL.`);
  }
}

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateInTurn(pool: pg.Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle(client), { migrationsFolder });
  } catch (error) {
    if (!isNotPermitted(error)) throw error;
    throw new StartError('The user in DATABASE_URL may not create tables. Make it the owner of that database.');
  } finally {
    client.release(true);
  }
}

/** Listens on a connection of its own, which is opened again whenever it is lost. Resolves to its stop. */
async function keepListening(
  options: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const mine = (client = new pg.Client({ ...options, query_timeout: probeMs }));
    let lost = false;
    const onLost = (): void => {
      if (lost || stopped) return;
      lost = true;
      clearTimeout(timer);
      listener.onLive(false);
      mine.end().catch(ignore);
      timer = setTimeout(() => void connect(), reconnectMs);
    };
    // Asking again is harmless, and finds a connection that died without a word.
    const listen = async (): Promise<void> => {
      await mine.query(`listen ${mine.escapeIdentifier(channel)}`);
      if (lost || stopped) return;
      listener.onLive(true);
      timer = setTimeout(() => void listen().catch(onLost), probeMs);
    };
    mine.on('error', onLost).on('end', onLost);
    mine.on('notification', ({ payload }) => payload && listener.onPayload(payload));
    await mine.connect().then(listen).catch(onLost);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    return client.end();
  };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const options = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool({ ...options, max: 16, idleTimeoutMillis: 60_000 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  await checkConnection(pool);

  const db = drizzle(pool);
  // Drizzle's own version never returns a connection whose BEGIN failed, so restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(work, config);
    } finally {
      client.release();
    }
  };

  const stops: (() => Promise<void>)[] = [];
  return {
    db: db as unknown as Db,
    query: (text, values) => pool.query(text, values),
    listen: async (channel, listener) => void stops.push(await keepListening(options, channel, listener)),
    migrate: (folder) => migrateInTurn(pool, folder),
    maintain: () => Promise.resolve(),
    close: async () => void (await Promise.all([...stops.map((stop) => stop()), pool.end()])),
  };
}
