import type { Document } from '@scholarship/domain';
import { invalidate, readCached, setCached } from './cache';

interface Change {
  added?: Document[];
  removed?: Document;
}

/** Shows a confirmed change at once, then reloads whatever lists the application's documents. */
export function changeDocuments(applicationId: string, { added = [], removed }: Change = {}): void {
  const input = { params: { id: applicationId } };
  const application = readCached('getApplication', input);
  if (application) {
    const changed = new Set([removed?.id, ...added.map((document) => document.id)]);
    const documents = [...application.documents.filter((document) => !changed.has(document.id)), ...added];
    setCached('getApplication', input, { ...application, documents });
  }
  invalidate('getApplication', 'listApplications', 'listReusableDocuments');
}
