import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { ScreenFrame, useColumn, type FrameProps } from './ScreenFrame';
import { usePullToRefresh } from './usePullToRefresh';

export interface ScreenProps extends FrameProps {
  onRefresh?: () => unknown;
  scroll?: boolean;
  centered?: boolean;
  /** For content with no control in it, which a keyboard could otherwise not scroll. */
  textOnly?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  onRefresh,
  scroll = true,
  centered,
  textOnly,
  scrollRef,
  children,
  ...frame
}: ScreenProps): ReactElement {
  const column = useColumn(frame.width);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame {...frame}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={textOnly ? 0 : undefined}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, centered && styles.centered]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingBottom: space.xxl,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  centered: { justifyContent: 'center' },
});
