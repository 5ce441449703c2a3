// Runs a command with TEST_DATABASE_URL: the one already set, or else a throwaway PostgreSQL on loopback.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from './run.js';

const [command, ...args] = process.argv.slice(2);
const runOn = (url) => run(command, args, { env: { TEST_DATABASE_URL: url } });

// Debian keeps the server's programs off PATH.
function program(name) {
  const debian = '/usr/lib/postgresql';
  return existsSync(debian) ? join(debian, String(Math.max(...readdirSync(debian))), 'bin', name) : name;
}

// PostgreSQL refuses to run as root.
function owner() {
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : {};
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function runOnThrowaway() {
  const folder = mkdtempSync(join(tmpdir(), 'scholarship-postgres-'));
  const options = { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'], ...owner() };
  if (options.uid) chownSync(folder, options.uid, options.gid);
  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k "${folder}" -c max_connections=300`;
  // Ctrl+C ends the command; this process stays to stop the database.
  process.on('SIGINT', () => {});
  run(
    program('initdb'),
    ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  run(program('pg_ctl'), ['start', '-D', 'data', '-l', 'log', '-o', settings], options);
  try {
    runOn(`postgres://postgres@127.0.0.1:${port}/postgres`);
  } finally {
    run(program('pg_ctl'), ['stop', '-D', 'data', '-m', 'immediate'], options);
    rmSync(folder, { recursive: true });
  }
}

if (process.env.TEST_DATABASE_URL) runOn(process.env.TEST_DATABASE_URL);
else await runOnThrowaway();
