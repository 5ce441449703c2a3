import { periodState, type FormValues, type FoundationPage, type Period, type Status } from '@scholarship/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useFoundationText } from '@/i18n/foundations';
import { callPhone, openLink, openMap, writeMail } from '@/services/handOff';
import { AnnouncementList } from './AnnouncementList';
import { Conditions } from './Conditions';
import { PeriodCard } from './PeriodCard';

const contactWays = [
  { field: 'contactPhone', label: 'call', icon: 'call-outline', open: callPhone },
  { field: 'contactEmail', label: 'mail', icon: 'mail-outline', open: writeMail },
  { field: 'address', label: 'map', icon: 'location-outline', open: openMap },
  { field: 'website', label: 'website', icon: 'globe-outline', open: openLink },
] as const satisfies { field: keyof FoundationPage; label: string; icon: IconName; open: (value: string) => unknown }[];

const stateOrder = ['open', 'upcoming', 'closed'];

/** What a signed-in student adds to the page. Staff preview it without. */
export interface Visitor {
  answers: FormValues;
  followButton: ReactNode;
  /** A closed period is listed only for those who hold an application in it. */
  statusIn: (period: Period) => Status | undefined;
  actionFor: (period: Period) => ReactNode;
}

interface Props {
  foundation: FoundationPage;
  visitor?: Visitor;
}

export function FoundationProfile({ foundation, visitor }: Props): ReactElement {
  const t = useFoundationText();
  const now = useNow();
  const contacts = contactWays.filter(({ field }) => foundation[field]);
  const rank = (period: Period): number => stateOrder.indexOf(periodState(period, now));
  const periods = foundation.periods
    .filter((period) => periodState(period, now) !== 'closed' || visitor?.statusIn(period))
    .sort((a, b) => rank(a) - rank(b) || a.closesAt.localeCompare(b.closesAt));

  return (
    <View style={styles.page}>
      <View style={styles.head}>
        <View style={styles.banner} />
        <View style={styles.logo}>
          <Avatar name={foundation.name} uri={foundation.logoUrl} size={84} />
        </View>
        <Text variant="title" center>
          {foundation.name}
        </Text>
        <View style={styles.contacts}>
          {contacts.map(({ field, label, icon, open }) => (
            <IconButton
              key={field}
              variant="outline"
              icon={icon}
              label={t(label)}
              onPress={() => open(foundation[field])}
            />
          ))}
        </View>
        {visitor?.followButton}
      </View>

      <Section title={t('periods')}>
        {periods.every((period) => periodState(period, now) === 'closed') && (
          <Text variant="detail">{t('noPeriod')}</Text>
        )}
        {periods.map((period) => (
          <PeriodCard
            key={period.id}
            period={period}
            now={now}
            answers={visitor?.answers ?? {}}
            status={visitor?.statusIn(period)}
            action={visitor?.actionFor(period)}
          />
        ))}
      </Section>

      {foundation.conditions !== '' && (
        <Section title={t('conditions')}>
          <Conditions text={foundation.conditions} />
        </Section>
      )}
      {foundation.about !== '' && (
        <Section title={t('about')}>
          <Text selectable>{foundation.about}</Text>
        </Section>
      )}

      <Section title={t('announcements')}>
        <AnnouncementList announcements={foundation.announcements} />
      </Section>

      {contacts.length > 0 && (
        <Section title={t('contact')}>
          <View>
            {contacts.map(({ field, icon, open }) => (
              <Row key={field} icon={icon} title={foundation[field]} onPress={() => open(foundation[field])} />
            ))}
          </View>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xxl },
  head: { alignItems: 'center', gap: space.md },
  banner: { alignSelf: 'stretch', height: 88, borderRadius: radius.card, backgroundColor: colors.tealTint },
  logo: { marginTop: -60, borderRadius: radius.pill, borderWidth: 3, borderColor: colors.page },
  contacts: { flexDirection: 'row', gap: space.md },
});
