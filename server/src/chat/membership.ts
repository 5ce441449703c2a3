import { type ChatMember, type Language, type Membership, type RouteBody, type SentCode } from '@scholarship/domain';
import { universityOf } from '@scholarship/domain/universities';
import { eq, or } from 'drizzle-orm';
import { checkCode, pendingCode, sendCode, spendCode, type CodeKey, type StoredCode } from '../accounts/codes';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { chatBlocks, chatMembers, chatRooms, chatSuspensions } from '../db/schema/chat';
import { found, Refusal, refuseField } from '../http/refusal';
import { digest } from '../keys';

export type Member = typeof chatMembers.$inferSelect & { suspended: boolean };

const codeKey = (userId: string): CodeKey => ({ userId, purpose: 'chat' });

/** `name+tag@` reaches the same mailbox as `name@`, so both count as one address. */
const hashAddress = (ctx: Context, eduEmail: string): string =>
  digest(ctx.keys, 'address', eduEmail.replace(/\+[^@]*/, ''));

const toSentCode = (code: StoredCode): SentCode => ({
  eduEmail: code.email,
  expiresAt: code.expiresAt.toISOString(),
  resendAt: code.resendAt.toISOString(),
});

const toChatMember = ({ userId, nickname, eduEmail, universityDomain, verifiedAt, suspended }: Member): ChatMember => ({
  userId,
  nickname,
  eduEmail,
  universityDomain,
  verifiedAt: verifiedAt.toISOString(),
  suspended,
});

export async function findMember(db: Db, userId: string): Promise<Member | undefined> {
  const barred = or(
    eq(chatSuspensions.addressHash, chatMembers.addressHash),
    eq(chatSuspensions.userId, chatMembers.userId),
  );
  const [row] = await db
    .select({ member: chatMembers, suspension: chatSuspensions.userId })
    .from(chatMembers)
    .leftJoin(chatSuspensions, barred)
    .where(eq(chatMembers.userId, userId))
    .limit(1);
  return row && { ...row.member, suspended: row.suspension !== null };
}

/** The member, unless they have not joined or are suspended. */
export async function activeMember(db: Db, userId: string): Promise<Member> {
  const member = await findMember(db, userId);
  if (!member) {
    throw new Refusal(403, 'not_member', {
      tr: 'Sohbete katılmak için üniversite e-posta adresinizi doğrulayın.',
      en: 'Verify your university e-mail address to join the chat.',
    });
  }
  if (!member.suspended) return member;
  throw new Refusal(403, 'suspended', {
    tr: 'Sohbet üyeliğiniz askıya alındı. Başvurularınız bundan etkilenmez.',
    en: 'Your chat membership is suspended. Your applications are not affected.',
  });
}

export async function getMembership(ctx: Context, userId: string): Promise<Membership> {
  const member = await findMember(ctx.db, userId);
  if (member) return { member: toChatMember(member), pending: null };
  const code = await pendingCode(ctx, codeKey(userId));
  return { member: null, pending: code ? toSentCode(code) : null };
}

export async function startVerification(
  ctx: Context,
  userId: string,
  eduEmail: string,
  language: Language,
): Promise<SentCode> {
  if (await findMember(ctx.db, userId)) {
    throw new Refusal(409, 'already_member', {
      tr: 'Sohbete zaten katıldınız.',
      en: 'You have already joined the chat.',
    });
  }
  const last = await pendingCode(ctx, codeKey(userId));
  if (!last || last.resendAt <= ctx.now()) await ctx.throttles.spend('chatCode', userId);
  const code = await sendCode(ctx, codeKey(userId), eduEmail, language);
  if (code) return toSentCode(code);
  throw new Refusal(429, 'too_many', {
    tr: 'Yeni bir kod istemek için bir dakika bekleyin.',
    en: 'Wait a minute before asking for another code.',
  });
}

/** A taken address is refused only here, so that only the mailbox's owner learns of it. */
export async function confirmVerification(
  ctx: Context,
  userId: string,
  body: RouteBody<'confirmVerification'>,
): Promise<ChatMember> {
  const code = await checkCode(ctx, codeKey(userId), body.code);
  const universityDomain = found(universityOf(code.email)).domain;
  const member = { userId, nickname: body.nickname, eduEmail: code.email, universityDomain, verifiedAt: ctx.now() };
  return ctx.db.transaction(async (tx) => {
    await spendCode(tx, code);
    const joined = await tx
      .insert(chatMembers)
      .values({ ...member, addressHash: hashAddress(ctx, code.email) })
      .onConflictDoNothing()
      .returning();
    if (joined.length === 0) {
      throw refuseField(409, 'address_taken', 'eduEmail', {
        tr: 'Bu adresle başka bir hesap sohbete katılmış. Önce o hesapla sohbetten ayrılın.',
        en: 'Another account joined the chat with this address. Leave the chat there first.',
      });
    }
    await tx
      .insert(chatRooms)
      .values([{ universityDomain: null }, { universityDomain }])
      .onConflictDoNothing();
    return toChatMember(found(await findMember(tx, userId)));
  });
}

/** Blocks stay, so that leaving and rejoining does not get round one. */
export async function leaveChat(ctx: Context, tx: Db, userId: string): Promise<void> {
  await tx.delete(chatMembers).where(eq(chatMembers.userId, userId));
  await ctx.bus.publish(tx, { type: 'chatChanged', userIds: [userId], accessLost: true });
}

export async function forgetChatUser(ctx: Context, tx: Db, userId: string): Promise<void> {
  await leaveChat(ctx, tx, userId);
  await tx.delete(chatBlocks).where(eq(chatBlocks.blockerId, userId));
}
