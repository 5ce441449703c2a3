import {
  endOf,
  epochMs,
  formatDay,
  istanbulDay,
  istanbulTime,
  placeAndRoom,
  type Interview,
} from '@scholarship/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMove, timeUntil, zoneNote } from '@/components/interview/wording';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useInterviewText } from '@/i18n/interview';
import { useLanguage } from '@/i18n/language';
import { addToCalendar } from '@/services/calendar';
import { callPhone, copyText, openLink, openMap } from '@/services/handOff';
import { InterviewReply } from './InterviewReply';

interface PartProps {
  icon: IconName;
  label: string;
  children: ReactNode;
}

function Part({ icon, label, children }: PartProps): ReactElement {
  return (
    <View style={styles.part}>
      <View style={styles.label}>
        <Icon name={icon} size={16} color="tealText" />
        <Text variant="overline" style={styles.labelText}>
          {label}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface Props {
  interview: Interview;
  phone: string;
  now: number;
}

export function InterviewBlock({ interview, phone, now }: Props): ReactElement {
  const t = useInterviewText();
  const language = useLanguage();
  const calendar = useAction(() => addToCalendar(interview.applicationId), {
    onError: ({ message }) => toast(message, 'danger'),
  });
  const { startsAt, place, address, meetingUrl, previousStartsAt, previousPlace } = interview;
  const ahead = now < epochMs(startsAt);
  const zone = zoneNote(startsAt, language);
  // Staff may put the whole address in `place`; only a remote interview has no door to find.
  const destination = address || (meetingUrl ? '' : place);
  const action = (icon: IconName, label: string, onPress: () => unknown, busy = false): ReactElement => (
    <Button compact variant="secondary" icon={icon} label={label} busy={busy} onPress={onPress} />
  );

  return (
    <Card
      testID="interview"
      tone="teal"
      title={t('interview')}
      action={<Badge label={timeUntil(interview, now)} tone={now < endOf(interview) ? 'teal' : 'neutral'} />}
    >
      <View style={styles.when}>
        <Text variant="amount">{istanbulTime(startsAt)}</Text>
        <Text variant="heading">{formatDay(istanbulDay(startsAt), language, 'full')}</Text>
        <Text variant="detail">{t('span', { n: interview.durationMinutes, end: istanbulTime(endOf(interview)) })}</Text>
        {zone && <Text variant="detail">{zone}</Text>}
      </View>
      {previousStartsAt && (
        <Banner
          title={t('moved')}
          message={describeMove(
            { startsAt: previousStartsAt, place: previousPlace },
            { startsAt, place: placeAndRoom(interview) },
            language,
          ).join('\n')}
        />
      )}
      {ahead && action('calendar-outline', t('addToCalendar'), () => calendar.run(), calendar.busy)}

      <Part icon={destination ? 'location-outline' : 'videocam-outline'} label={t('place')}>
        <Text variant="rowTitle" selectable>
          {placeAndRoom(interview)}
        </Text>
        {[address, meetingUrl].filter(Boolean).map((line) => (
          <Text key={line} selectable>
            {line}
          </Text>
        ))}
        <View style={styles.actions}>
          {meetingUrl !== '' && action('videocam-outline', t('join'), () => openLink(meetingUrl))}
          {destination !== '' && action('navigate-outline', t('openMap'), () => openMap(destination))}
          {destination !== '' && action('copy-outline', t('copyAddress'), () => copyText(destination))}
        </View>
      </Part>
      {ahead && (
        <View style={styles.part}>
          <InterviewReply interview={interview} />
        </View>
      )}
      {interview.bring !== '' && (
        <Part icon="briefcase-outline" label={t('bring')}>
          <Text selectable>{interview.bring}</Text>
        </Part>
      )}
      {interview.notes !== '' && (
        <Part icon="reader-outline" label={t('notes')}>
          <Text selectable>{interview.notes}</Text>
        </Part>
      )}
      {phone !== '' && (
        <Part icon="call-outline" label={t('phone')}>
          <View style={styles.actions}>{action('call-outline', phone, () => callPhone(phone))}</View>
        </Part>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  when: { gap: 2 },
  part: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  labelText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
