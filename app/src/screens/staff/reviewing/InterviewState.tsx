import { istanbulDay, type Attendance, type Interview } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { MultiChips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useAgendaText } from '@/i18n/agenda';
import { api } from '@/services/api';
import { useStaffAction } from '../editing/useStaffAction';

const replyTones = { attending: 'success', declined: 'danger', unanswered: 'warning' } satisfies Record<string, Tone>;
export type ReplyState = keyof typeof replyTones;

export const replyOf = (interview: Interview): ReplyState => interview.reply ?? 'unanswered';

export function ReplyLine({ interview }: { interview: Interview }): ReactElement | null {
  const t = useAgendaText();
  const reply = replyOf(interview);
  if (interview.attendance) return null;
  return (
    <>
      <Badge label={t(reply)} tone={replyTones[reply]} />
      {interview.replyReason ? (
        <Text variant="detail" color="ink">
          “{interview.replyReason}”
        </Text>
      ) : null}
    </>
  );
}

/** Shown from the interview's day on. Pressing the marked choice clears it. */
export function AttendanceChips({ interview }: { interview: Interview }): ReactElement | null {
  const t = useAgendaText();
  const today = istanbulDay(useNow());
  const mark = useStaffAction(async (attendance: Attendance | null) => {
    await api.markAttendance({ params: { id: interview.applicationId }, body: { attendance } });
  });
  if (istanbulDay(interview.startsAt) > today) return null;
  return (
    <MultiChips
      label={t('attendance')}
      options={(['attended', 'absent'] as const).map((value) => ({ value, label: t(value) }))}
      values={interview.attendance ? [interview.attendance] : []}
      onChange={(values) => void mark.run(values.at(-1) ?? null)}
    />
  );
}
