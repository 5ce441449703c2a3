import type { Context } from '../context';
import type { Db } from '../db/database';
import { insertMany } from '../db/insertMany';
import { mailQueue } from '../db/schema/mail';
import { sealJson } from '../sealing';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mail extends Letter {
  /** Lets the mail be dropped if that account is deleted first. */
  userId?: string;
}

/** Stores mail with the change that caused it. It is sent after the commit, and retried until it goes. */
export async function queueMail(ctx: Context, tx: Db, mails: Mail[]): Promise<void> {
  if (mails.length === 0) return;
  const priority = mails.length > 1 ? 1 : 0;
  const rows = mails.map(({ userId, ...letter }) => ({ userId, priority, payload: sealJson(ctx.keys.mail, letter) }));
  await tx.execute(insertMany(mailQueue, rows));
  await ctx.bus.publish(tx, { type: 'mailQueued' });
}
