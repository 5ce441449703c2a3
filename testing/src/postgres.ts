import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort';

export interface Postgres {
  url: string;
  start(): Promise<void>;
  /** `fast` is an orderly shutdown, and `immediate` a crash. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  /** Stops it if it runs, and deletes its data. */
  remove(): Promise<void>;
}

// Debian keeps the server's programs off PATH.
function program(name: string): string {
  const debian = '/usr/lib/postgresql';
  return existsSync(debian) ? join(debian, String(Math.max(...readdirSync(debian).map(Number))), 'bin', name) : name;
}

// PostgreSQL refuses to run as root.
function owner(): { uid: number; gid: number } | undefined {
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

/** A throwaway PostgreSQL on loopback, in a temporary folder. */
export async function startPostgres(): Promise<Postgres> {
  const [folder, port, user] = [await mkdtemp(join(tmpdir(), 'scholarship-postgres-')), await freePort(), owner()];
  if (user) await chown(folder, user.uid, user.gid);
  const run = async (name: string, ...args: string[]): Promise<void> =>
    void (await promisify(execFile)(program(name), ['-D', 'data', ...args], { cwd: folder, ...user }));

  const settings = `-h 127.0.0.1 -p ${port} -k "${folder}" -c max_connections=300`;
  const postgres: Postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', 'start', '-l', 'log', '-o', settings),
    stop: (mode) => run('pg_ctl', 'stop', '-m', mode),
    remove: async () => {
      if (existsSync(join(folder, 'data/postmaster.pid'))) await postgres.stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await postgres.start();
  return postgres;
}
