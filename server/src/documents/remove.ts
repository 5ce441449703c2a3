import { canRemoveDocument } from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import { lockApplication } from '../applications/load';
import type { Context } from '../context';
import { documents } from '../db/schema/documents';
import type { Actor } from '../http/handler';
import { findDocument } from './find';
import { documentsOf } from './read';
import { refusals } from './refusals';
import { removeFiles } from './storage';

export async function removeDocument(ctx: Context, actor: Actor, documentId: string): Promise<void> {
  const { id, applicationId, storageId } = await findDocument(ctx.db, actor, documentId);
  await ctx.db.transaction(async (tx) => {
    const { status } = await lockApplication(tx, actor, applicationId);
    const document = (await documentsOf(tx, applicationId)).find((held) => held.id === id);
    if (document && !canRemoveDocument(document, status)) throw refusals.slotLocked();
    await tx.delete(documents).where(eq(documents.id, id));
  });
  await removeFiles(ctx, [storageId]);
}
