import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  main?: boolean;
  /** Leaves the photo room when text is large. */
  iconOnly?: boolean;
  disabled?: boolean;
}

/** The kit's buttons are ink, which would vanish on the camera's black. */
export function CameraButton({ label, icon, onPress, main, iconOnly, disabled }: Props): ReactElement {
  const ink = main ? 'ink' : 'white';
  return (
    <Touchable
      feedback="dim"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, main && styles.main, disabled && styles.dimmed]}
    >
      <Icon name={icon} size={20} color={ink} />
      {!iconOnly && (
        <Text color={ink} bold center style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  main: { backgroundColor: colors.teal, borderColor: colors.teal },
  dimmed: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
