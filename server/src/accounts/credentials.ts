import { parseNationalId, type Language, type RouteBody, type SignedIn, type User } from '@scholarship/domain';
import { and, eq } from 'drizzle-orm';
import { nationalIdsOf } from '../applications/retention';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { isUniqueViolation } from '../db/errors';
import { users, type StoredUser } from '../db/schema/accounts';
import { Refusal, refuseField } from '../http/refusal';
import { checkCode, dropCode, refundAttempt, sendCode, spendCode, wrongCode, type StoredCode } from './codes';
import {
  createAccount,
  emailTaken,
  findByEmail,
  hashNewPassword,
  liveUser,
  loadUser,
  stillThere,
  toUser,
} from './users';

export async function signUp(
  ctx: Context,
  body: RouteBody<'signUp'>,
  language: Language,
  address: string,
): Promise<SignedIn> {
  const { email, fullName } = body;
  await ctx.throttles.spend('signUp', address);
  const passwordHash = await hashNewPassword(ctx, body.password, email);
  return ctx.db.transaction((tx) =>
    createAccount(ctx, tx, { email, passwordHash, fullName, role: 'student', language }),
  );
}

/** Counts the guess before checking it, so that parallel guesses are counted too. */
async function isRightGuess(
  ctx: Context,
  email: string,
  address: string,
  password: string,
  stored?: string,
): Promise<boolean> {
  await ctx.throttles.spend('passwordGuess', email, address);
  const right = await ctx.passwords.matches(password, stored);
  if (right) await ctx.throttles.clear('passwordGuess', email, address);
  return right;
}

const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', { tr: 'E-posta ya da şifre yanlış.', en: 'The e-mail or password is wrong.' });

export async function signIn(
  ctx: Context,
  { email, password }: RouteBody<'signIn'>,
  address: string,
): Promise<SignedIn> {
  const user = await findByEmail(ctx.db, email);
  if (!(await isRightGuess(ctx, email, address, password, user?.passwordHash)) || !user) throw wrongCredentials();
  return ctx.db.transaction(async (tx) => {
    // A password change that lands during the check must not leave this session alive.
    const unchanged = and(liveUser(user.id), eq(users.passwordHash, user.passwordHash));
    const [current] = await tx.select().from(users).where(unchanged).for('share');
    if (!current) throw wrongCredentials();
    return { token: await ctx.sessions.start(tx, user.id), user: toUser(current) };
  });
}

/** Asks a signed-in user for their password again. `field` is where a form shows the refusal. */
export async function confirmPassword(
  ctx: Context,
  userId: string,
  password: string,
  address: string,
  field = 'password',
): Promise<StoredUser> {
  const user = await loadUser(ctx.db, userId);
  if (await isRightGuess(ctx, user.email ?? '', address, password, user.passwordHash)) return user;
  throw refuseField(422, 'wrong_password', field, { tr: 'Şifre yanlış.', en: 'The password is wrong.' });
}

async function replacePassword(ctx: Context, tx: Db, userId: string, passwordHash: string): Promise<StoredUser> {
  const user = stillThere(await tx.update(users).set({ passwordHash }).where(liveUser(userId)).returning());
  await ctx.sessions.end(tx, userId);
  return user;
}

export async function changePassword(
  ctx: Context,
  userId: string,
  body: RouteBody<'changePassword'>,
  address: string,
): Promise<SignedIn> {
  const { email } = await confirmPassword(ctx, userId, body.currentPassword, address, 'currentPassword');
  const passwordHash = await hashNewPassword(ctx, body.password, email ?? '');
  return ctx.db.transaction(async (tx) => {
    const user = await replacePassword(ctx, tx, userId, passwordHash);
    return { token: await ctx.sessions.start(tx, userId), user: toUser(user) };
  });
}

export async function changeEmail(
  ctx: Context,
  userId: string,
  body: RouteBody<'changeEmail'>,
  address: string,
): Promise<User> {
  await confirmPassword(ctx, userId, body.password, address);
  try {
    return await ctx.db.transaction(async (tx) => {
      // A code mailed to the old address must not open the account any more.
      await dropCode(tx, { userId, purpose: 'reset' });
      return toUser(stillThere(await tx.update(users).set({ email: body.email }).where(liveUser(userId)).returning()));
    });
  } catch (error) {
    throw isUniqueViolation(error) ? emailTaken() : error;
  }
}

/** Answers alike whether or not the account exists or a code went out. */
export async function requestReset(ctx: Context, email: string, address: string): Promise<void> {
  await ctx.throttles.spend('resetRequest', email, address);
  const user = await findByEmail(ctx.db, email);
  if (user) await sendCode(ctx, { userId: user.id, purpose: 'reset' }, email, user.language);
}

/** Addresses are unconfirmed, so the mailbox alone must not open an account that holds someone's identity. */
async function checkNationalId(ctx: Context, code: StoredCode, typed: string | undefined): Promise<void> {
  const known = await nationalIdsOf(ctx, code.userId);
  if (known.length === 0) return;
  const given = parseNationalId(typed ?? '');
  if (given.ok && known.includes(given.value)) return;
  if (given.ok) {
    throw refuseField(422, 'national_id_wrong', 'nationalId', {
      tr: 'Bu numara, başvurunuzdaki T.C. kimlik numarasıyla eşleşmiyor.',
      en: 'This does not match the national ID on your application.',
    });
  }
  await refundAttempt(ctx.db, code);
  const asking = {
    tr: 'Hesabın size ait olduğunu doğrulamak için başvurunuzdaki T.C. kimlik numarasını yazın.',
    en: 'To show that the account is yours, enter the national ID on your application.',
  };
  throw refuseField(422, 'national_id_needed', 'nationalId', typed ? given.text : asking);
}

export async function confirmReset(ctx: Context, body: RouteBody<'confirmReset'>, address: string): Promise<void> {
  const { email } = body;
  await ctx.throttles.spend('resetGuess', email, address);
  const passwordHash = await hashNewPassword(ctx, body.password, email);
  const user = await findByEmail(ctx.db, email);
  if (!user) throw wrongCode();
  const code = await checkCode(ctx, { userId: user.id, purpose: 'reset' }, body.code);
  await checkNationalId(ctx, code, body.nationalId);
  await ctx.db.transaction(async (tx) => {
    await spendCode(tx, code);
    await replacePassword(ctx, tx, user.id, passwordHash);
  });
  await ctx.throttles.clear('passwordGuess', email, address);
}
