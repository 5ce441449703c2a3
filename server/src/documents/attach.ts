import { awaitsDecision, currentRequests, limits, neededDocTypes, type Document } from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import { addEvents } from '../applications/events';
import { lockApplication } from '../applications/load';
import type { Context } from '../context';
import type { Db, Tx } from '../db/database';
import type { StoredApplication } from '../db/schema/applications';
import { documents } from '../db/schema/documents';
import { periods } from '../db/schema/foundations';
import type { Actor } from '../http/handler';
import { invalid, Refusal } from '../http/refusal';
import { documentsOf, requestsOf } from './read';
import { refusals } from './refusals';
import { removeFiles } from './storage';

export type NewFile = Pick<Document, 'docType' | 'fileName' | 'storageId' | 'mimeType' | 'sizeBytes' | 'uploadId'>;

const notAsked = { tr: 'Bu dönemde bu belge istenmiyor.', en: 'This period does not ask for that document.' };

/** The document types that take files now, each with the request that unlocked it, if one did. */
async function openSlots(db: Db, application: StoredApplication): Promise<Map<string, string | null>> {
  if (application.status === 'draft') {
    const found = await db.select().from(periods).where(eq(periods.id, application.periodId));
    return new Map(found.flatMap(neededDocTypes).map((docType) => [docType, null]));
  }
  const requests = awaitsDecision(application.status) ? await requestsOf(db, application.id) : [];
  return new Map(currentRequests(requests).map((request) => [request.docType, request.id]));
}

async function insertFiles(ctx: Context, tx: Tx, actor: Actor, id: string, files: NewFile[]): Promise<Document[]> {
  const application = await lockApplication(tx, actor, id);
  const slots = await openSlots(tx, application);
  const held = await documentsOf(tx, id);
  const attached: Document[] = [];
  for (const file of files) {
    const earlier = file.uploadId && held.find((document) => document.uploadId === file.uploadId);
    if (earlier) {
      attached.push(earlier);
      continue;
    }
    const requestId = slots.get(file.docType);
    if (requestId === undefined) {
      throw application.status === 'draft' ? invalid([{ field: 'docType', text: notAsked }]) : refusals.slotLocked();
    }
    const inSlot = held.filter((document) => document.docType === file.docType && document.requestId === requestId);
    if (inSlot.length >= limits.filesPerSlot) throw refusals.slotFull();
    if (held.length >= limits.filesPerApplication) throw refusals.applicationFull();

    const row = { ...file, id: crypto.randomUUID(), applicationId: id, requestId, uploadedAt: ctx.now() };
    await tx.insert(documents).values(row);
    if (requestId) {
      await addEvents(ctx, tx, actor, [
        { applicationId: id, kind: 'document_added', detail: { docType: file.docType } },
      ]);
    }
    const document = { ...row, uploadedAt: row.uploadedAt.toISOString(), openedAt: [] };
    held.push(document);
    attached.push(document);
  }
  return attached;
}

/** Gives stored files their rows, all or none, and removes each file that is known to have got none. */
export async function attachFiles(ctx: Context, actor: Actor, id: string, files: NewFile[]): Promise<Document[]> {
  const storageIds = files.map((file) => file.storageId);
  const attached = await ctx.db
    .transaction((tx) => insertFiles(ctx, tx, actor, id, files))
    .catch(async (error: unknown) => {
      // After any other failure the commit may have happened unheard, so those files are left to the sweep.
      if (error instanceof Refusal) await removeFiles(ctx, storageIds);
      throw error;
    });
  const spare = storageIds.filter((storageId) => !attached.some((document) => document.storageId === storageId));
  await removeFiles(ctx, spare);
  return attached;
}
