import type { FormValues } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { FoundationProfile } from '@/components/foundation/FoundationProfile';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { useQuery } from '@/hooks/useQuery';
import { useFoundationText } from '@/i18n/foundations';
import type { ScreenProps } from '@/navigation/types';
import { apiUrl } from '@/services/api';
import { shareLink } from '@/services/share';
import { useStandings, type Standing } from '../useStandings';
import { FollowButton } from './FollowButton';
import { PeriodActionView } from './PeriodActionView';

/** Each answer as it was last given, so that a draft just begun hides nothing. */
const latestAnswers = (standings: Standing[]): FormValues =>
  Object.fromEntries(
    [...standings].reverse().flatMap(({ values }) => Object.entries(values).filter(([, value]) => value !== '')),
  );

export default function Foundation({ route }: ScreenProps<'Foundation'>): ReactElement {
  const { id } = route.params;
  const t = useFoundationText();
  const query = useQuery('getFoundation', { params: { id } });
  const own = useOwnApplications();
  const standings = useStandings(own.data?.items);
  const here = standings.filter(({ foundation }) => foundation.id === id);
  const name = query.data?.name;

  return (
    <Screen
      back
      title={t('page')}
      onRefresh={query.refresh}
      action={
        name && (
          <IconButton
            icon="share-outline"
            label={t('share')}
            onPress={() => shareLink(name, `${apiUrl}/app/foundations/${id}`)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(foundation) => (
          <FoundationProfile
            foundation={foundation}
            visitor={{
              answers: latestAnswers(standings),
              followButton: <FollowButton foundation={foundation} />,
              statusIn: (period) => here.find((standing) => standing.period.id === period.id)?.status,
              actionFor: (period) => (
                <QueryState query={own}>{() => <PeriodActionView period={period} standings={here} />}</QueryState>
              ),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
