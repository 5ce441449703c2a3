import { useNavigation } from '@react-navigation/native';
import { istanbulDay, istanbulInstant } from '@scholarship/domain';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentPropsWithRef,
  type ReactElement,
} from 'react';
import type { FlatList } from 'react-native';
import { FilterChips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { QueryState } from '@/components/ui/QueryState';
import { useNow } from '@/hooks/useNow';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { useQuery } from '@/hooks/useQuery';
import { useFoundationText } from '@/i18n/foundations';
import { useStandings } from '../useStandings';
import { directoryFilters, indexDirectory, statusAt, type DirectoryFilter, type Listing } from './directory';
import { DirectorySearch } from './DirectorySearch';
import { FoundationRow } from './FoundationRow';

export default function Foundations(): ReactElement {
  const t = useFoundationText();
  const navigation = useNavigation();
  const query = useQuery('getDirectory');
  const standings = useStandings(useOwnApplications().data?.items);
  const [searched, setSearched] = useState('');
  const [timesCleared, setTimesCleared] = useState(0);
  const [filter, setFilter] = useState<DirectoryFilter>('all');

  // Periods change state only at midnight, so the index lasts the day.
  const today = istanbulInstant(istanbulDay(useNow())).getTime();
  const foundations = query.data?.items;
  const search = useMemo(() => indexDirectory(foundations ?? [], today), [foundations, today]);
  const listings = useMemo(() => search(searched, filter), [search, searched, filter]);

  const listRef = useRef<FlatList<Listing>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searched, filter]);

  const open = useCallback((id: string) => navigation.navigate('Foundation', { id }), [navigation]);
  const showAll = (): void => {
    setSearched('');
    setTimesCleared(timesCleared + 1);
    setFilter('all');
  };

  const empty = foundations?.length ? (
    <EmptyState
      icon="search-outline"
      title={t(filter === 'followed' && !searched ? 'noneFollowed' : 'noMatch')}
      action={{ label: t('showAll'), onPress: showAll }}
    />
  ) : (
    <QueryState query={query}>
      {() => <EmptyState icon="business-outline" title={t('noFoundations')} detail={t('noFoundationsDetail')} />}
    </QueryState>
  );

  const list: ComponentPropsWithRef<typeof FlatList<Listing>> = {
    ref: listRef,
    testID: 'directory',
    data: listings,
    // Fewer than other lists, since each keystroke redraws the mounted rows.
    windowSize: 3,
    // Rows hold no state, and refilling them on a keystroke is cheaper than mounting new ones.
    keyExtractor: (_, index) => String(index),
    renderItem: ({ item }) => (
      <FoundationRow listing={item} status={statusAt(item, standings)} now={today} onOpen={open} />
    ),
    ListEmptyComponent: empty,
  };

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      onRefresh={query.refresh}
      header={
        <>
          <DirectorySearch key={timesCleared} onSearch={setSearched} />
          <FilterChips
            label={t('filter')}
            options={directoryFilters.map((value) => ({ value, label: t(value) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      list={list}
    />
  );
}
