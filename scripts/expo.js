import { createRequire } from 'node:module';
import { join } from 'node:path';
import { root, run } from './run.js';

export const appFolder = join(root, 'app');

export function expo(args, env = {}) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  run(process.execPath, [cli, ...args], { cwd: appFolder, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
}
