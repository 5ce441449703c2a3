import { awaitsDecision, type DocumentRequest, type RouteBody } from '@scholarship/domain';
import { addEvents } from '../applications/events';
import { lockApplication } from '../applications/load';
import type { Context } from '../context';
import { documentRequests } from '../db/schema/documents';
import type { Actor } from '../http/handler';
import { noticeAbout, notify } from '../notices/notify';
import { requestsOf } from './read';
import { refusals } from './refusals';

/** Asking again for a document that has not come yet rewrites that request, so that one answer settles it. */
export const requestDocument = (
  ctx: Context,
  actor: Actor,
  id: string,
  { docType, reason }: RouteBody<'requestDocument'>,
): Promise<DocumentRequest> =>
  ctx.db.transaction(async (tx) => {
    const application = await lockApplication(tx, actor, id);
    if (!awaitsDecision(application.status)) throw refusals.decided();
    const waiting = (await requestsOf(tx, id)).find((request) => request.docType === docType && !request.answeredAt);
    if (waiting?.reason === reason) return waiting;

    const row = {
      id: waiting?.id ?? crypto.randomUUID(),
      applicationId: application.id,
      docType,
      reason,
      createdAt: ctx.now(),
    };
    await tx.insert(documentRequests).values(row).onConflictDoUpdate({ target: documentRequests.id, set: row });
    await addEvents(ctx, tx, actor, [
      { applicationId: application.id, kind: 'document_requested', detail: { docType } },
    ]);
    await notify(ctx, tx, [noticeAbout(application, { kind: 'document_requested', docType })]);
    return { ...row, createdAt: row.createdAt.toISOString(), answeredAt: null };
  });
