import type { Context } from '../context';
import type { Db } from '../db/database';
import { mailQueue } from '../db/schema/mail';
import { sealJson } from '../keys';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mail extends Letter {
  /** Lets the mail be dropped if that account is deleted first. */
  userId?: string;
}

const rowsPerInsert = 2000;

/** Stores mail with the change that caused it. It is sent after the commit, and retried until it goes. */
export async function queueMail(ctx: Context, tx: Db, mails: Mail[]): Promise<void> {
  if (mails.length === 0) return;
  const priority = mails.length > 1 ? 1 : 0;
  const rows = mails.map(({ userId, ...letter }) => ({ userId, priority, payload: sealJson(ctx.keys.mail, letter) }));
  for (let start = 0; start < rows.length; start += rowsPerInsert) {
    await tx.insert(mailQueue).values(rows.slice(start, start + rowsPerInsert));
  }
  await ctx.bus.publish(tx, { type: 'mailQueued' });
}
