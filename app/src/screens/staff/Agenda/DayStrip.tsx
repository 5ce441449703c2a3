import { formatDay, type AgendaDay } from '@scholarship/domain';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useAgendaText } from '@/i18n/agenda';
import { useLanguage } from '@/i18n/language';

interface DayStripProps {
  days: AgendaDay[];
  value: string;
  today: string;
  onChange: (day: string) => void;
}

export function DayStrip({ days, value, today, onChange }: DayStripProps): ReactElement {
  const t = useAgendaText();
  const language = useLanguage();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <View role="tablist" aria-label={t('days')} style={styles.strip}>
        {days.map(({ day, total, declined }) => {
          const selected = day === value;
          const summary = t('interviews', { count: total });
          const name = [
            day === today && t('today'),
            formatDay(day, language, 'full'),
            summary,
            declined && `${t('declined')}: ${declined}`,
          ];
          return (
            <Touchable
              key={day}
              role="tab"
              aria-selected={selected}
              aria-label={name.filter(Boolean).join(', ')}
              feedback="dim"
              onPress={() => onChange(day)}
              onLayout={({ nativeEvent: { layout } }) =>
                selected && scroller.current?.scrollTo({ x: layout.x - layout.width, animated: false })
              }
              style={[styles.day, selected && styles.selected]}
            >
              <Text variant="overline" color={selected ? 'line' : 'secondary'}>
                {day === today ? t('today') : formatDay(day, language, 'weekday')}
              </Text>
              <Text variant="rowTitle" color={selected ? 'white' : 'ink'}>
                {formatDay(day, language, 'short')}
              </Text>
              <Text variant="caption" color={selected ? 'line' : 'secondary'}>
                {summary}
              </Text>
              {declined > 0 && <View style={styles.flag} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
  strip: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs },
  day: {
    minWidth: 96,
    alignItems: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  flag: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.danger,
  },
});
