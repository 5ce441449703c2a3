// The stand-in's own process: the server's real routes on an in-memory database, steered over IPC.
import { createAccount } from '@scholarship/server/accounts/users';
import { loadConfig } from '@scholarship/server/config';
import { demoAccounts } from '@scholarship/server/demo/accounts';
import { samplePdf } from '@scholarship/server/demo/files';
import { startServer } from '@scholarship/server/server';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFaults } from './faults';
import { mailed } from './outbox';
import { testPassword } from './scenes';

const dataDir = mkdtempSync(join(tmpdir(), 'scholarship-stand-in-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 }));
process.on('disconnect', () => process.exit());

let shiftMs = 0;
const { faults, wrap } = createFaults();
const config = {
  ...loadConfig({ PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'error' }),
  inMemory: true,
  jobs: false,
  passwordCost: 4,
};
const { url, ctx } = await startServer(config, { wrap, now: () => new Date(Date.now() + shiftMs) });

const moderatorEmail = demoAccounts.moderator.email;
const passwordHash = await ctx.passwords.hash(testPassword);
await createAccount(ctx, ctx.db, {
  email: moderatorEmail,
  passwordHash,
  fullName: 'Deneme Moderatör',
  role: 'moderator',
  language: 'en',
});

const controls = {
  ...faults,
  /** Puts the server's clock this far ahead of the real one. */
  shiftClock: (ms: number): void => void (shiftMs = ms),
  mailed: (address: string, pattern: RegExp) => mailed(dataDir, address, pattern),
  pdf: samplePdf,
};
export type Controls = typeof controls;

process.on('message', async ({ id, name, args }: { id: number; name: keyof Controls; args: unknown[] }) => {
  try {
    process.send?.({ id, result: await Reflect.apply(controls[name], controls, args) });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
});
process.send?.({ id: 0, result: { url, moderatorEmail, names: Object.keys(controls) } });
