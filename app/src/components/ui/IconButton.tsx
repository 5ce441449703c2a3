import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'filled';
  color?: ColorName;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  badge = 0,
  ...props
}: IconButtonProps): ReactElement {
  const ink = color ?? (variant === 'filled' ? 'white' : 'ink');
  return (
    <Touchable
      {...props}
      aria-label={label}
      feedback={ink === 'white' ? 'dim' : 'tint'}
      style={[styles.button, styles[variant], props.disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={ink} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text bold color="white" maxFontSizeMultiplier={1.2} style={styles.count}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outline: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.page },
  filled: { backgroundColor: colors.ink },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 11, lineHeight: 18 },
});
