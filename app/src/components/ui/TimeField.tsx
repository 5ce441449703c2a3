import { parseTime } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { useCommonText } from '@/i18n/common';
import { punctuatedKeypad, type PickedFieldProps } from './DateField';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

export function TimeField({ value, onChange, onBlur, ...props }: PickedFieldProps): ReactElement {
  const t = useCommonText();
  const time = parseTime(value);
  return (
    <Field
      placeholder={t('timePattern')}
      keyboardType={punctuatedKeypad}
      autoCorrect={false}
      {...props}
      value={value}
      onChangeText={onChange}
      onBlur={(event) => {
        if (time.ok && time.value !== value) onChange(time.value);
        onBlur?.(event);
      }}
      accessory={
        <PickerButton mode="time" title={props.label} value={time.ok ? time.value : '09:00'} onPick={onChange} />
      }
    />
  );
}
