import type { Period } from '@scholarship/domain';
import { createClient } from '@scholarship/server/demo/client';
import { samplePdf } from '@scholarship/server/demo/files';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { runningAt, startCommand, type Command } from '../command';
import { freePort } from '../freePort';
import { findInLetters } from '../outbox';
import { startPostgres, type Postgres } from '../postgres';
import { createScenes, testPassword, type Account, type Scenes } from '../scenes';
import { startSmtp, type Smtp } from '../smtp';
import { auditLog } from './audit';

export type Engine = 'embedded' | 'PostgreSQL';
export type Figures = Record<string, string | number>;
export type Server = Command & { url: string };
type Settings = Record<string, string>;

/** What a drill stands on. Everything in it was started for that drill, on loopback. */
export interface Rig extends Scenes {
  settings: Settings;
  /** A scratch folder, which holds the data folder. */
  folder: string;
  postgres?: Postgres;
  smtp: Smtp;
  /** The first server. Its address stays the same when it is started again. */
  server: Server;
  staff: Account;
  /** Open today, and asking for `docTypes`. */
  openPeriod: Period;
  run(args: string[], settings?: Settings): Command;
  serve(settings?: Settings): Promise<Server>;
  /** For set-up that would take too long through the API. PostgreSQL only. */
  sql(text: string, values?: unknown[]): Promise<void>;
  /** Runs when the drill ends, however it ends. */
  defer(cleanup: () => Promise<unknown>): void;
}

export interface RigOptions {
  engine: Engine;
  /** The program that the server is started through, given its data folder. */
  launcher?: (dataDir: string) => string[];
}

export const docTypes = { pdf: 'transcript', photo: 'student_certificate' };
const moderatorEmail = 'moderator@example.com';

async function build({ engine, launcher }: RigOptions, defer: Rig['defer'], commands: Command[]): Promise<Rig> {
  const folder = await mkdtemp(join(tmpdir(), 'scholarship-drill-'));
  defer(() => rm(folder, { recursive: true, force: true }));
  const postgres = engine === 'PostgreSQL' ? await startPostgres() : undefined;
  if (postgres) defer(postgres.remove);
  const smtp = await startSmtp();
  defer(smtp.stop);
  const settings = {
    PORT: String(await freePort()),
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: postgres?.url ?? '',
    SMTP_URL: smtp.url,
  };

  const run: Rig['run'] = (args, changes) => {
    const command = startCommand(args, { ...settings, ...changes }, launcher?.(settings.DATA_DIR));
    commands.push(command);
    defer(() => command.stop('SIGKILL'));
    return command;
  };
  const serve: Rig['serve'] = async (changes) => {
    const command = run(['serve'], changes);
    return { ...command, url: await command.printed(runningAt) };
  };
  const sql: Rig['sql'] = async (text, values) => {
    const client = new pg.Client(postgres!.url);
    await client.connect();
    await client.query(text, values).finally(() => client.end());
  };

  const server = await serve();
  const token = await server.printed(/\/invite\/(\w+)\n/);
  const body = { token, email: moderatorEmail, password: testPassword, fullName: 'Deneme Moderatör' };
  await createClient(server.url).acceptInvite({ body });
  const mailed = (to: string, pattern: RegExp): Promise<string> => findInLetters(() => smtp.receivedBy(to), pattern);
  const scenes = createScenes({ url: server.url, fetch, moderatorEmail, mailed, pdf: samplePdf });
  const { staff } = await scenes.foundation();
  const openPeriod = await scenes.period(staff, { requiredDocTypes: Object.values(docTypes) });
  return { ...scenes, settings, folder, postgres, smtp, server, staff, openPeriod, run, serve, sql, defer };
}

/** Runs a drill against the built command, audits all that it logged, and clears everything away. */
export async function withRig<Result>(options: RigOptions, drill: (rig: Rig) => Promise<Result>): Promise<Result> {
  const cleanups: (() => Promise<unknown>)[] = [];
  const commands: Command[] = [];
  const log = (): string => commands.map((command) => command.output()).join('');
  let clearing: Promise<unknown> | undefined;
  const clear = (): Promise<unknown> =>
    (clearing ??= cleanups.reduceRight<Promise<unknown>>((turn, cleanup) => turn.then(cleanup), Promise.resolve()));
  // PostgreSQL runs in a session of its own, which Ctrl+C does not reach.
  const interrupt = (): void => void clear().then(() => process.exit(1));
  process.on('SIGINT', interrupt).on('SIGTERM', interrupt);
  try {
    const result = await drill(await build(options, (cleanup) => void cleanups.push(cleanup), commands));
    auditLog(log());
    return result;
  } catch (error) {
    console.error(
      `The end of the servers' log:\n${log()
        .replace(/^\{"level":30.*\n/gm, '')
        .slice(-3000)}`,
    );
    throw error;
  } finally {
    await clear();
    process.off('SIGINT', interrupt).off('SIGTERM', interrupt);
  }
}
