import { foldText, type Language, type Role, type SignedIn, type User } from '@scholarship/domain';
import { dictionary } from '@zxcvbn-ts/language-common';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { users, type StoredUser } from '../db/schema/accounts';
import { invalid, refuseField, signedOut, type Refusal } from '../http/refusal';

export const toUser = (row: StoredUser): User => ({
  id: row.id,
  email: row.email ?? '',
  role: row.role,
  foundationId: row.foundationId,
  fullName: row.fullName,
  phone: row.phone,
  language: row.language,
  notifications: row.notifications,
  pushTokens: row.pushTokens,
  createdAt: row.createdAt.toISOString(),
});

export const liveUser = (id: string): ReturnType<typeof and> => and(eq(users.id, id), isNull(users.deletedAt));

/** The signed-in user's row. It is missing only when the account was closed during the request. */
export function stillThere([row]: StoredUser[]): StoredUser {
  if (!row) throw signedOut();
  return row;
}

export const loadUser = async (db: Db, id: string): Promise<StoredUser> =>
  stillThere(await db.select().from(users).where(liveUser(id)));

export const findByEmail = async (db: Db, email: string): Promise<StoredUser | undefined> =>
  (await db.select().from(users).where(eq(users.email, email)))[0];

export const emailTaken = (field = 'email'): Refusal =>
  refuseField(409, 'email_taken', field, {
    tr: 'Bu e-posta adresiyle açılmış bir hesap zaten var.',
    en: 'An account with this e-mail address already exists.',
  });

const commonPasswords = new Set(dictionary['passwords-common']);
const commonInTurkey =
  /^(sifre|sifrem|parola|parolam|password|galatasaray|fenerbahce|besiktas|trabzonspor|istanbul|turkiye)\d*$/;

/** Refuses a password that guessers try first, and hashes any other. */
export function hashNewPassword(ctx: Context, password: string, email: string): Promise<string> {
  const plain = foldText(password);
  const isRun = new Set(plain).size <= 1 || '01234567890123456789'.includes(plain);
  if (isRun || plain === email || commonPasswords.has(plain) || commonInTurkey.test(plain)) {
    const text = {
      tr: 'Bu şifre çok yaygın, kolayca tahmin edilir. Başka bir şifre seçin.',
      en: 'This password is too common and easy to guess. Choose another.',
    };
    throw invalid([{ field: 'password', text }]);
  }
  return ctx.passwords.hash(password);
}

export interface NewAccount {
  email: string;
  passwordHash: string;
  fullName: string;
  role: Role;
  foundationId?: string | null;
  language: Language;
}

/** Creates the account with its first session. */
export async function createAccount(ctx: Context, tx: Db, account: NewAccount): Promise<SignedIn> {
  const [row] = await tx
    .insert(users)
    .values({ ...account, createdAt: ctx.now() })
    .onConflictDoNothing()
    .returning();
  if (!row) throw emailTaken();
  return { token: await ctx.sessions.start(tx, row.id), user: toUser(row) };
}
