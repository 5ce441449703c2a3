import { createWriteStream, existsSync } from 'node:fs';
import { link, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create } from 'tar';
import { StartError, type Config } from '../config';
import { openContext } from '../context';
import { readSecret, secretFile } from '../keys';
import { filesDir, manifestFile, storedFiles, tablesDir, withStaging, type Manifest } from './layout';
import { dumpTables, schemaVersion } from './tables';

async function linkFiles(dataDir: string, staging: string): Promise<void> {
  for (const name of await storedFiles(dataDir)) {
    await link(join(filesDir(dataDir), name), join(filesDir(staging), name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST' && error.code !== 'ENOENT') throw error;
    });
  }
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

export async function backup(config: Config, file: string): Promise<void> {
  const { dataDir } = config;
  if (existsSync(file)) throw new StartError(`${file} already exists. Name a new file.`);
  const hasDatabase = config.databaseUrl || existsSync(join(dataDir, 'database'));
  const hasKey = config.secretKey || existsSync(secretFile(dataDir));
  if (!hasDatabase || !hasKey)
    throw new StartError(`${dataDir} holds nothing to back up. Check DATA_DIR and DATABASE_URL.`);

  const ctx = await openContext(config);
  await withStaging(dataDir, async (staging) => {
    await Promise.all([mkdir(filesDir(staging), { mode: 0o700 }), mkdir(tablesDir(staging))]);
    // On PostgreSQL the service keeps running: the first pass keeps files deleted meanwhile, the second adds new ones.
    await linkFiles(dataDir, staging);
    await dumpTables(ctx.db, tablesDir(staging));
    await linkFiles(dataDir, staging);
    const manifest: Manifest = { schemaVersion: await schemaVersion(ctx.db), createdAt: ctx.now().toISOString() };
    await writeFile(manifestFile(staging), JSON.stringify(manifest));
    await writeFile(secretFile(staging), readSecret(config), { mode: 0o600 });
    await pack(staging, file);
  }).finally(ctx.close);
  console.log(`Backed up to ${file}. It holds the key to every document, so keep it as safe as the server.`);
}
