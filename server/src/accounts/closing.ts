import { eq } from 'drizzle-orm';
import { discardDraftsOf } from '../applications/retention';
import { forgetChatUser } from '../chat/membership';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { emailCodes, invites, users, type StoredUser } from '../db/schema/accounts';
import { follows } from '../db/schema/foundations';
import { mailQueue } from '../db/schema/mail';
import { notices } from '../db/schema/notices';
import { removeFiles } from '../documents/storage';
import { Refusal } from '../http/refusal';
import { activeModerators, activeStaffOf } from './invites';
import { liveUser } from './users';

/** Locks the whole team, so that its last two members cannot remove each other at the same moment. */
async function assertNotLast(tx: Tx, user: StoredUser): Promise<void> {
  const team = await tx
    .select({ id: users.id })
    .from(users)
    .where(user.foundationId ? activeStaffOf(user.foundationId) : activeModerators)
    .orderBy(users.id)
    .for('no key update');
  if (team.some(({ id }) => id !== user.id)) return;
  if (user.role === 'staff') {
    throw new Refusal(409, 'last_staff', {
      tr: 'Vakfın son görevlisinin hesabı kapatılamaz. Önce bir çalışma arkadaşınızı davet edin.',
      en: 'A foundation keeps its last staff account. Invite a colleague first.',
    });
  }
  throw new Refusal(409, 'last_moderator', {
    tr: 'Son moderatörün hesabı kapatılamaz. Önce sunucu yöneticisi yeni bir moderatör davet etmeli.',
    en: 'The last moderator account stays. The server’s operator must invite another first.',
  });
}

/** Leaves a tombstone, to which the applications that foundations keep still refer. */
export async function closeAccount(ctx: Context, user: StoredUser): Promise<void> {
  const { id } = user;
  const storageIds = await ctx.db.transaction(async (tx) => {
    if (user.role !== 'student') await assertNotLast(tx, user);
    await tx
      .update(users)
      .set({ email: null, passwordHash: '', fullName: '', phone: '', pushTokens: [], deletedAt: ctx.now() })
      .where(liveUser(id));
    await ctx.sessions.end(tx, id);
    await tx.delete(emailCodes).where(eq(emailCodes.userId, id));
    await tx.delete(invites).where(eq(invites.invitedBy, id));
    await tx.delete(mailQueue).where(eq(mailQueue.userId, id));
    await tx.delete(notices).where(eq(notices.userId, id));
    await tx.delete(follows).where(eq(follows.userId, id));
    await forgetChatUser(ctx, tx, id);
    return discardDraftsOf(tx, id);
  });
  await removeFiles(ctx, storageIds);
}
