import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space, type ColorName } from '@/constants/theme';
import { BusyDots } from './BusyDots';
import { Icon, type IconName } from './Icon';
import { useStaffLook } from './StaffLook';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLargeText } from './useLargeText';

const looks = {
  primary: { ink: 'white', box: { backgroundColor: colors.ink } },
  danger: { ink: 'white', box: { backgroundColor: colors.danger } },
  secondary: { ink: 'ink', box: { borderColor: colors.border, backgroundColor: colors.page } },
  text: { ink: 'tealText', box: { paddingHorizontal: space.sm } },
  dangerText: { ink: 'danger', box: { paddingHorizontal: space.sm } },
} satisfies Record<string, { ink: ColorName; box: ViewStyle }>;

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export interface Action {
  label: string;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  accessibilityLabel,
  style,
  ...props
}: ButtonProps): ReactElement {
  const staff = useStaffLook();
  const large = useLargeText();
  const { ink, box } = looks[variant];
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      feedback={ink === 'white' ? 'dim' : 'tint'}
      style={[
        styles.button,
        staff && styles.square,
        compact && styles.compact,
        large && styles.tight,
        box,
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && !large && <Icon name={icon} size={18} color={ink} />}
        <Text
          variant={compact ? 'label' : 'rowTitle'}
          bold
          center
          color={ink}
          maxFontSizeMultiplier={1.8}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {busy && <BusyDots color={ink} />}
    </Touchable>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.sheet,
  },
  square: { borderRadius: radius.control },
  compact: { minHeight: sizes.touch, alignSelf: 'flex-start', paddingHorizontal: 14 },
  tight: { paddingHorizontal: 6 },
  disabled: { opacity: 0.4 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
