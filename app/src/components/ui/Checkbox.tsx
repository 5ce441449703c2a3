import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Icon } from './Icon';
import { ControlNote, describedBy, type LabelProps } from './Labelled';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps extends Omit<LabelProps, 'optional' | 'quiet'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  hideLabel?: boolean;
  testID?: string;
}

export function Checkbox({ label, checked, onChange, hint, error, hideLabel, ...props }: CheckboxProps): ReactElement {
  const noteId = useId();
  return (
    <View>
      <Touchable
        {...props}
        role="checkbox"
        aria-label={label}
        {...describedBy(noteId, { hint, error })}
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={[styles.row, hideLabel && styles.alone, props.disabled && styles.disabled]}
      >
        <View style={[styles.box, Boolean(error) && styles.invalid, checked && styles.checked]}>
          {checked && <Icon name="checkmark" size={16} color="white" />}
        </View>
        {!hideLabel && <Text style={styles.label}>{label}</Text>}
      </Touchable>
      <View style={styles.note}>
        <ControlNote id={noteId} hint={hint} error={error} />
      </View>
    </View>
  );
}

const boxSide = 22;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    minHeight: sizes.touch,
    paddingVertical: 11,
    borderRadius: radius.control,
  },
  alone: { width: sizes.touch, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  box: {
    width: boxSide,
    height: boxSide,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  checked: { backgroundColor: colors.ink, borderColor: colors.ink },
  invalid: { borderColor: colors.danger },
  label: { flex: 1 },
  note: { paddingLeft: boxSide + space.md },
});
