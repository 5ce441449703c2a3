import { sql } from 'drizzle-orm';
import { createWriteStream, existsSync } from 'node:fs';
import { link, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create } from 'tar';
import { StartError, type Config } from '../config';
import { openDatabase, type Db, type Tx } from '../db/database';
import { documents } from '../db/schema/documents';
import { filesDir } from '../documents/storage';
import { checkFingerprint, deriveKeys, readSecret, secretFile } from '../keys';
import { manifestFile, storedFiles, tablesDir, withStaging, type Manifest } from './layout';
import { dumpTables } from './tables';
import { schemaVersion } from './versions';

const nothingToBackUp = ({ dataDir }: Config): StartError =>
  new StartError(`${dataDir} holds nothing to back up. Check DATA_DIR and DATABASE_URL.`);

/** Returns the names that had no file. */
async function linkFiles(names: string[], dataDir: string, staging: string): Promise<string[]> {
  const missing: string[] = [];
  for (const name of names) {
    await link(join(filesDir(dataDir), name), join(filesDir(staging), name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      missing.push(name);
    });
  }
  return missing;
}

/**
 * Stages exactly the files that the transaction's snapshot has rows for, and returns those that are lost. It must come
 * first in the transaction. The service may be running, so documents are locked, but only while the newest are linked.
 */
async function stageFiles(tx: Tx, dataDir: string, staging: string): Promise<string[]> {
  await linkFiles(await storedFiles(dataDir), dataDir, staging);
  const staged = new Set(await storedFiles(staging));

  await tx.execute(sql`savepoint unlocked`);
  await tx.execute(sql`lock table ${documents} in share mode`);
  const rows = await tx.select({ storageId: documents.storageId }).from(documents);
  const wanted = new Set(rows.map((row) => row.storageId));
  const newest = [...wanted].filter((name) => !staged.has(name));
  const lost = await linkFiles(newest, dataDir, staging);
  await tx.execute(sql`rollback to savepoint unlocked`);

  // Among these are uploads still being written.
  for (const name of staged) if (!wanted.has(name)) await rm(join(filesDir(staging), name));
  return lost;
}

async function pack(staging: string, file: string): Promise<void> {
  const partial = `${file}.partial`;
  try {
    const archive = create({ cwd: staging, gzip: { level: 1 }, portable: true, strict: true }, await readdir(staging));
    await pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function stage(db: Db, config: Config, staging: string): Promise<void> {
  const manifest: Manifest = { schemaVersion: await schemaVersion(db), createdAt: new Date().toISOString() };
  if (manifest.schemaVersion === 0) throw nothingToBackUp(config);
  const secret = readSecret(config);
  await checkFingerprint(db, deriveKeys(secret));
  await Promise.all([mkdir(filesDir(staging), { mode: 0o700 }), mkdir(tablesDir(staging))]);
  await writeFile(manifestFile(staging), JSON.stringify(manifest));
  await writeFile(secretFile(staging), secret, { mode: 0o600 });
  await db.transaction(
    async (tx) => {
      const lost = await stageFiles(tx, config.dataDir, staging);
      if (lost.length > 0) console.warn(`Missing from ${filesDir(config.dataDir)}, so not copied: ${lost.join(' ')}`);
      await dumpTables(tx, tablesDir(staging));
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** Copies the data as it is, without migrating it, so that a new release can back up before it upgrades. */
export async function backup(config: Config, file: string): Promise<void> {
  const { dataDir } = config;
  if (existsSync(file)) throw new StartError(`${file} already exists. Name a new file.`);
  const hasDatabase = config.databaseUrl || existsSync(join(dataDir, 'database'));
  const hasKey = config.secretKey || existsSync(secretFile(dataDir));
  if (!hasDatabase || !hasKey) throw nothingToBackUp(config);

  await withStaging(dataDir, async (staging) => {
    const { db, close } = await openDatabase(config);
    await stage(db, config, staging).finally(close);
    await pack(staging, file);
  });
  console.log(`Backed up to ${file}. It holds the key to every document, so keep it as safe as the server.`);
}
