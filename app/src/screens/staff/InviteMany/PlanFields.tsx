import { addDays, formatDay, istanbulDay, parseDate } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { MultiChips } from '@/components/ui/Chips';
import { DateField, type PickedFieldProps } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { TimeField } from '@/components/ui/TimeField';
import { useNow } from '@/hooks/useNow';
import { useAgendaText } from '@/i18n/agenda';
import { useLanguage } from '@/i18n/language';
import { VenueFields } from '../reviewing/VenueFields';
import type { PlanForm } from './plan';

interface PlanFieldsProps {
  form: PlanForm;
  problems: Record<string, string | undefined>;
  onChange: (change: Partial<PlanForm>) => void;
}

const daysOffered = 12;

export function PlanFields({ form, problems, onChange }: PlanFieldsProps): ReactElement {
  const t = useAgendaText();
  const language = useLanguage();
  const today = istanbulDay(useNow());
  const [typedDay, setTypedDay] = useState('');
  const offered = [
    ...new Set([...Array.from({ length: daysOffered }, (_, ahead) => addDays(today, ahead + 1)), ...form.days]),
  ].sort();

  function typeDay(text: string): void {
    const day = parseDate(text);
    if (day.ok) onChange({ days: [...new Set([...form.days, day.value])] });
    setTypedDay(day.ok ? '' : text);
  }

  const time = (
    name: 'startTime' | 'endTime' | 'pauseStart' | 'pauseEnd',
    label: string,
    field: string = name,
  ): PickedFieldProps => ({
    label,
    value: form[name],
    error: problems[field],
    onChange: (value) => onChange({ [name]: value }),
  });

  return (
    <>
      <Section title={t('when')}>
        <MultiChips
          label={t('days')}
          options={offered.map((value) => ({
            value,
            label: `${formatDay(value, language, 'weekday')} ${formatDay(value, language, 'short')}`,
          }))}
          values={form.days}
          error={problems.days && !form.days.length ? t('chooseDay') : problems.days}
          onChange={(days) => onChange({ days })}
        />
        <DateField label={t('otherDay')} optional min={today} value={typedDay} onChange={typeDay} />
        <FieldRow least={130}>
          <TimeField {...time('startTime', t('from'))} hint={t('istanbul')} />
          <TimeField {...time('endTime', t('until'))} />
        </FieldRow>
        <Checkbox label={t('pause')} checked={form.paused} onChange={(paused) => onChange({ paused })} />
        {form.paused && (
          <FieldRow least={130}>
            <TimeField {...time('pauseStart', t('pauseFrom'), 'pause.startTime')} />
            <TimeField {...time('pauseEnd', t('pauseUntil'), 'pause.endTime')} />
          </FieldRow>
        )}
        <Field
          label={t('length')}
          keyboardType="number-pad"
          value={form.slotMinutes}
          error={problems.slotMinutes}
          onChangeText={(slotMinutes) => onChange({ slotMinutes })}
        />
        <Field
          label={t('rooms')}
          hint={t('roomsHint')}
          optional
          value={form.rooms}
          error={Object.entries(problems).find(([field]) => field.startsWith('rooms'))?.[1]}
          onChangeText={(rooms) => onChange({ rooms })}
        />
      </Section>
      <Section title={t('where')}>
        <VenueFields venue={form} problems={problems} onChange={onChange} />
      </Section>
    </>
  );
}
