import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '..');

/** Runs a command in the foreground, and throws when it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`Failed: ${command} ${args.join(' ')}`);
}

/** Runs the npm that started this script. */
export const npm = (args, options) => run(process.execPath, [process.env.npm_execpath, ...args], options);
