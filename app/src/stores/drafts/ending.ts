import { neededDocTypes, type Application, type OwnApplication } from '@scholarship/domain';
import { ownApplicationsInput } from '@/hooks/useOwnApplications';
import { invalidate, readCached, setCached } from '@/stores/cache';
import type { DraftSubject } from './draft';

const justSubmitted = ({ period, foundation }: DraftSubject, application: Application): OwnApplication => ({
  period,
  foundation,
  attachedDocTypes: neededDocTypes(period),
  interview: null,
  nextPayment: null,
  openRequests: 0,
  ...application,
});

/** Corrects the cached list at once: the connection may drop before it reloads, and it must not show the draft again. */
export function showEnding(draft: DraftSubject, submitted?: Application): void {
  const list = readCached('listApplications', ownApplicationsInput);
  const listed = list?.items.find(({ periodId }) => periodId === draft.period.id);
  if (list && (listed?.status ?? 'draft') === 'draft') {
    const others = list.items.filter((item) => item !== listed);
    setCached('listApplications', ownApplicationsInput, {
      ...list,
      items: submitted ? [justSubmitted(draft, submitted), ...others] : others,
    });
  }
  invalidate('listApplications', 'getApplication');
}
