import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { browserTextScale } from '@/constants/textScale';
import { colors, fonts, radius, space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { IconButton } from './IconButton';
import { describedBy, Labelled, type LabelProps } from './Labelled';
import { useStaffLook } from './StaffLook';
import { Text } from './Text';

export interface FieldProps extends LabelProps, Omit<TextInputProps, 'style'> {
  password?: boolean;
  suffix?: string;
  accessory?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  optional,
  quiet,
  password,
  suffix,
  accessory,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactElement {
  const t = useCommonText();
  const staff = useStaffLook();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Labelled label={label} hint={hint} error={error} optional={optional} quiet={quiet} noteId={noteId}>
      <View
        style={[
          styles.box,
          staff && styles.square,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          props.editable === false && styles.locked,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...describedBy(noteId, { hint, error })}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[inputText, styles.input, props.multiline && styles.multiline, inputStyle]}
        />
        {suffix ? (
          <Text variant="detail" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="secondary"
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {accessory}
      </View>
    </Labelled>
  );
}

/** Under 16, Safari on a phone zooms in on focus. The box around the input shows focus in the outline's place. */
export const inputText: TextStyle = {
  flex: 1,
  minWidth: 0,
  fontFamily: fonts.regular,
  fontSize: 16 * browserTextScale,
  color: colors.ink,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  square: { borderRadius: radius.control },
  focused: { borderColor: colors.tealText, outlineStyle: 'solid', outlineWidth: 1, outlineColor: colors.tealText },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  locked: { backgroundColor: colors.pressed, borderColor: colors.line },
  input: { minHeight: 46, paddingHorizontal: 14, paddingVertical: 10 },
  multiline: { minHeight: 120, maxHeight: 280, lineHeight: 22 * browserTextScale, textAlignVertical: 'top' },
  suffix: { paddingRight: space.md },
});
