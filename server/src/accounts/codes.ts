import { randomInt } from 'node:crypto';
import { codeRules, minuteMs, type Language } from '@scholarship/domain';
import { and, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { emailCodes } from '../db/schema/accounts';
import { refuseField, type Refusal } from '../http/refusal';
import { digest } from '../keys';
import { queueMail } from '../mail/queue';
import { codeLetters } from './letters';

export type StoredCode = typeof emailCodes.$inferSelect;
export type CodeKey = Pick<StoredCode, 'userId' | 'purpose'>;

const codeOf = ({ userId, purpose }: CodeKey): SQL | undefined =>
  and(eq(emailCodes.userId, userId), eq(emailCodes.purpose, purpose));

const usable = (ctx: Context, key: CodeKey): SQL | undefined =>
  and(codeOf(key), gt(emailCodes.expiresAt, ctx.now()), lt(emailCodes.attempts, codeRules.attempts));

const hashOf = (ctx: Context, key: CodeKey, code: string): string => digest(ctx.keys, key.purpose, key.userId, code);

/** One wording for wrong, expired and used up, so that a reset does not reveal who has an account. */
export const wrongCode = (): Refusal =>
  refuseField(422, 'code_wrong', 'code', {
    tr: `Kod yanlış ya da artık geçerli değil. Bir kod ${codeRules.validMinutes} dakika ve ${codeRules.attempts} deneme için geçerlidir.`,
    en: `The code is wrong or no longer valid. A code lasts ${codeRules.validMinutes} minutes and ${codeRules.attempts} attempts.`,
  });

/** Mails a new code in place of the last. Does nothing, and returns nothing, while that one is too fresh. */
export function sendCode(
  ctx: Context,
  key: CodeKey,
  email: string,
  language: Language,
): Promise<StoredCode | undefined> {
  const now = ctx.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    email,
    codeHash: hashOf(ctx, key, code),
    attempts: 0,
    resendAt: new Date(now.getTime() + codeRules.resendSeconds * 1000),
    expiresAt: new Date(now.getTime() + codeRules.validMinutes * minuteMs),
  };
  return ctx.db.transaction(async (tx) => {
    const [stored] = await tx
      .insert(emailCodes)
      .values({ ...key, ...fresh })
      .onConflictDoUpdate({
        target: [emailCodes.userId, emailCodes.purpose],
        set: fresh,
        setWhere: lte(emailCodes.resendAt, now),
      })
      .returning();
    if (stored)
      await queueMail(ctx, tx, [{ to: email, userId: key.userId, ...codeLetters[key.purpose](code)[language] }]);
    return stored;
  });
}

export const pendingCode = async (ctx: Context, key: CodeKey): Promise<StoredCode | undefined> =>
  (await ctx.db.select().from(emailCodes).where(usable(ctx, key)))[0];

/** Takes one attempt before comparing, in one statement, so that parallel guesses share the five. */
export async function checkCode(ctx: Context, key: CodeKey, code: string): Promise<StoredCode> {
  const [stored] = await ctx.db
    .update(emailCodes)
    .set({ attempts: sql`${emailCodes.attempts} + 1` })
    .where(usable(ctx, key))
    .returning();
  if (stored?.codeHash !== hashOf(ctx, key, code)) throw wrongCode();
  return stored;
}

const sameCode = (stored: StoredCode): SQL | undefined => and(codeOf(stored), eq(emailCodes.codeHash, stored.codeHash));

export async function refundAttempt(db: Db, stored: StoredCode): Promise<void> {
  await db
    .update(emailCodes)
    .set({ attempts: sql`${emailCodes.attempts} - 1` })
    .where(sameCode(stored));
}

/** Uses up a checked code, in the transaction that it permits. */
export async function spendCode(tx: Db, stored: StoredCode): Promise<void> {
  const spent = await tx.delete(emailCodes).where(sameCode(stored)).returning();
  if (spent.length === 0) throw wrongCode();
}

export async function dropCode(tx: Db, key: CodeKey): Promise<void> {
  await tx.delete(emailCodes).where(codeOf(key));
}
