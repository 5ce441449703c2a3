import { istanbulTime, type AgendaEntry } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/application/StatusBadge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/components/ui/useLargeText';
import { colors, radius, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { useAgendaText } from '@/i18n/agenda';
import { CallButton } from '../reviewing/CallButton';
import { placeLine } from '../reviewing/interviewForm';
import { AttendanceChips, ReplyLine } from '../reviewing/InterviewState';

export function AgendaRow({
  entry,
  onOpen,
  onMove,
}: {
  entry: AgendaEntry;
  onOpen: () => void;
  onMove: () => void;
}): ReactElement {
  const t = useAgendaText();
  const wide = useWide();
  const large = useLargeText();
  const open = entry.status === 'interview';
  const declined = open && entry.reply === 'declined';
  return (
    <View testID="agenda-entry" style={[styles.card, wide && styles.inLine, declined && styles.declined]}>
      <Touchable
        accessibilityHint={t('open')}
        onPress={onOpen}
        style={[styles.who, wide && styles.fill, large && styles.stacked]}
      >
        <View style={styles.when}>
          <Text variant="rowTitle" color="tealText">
            {istanbulTime(entry.startsAt)}
          </Text>
          <Text variant="caption">{t('minutes', { n: entry.durationMinutes })}</Text>
        </View>
        <View style={[!large && styles.fill, styles.words]}>
          <Text variant="rowTitle">{entry.fullName}</Text>
          <Text variant="detail">{placeLine(entry)}</Text>
          {open ? <ReplyLine interview={entry} /> : <StatusBadge status={entry.status} />}
        </View>
      </Touchable>
      <AttendanceChips interview={entry} />
      <View style={styles.actions}>
        <CallButton phone={entry.phone} />
        {open && (
          <Button
            label={t('move')}
            accessibilityLabel={t('moveName', { name: entry.fullName })}
            variant={declined ? 'primary' : 'secondary'}
            compact
            onPress={onMove}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  declined: { borderColor: colors.danger },
  who: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, borderRadius: radius.field },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  when: {
    minWidth: 68,
    alignItems: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.field,
  },
  fill: { flex: 1 },
  words: { gap: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
