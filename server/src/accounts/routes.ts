import { retainedApplications } from '../applications/retention';
import type { Context } from '../context';
import { clientAddress } from '../http/client';
import type { Handlers } from '../http/handler';
import { unavailable } from '../http/refusal';
import { closeAccount } from './closing';
import { inviteColleague, listColleagues, removeColleague, revokeInvite } from './colleagues';
import {
  changeEmail,
  changePassword,
  confirmPassword,
  confirmReset,
  requestReset,
  signIn,
  signUp,
} from './credentials';
import { acceptInvite, previewInvite } from './invites';
import { addPushToken, updateProfile } from './profile';
import { loadUser, toUser } from './users';

export const accountHandlers = (ctx: Context): Handlers => ({
  health: async () => {
    if (!ctx.bus.live) throw unavailable();
    await ctx.database.query('select 1');
    return { status: 'ready' };
  },
  signUp: ({ body, language, req }) => signUp(ctx, body, language, clientAddress(req)),
  signIn: ({ body, req }) => signIn(ctx, body, clientAddress(req)),
  signOut: ({ actor }) => ctx.db.transaction((tx) => ctx.sessions.end(tx, actor.id, actor.sessionId)),
  requestReset: ({ body, req }) => requestReset(ctx, body.email, clientAddress(req)),
  confirmReset: ({ body, req }) => confirmReset(ctx, body, clientAddress(req)),
  getInvite: ({ params }) => previewInvite(ctx, params.token),
  acceptInvite: ({ body, language }) => acceptInvite(ctx, body, language),

  getMe: async ({ actor }) => toUser(await loadUser(ctx.db, actor.id)),
  updateMe: ({ actor, body }) => updateProfile(ctx, actor.id, body),
  changePassword: ({ actor, body, req }) => changePassword(ctx, actor.id, body, clientAddress(req)),
  changeEmail: ({ actor, body, req }) => changeEmail(ctx, actor.id, body, clientAddress(req)),
  addPushToken: ({ actor, body }) => addPushToken(ctx, actor.id, body.token),
  getDeletionNotice: async ({ actor }) => ({ retained: await retainedApplications(ctx, actor.id) }),
  deleteMe: async ({ actor, body, req }) =>
    closeAccount(ctx, await confirmPassword(ctx, actor.id, body.password, clientAddress(req))),

  listColleagues: ({ actor }) => listColleagues(ctx, actor),
  inviteColleague: ({ actor, body, language }) => inviteColleague(ctx, actor, body.email, language),
  revokeInvite: ({ actor, params }) => revokeInvite(ctx, actor, params.id),
  removeColleague: ({ actor, params }) => removeColleague(ctx, actor, params.id),
});
