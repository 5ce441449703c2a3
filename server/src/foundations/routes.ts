import type { Context } from '../context';
import { assertOwnFoundation, foundationOf } from '../http/access';
import type { Handlers } from '../http/handler';
import { originOf } from '../http/links';
import { createAnnouncement, deleteAnnouncement, listAnnouncements, updateAnnouncement } from './announcements';
import { saveLogo, sendLogo } from './logo';
import { createPeriod, deletePeriod, listPeriods, updatePeriod } from './periods';
import { createFoundation, follow, inviteAgain, unfollow, updateFoundation } from './profile';
import { describeFoundation, listFoundations, readDirectory, readFoundationPage } from './read';

export const foundationHandlers = (ctx: Context) =>
  ({
    listFoundations: ({ query, req }) => listFoundations(ctx, query, originOf(ctx, req)),
    getDirectory: ({ actor, req }) => readDirectory(ctx, actor.id, originOf(ctx, req)),
    getFoundation: ({ actor, params, req }) => readFoundationPage(ctx, actor.id, params.id, originOf(ctx, req)),
    getLogo: ({ params, res }) => sendLogo(ctx, params.id, res),
    followFoundation: ({ actor, params }) => follow(ctx, actor.id, params.id),
    unfollowFoundation: ({ actor, params }) => unfollow(ctx, actor.id, params.id),

    createFoundation: async ({ body, language, req }) =>
      describeFoundation(ctx, await createFoundation(ctx, body, language), originOf(ctx, req)),
    inviteFirstStaff: ({ params, body, language }) => inviteAgain(ctx, params.id, body.staffEmail, language),
    updateFoundation: async ({ actor, params, body, req }) => {
      assertOwnFoundation(actor, params.id);
      const origin = originOf(ctx, req);
      return describeFoundation(ctx, await updateFoundation(ctx, params.id, body, origin), origin);
    },
    uploadLogo: async ({ actor, params, req, res }) => {
      assertOwnFoundation(actor, params.id);
      return describeFoundation(ctx, await saveLogo(ctx, params.id, req, res), originOf(ctx, req));
    },

    listPeriods: ({ actor, query }) => listPeriods(ctx, foundationOf(actor), query),
    createPeriod: ({ actor, body }) => createPeriod(ctx, foundationOf(actor), body),
    updatePeriod: ({ actor, params, body }) => updatePeriod(ctx, actor, params.id, body),
    deletePeriod: ({ actor, params }) => deletePeriod(ctx, actor, params.id),

    listAnnouncements: ({ actor, query }) => listAnnouncements(ctx, foundationOf(actor), query),
    createAnnouncement: ({ actor, body }) => createAnnouncement(ctx, foundationOf(actor), body),
    updateAnnouncement: ({ actor, params, body }) => updateAnnouncement(ctx, actor, params.id, body),
    deleteAnnouncement: ({ actor, params }) => deleteAnnouncement(ctx, actor, params.id),
  }) satisfies Handlers;
