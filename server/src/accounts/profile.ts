import type { RouteBody, User } from '@scholarship/domain';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { liveUser, stillThere, toUser } from './users';

const mostPushTokens = 10;

export async function updateProfile(ctx: Context, userId: string, edit: RouteBody<'updateMe'>): Promise<User> {
  const notifications = sql`${users.notifications} || ${JSON.stringify(edit.notifications ?? {})}::text::jsonb`;
  const rows = await ctx.db
    .update(users)
    .set({ ...edit, notifications })
    .where(liveUser(userId))
    .returning();
  return toUser(stillThere(rows));
}

/** Keeps the newest few, each once. */
export async function addPushToken(ctx: Context, userId: string, token: string): Promise<void> {
  const pushTokens = sql`(jsonb_build_array(${token}::text) || (${users.pushTokens} - ${token}::text)) - ${mostPushTokens}::int`;
  await ctx.db.update(users).set({ pushTokens }).where(liveUser(userId));
}
