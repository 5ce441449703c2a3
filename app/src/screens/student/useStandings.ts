import {
  flattenForm,
  type FormValues,
  type FoundationSummary,
  type OwnApplication,
  type Period,
  type Status,
} from '@scholarship/domain';
import { useMemo } from 'react';
import { useDrafts } from '@/stores/drafts';

/** Where the student stands in one period. A draft begun offline has no `application` yet. */
export interface Standing {
  status: Status;
  foundation: FoundationSummary;
  period: Period;
  values: FormValues;
  application?: OwnApplication;
}

/** The server's applications joined with this device's drafts, the latest first. */
export function useStandings(applications: OwnApplication[] | undefined): Standing[] {
  const drafts = useDrafts();
  return useMemo(() => {
    const known = [...(applications ?? [])]
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
      .map((application): Standing => {
        const { status, foundation, period } = application;
        const onDevice = status === 'draft' ? drafts.find((draft) => draft.periodId === period.id) : undefined;
        return { status, foundation, period, application, values: onDevice?.values ?? flattenForm(application) };
      });
    const unsent = drafts
      .filter((draft) => !known.some(({ period }) => period.id === draft.periodId))
      .map(({ foundation, period, values }): Standing => ({ status: 'draft', foundation, period, values }));
    return [...unsent, ...known];
  }, [applications, drafts]);
}
