import { useNavigation } from '@react-navigation/native';
import { istanbulDay, istanbulInstant } from '@scholarship/domain';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FilterChips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { useNow } from '@/hooks/useNow';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { useQuery } from '@/hooks/useQuery';
import { useFoundationText } from '@/i18n/foundations';
import { useStandings } from '../useStandings';
import { directoryFilters, indexDirectory, type DirectoryFilter } from './directory';
import { FoundationRow } from './FoundationRow';

export default function Foundations(): ReactElement {
  const t = useFoundationText();
  const navigation = useNavigation();
  const query = useQuery('getDirectory');
  const standings = useStandings(useOwnApplications().data?.items);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<DirectoryFilter>('all');

  // Periods change state only at midnight, so the index lasts the day.
  const today = istanbulInstant(istanbulDay(useNow())).getTime();
  const foundations = query.data?.items;
  const search = useMemo(() => indexDirectory(foundations ?? [], today), [foundations, today]);
  const searched = useDeferredValue(typed);
  const listings = useMemo(() => search(searched, filter), [search, searched, filter]);

  const open = useCallback((id: string) => navigation.navigate('Foundation', { id }), [navigation]);
  const showAll = (): void => {
    setTyped('');
    setFilter('all');
  };

  const empty = foundations?.length ? (
    <EmptyState
      icon="search-outline"
      title={t(filter === 'followed' && !typed ? 'noneFollowed' : 'noMatch')}
      action={{ label: t('showAll'), onPress: showAll }}
    />
  ) : (
    <QueryState query={query}>{() => <EmptyState icon="business-outline" title={t('noFoundations')} />}</QueryState>
  );

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      onRefresh={query.refresh}
      header={
        <>
          <SearchField value={typed} onChangeText={setTyped} placeholder={t('search')} />
          <FilterChips
            label={t('filter')}
            options={directoryFilters.map((value) => ({ value, label: t(value) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      list={{
        data: listings,
        keyExtractor: (listing) => listing.foundation.id,
        renderItem: ({ item }) => (
          <FoundationRow
            listing={item}
            status={standings.find(({ foundation }) => foundation.id === item.foundation.id)?.status}
            now={today}
            onOpen={open}
          />
        ),
        ListEmptyComponent: empty,
      }}
    />
  );
}
