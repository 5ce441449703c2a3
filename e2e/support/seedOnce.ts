import { startDemo } from '@scholarship/testing/demo';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Seeds one demo folder, which each worker copies. */
export default async function seedOnce(): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), 'scholarship-e2e-'));
  process.env.SEEDED_DATA_DIR = join(folder, 'seeded');
  await (await startDemo(process.env.SEEDED_DATA_DIR)).stop();
  return () => rm(folder, { recursive: true, force: true });
}
