import {
  clashes,
  istanbulDay,
  istanbulTime,
  limits,
  type AgendaEntry,
  type Booking,
  type Interview,
} from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { describeMeeting } from '@/components/interview/wording';
import { FormDialog } from '@/components/shell/FormDialog';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import { confirm } from '@/components/ui/overlays';
import { TimeField } from '@/components/ui/TimeField';
import { useNow } from '@/hooks/useNow';
import { useAgendaText } from '@/i18n/agenda';
import { useLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { useStaffForm } from '../editing/useStaffForm';
import { formOf, placeLine, readInterview, type InterviewForm } from './interviewForm';
import { VenueFields } from './VenueFields';

interface InterviewDialogProps {
  applicationId: string;
  name: string;
  interview: Interview | null;
  onClose: () => void;
}

async function findClash(applicationId: string, booking: Booking, cursor?: string): Promise<AgendaEntry | undefined> {
  const { items, nextCursor } = await api.listAgenda({
    query: { day: istanbulDay(booking.startsAt), limit: limits.pageRows, cursor },
  });
  const clash = items.find((entry) => entry.applicationId !== applicationId && clashes(entry, booking));
  return clash ?? (nextCursor ? findClash(applicationId, booking, nextCursor) : undefined);
}

export function InterviewDialog({ applicationId, name, interview, onClose }: InterviewDialogProps): ReactElement {
  const t = useAgendaText();
  const language = useLanguage();
  const today = istanbulDay(useNow());
  const [edits, setEdits] = useState<Partial<InterviewForm>>({});
  const form = { ...formOf(interview), ...edits };
  const change = (values: Partial<InterviewForm>): void => setEdits((old) => ({ ...old, ...values }));
  const dirty = Object.keys(edits).length > 0;

  const saved = { sequence: interview?.sequence ?? null };
  const typed = { ...form, startsAt: form.day + form.time };
  const save = useStaffForm({ dirty, saved, typed }, async (seen) => {
    const body = readInterview(form);
    const clash = await findClash(applicationId, body);
    const agreed =
      !clash ||
      (await confirm({
        title: t('clashTitle'),
        message: t('clash', { name: clash.fullName, time: istanbulTime(clash.startsAt) }),
        confirmLabel: t('bookAnyway'),
        cancelLabel: t('chooseAnother'),
      }));
    if (!agreed) return;
    await api.setInterview({ params: { id: applicationId }, body: { ...body, seen: seen() } });
    onClose();
    return t(interview ? 'moved' : 'invited');
  });
  const { problems } = save;

  return (
    <FormDialog
      title={t(interview ? 'moveTitle' : 'inviteTitle', { name })}
      submitLabel={t(interview ? 'saveChange' : 'sendInvitation')}
      form={save}
      onClose={onClose}
    >
      {interview && (
        <Banner
          tone="neutral"
          title={t('currently', { when: describeMeeting(interview.startsAt, placeLine(interview), language) })}
          message={t('moveEffect')}
        />
      )}
      <FieldRow least={180}>
        <DateField
          label={t('date')}
          min={today}
          value={form.day}
          error={problems.day}
          onChange={(day) => change({ day })}
        />
        <TimeField
          label={t('time')}
          hint={t('istanbul')}
          value={form.time}
          error={problems.time ?? problems.startsAt}
          onChange={(time) => change({ time })}
        />
      </FieldRow>
      <FieldRow least={130}>
        <Field
          label={t('length')}
          keyboardType="number-pad"
          value={form.durationMinutes}
          error={problems.durationMinutes}
          onChangeText={(durationMinutes) => change({ durationMinutes })}
        />
        <Field
          label={t('room')}
          optional
          value={form.room}
          error={problems.room}
          onChangeText={(room) => change({ room })}
        />
      </FieldRow>
      <VenueFields venue={form} problems={problems} onChange={change} />
    </FormDialog>
  );
}
