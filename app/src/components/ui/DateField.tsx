import { formatDateInput, istanbulDay, parseDate } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useCommonText } from '@/i18n/common';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

export interface PickedFieldProps extends Omit<FieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (value: string) => void;
}

export const punctuatedKeypad = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

function stored(typed: string): string {
  const day = parseDate(typed);
  return day.ok ? day.value : typed;
}

/** `value` is `YYYY-MM-DD` once the text is a real date, and the text as typed until then. */
export function DateField({
  value,
  onChange,
  onBlur,
  min,
  max,
  startAt,
  ...props
}: PickedFieldProps & { min?: string; max?: string; startAt?: string }): ReactElement {
  const t = useCommonText();
  const [typed, setTyped] = useState<string | null>(null);
  const [today] = useState(() => istanbulDay(Date.now()));
  const day = parseDate(value);

  return (
    <Field
      placeholder={t('datePattern')}
      keyboardType={punctuatedKeypad}
      autoCorrect={false}
      {...props}
      value={typed !== null && stored(typed) === value ? typed : formatDateInput(value)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(stored(text));
      }}
      onBlur={(event) => {
        setTyped(null);
        onBlur?.(event);
      }}
      accessory={
        props.editable !== false && (
          <PickerButton
            mode="date"
            title={props.label}
            value={day.ok ? day.value : (startAt ?? today)}
            min={min}
            max={max}
            onPick={onChange}
          />
        )
      }
    />
  );
}
