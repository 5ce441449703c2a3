import { createHash } from 'node:crypto';
import { enrollmentDocType, type Document } from '@scholarship/domain';
import { and, eq, ne } from 'drizzle-orm';
import { findApplication } from '../applications/load';
import type { Context } from '../context';
import { applications } from '../db/schema/applications';
import { documents } from '../db/schema/documents';
import type { Actor } from '../http/handler';
import { attachFiles, type NewFile } from './attach';
import { findDocument } from './find';
import { inTurn } from './inspect';
import { readStored, removeFiles, storeBytes } from './storage';

/** For each type, the files of the slot that the student filled last. Enrollment must be this term's, so it is left out. */
export async function reusableDocuments(ctx: Context, actor: Actor, id: string): Promise<Document[]> {
  await findApplication(ctx.db, actor, id);
  const rows = await ctx.db
    .select({ document: documents })
    .from(documents)
    .innerJoin(applications, eq(applications.id, documents.applicationId))
    .where(and(eq(applications.studentId, actor.id), ne(applications.id, id), ne(documents.docType, enrollmentDocType)))
    .orderBy(documents.uploadedAt, documents.id);
  const earlier = rows.map((row) => row.document);
  const lastSlots = new Map(
    earlier.map((document) => [document.docType, document.requestId ?? document.applicationId]),
  );
  return earlier
    .filter((document) => lastSlots.get(document.docType) === (document.requestId ?? document.applicationId))
    .map((document) => ({ ...document, uploadedAt: document.uploadedAt.toISOString(), openedAt: [] }));
}

/** The same for a repeated tap, yet shaped like the app's upload ids, so that staff cannot tell a copy from an original. */
function uploadIdOfCopy(applicationId: string, documentId: string): string {
  const hash = createHash('sha256').update(applicationId).update(documentId).digest();
  return [0, 4, 8, 12].map((offset) => hash.readUInt32BE(offset)).join('-');
}

export async function reuseDocuments(
  ctx: Context,
  actor: Actor,
  id: string,
  documentIds: string[],
): Promise<Document[]> {
  const application = await findApplication(ctx.db, actor, id);
  const copies: NewFile[] = [];
  try {
    for (const documentId of new Set(documentIds)) {
      const { docType, fileName, mimeType, sizeBytes, ...source } = await findDocument(ctx.db, actor, documentId);
      const storageId = await inTurn(async () => storeBytes(ctx, await readStored(ctx, source.storageId)));
      const uploadId = uploadIdOfCopy(application.id, documentId);
      copies.push({ docType, fileName, mimeType, sizeBytes, storageId, uploadId });
    }
  } catch (error) {
    const made = copies.map((copy) => copy.storageId);
    await removeFiles(ctx, made);
    throw error;
  }
  return attachFiles(ctx, actor, application.id, copies);
}
