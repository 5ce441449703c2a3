import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CountTileProps {
  label: string;
  count: number | string;
  selected?: boolean;
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

export function CountTile({ label, count, selected, tone = 'teal', onPress, testID }: CountTileProps): ReactElement {
  const box = [styles.tile, selected && { borderColor: tones[tone].text, backgroundColor: tones[tone].tint }];
  const content = (
    <>
      <Text variant="caption" bold style={selected && { color: tones[tone].text }}>
        {label}
      </Text>
      <Text variant="count">{count}</Text>
    </>
  );
  return onPress ? (
    <Touchable
      testID={testID}
      {...{ 'aria-pressed': selected }}
      accessibilityState={{ selected }}
      feedback="dim"
      onPress={onPress}
      style={box}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={box}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 100,
    justifyContent: 'space-between',
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
