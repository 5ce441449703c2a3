import type { Language, ReviewFilter } from '@scholarship/domain';
import { bearerToken } from '../accounts/sessions';
import type { Context } from '../context';
import { foundationOf } from '../http/access';
import type { Handlers } from '../http/handler';
import { originOf, readLink, signLink } from '../http/links';
import { prepareDashboard } from './dashboard';
import { readApplication } from './detail';
import { createDraft, discardDraft, prepareSaveDraft } from './drafts';
import { writeExport } from './export';
import { changeStatus, changeStatuses, updateNotes } from './review';
import { prepareReviewList, selectApplications } from './reviewList';
import { submitApplication, withdrawApplication } from './submit';

/** The link holds the session, encrypted, so that it stops working when the session ends. */
interface ExportClaims {
  session: string | undefined;
  filter: ReviewFilter;
  language: Language;
}

export function applicationHandlers(ctx: Context) {
  const saveDraft = prepareSaveDraft(ctx);
  const listOwn = prepareDashboard(ctx);
  const listForReview = prepareReviewList(ctx);
  return {
    listApplications: async ({ actor, query, req, res }) => {
      if (actor.role === 'student') return listOwn(actor.id, query, originOf(ctx, req));
      res.type('json').send(await listForReview(foundationOf(actor), query));
    },
    getApplication: ({ actor, params, language, req }) =>
      readApplication(ctx.db, actor, params.id, language, originOf(ctx, req)),

    createApplication: ({ actor, body }) => createDraft(ctx, actor, body.periodId),
    saveDraft: ({ actor, params, body }) => saveDraft(actor, params.id, body),
    discardDraft: ({ actor, params }) => discardDraft(ctx, actor, params.id),
    submitApplication: ({ actor, params, language }) => submitApplication(ctx, actor, params.id, language),
    withdrawApplication: ({ actor, params }) => withdrawApplication(ctx, actor, params.id),

    listForReview: ({ actor, query }) => listForReview(foundationOf(actor), query),
    selectApplications: ({ actor, query }) => selectApplications(ctx, foundationOf(actor), query),
    changeStatus: ({ actor, params, body }) => changeStatus(ctx, actor, params.id, body),
    changeStatuses: async ({ actor, body, language }) => ({
      results: await changeStatuses(ctx, actor, body, language),
    }),
    updateNotes: ({ actor, params, body }) => updateNotes(ctx, actor, params.id, body),

    exportApplications: ({ actor, query, language, res }) =>
      writeExport(ctx, foundationOf(actor), query, language, res),
    getExportLink: async ({ query, language, req }) => {
      const claims: ExportClaims = { session: bearerToken(req.headers.authorization), filter: query, language };
      return signLink(ctx, req, 'exports', claims);
    },
    downloadExport: async ({ params, res }) => {
      const { session, filter, language } = readLink<ExportClaims>(ctx, 'exports', params.token);
      await writeExport(ctx, foundationOf(await ctx.sessions.authenticate(session)), filter, language, res);
    },
  } satisfies Handlers;
}
