import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { rowBox } from './Row';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// react-native-web has a colour of its own for the thumb of a switch that is on.
const thumb = { thumbColor: colors.white, activeThumbColor: colors.white };
const track = { false: colors.border, true: colors.teal };

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={rowBox}>
      {/* The switch alone is too small for a thumb. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.text}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="detail">{detail}</Text>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={track}
        {...thumb}
        hitSlop={space.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
