import {
  formatNumber,
  limits,
  reviewSorts,
  statusLabels,
  submittedStatuses,
  type StatusCounts,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { statusTones } from '@/components/application/StatusBadge';
import { FilterChips } from '@/components/ui/Chips';
import { CountTile } from '@/components/ui/CountTile';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import { useQuery } from '@/hooks/useQuery';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import type { ListFilter } from '@/stores/review';
import { useTable } from './useTable';

interface FiltersProps {
  filter: ListFilter;
  counts: StatusCounts | undefined;
  search: string;
  onSearch: (text: string) => void;
  onChange: (change: Pick<ListFilter, 'periodId' | 'status' | 'sort'>) => void;
}

export function Filters({ filter, counts, search, onSearch, onChange }: FiltersProps): ReactElement {
  const t = useReviewText();
  const language = useLanguage();
  const wide = useTable();
  const periods = useQuery('listPeriods', { query: { limit: limits.pageRows } }).data?.items ?? [];
  return (
    <View style={styles.filters}>
      {(periods.length > 1 || filter.periodId) && (
        <FilterChips
          label={t('period')}
          options={[
            { value: '', label: t('allPeriods') },
            ...periods.map(({ id, title }) => ({ value: id, label: title })),
          ]}
          value={filter.periodId ?? ''}
          onChange={(periodId) => onChange({ periodId: periodId || undefined })}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bleed}
        contentContainerStyle={styles.tiles}
      >
        {submittedStatuses.map((status) => (
          <CountTile
            key={status}
            label={statusLabels[status][language]}
            count={counts ? formatNumber(counts[status], language) : '–'}
            tone={statusTones[status]}
            selected={filter.status === status}
            onPress={() => onChange({ status: filter.status === status ? undefined : status })}
          />
        ))}
      </ScrollView>
      <View style={[styles.tools, wide && styles.inLine]}>
        <View style={wide && styles.search}>
          <SearchField placeholder={t('search')} value={search} onChangeText={onSearch} />
        </View>
        <View>
          <FilterChips
            label={t('sortBy')}
            options={reviewSorts.map((value) => ({ value, label: t(`sort_${value}`) }))}
            value={filter.sort}
            onChange={(sort) => onChange({ sort })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.md, paddingBottom: space.md },
  bleed: { marginHorizontal: -space.gutter },
  tiles: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter },
  tools: { gap: space.sm },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  search: { flex: 1 },
});
