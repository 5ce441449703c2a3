import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hourMs } from '@scholarship/domain';
import type { Context } from '../context';
import { documents } from '../db/schema/documents';
import { sealChunks, unseal, type Chunks } from '../sealing';
import { refusals } from './refusals';

export const filesDir = (dataDir: string): string => join(dataDir, 'files');
const folderOf = (ctx: Context): string => filesDir(ctx.config.dataDir);
const pathOf = (ctx: Context, storageId: string): string => join(folderOf(ctx), storageId);

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Encrypts the chunks as they arrive, and returns once the file and its name would survive a power cut. */
export async function storeChunks(ctx: Context, chunks: Chunks): Promise<string> {
  const storageId = randomUUID();
  try {
    await mkdir(folderOf(ctx), { recursive: true, mode: 0o700 });
    // Labelled with its id, so that files cannot be swapped.
    const sealed = sealChunks(ctx.keys.files, chunks, storageId);
    await writeFile(pathOf(ctx, storageId), sealed, { mode: 0o600, flush: true });
    // Windows cannot sync a folder, and journals the name by itself.
    if (process.platform !== 'win32') await flushToDisk(folderOf(ctx));
    return storageId;
  } catch (error) {
    await removeFiles(ctx, [storageId]);
    if (!(error as NodeJS.ErrnoException).syscall) throw error;
    ctx.log.error({ err: error }, `Cannot write to ${folderOf(ctx)}: check its free space and permissions`);
    throw refusals.storageUnavailable();
  }
}

export const storeBytes = (ctx: Context, bytes: Buffer): Promise<string> => storeChunks(ctx, [bytes]);

export async function readStored(ctx: Context, storageId: string): Promise<Buffer> {
  try {
    return unseal(ctx.keys.files, await readFile(pathOf(ctx, storageId)), storageId);
  } catch (error) {
    ctx.log.error({ err: error }, `${pathOf(ctx, storageId)} is missing or damaged: restore it from a backup`);
    throw refusals.unreadable();
  }
}

/** Call after the rows' deletion has committed. A file that will not go is left to the sweep. */
export async function removeFiles(ctx: Context, storageIds: string[]): Promise<void> {
  for (const storageId of storageIds) {
    await rm(pathOf(ctx, storageId), { force: true }).catch((error: unknown) =>
      ctx.log.warn({ err: error }, 'A file could not be removed'),
    );
  }
}

/** Removes files that a crash left without a row. A young file may be an upload still on its way to one. */
export async function sweepFiles(ctx: Context): Promise<void> {
  await mkdir(folderOf(ctx), { recursive: true, mode: 0o700 });
  const names = await readdir(folderOf(ctx));
  const rows = await ctx.db.select({ storageId: documents.storageId }).from(documents);
  const known = new Set(rows.map((row) => row.storageId));
  // With no row at all, the likelier story is a server pointed at the wrong database.
  if (known.size === 0) return;
  for (const name of names.filter((found) => !known.has(found))) {
    const file = await stat(pathOf(ctx, name)).catch(() => null);
    if (file && Date.now() - file.mtimeMs > hourMs) await removeFiles(ctx, [name]);
  }
}
