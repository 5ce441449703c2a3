import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useLargeText } from './useLargeText';

/** Controls that share a line for as long as each gets `least` points of it. */
export function FieldRow({ least = 200, children }: { least?: number; children: ReactNode }): ReactElement {
  const flexBasis = useLargeText() ? '100%' : least;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
