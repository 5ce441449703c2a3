import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useLargeText } from './useLargeText';

interface EventCardProps {
  time: string;
  date: string;
  title: string;
  place?: string;
  onPress?: () => void;
  children?: ReactNode;
  testID?: string;
}

export function EventCard({ time, date, title, place, children, ...props }: EventCardProps): ReactElement {
  const large = useLargeText();
  return (
    <Card {...props}>
      <View style={large ? styles.stacked : styles.row}>
        <View style={styles.when}>
          <Text bold color="tealText" style={styles.time}>
            {time}
          </Text>
          <Text variant="overline" center style={styles.date}>
            {date}
          </Text>
        </View>
        <View style={styles.what}>
          <Text variant="rowTitle">{title}</Text>
          {place ? <Text variant="detail">{place}</Text> : null}
        </View>
        {props.onPress && !large && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { gap: space.md },
  when: {
    minWidth: 76,
    alignItems: 'center',
    padding: 10,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.field,
  },
  time: { fontSize: 19, lineHeight: 25, fontVariant: ['tabular-nums'] },
  date: { letterSpacing: 0.5 },
  what: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
