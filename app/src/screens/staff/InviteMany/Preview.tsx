import {
  formatDay,
  istanbulDay,
  istanbulTime,
  type InterviewPreview,
  type InterviewVenue,
  type Status,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormFailure } from '@/components/shell/FormFailure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAgendaText } from '@/i18n/agenda';
import { useLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { useStaffForm } from '../editing/useStaffForm';

export interface Proposal extends InterviewPreview {
  from: Status[];
  /** How many were left out because their status changed after they were selected. */
  movedOn: number;
  venue: InterviewVenue;
  durationMinutes: number;
}

interface PreviewProps {
  proposal: Proposal;
  onBack: () => void;
  onSent: (invited: number, firstDay: string) => void;
}

export function Preview({
  proposal: { assignments, missing, from, movedOn, venue, durationMinutes },
  onBack,
  onSent,
}: PreviewProps): ReactElement {
  const t = useAgendaText();
  const language = useLanguage();
  const send = useStaffForm({ dirty: true }, async () => {
    const { invited } = await api.inviteMany({
      body: {
        ...venue,
        from,
        durationMinutes,
        assignments: assignments.map(({ applicationId, startsAt, room }) => ({ applicationId, startsAt, room })),
      },
    });
    onSent(invited, istanbulDay(assignments[0].startsAt));
  });

  return (
    <ListScreen
      title={t('previewTitle')}
      subtitle={`${venue.place} · ${t('minutes', { n: durationMinutes })} · ${t('istanbul')}`}
      back={onBack}
      width="column"
      footer={
        <>
          <FormFailure message={send.error?.message} />
          <FieldRow least={130}>
            <Button label={t('changePlan')} variant="secondary" style={styles.button} onPress={onBack} />
            <Button
              label={t('send', { count: assignments.length + missing })}
              disabled={missing > 0 || assignments.length === 0}
              style={styles.button}
              busy={send.busy}
              onPress={send.submit}
            />
          </FieldRow>
        </>
      }
      list={{
        data: assignments,
        keyExtractor: ({ applicationId }) => applicationId,
        ListHeaderComponentStyle: styles.notes,
        ListHeaderComponent: (
          <>
            {missing > 0 ? (
              <Banner tone="danger" title={t('tooFew', { n: missing })} message={t('tooFewDetail')} />
            ) : (
              <Banner message={t('nothingSent')} />
            )}
            {movedOn > 0 && <Banner tone="warning" message={t('movedOn', { n: movedOn })} />}
          </>
        ),
        renderItem: ({ item, index }) => {
          const day = istanbulDay(item.startsAt);
          return (
            <>
              {(index === 0 || day !== istanbulDay(assignments[index - 1].startsAt)) && (
                <Text variant="overline" role="heading" style={styles.day}>
                  {formatDay(day, language, 'full')}
                </Text>
              )}
              <Row
                testID="assignment"
                left={
                  <Text variant="rowTitle" color="tealText" style={styles.time}>
                    {istanbulTime(item.startsAt)}
                  </Text>
                }
                title={item.fullName}
                detail={item.room}
              />
            </>
          );
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
  day: { paddingTop: space.xl, paddingBottom: space.xs },
  time: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
