import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { loadConfig, type Config } from '../../src/config';

export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function administer(statement: string): Promise<void> {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings with a folder and a database of their own: in memory, or a new one at TEST_DATABASE_URL. */
export async function freshConfig(
  overrides: Partial<Config> = {},
): Promise<{ config: Config; remove: () => Promise<void> }> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'scholarship-test-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await administer(`create database ${name}`);
  const databaseUrl = postgresUrl && Object.assign(new URL(postgresUrl), { pathname: name }).href;
  const base = loadConfig({ PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl, LOG_LEVEL: 'error' });
  return {
    config: { ...base, inMemory: true, jobs: false, passwordCost: 4, ...overrides },
    remove: async () => {
      if (postgresUrl) await administer(`drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
