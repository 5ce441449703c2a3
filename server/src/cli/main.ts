#!/usr/bin/env node
import dotenv from 'dotenv';
import { parseArgs } from 'node:util';
import { loadConfig, StartError } from '../config';
import { invite } from './invite';
import { serve } from './serve';

const usage = `Usage: scholarship-tracker COMMAND

  demo [--lan]                    Run with sample data; --lan lets phones on the network connect
  serve                           Run the real service
  backup FILE                     Copy the database, documents and key into FILE
  restore FILE                    Fill an empty data folder and database from FILE
  invite moderator EMAIL          Print a link that creates a moderator
  invite staff EMAIL FOUNDATION   Print a link that creates a staff member; give the foundation's name or id

Settings come from the environment or .env; see docs/deploying.md.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { lan: { type: 'boolean', default: false }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(usage);
  dotenv.config({ quiet: true });
  const { env } = process;
  const is = (command: string, operands: number): boolean =>
    positionals.slice(0, positionals.length - operands).join(' ') === command;

  // What serve does not need is loaded on demand, to keep its memory low.
  if (is('demo', 0)) return (await import('./demo')).demo(env, values.lan);
  if (values.lan) throw new StartError('--lan is for the demo. To serve the network, set HOST and PUBLIC_URL.');
  if (is('serve', 0)) return serve(loadConfig(env));
  if (is('backup', 1)) return (await import('../backup/backup')).backup(loadConfig(env), positionals[1]);
  if (is('restore', 1)) return (await import('../backup/restore')).restore(loadConfig(env), positionals[1]);
  if (is('invite moderator', 1)) return invite(loadConfig(env), positionals[2]);
  if (is('invite staff', 2)) return invite(loadConfig(env), positionals[2], positionals[3]);
  throw new StartError(usage);
}

main().catch((error: NodeJS.ErrnoException) => {
  // A failed system call's message already names the path and the cause.
  const isExpected = error instanceof StartError || error.syscall || error.code?.startsWith('ERR_PARSE_ARGS');
  // A failed query's own message quotes its values, and its cause does not.
  console.error(isExpected ? error.message : ((error.cause as Error | undefined) ?? error).stack);
  process.exit(1);
});
