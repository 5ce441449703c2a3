import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** `tint` greys the background and suits white surfaces; `dim` suits filled ones. */
  feedback?: 'tint' | 'dim';
}

export function Touchable({
  role = 'button',
  feedback = 'tint',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  // react-native-web answers the space bar on buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...(Platform.OS === 'web' && role !== 'button' ? ({ onKeyDown } as object) : null)}
      {...props}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        styles.focusRing,
        style,
        hovered && !props.disabled && (feedback === 'tint' ? styles.tintHover : styles.dimHover),
        pressed && (feedback === 'tint' ? styles.tintPress : styles.dimPress),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // With no width of its own, the outline is drawn only when a browser shows keyboard focus.
  focusRing: { outlineColor: colors.tealText, outlineOffset: 1 },
  tintHover: { backgroundColor: colors.pressed },
  tintPress: { backgroundColor: colors.hairline },
  dimHover: { opacity: 0.92 },
  dimPress: { opacity: 0.7 },
});
