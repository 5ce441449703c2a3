import { awaitsDecision, type DocumentRequest, type NoticeContent, type RouteBody } from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import { addEvents } from '../applications/events';
import { lockApplication } from '../applications/load';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { StoredApplication } from '../db/schema/applications';
import { documentRequests } from '../db/schema/documents';
import type { Actor } from '../http/handler';
import { found, Refusal } from '../http/refusal';
import { noticeAbout, notify } from '../notices/notify';
import { requestsOf } from './read';
import { refusals } from './refusals';

async function tellStudent(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  application: StoredApplication,
  { kind, docType }: Extract<NoticeContent, { docType: string }>,
): Promise<void> {
  await addEvents(ctx, tx, actor, [{ applicationId: application.id, kind, detail: { docType } }]);
  await notify(ctx, tx, [noticeAbout(application, { kind, docType })]);
}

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
    await tellStudent(ctx, tx, actor, application, { kind: 'document_requested', docType });
    return { ...row, createdAt: row.createdAt.toISOString(), answeredAt: null };
  });

export const withdrawRequest = (ctx: Context, actor: Actor, id: string, requestId: string): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const application = await lockApplication(tx, actor, id);
    const { docType, answeredAt } = found((await requestsOf(tx, id)).find((request) => request.id === requestId));
    if (!awaitsDecision(application.status)) throw refusals.decided();
    if (answeredAt) {
      throw new Refusal(409, 'request_answered', {
        tr: 'Öğrenci belgeyi yüklediği için istek artık geri alınamaz.',
        en: 'The student has sent the document, so the request can no longer be withdrawn.',
      });
    }
    await tx.delete(documentRequests).where(eq(documentRequests.id, requestId));
    await tellStudent(ctx, tx, actor, application, { kind: 'document_request_withdrawn', docType });
  });
