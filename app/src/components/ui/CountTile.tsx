import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CountTileProps {
  label: string;
  count: number | string;
  selected: boolean;
  tone: Tone;
  onPress: () => void;
}

export function CountTile({ label, count, selected, tone, onPress }: CountTileProps): ReactElement {
  const { text, tint } = tones[tone];
  return (
    <Touchable
      {...{ 'aria-pressed': selected }}
      accessibilityState={{ selected }}
      feedback="dim"
      onPress={onPress}
      style={[styles.tile, selected && { borderColor: text, backgroundColor: tint }]}
    >
      <Text variant="caption" bold style={selected && { color: text }}>
        {label}
      </Text>
      <Text variant="count">{count}</Text>
    </Touchable>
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
