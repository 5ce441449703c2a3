import {
  formatNumber,
  limits,
  submittedStatuses,
  type ReviewSort,
  type SelectedApplication,
  type StatusCounts,
} from '@scholarship/domain';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoreButton } from '@/components/shell/MoreButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { toast } from '@/components/ui/overlays';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import type { ScreenProps } from '@/navigation/types';
import { api } from '@/services/api';
import { openFile } from '@/services/files/openFile';
import { setQueue, setSelection, useReviewWork, type ListFilter } from '@/stores/review';
import { ApplicantRow, TableHead, toSelected } from './ApplicantRow';
import { BulkStatusDialog } from './BulkStatusDialog';
import { Filters } from './Filters';
import { SelectionBar } from './SelectionBar';
import { useTable } from './useTable';

const typingPauseMs = 250;
const workbookType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const toastFailure = { onError: ({ message }: Error): void => toast(message, 'danger') };

export default function Applications({ navigation, route }: ScreenProps<'Applications'>): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  const language = useLanguage();
  const wide = useTable();
  const [search, setSearch] = useState('');
  const [q, setQ] = useState('');
  const [sort, setSort] = useState<ReviewSort>('date');
  const [counts, setCounts] = useState<StatusCounts>();
  const [changing, setChanging] = useState<SelectedApplication[]>();
  const selecting = useReviewWork((work) => work.selection.size > 0);

  useEffect(() => {
    const timer = setTimeout(() => setQ(search.trim().slice(0, limits.shortText)), typingPauseMs);
    return () => clearTimeout(timer);
  }, [search]);

  const periodId = route.params?.periodId;
  const status = submittedStatuses.find((known) => known === route.params?.status);
  const filter = useMemo(
    (): ListFilter => ({ periodId, status, q: q || undefined, sort }),
    [periodId, status, q, sort],
  );
  const list = usePagedQuery('listForReview', { query: filter });
  const { data, items } = list;
  // The tiles keep their numbers while the next filter loads.
  if (data && data.counts !== counts) setCounts(data.counts);

  // A selection outlasts searches, which are how names are picked, but not a change of period or status.
  useEffect(() => setSelection([]), [periodId, status]);

  const selectAll = useAction(
    async () => setSelection((await api.selectApplications({ query: filter })).items),
    toastFailure,
  );
  const exportList = useAction(async () => {
    const { url } = await api.getExportLink({ query: filter });
    await openFile({ url, fileName: `${t('title')}.xlsx`, mimeType: workbookType });
  }, toastFailure);

  const cursor = data?.nextCursor;
  // Stable, so that a key in the search field draws no row again.
  const open = useCallback(
    (id: string): void => {
      setQueue({ ids: items.map((row) => row.id), more: cursor ? { filter, cursor } : undefined });
      navigation.navigate('Review', { id });
    },
    [items, filter, cursor, navigation],
  );

  /** The selection with the statuses that the list shows now. */
  function currentSelection(): SelectedApplication[] {
    const shown = new Map(items.map((row) => [row.id, toSelected(row)]));
    return [...useReviewWork.getState().selection.values()].map((one) => shown.get(one.id) ?? one);
  }

  function invite(): void {
    setSelection(currentSelection());
    navigation.navigate('InviteMany');
  }

  function clearFilters(): void {
    setSearch('');
    navigation.setParams({ periodId: undefined, status: undefined });
  }

  const total = { count: data?.total, n: formatNumber(data?.total ?? 0, language) };
  const narrowed = Boolean(periodId || status || q || search);
  const anyReceived = submittedStatuses.some((one) => counts?.[one]);
  const header = (
    <>
      {(narrowed || anyReceived) && (
        <Filters
          filter={filter}
          counts={counts}
          search={search}
          onSearch={setSearch}
          onChange={(change) => (change.sort ? setSort(change.sort) : navigation.setParams(change))}
        />
      )}
      {data && list.error && !list.error.offline && (
        <Banner tone="danger" message={list.error.message} action={{ label: common('retry'), onPress: list.refresh }} />
      )}
      {items.length > 0 && (
        <View style={styles.summary}>
          <Text variant="label" color="secondary" aria-live="polite">
            {t('total', total)}
          </Text>
          <Button
            label={t('selectAll', { n: total.n })}
            variant="text"
            compact
            busy={selectAll.busy}
            onPress={selectAll.run}
          />
        </View>
      )}
      {wide && items.length > 0 && <TableHead />}
    </>
  );
  const nothing = narrowed ? (
    <EmptyState
      icon="search-outline"
      title={t('noMatch')}
      detail={t('noMatchDetail')}
      action={{ label: t('clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="file-tray-outline"
      title={t('empty')}
      detail={t('emptyDetail')}
      action={{ label: t('seePeriods'), onPress: () => navigation.navigate('Periods') }}
    />
  );

  return (
    <ListScreen
      title={t('title')}
      action={
        <Button
          label={t('export')}
          icon={wide ? 'download-outline' : undefined}
          variant="secondary"
          compact
          disabled={!items.length}
          busy={exportList.busy}
          onPress={exportList.run}
        />
      }
      onRefresh={list.refresh}
      footer={selecting && <SelectionBar onInvite={invite} onChangeStatus={() => setChanging(currentSelection())} />}
      list={{
        data: items,
        renderItem: ({ item }) => <ApplicantRow row={item} onOpen={open} />,
        ListHeaderComponent: header,
        ListEmptyComponent: <QueryState query={list}>{() => nothing}</QueryState>,
        ListFooterComponent: <MoreButton list={list} />,
      }}
    >
      {changing && <BulkStatusDialog applications={changing} onClose={() => setChanging(undefined)} />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
