import { formatDay, istanbulDay, istanbulTime, placeAndRoom } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { EventCard } from '@/components/ui/EventCard';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useInterviewText } from '@/i18n/interview';
import { useLanguage } from '@/i18n/language';
import type { Invitation } from './upcoming';
import { timeUntil, zoneNote } from './wording';

const replyTones = { attending: 'success', declined: 'danger', unanswered: 'warning' } as const;

interface Props {
  invitation: Invitation;
  now: number;
  onPress: () => void;
}

export function InterviewCard({ invitation: { interview, foundation }, now, onPress }: Props): ReactElement {
  const t = useInterviewText();
  const language = useLanguage();
  const reply = interview.reply ?? 'unanswered';
  const zone = zoneNote(interview.startsAt, language);
  return (
    <EventCard
      time={istanbulTime(interview.startsAt)}
      date={formatDay(istanbulDay(interview.startsAt), language, 'short')}
      title={foundation.name}
      place={placeAndRoom(interview)}
      onPress={onPress}
    >
      {zone && <Text variant="caption">{zone}</Text>}
      <View style={styles.badges}>
        <Badge label={timeUntil(interview, now)} tone="teal" />
        {interview.previousStartsAt && !interview.reply && <Badge label={t('movedBadge')} tone="info" />}
        <Badge label={t(`${reply}Badge`)} tone={replyTones[reply]} />
      </View>
    </EventCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
