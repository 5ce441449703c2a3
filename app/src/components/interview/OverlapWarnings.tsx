import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useInterviewText } from '@/i18n/interview';
import { overlappingPairs, type Invitation } from './upcoming';

interface Props {
  invitations: Invitation[];
  /** Warns only of the overlaps that concern this application. */
  applicationId?: string;
}

export function OverlapWarnings({ invitations, applicationId }: Props): ReactElement {
  const t = useInterviewText();
  return (
    <>
      {overlappingPairs(invitations)
        .filter((pair) => !applicationId || pair.some(({ id }) => id === applicationId))
        .map(([first, second]) => (
          <Banner
            key={first.id + second.id}
            tone="warning"
            title={t('overlap')}
            message={t('overlapDetail', { first: first.foundation.name, second: second.foundation.name })}
          />
        ))}
    </>
  );
}
