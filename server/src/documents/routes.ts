import type { documentRoutes } from '@scholarship/domain';
import type { Context } from '../context';
import type { Handlers } from '../http/handler';
import { linkTo, sendDocument } from './download';
import { removeDocument } from './remove';
import { requestDocument, withdrawRequest } from './request';
import { reusableDocuments, reuseDocuments } from './reuse';
import { uploadDocument } from './upload';

export const documentHandlers = (ctx: Context): Required<Pick<Handlers, keyof typeof documentRoutes>> => ({
  uploadDocument: ({ actor, params, req, res }) => uploadDocument(ctx, actor, params.id, req, res),
  reuseDocuments: async ({ actor, params, body }) => ({
    items: await reuseDocuments(ctx, actor, params.id, body.documentIds),
    nextCursor: null,
  }),
  listReusableDocuments: async ({ actor, params }) => ({
    items: await reusableDocuments(ctx, actor, params.id),
    nextCursor: null,
  }),
  deleteDocument: ({ actor, params }) => removeDocument(ctx, actor, params.id),
  getDocumentLink: ({ actor, params, req }) => linkTo(ctx, actor, params.id, req),
  downloadDocument: ({ params, req, res }) => sendDocument(ctx, params.token, req, res),
  requestDocument: ({ actor, params, body }) => requestDocument(ctx, actor, params.id, body),
  withdrawDocumentRequest: ({ actor, params }) => withdrawRequest(ctx, actor, params.id, params.requestId),
});
