import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { filesDir } from '../documents/storage';

export interface Manifest {
  schemaVersion: number;
  createdAt: string;
}

// A backup is a gzipped tar of the manifest, the tables, and the data folder's own `secret.key` and `files`.
export const manifestFile = (folder: string): string => join(folder, 'manifest.json');
export const tablesDir = (folder: string): string => join(folder, 'tables');

export const storedFiles = async (folder: string): Promise<string[]> =>
  existsSync(filesDir(folder)) ? readdir(filesDir(folder)) : [];

/** A scratch folder inside the data folder, so that files can be linked and moved rather than copied. */
export async function withStaging(dataDir: string, work: (staging: string) => Promise<void>): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const staging = await mkdtemp(join(dataDir, '.staging-'));
  await work(staging).finally(() => rm(staging, { recursive: true, force: true }));
}
