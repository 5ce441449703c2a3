import { compareNames, type Colleagues, type Language, type PendingInvite } from '@scholarship/domain';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { invites, users } from '../db/schema/accounts';
import { foundations } from '../db/schema/foundations';
import { assertOwnFoundation, foundationOf } from '../http/access';
import type { Actor } from '../http/handler';
import { found } from '../http/refusal';
import { closeAccount } from './closing';
import { activeStaffOf, inviteStaff } from './invites';
import { liveUser } from './users';

export async function listColleagues(ctx: Context, actor: Actor): Promise<Colleagues> {
  const foundationId = foundationOf(actor);
  const staff = await ctx.db.select().from(users).where(activeStaffOf(foundationId));
  const pending = await ctx.db
    .select()
    .from(invites)
    .where(and(eq(invites.foundationId, foundationId), gt(invites.expiresAt, ctx.now())))
    .orderBy(invites.expiresAt);
  return {
    items: staff
      .map(({ id, email, fullName }) => ({ id, email: email ?? '', fullName }))
      .sort((first, second) => compareNames(first.fullName, second.fullName)),
    nextCursor: null,
    invites: pending.map(({ id, email, expiresAt }) => ({
      id,
      email: email ?? '',
      expiresAt: expiresAt.toISOString(),
    })),
  };
}

export async function inviteColleague(
  ctx: Context,
  actor: Actor,
  email: string,
  language: Language,
): Promise<PendingInvite> {
  const foundationId = foundationOf(actor);
  await ctx.throttles.spend('invite', actor.id);
  const [foundation] = await ctx.db
    .select({ name: foundations.name })
    .from(foundations)
    .where(eq(foundations.id, foundationId));
  const invite = { foundationId, foundationName: found(foundation).name, email, language, invitedBy: actor.id };
  return ctx.db.transaction((tx) => inviteStaff(ctx, tx, invite));
}

export async function revokeInvite(ctx: Context, actor: Actor, id: string): Promise<void> {
  const [invite] = await ctx.db.select().from(invites).where(eq(invites.id, id));
  assertOwnFoundation(actor, found(invite).foundationId ?? '');
  await ctx.db.delete(invites).where(eq(invites.id, id));
}

export async function removeColleague(ctx: Context, actor: Actor, id: string): Promise<void> {
  const colleague = found((await ctx.db.select().from(users).where(liveUser(id)))[0]);
  assertOwnFoundation(actor, colleague.foundationId ?? '');
  await closeAccount(ctx, colleague);
}
