import { outboxDir } from '@scholarship/server/mail/transport';
import { simpleParser } from 'mailparser';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const attempts = 300;

/** Waits for mail to `address` that matches `pattern`, and gives the newest one's first group, or else its whole match. */
export async function mailed(dataDir: string, address: string, pattern: RegExp): Promise<string> {
  const folder = outboxDir(dataDir);
  for (let attempt = 0; attempt < attempts; attempt++) {
    const names = existsSync(folder) ? await readdir(folder) : [];
    for (const name of names
      .filter((found) => found.endsWith('.eml'))
      .sort()
      .reverse()) {
      const raw = await readFile(join(folder, name), 'utf8');
      const match = raw.includes(`To: ${address}`) && pattern.exec((await simpleParser(raw)).text ?? '');
      if (match) return match[1] ?? match[0];
    }
    await sleep(100);
  }
  throw new Error(`No mail to ${address} matches ${pattern}`);
}
