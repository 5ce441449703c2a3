import { createHmac, createSecretKey, hkdfSync, randomBytes, randomUUID, type KeyObject } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { StartError, type Config } from './config';
import type { Db } from './db/database';
import { serverFacts } from './db/schema/accounts';

/** One key for each purpose, all derived from the server's secret. */
export interface Keys {
  sessions: KeyObject;
  links: KeyObject;
  files: KeyObject;
  mail: KeyObject;
  digests: KeyObject;
  fingerprint: string;
}

export const secretFile = (dataDir: string): string => path.join(dataDir, 'secret.key');

function createSecretFile(file: string): void {
  // Linking is atomic and never overwrites, so processes that start together agree on one secret.
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}

export function readSecret(config: Config): string {
  if (config.secretKey) return config.secretKey;
  const file = secretFile(config.dataDir);
  if (!existsSync(file)) createSecretFile(file);
  return readFileSync(file, 'utf8').trim();
}

export function deriveKeys(secret: string): Keys {
  const derive = (purpose: string): Buffer => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    sessions: createSecretKey(derive('sessions')),
    links: createSecretKey(derive('links')),
    files: createSecretKey(derive('files')),
    mail: createSecretKey(derive('mail')),
    digests: createSecretKey(derive('digests')),
    fingerprint: derive('fingerprint').toString('hex'),
  };
}

/** Refuses a key other than the one that this database's documents were encrypted with. */
export async function checkFingerprint(db: Db, keys: Keys): Promise<void> {
  const name = 'key_fingerprint';
  await db.insert(serverFacts).values({ name, value: keys.fingerprint }).onConflictDoNothing();
  const [stored] = await db.select().from(serverFacts).where(eq(serverFacts.name, name));
  if (stored?.value !== keys.fingerprint) {
    throw new StartError(
      'This database was made with another key. Restore its SECRET_KEY, or its secret.key in DATA_DIR.',
    );
  }
}

/** A keyed hash, for values that are compared but never read back. A copy of the database alone cannot guess them. */
export const digest = (keys: Keys, ...parts: string[]): string =>
  createHmac('sha256', keys.digests).update(JSON.stringify(parts)).digest('base64url');
