import fs from 'node:fs';
import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { StartError } from '../src/config';
import { openContext } from '../src/context';
import { serverFacts } from '../src/db/schema/accounts';
import { startServer, type RunningServer } from '../src/server';
import { createClient, eventually, freshConfig, password } from './support';

let fresh: Awaited<ReturnType<typeof freshConfig>>;
let server: RunningServer;

beforeAll(async () => {
  fresh = await freshConfig({ databaseUrl: undefined, inMemory: false });
  server = await startServer(fresh.config);
}, 180_000);
afterAll(async () => {
  await server.stop();
  await fresh.remove();
}, 60_000);

test('every commit is synced to the disk before it is acknowledged', async () => {
  const fsync = jest.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 20; n++) {
    fsync.mockClear();
    await server.ctx.db.insert(serverFacts).values({ name: `fact ${n}`, value: '' });
    expect(fsync).toHaveBeenCalled();
  }
  fsync.mockRestore();
  await server.ctx.database.maintain();
});

test('a second opening of the folder is refused at once', async () => {
  const second = openContext(fresh.config);
  await expect(second).rejects.toThrow(StartError);
  await expect(second).rejects.toThrow('in use by another process');
});

test('a taken port stops the start with advice', async () => {
  const port = Number(new URL(server.url).port);
  await expect(startServer({ ...fresh.config, inMemory: true, port })).rejects.toThrow(`Port ${port} is in use`);
});

test('stopping finishes a request in flight; its write survives, under the same key only', async () => {
  const hash = server.ctx.passwords.hash;
  let release: (() => void) | undefined;
  server.ctx.passwords.hash = (secret) => new Promise<void>((resolve) => (release = resolve)).then(() => hash(secret));
  const signingUp = createClient(server.url).api.signUp({
    body: { email: 'last@example.com', password, fullName: 'Son' },
  });
  await eventually('the request to arrive', () => release !== undefined);
  const stopped = server.stop();
  release?.();
  const { token } = await signingUp;
  await stopped;

  await expect(startServer({ ...fresh.config, secretKey: 'k'.repeat(32) })).rejects.toThrow('made with another key');
  server = await startServer(fresh.config);
  expect((await createClient(server.url, token).api.getMe()).email).toBe('last@example.com');
});
