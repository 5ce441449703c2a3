import type { Document, DocumentRequest } from '@scholarship/domain';
import { eq, min } from 'drizzle-orm';
import type { Db } from '../db/database';
import { documentOpenings, documentRequests, documents } from '../db/schema/documents';

export async function documentsOf(db: Db, applicationId: string): Promise<Document[]> {
  const rows = await db
    .select({ document: documents, openedAt: documentOpenings.at })
    .from(documents)
    .leftJoin(documentOpenings, eq(documentOpenings.documentId, documents.id))
    .where(eq(documents.applicationId, applicationId))
    .orderBy(documents.uploadedAt, documents.id, documentOpenings.at);
  const found = new Map<string, Document>();
  for (const { document, openedAt } of rows) {
    const reply = found.get(document.id) ?? {
      ...document,
      uploadedAt: document.uploadedAt.toISOString(),
      openedAt: [],
    };
    if (openedAt) reply.openedAt.push(openedAt.toISOString());
    found.set(document.id, reply);
  }
  return [...found.values()];
}

export async function requestsOf(db: Db, applicationId: string): Promise<DocumentRequest[]> {
  const rows = await db
    .select({ request: documentRequests, answeredAt: min(documents.uploadedAt) })
    .from(documentRequests)
    .leftJoin(documents, eq(documents.requestId, documentRequests.id))
    .where(eq(documentRequests.applicationId, applicationId))
    .groupBy(documentRequests.id)
    .orderBy(documentRequests.createdAt, documentRequests.id);
  return rows.map(({ request, answeredAt }) => ({
    ...request,
    createdAt: request.createdAt.toISOString(),
    answeredAt: answeredAt?.toISOString() ?? null,
  }));
}
