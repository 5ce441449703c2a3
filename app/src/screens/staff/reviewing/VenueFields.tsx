import type { InterviewVenue } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useQuery } from '@/hooks/useQuery';
import { useAgendaText } from '@/i18n/agenda';

interface VenueFieldsProps {
  venue: InterviewVenue;
  problems: Record<string, string | undefined>;
  onChange: (change: Partial<InterviewVenue>) => void;
}

export function VenueFields({ venue, problems, onChange }: VenueFieldsProps): ReactElement {
  const t = useAgendaText();
  const last = useQuery('getAgendaOverview').data?.lastVenue;
  const bind = (name: keyof InterviewVenue): FieldProps => ({
    label: t(name),
    value: venue[name],
    error: problems[name],
    onChangeText: (text) => onChange({ [name]: text }),
  });
  return (
    <>
      {last && !venue.place ? (
        <Button
          label={t('useLast', { place: last.place })}
          icon="location-outline"
          variant="secondary"
          compact
          onPress={() => onChange(last)}
        />
      ) : null}
      <Field {...bind('place')} hint={t('placeHint')} />
      <Field {...bind('address')} hint={t('addressHint')} optional multiline />
      <Field {...bind('meetingUrl')} optional keyboardType="url" autoCapitalize="none" autoCorrect={false} />
      <Field {...bind('bring')} optional multiline />
      <Field {...bind('notes')} optional multiline />
    </>
  );
}
