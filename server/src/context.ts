import { accessSync, constants, mkdirSync } from 'node:fs';
import { pino, type Logger } from 'pino';
import { createPasswords, type Passwords } from './accounts/passwords';
import { createSessions, type Sessions } from './accounts/sessions';
import { StartError, type Config } from './config';
import { openBus, type Bus } from './db/bus';
import { openDatabase, type Database, type Db } from './db/database';
import { createThrottles, type Throttles } from './http/throttles';
import { checkFingerprint, deriveKeys, readSecret, type Keys } from './keys';
import { migrationsDir } from './paths';

export interface Context {
  config: Config;
  db: Db;
  database: Database;
  now: () => Date;
  log: Logger;
  bus: Bus;
  keys: Keys;
  sessions: Sessions;
  passwords: Passwords;
  throttles: Throttles;
  close: () => Promise<void>;
}

export function prepareDataDir(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch {
    throw new StartError(`Cannot write to ${dataDir}. Set DATA_DIR to a folder that this user may write to.`);
  }
}

/** Everything but the listening server: enough for a command that only needs the data. */
export async function openContext(config: Config, now = (): Date => new Date()): Promise<Context> {
  prepareDataDir(config.dataDir);
  const database = await openDatabase(config);
  try {
    await database.migrate(migrationsDir);
    const { db } = database;
    const keys = deriveKeys(readSecret(config));
    await checkFingerprint(db, keys);
    const log = pino({ level: config.logLevel, base: null }, pino.destination({ sync: false }));
    const bus = await openBus(database, log);
    const passwords = createPasswords(config.passwordCost);
    return {
      config: { ...config },
      db,
      database,
      now,
      log,
      bus,
      keys,
      sessions: createSessions(db, bus, keys),
      passwords,
      throttles: createThrottles(database, keys),
      close: async () => {
        await passwords.close();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
