import type { Letter } from '@scholarship/server/mail/queue';
import { outboxDir } from '@scholarship/server/mail/transport';
import { simpleParser } from 'mailparser';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eventually } from './eventually';

export async function parseLetter(source: string | NodeJS.ReadableStream): Promise<Letter> {
  const { to, subject, text } = await simpleParser(source);
  return { to: to.text, subject, text };
}

/** The mail that a server without SMTP has written, oldest first: all of it, or that to one address. */
export async function readOutbox(dataDir: string, address?: string): Promise<Letter[]> {
  const folder = outboxDir(dataDir);
  const names = existsSync(folder) ? (await readdir(folder)).filter((name) => name.endsWith('.eml')) : [];
  const letters: Letter[] = [];
  for (const name of names.sort()) {
    const source = await readFile(join(folder, name), 'utf8');
    if (!address || source.includes(`To: ${address}\r\n`)) letters.push(await parseLetter(source));
  }
  return letters;
}

/** Waits for a letter that matches `pattern`, and gives the newest one's first group, or else its whole match. */
export async function findInLetters(read: () => Letter[] | Promise<Letter[]>, pattern: RegExp): Promise<string> {
  const match = await eventually(`mail that matches ${pattern}`, async () =>
    (await read()).map(({ text }) => pattern.exec(text)).findLast(Boolean),
  );
  return match[1] ?? match[0];
}

export const mailed = (dataDir: string, address: string, pattern: RegExp): Promise<string> =>
  findInLetters(() => readOutbox(dataDir, address), pattern);
