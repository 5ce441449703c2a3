import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { space } from '@/constants/theme';
import { ScreenFrame, useColumn, type FrameProps } from './ScreenFrame';
import { usePullToRefresh } from './usePullToRefresh';

/** How many screenfuls of a list are drawn. The default of 21 keeps a cheap phone busy for seconds. */
export const listWindow = 5;

interface ListScreenProps<Item> extends FrameProps {
  list: FlatListProps<Item>;
  onRefresh?: () => unknown;
}

export function ListScreen<Item>({ list, onRefresh, children, ...frame }: ListScreenProps<Item>): ReactElement {
  const column = useColumn(frame.width);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame {...frame}>
      <FlatList
        // When the list is empty, or its controls are in the footer, a keyboard has no other way to scroll it.
        tabIndex={frame.footer || !list.data?.length ? 0 : undefined}
        windowSize={listWindow}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        {...list}
        contentContainerStyle={[column, styles.content, list.contentContainerStyle]}
      />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xxl },
});
