import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from './Text';

/** A label with its value at the right, or under it when the two do not fit on a line. */
export function Fact({ label, value }: { label: string; value: ReactNode }): ReactElement {
  return (
    <View style={styles.fact}>
      <Text variant="detail" style={styles.part}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="label" selectable style={styles.part}>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: 2,
  },
  part: { maxWidth: '100%' },
});
