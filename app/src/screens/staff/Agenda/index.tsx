import { formatDay, istanbulDay, limits, type AgendaEntry } from '@scholarship/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { MoreButton } from '@/components/shell/MoreButton';
import { FilterChips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import { useAgendaText } from '@/i18n/agenda';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import type { ScreenProps } from '@/navigation/types';
import { invalidate } from '@/stores/cache';
import { setQueue } from '@/stores/review';
import { InterviewDialog } from '../reviewing/InterviewDialog';
import { replyOf, type ReplyState } from '../reviewing/InterviewState';
import { AgendaRow } from './AgendaRow';
import { DayStrip } from './DayStrip';

const replyCheckMs = 30_000;

export default function Agenda({ navigation, route }: ScreenProps<'Agenda'>): ReactElement {
  const t = useAgendaText();
  const common = useCommonText();
  const language = useLanguage();
  const today = istanbulDay(useNow());
  const [only, setOnly] = useState<ReplyState | 'all'>('all');
  const [moving, setMoving] = useState<AgendaEntry>();

  const overview = useQuery('getAgendaOverview');
  const days = overview.data?.days ?? [];
  const shown =
    days.find(({ day }) => day === route.params?.day) ?? days.find(({ day }) => day >= today) ?? days.at(-1);
  const list = usePagedQuery(
    'listAgenda',
    { query: { day: shown?.day ?? today, limit: limits.pageRows } },
    { enabled: !!shown },
  );

  // A student's reply sends staff no notice.
  useEffect(() => {
    const timer = setInterval(() => invalidate('getAgendaOverview', 'listAgenda'), replyCheckMs);
    return () => clearInterval(timer);
  }, []);

  if (!shown) {
    return (
      <Screen title={t('title')} onRefresh={overview.refresh}>
        <QueryState query={overview}>
          {() => (
            <EmptyState
              icon="calendar-outline"
              title={t('empty')}
              detail={t('emptyDetail')}
              action={{ label: t('toApplications'), onPress: () => navigation.navigate('Applications') }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const entries = list.items.filter((entry) => only === 'all' || replyOf(entry) === only);
  function open(id: string): void {
    setQueue({ ids: entries.map((entry) => entry.applicationId) });
    navigation.navigate('Review', { id });
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={`${formatDay(shown.day, language, 'full')} · ${t('istanbul')}`}
      onRefresh={() => Promise.all([overview.refresh(), list.refresh()])}
      header={
        <>
          <DayStrip days={days} value={shown.day} today={today} onChange={(day) => navigation.setParams({ day })} />
          <FilterChips<typeof only>
            label={t('replies')}
            options={[
              { value: 'all', label: common('all'), count: shown.total },
              { value: 'declined', label: t('declined'), count: shown.declined },
              { value: 'unanswered', label: t('unanswered'), count: shown.unanswered },
            ]}
            value={only}
            onChange={setOnly}
          />
        </>
      }
      list={{
        data: entries,
        initialNumToRender: 6,
        keyExtractor: (entry) => entry.applicationId,
        renderItem: ({ item }) => (
          <AgendaRow entry={item} onOpen={() => open(item.applicationId)} onMove={() => setMoving(item)} />
        ),
        ListEmptyComponent: (
          <QueryState query={list}>
            {() => !list.hasMore && <EmptyState icon="checkmark-done-outline" title={t('noneLikeThis')} />}
          </QueryState>
        ),
        ListFooterComponent: <MoreButton list={list} />,
      }}
    >
      {moving && (
        <InterviewDialog
          applicationId={moving.applicationId}
          name={moving.fullName}
          interview={list.items.find(({ applicationId }) => applicationId === moving.applicationId) ?? moving}
          onClose={() => setMoving(undefined)}
        />
      )}
    </ListScreen>
  );
}
