import { awaitsDecision, type ApplicationDetail, type OwnApplication } from '@scholarship/domain';
import { useEffect } from 'react';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { api } from '@/services/api';
import { isOnline } from '@/services/connection';
import { cacheKey, loadReply, readCached } from '@/stores/cache';

/** The latest ones. Many more could push the dashboard itself out of the device's cache. */
const mostKept = 20;

/** A reply to an interview and an edit to the payments leave the application's `updatedAt` as it was. */
function needsLoading(listed: OwnApplication, held: ApplicationDetail | undefined): boolean {
  const changed = held?.updatedAt !== listed.updatedAt;
  if (awaitsDecision(listed.status))
    return changed || JSON.stringify(held.interview) !== JSON.stringify(listed.interview);
  if (listed.status !== 'approved') return changed && held !== undefined;
  return changed || listed.nextPayment !== null || held.payments.some(({ state }) => state === 'pending');
}

/** Keeps the whole of each live application on the device, so that it opens with no signal. */
export function DetailKeeper(): null {
  const applications = useOwnApplications().data?.items;
  useEffect(() => {
    let current = true;
    // One at a time, to leave a slow connection to whatever the student is doing.
    async function keep(): Promise<void> {
      for (const listed of (applications ?? []).filter(({ status }) => status !== 'draft').slice(0, mostKept)) {
        if (!current || !isOnline()) return;
        const input = { params: { id: listed.id } };
        if (!needsLoading(listed, readCached('getApplication', input))) continue;
        // Reconnecting loads the list again, which leads back here.
        await loadReply(cacheKey('getApplication', input), () => api.getApplication(input)).catch(() => undefined);
      }
    }
    void keep();
    return () => {
      current = false;
    };
  }, [applications]);
  return null;
}
