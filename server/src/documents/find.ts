import { eq } from 'drizzle-orm';
import { findApplication } from '../applications/load';
import type { Db } from '../db/database';
import { documents } from '../db/schema/documents';
import type { Actor } from '../http/handler';
import { refusals } from './refusals';

export type StoredDocument = typeof documents.$inferSelect;

/** A document is visible to exactly those who may read its application. */
export async function findDocument(db: Db, actor: Actor, id: string): Promise<StoredDocument> {
  const [document] = await db.select().from(documents).where(eq(documents.id, id));
  if (!document) throw refusals.unknown();
  await findApplication(db, actor, document.applicationId);
  return document;
}
