import { docTypeName, formatInstant, statusLabels, type ApplicationEvent, type Language } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMeeting, describeMove } from '@/components/interview/wording';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius, space, tones } from '@/constants/theme';
import { useApplicationText } from '@/i18n/applications';
import { useLanguage } from '@/i18n/language';
import { statusTones } from './StatusBadge';

function detailLines({ detail }: ApplicationEvent, language: Language): string[] {
  if (detail.docType) return [docTypeName(detail.docType, language)];
  const { startsAt, place, previousStartsAt, previousPlace } = detail;
  if (!startsAt) return [];
  if (!previousStartsAt) return [describeMeeting(startsAt, place, language)];
  return describeMove({ startsAt: previousStartsAt, place: previousPlace }, { startsAt, place }, language);
}

export function Timeline({ events }: { events: ApplicationEvent[] }): ReactElement {
  const t = useApplicationText();
  const language = useLanguage();
  const titleOf = ({ kind, to }: ApplicationEvent): string | null =>
    kind === 'status' ? to && statusLabels[to][language] : t(kind);
  // Setting a date is the only way to the interview status, so that entry tells both.
  const entries = events.filter(({ to }) => to !== 'interview');
  return (
    <View role="list" testID="timeline">
      {entries.map((event, index) => {
        const latest = index === entries.length - 1;
        const tone = tones[event.to ? statusTones[event.to] : 'teal'];
        return (
          <View key={event.id} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.marker, { backgroundColor: latest ? tone.tint : colors.hairline }]}>
                {latest ? (
                  <View style={[styles.dot, { backgroundColor: tone.text }]} />
                ) : (
                  <Icon name="checkmark" size={14} color="secondary" />
                )}
              </View>
              {!latest && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !latest && styles.spaced]}>
              <Text variant="rowTitle">{titleOf(event)}</Text>
              {detailLines(event, language).map((line) => (
                <Text key={line} variant="detail" color="ink">
                  {line}
                </Text>
              ))}
              <Text variant="caption">{formatInstant(event.at, language)}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  marker: { width: 24, height: 24, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  words: { flex: 1, gap: 2, paddingTop: 1 },
  spaced: { paddingBottom: space.lg },
});
