import { lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { emailCodes, invites, sessions, throttles } from '../db/schema/accounts';
import { sessionDays } from './sessions';

/** Deletes the codes, invites, sessions and throttle counts that have run out. */
export async function sweepExpired({ db, now }: Context): Promise<void> {
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now()));
  await db.delete(invites).where(lt(invites.expiresAt, now()));
  await db.delete(sessions).where(lt(sessions.createdAt, sql`now() - make_interval(days => ${sessionDays})`));
  await db.delete(throttles).where(lt(throttles.expire, Date.now()));
}
