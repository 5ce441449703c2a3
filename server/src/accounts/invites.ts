import { randomBytes, randomUUID } from 'node:crypto';
import {
  dayMs,
  inviteDays,
  type InvitePreview,
  type Language,
  type PendingInvite,
  type RouteBody,
  type SignedIn,
} from '@scholarship/domain';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { invites, users } from '../db/schema/accounts';
import { foundations } from '../db/schema/foundations';
import { invalid, Refusal } from '../http/refusal';
import { digest } from '../keys';
import { queueMail } from '../mail/queue';
import { inviteLetter } from './letters';
import { createAccount, emailTaken, findByEmail, hashNewPassword } from './users';

type NewInvite = Pick<typeof invites.$inferInsert, 'role' | 'foundationId' | 'email' | 'invitedBy'>;

interface StaffInvite {
  foundationId: string;
  foundationName: string;
  email: string;
  language: Language;
  invitedBy?: string;
}

export const activeStaffOf = (foundationId: string): SQL | undefined =>
  and(eq(users.role, 'staff'), eq(users.foundationId, foundationId), isNull(users.deletedAt));

export const activeModerators = and(eq(users.role, 'moderator'), isNull(users.deletedAt));

/** Stores an invite and returns its link, which cannot be read again. Mails nothing. */
export async function createInvite(
  ctx: Context,
  tx: Db,
  invite: NewInvite,
): Promise<{ id: string; link: string; expiresAt: Date }> {
  const [id, token] = [randomUUID(), randomBytes(16).toString('hex')];
  const expiresAt = new Date(ctx.now().getTime() + inviteDays * dayMs);
  await tx.insert(invites).values({ ...invite, id, tokenHash: digest(ctx.keys, 'invite', token), expiresAt });
  return { id, link: `${ctx.config.publicUrl}/invite/${token}`, expiresAt };
}

/** A link for the first moderator, or null once there is one. */
export async function firstModeratorLink(ctx: Context): Promise<string | null> {
  if (await ctx.db.$count(users, activeModerators)) return null;
  return (await createInvite(ctx, ctx.db, { role: 'moderator' })).link;
}

/** Mails an invite, replacing any earlier one to that address. `field` names the address in a refusal. */
export async function inviteStaff(ctx: Context, tx: Db, invite: StaffInvite, field = 'email'): Promise<PendingInvite> {
  const { foundationId, foundationName, email, language, invitedBy } = invite;
  if (await findByEmail(tx, email)) throw emailTaken(field);
  await tx.delete(invites).where(and(eq(invites.foundationId, foundationId), eq(invites.email, email)));
  const { id, link, expiresAt } = await createInvite(ctx, tx, { role: 'staff', foundationId, email, invitedBy });
  await queueMail(ctx, tx, [{ to: email, ...inviteLetter(foundationName, link)[language] }]);
  return { id, email, expiresAt: expiresAt.toISOString() };
}

export async function inviteFirstStaff(ctx: Context, tx: Db, invite: StaffInvite): Promise<void> {
  await tx
    .select({ id: foundations.id })
    .from(foundations)
    .where(eq(foundations.id, invite.foundationId))
    .for('no key update');
  // Deleting first waits for an acceptance in flight, whose new staff member is then counted.
  await tx.delete(invites).where(eq(invites.foundationId, invite.foundationId));
  if (await tx.$count(users, activeStaffOf(invite.foundationId))) {
    throw new Refusal(409, 'has_staff', {
      tr: 'Bu vakfın görevlisi var. Yeni görevlileri yalnızca onlar davet edebilir.',
      en: 'This foundation already has staff. Only they can invite colleagues.',
    });
  }
  await inviteStaff(ctx, tx, invite, 'staffEmail');
}

const inviteInvalid = (): Refusal =>
  new Refusal(404, 'invite_invalid', {
    tr: 'Bu davet kullanılmış, geri alınmış ya da süresi dolmuş. Yeni bir davet isteyin.',
    en: 'This invitation was used, withdrawn or has expired. Ask for a new one.',
  });

async function findInvite(
  ctx: Context,
  token: string,
): Promise<{ invite: typeof invites.$inferSelect; foundationName: string | null }> {
  const [row] = await ctx.db
    .select({ invite: invites, foundationName: foundations.name })
    .from(invites)
    .leftJoin(foundations, eq(foundations.id, invites.foundationId))
    .where(and(eq(invites.tokenHash, digest(ctx.keys, 'invite', token)), gt(invites.expiresAt, ctx.now())));
  if (!row) throw inviteInvalid();
  return row;
}

export async function previewInvite(ctx: Context, token: string): Promise<InvitePreview> {
  const { invite, foundationName } = await findInvite(ctx, token);
  return { role: invite.role, email: invite.email, foundationName, expiresAt: invite.expiresAt.toISOString() };
}

export async function acceptInvite(
  ctx: Context,
  body: RouteBody<'acceptInvite'>,
  language: Language,
): Promise<SignedIn> {
  const { email, fullName } = body;
  const { invite } = await findInvite(ctx, body.token);
  if (invite.email && invite.email !== email) {
    const text = { tr: 'Davetin gönderildiği adresi yazın.', en: 'Use the address that the invitation was sent to.' };
    throw invalid([{ field: 'email', text }]);
  }
  const passwordHash = await hashNewPassword(ctx, body.password, email);
  const { role, foundationId } = invite;
  // Every start of an empty server prints another first-moderator link, and using one spends them all.
  const spends =
    role === 'moderator' && !invite.email
      ? and(eq(invites.role, role), isNull(invites.email))
      : eq(invites.id, invite.id);
  return ctx.db.transaction(async (tx) => {
    const spent = await tx.delete(invites).where(spends).returning({ id: invites.id });
    if (!spent.some(({ id }) => id === invite.id)) throw inviteInvalid();
    return createAccount(ctx, tx, { email, passwordHash, fullName, role, foundationId, language });
  });
}
