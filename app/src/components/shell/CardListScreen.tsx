import type { Page } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListScreen } from '@/components/ui/ListScreen';
import { QueryState } from '@/components/ui/QueryState';
import type { FrameProps } from '@/components/ui/ScreenFrame';
import { space } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { MoreButton } from './MoreButton';

interface Props<Item> extends FrameProps {
  query: PagedQuery<Page<unknown>>;
  items: Item[];
  card: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A paged list of tall cards, of which only those near the screen are drawn. */
export function CardListScreen<Item extends { id: string }>({
  query,
  items,
  card,
  empty,
  ...frame
}: Props<Item>): ReactElement {
  return (
    <ListScreen
      {...frame}
      onRefresh={query.refresh}
      list={{
        data: items,
        renderItem: ({ item }) => card(item),
        initialNumToRender: 4,
        contentContainerStyle: styles.cards,
        ListEmptyComponent: <QueryState query={query}>{() => empty}</QueryState>,
        ListFooterComponent: <MoreButton list={query} />,
      }}
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
