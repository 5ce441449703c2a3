import type { Notice } from '@scholarship/domain';
import { invalidate } from '@/stores/cache';
import { api } from './api';

/** What a tapped notice or reminder leads to. */
export type Subject = Partial<Pick<Notice, 'id' | 'kind' | 'applicationId' | 'foundationId'>>;

/** Without `ids`, every notice. */
export async function markRead(ids?: string[]): Promise<void> {
  await api.markNoticesRead({ body: { ids } });
  invalidate('listNotices');
}
