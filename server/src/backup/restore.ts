import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extract } from 'tar';
import { StartError, type Config } from '../config';
import { prepareDataDir } from '../context';
import { openDatabase, type Database } from '../db/database';
import { filesDir } from '../documents/storage';
import { secretFile } from '../keys';
import { manifestFile, storedFiles, tablesDir, withStaging, type Manifest } from './layout';
import { holdsRows, loadTables } from './tables';
import { copyMigrations, latestVersion, schemaVersion } from './versions';

async function unpack(file: string, staging: string): Promise<{ manifest: Manifest; secret: string }> {
  try {
    // The asynchronous form goes on writing files after it has failed.
    extract({ file, cwd: staging, sync: true, strict: true, preserveOwner: false });
    const manifest = JSON.parse(await readFile(manifestFile(staging), 'utf8')) as Manifest;
    return { manifest, secret: await readFile(secretFile(staging), 'utf8') };
  } catch (error) {
    const cause = (error as NodeJS.ErrnoException).code ?? 'unreadable';
    throw new StartError(`${file} could not be read as a whole backup (${cause}). Nothing was changed.`);
  }
}

/** Rows go into the schema that they came from. The next start then migrates them like any other data. */
async function prepareSchema({ db, migrate }: Database, version: number, staging: string): Promise<void> {
  if (await holdsRows(db)) throw new StartError('The database already holds data. Restore into an empty one.');
  if ((await schemaVersion(db)) > version) {
    throw new StartError('The database has the tables of a later release than this backup. Restore into a new one.');
  }
  await migrate(await copyMigrations(version, join(staging, 'migrations')));
}

export async function restore(config: Config, file: string): Promise<void> {
  const { dataDir } = config;
  if (!existsSync(file)) throw new StartError(`${file} does not exist. Name a file that backup wrote.`);
  if (existsSync(secretFile(dataDir)) || (await storedFiles(dataDir)).length > 0) {
    throw new StartError(`${dataDir} already holds data. Set DATA_DIR to an empty folder.`);
  }
  prepareDataDir(dataDir);
  await withStaging(dataDir, async (staging) => {
    const { manifest, secret } = await unpack(file, staging);
    if (config.secretKey && config.secretKey !== secret) {
      throw new StartError(
        'This backup was made with another key. Unset SECRET_KEY, and the backup’s own key is used.',
      );
    }
    if (manifest.schemaVersion > (await latestVersion())) {
      throw new StartError('This backup is from a newer release. Upgrade, then restore it. Nothing was changed.');
    }
    const database = await openDatabase(config);
    try {
      await prepareSchema(database, manifest.schemaVersion, staging);
      await database.db.transaction(async (tx) => {
        await loadTables(tx, tablesDir(staging));
        // Before the commit, so that no row is ever without its file or key.
        await rename(filesDir(staging), filesDir(dataDir));
        if (!config.secretKey) await writeFile(secretFile(dataDir), secret, { mode: 0o600, flush: true });
      });
    } finally {
      await database.close();
    }
    console.log(`Restored the backup of ${manifest.createdAt}.`);
  });
}
