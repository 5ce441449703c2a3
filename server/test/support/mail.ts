import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { eventually } from '@scholarship/testing/eventually';
// @ts-expect-error mailparser ships no types
import { simpleParser } from 'mailparser';
import type { Context } from '../../src/context';
import { mailQueue } from '../../src/db/schema/mail';
import type { Letter } from '../../src/mail/queue';
import { outboxDir } from '../../src/mail/transport';

export async function parseMail(source: Buffer | NodeJS.ReadableStream): Promise<Letter> {
  const { to, subject, text } = await simpleParser(source);
  return { to: to.text, subject, text };
}

export const queueEmptied = (ctx: Context) =>
  eventually('the mail queue to empty', async () => (await ctx.db.$count(mailQueue)) === 0);

/** The outbox, oldest first, once everything queued has reached it. */
export async function readOutbox(ctx: Context): Promise<Letter[]> {
  await queueEmptied(ctx);
  const folder = outboxDir(ctx.config.dataDir);
  const names = await readdir(folder).catch(() => []);
  return Promise.all(names.sort().map(async (name) => parseMail(await readFile(path.join(folder, name)))));
}
