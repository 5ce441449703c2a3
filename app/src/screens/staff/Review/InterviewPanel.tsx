import { formatDay, isOutsideIstanbul, istanbulDay, istanbulTime, type ApplicationDetail } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EventCard } from '@/components/ui/EventCard';
import { Fact } from '@/components/ui/Fact';
import { useAgendaText } from '@/i18n/agenda';
import { useLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { useRemoval } from '../editing/useStaffAction';
import { placeLine } from '../reviewing/interviewForm';
import { AttendanceChips, ReplyLine } from '../reviewing/InterviewState';

export function InterviewPanel({
  application: { id, status, interview, events },
  onEdit,
}: {
  application: ApplicationDetail;
  onEdit: () => void;
}): ReactElement | null {
  const t = useAgendaText();
  const language = useLanguage();
  const cancel = useRemoval({
    question: {
      title: t('cancelTitle'),
      message: t('cancelEffect'),
      confirmLabel: t('cancelInterview'),
      cancelLabel: t('keepInterview'),
    },
    remove: () => api.cancelInterview({ params: { id } }),
    done: t('cancelled'),
  });

  const open = status === 'interview';
  if (!interview)
    return open ? (
      <Banner tone="warning" message={t('needsDate')} action={{ label: t('setDate'), onPress: onEdit }} />
    ) : null;

  // A decision that came before the interview called it off.
  const held = interview.attendance || events.some(({ kind, at }) => kind === 'status' && at >= interview.startsAt);
  if (!open && !held) return null;

  const day = istanbulDay(interview.startsAt);
  const zone = isOutsideIstanbul(interview.startsAt) ? ` · ${t('istanbul')}` : '';
  return (
    <EventCard
      testID="staff-interview"
      time={istanbulTime(interview.startsAt)}
      date={formatDay(day, language, 'short')}
      title={placeLine(interview)}
      place={`${formatDay(day, language, 'full')}\n${t('minutes', { n: interview.durationMinutes })}${zone}`}
    >
      {open && <ReplyLine interview={interview} />}
      {(['address', 'meetingUrl', 'bring', 'notes'] as const)
        .filter((name) => interview[name])
        .map((name) => (
          <Fact key={name} label={t(name)} value={interview[name]} />
        ))}
      <AttendanceChips interview={interview} />
      {open && (
        <ButtonRow>
          <Button label={t('move')} icon="calendar-outline" variant="secondary" compact onPress={onEdit} />
          <Button label={t('cancelInterview')} variant="dangerText" compact busy={cancel.busy} onPress={cancel.run} />
        </ButtonRow>
      )}
    </EventCard>
  );
}
