import { formatDay, istanbulDay, type Announcement } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useFoundationText } from '@/i18n/foundations';
import { useLanguage } from '@/i18n/language';

const shownAtFirst = 5;

function Item({ announcement, startsOpen }: { announcement: Announcement; startsOpen: boolean }): ReactElement {
  const language = useLanguage();
  const [open, setOpen] = useState(startsOpen);
  return (
    <View style={styles.item}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <View style={styles.words}>
          <Text variant="rowTitle">{announcement.title}</Text>
          <Text variant="caption">{formatDay(istanbulDay(announcement.publishedAt), language)}</Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Touchable>
      {open && (
        <Text selectable style={styles.body}>
          {announcement.body}
        </Text>
      )}
    </View>
  );
}

export function AnnouncementList({ announcements }: { announcements: Announcement[] }): ReactElement {
  const t = useFoundationText();
  const [showsAll, setShowsAll] = useState(false);
  if (announcements.length === 0) return <Text variant="detail">{t('noAnnouncements')}</Text>;
  const shown = showsAll ? announcements : announcements.slice(0, shownAtFirst);
  return (
    <View>
      {shown.map((announcement, index) => (
        <Item key={announcement.id} announcement={announcement} startsOpen={index === 0} />
      ))}
      {shown.length < announcements.length && (
        <Button variant="text" label={t('olderAnnouncements')} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  body: { paddingBottom: space.md },
});
