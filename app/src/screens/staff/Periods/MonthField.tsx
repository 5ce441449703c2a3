import { formatMonth } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Labelled, type LabelProps } from '@/components/ui/Labelled';
import { useLanguage } from '@/i18n/language';
import { MonthPicker } from '../editing/MonthPicker';

interface MonthFieldProps extends LabelProps {
  value: string;
  onChange: (month: string) => void;
}

export function MonthField({ value, onChange, ...labels }: MonthFieldProps): ReactElement {
  const name = formatMonth(value, useLanguage());
  const [picking, setPicking] = useState(false);
  return (
    <Labelled {...labels}>
      <Button
        label={name}
        accessibilityLabel={`${labels.label}: ${name}`}
        icon="calendar-outline"
        variant="secondary"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <MonthPicker title={labels.label} value={value} onPick={onChange} onClose={() => setPicking(false)} />
      )}
    </Labelled>
  );
}
