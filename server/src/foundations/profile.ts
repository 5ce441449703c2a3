import { randomUUID } from 'node:crypto';
import { sortKey, type Language, type RouteBody } from '@scholarship/domain';
import { and, eq } from 'drizzle-orm';
import { inviteFirstStaff } from '../accounts/invites';
import { untickInDrafts } from '../applications/drafts';
import type { Context } from '../context';
import { follows, foundations, logos } from '../db/schema/foundations';
import { found, invalid } from '../http/refusal';
import { assertAsSeen } from '../http/seen';
import { findFoundation } from './load';
import { logoUrlOf, type StoredFoundation } from './view';

export const createFoundation = (
  ctx: Context,
  { name, staffEmail }: RouteBody<'createFoundation'>,
  language: Language,
): Promise<StoredFoundation> =>
  ctx.db.transaction(async (tx) => {
    const id = randomUUID();
    await tx.insert(foundations).values({ id, name, nameKey: sortKey(name) });
    await inviteFirstStaff(ctx, tx, { foundationId: id, foundationName: name, email: staffEmail, language });
    return findFoundation(tx, id);
  });

export const inviteAgain = (ctx: Context, id: string, email: string, language: Language): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const { name } = await findFoundation(tx, id);
    await inviteFirstStaff(ctx, tx, { foundationId: id, foundationName: name, email, language });
  });

// A logo on another host would tell that host who opens the page.
const uploadInstead = {
  tr: 'Logoyu bağlantı olarak değil, dosya olarak yükleyin.',
  en: 'Upload the logo as a file instead of linking to it.',
};

export const updateFoundation = (
  ctx: Context,
  id: string,
  { logoUrl, seen, ...edit }: RouteBody<'updateFoundation'>,
  origin: string,
): Promise<StoredFoundation> =>
  ctx.db.transaction(async (tx) => {
    const [row] = await tx.select().from(foundations).where(eq(foundations.id, id)).for('no key update');
    const before = found(row);
    assertAsSeen(seen, before);
    if (logoUrl && logoUrl !== logoUrlOf(before, origin)) throw invalid([{ field: 'logoUrl', text: uploadInstead }]);
    if (logoUrl === null) await tx.delete(logos).where(eq(logos.foundationId, id));
    const change = {
      ...edit,
      nameKey: sortKey(edit.name ?? before.name),
      ...(logoUrl === null && { logoVersion: null }),
    };
    await tx.update(foundations).set(change).where(eq(foundations.id, id));
    const after = { ...before, ...change };
    if (after.consentText !== before.consentText) await untickInDrafts(ctx, tx, id, 'consentAccepted');
    if (after.declarationText !== before.declarationText) await untickInDrafts(ctx, tx, id, 'declarationAccepted');
    return after;
  });

export async function follow(ctx: Context, userId: string, foundationId: string): Promise<void> {
  await findFoundation(ctx.db, foundationId);
  await ctx.db.insert(follows).values({ userId, foundationId }).onConflictDoNothing();
}

export async function unfollow(ctx: Context, userId: string, foundationId: string): Promise<void> {
  await ctx.db.delete(follows).where(and(eq(follows.userId, userId), eq(follows.foundationId, foundationId)));
}
