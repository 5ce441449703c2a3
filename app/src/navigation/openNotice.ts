import { markRead, type Subject } from '@/services/notices';
import { container } from './container';

/** A deadline concerns a draft, which is continued from its foundation's page. */
export function openNotice({ id, kind, applicationId, foundationId }: Subject): void {
  if (id) markRead([id]).catch(() => undefined);
  const aboutDraft = kind === 'deadline_near' || kind === 'deadline_moved';
  if (applicationId && !aboutDraft) container.navigate('ApplicationDetail', { id: applicationId });
  else if (foundationId) container.navigate('Foundation', { id: foundationId });
}
