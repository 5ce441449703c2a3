import { rootDir } from '@scholarship/server/paths';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Command {
  pid: number;
  output(): string;
  /** The first group of `pattern`, once it is printed. Rejects if the command ends first. */
  printed(pattern: RegExp): Promise<string>;
  /** The exit code. */
  ended: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export const runningAt = /is running at (http:\/\/[\d.]+:\d+)/;

/**
 * Starts the bundled command on a free port, away from the developer's own settings and `.env`.
 * A `launcher`, such as `prlimit`, must replace itself with the command.
 */
export function startCommand(args: string[], settings: Record<string, string>, launcher: string[] = []): Command {
  const [program, ...rest] = [...launcher, process.execPath, join(rootDir, 'server/dist/cli.js'), ...args];
  const child = spawn(program, rest, { cwd: tmpdir(), env: { PORT: '0', ...settings } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => code as number | null);
  return {
    pid: child.pid!,
    output: () => output,
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const look = (): void => {
          const match = pattern.exec(output);
          if (!match) return;
          child.stdout.off('data', look);
          resolve(match[1]);
        };
        child.stdout.on('data', look);
        look();
        ended.then(() => reject(new Error(`Ended without printing ${pattern}:\n${output}`)), reject);
      }),
    ended,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    },
  };
}
