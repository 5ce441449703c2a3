import { formatInstant, type Announcement } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';
import { api } from '@/services/api';
import { useRemoval } from '../editing/useStaffAction';

export function AnnouncementRow({
  announcement: { id, title, body, publishedAt },
  onEdit,
}: {
  announcement: Announcement;
  onEdit: () => void;
}): ReactElement {
  const t = useManageText();
  const common = useCommonText();
  const language = useLanguage();
  const removal = useRemoval({
    question: {
      title: t('deleteAnnouncementTitle'),
      message: t('deleteAnnouncementMessage', { title }),
      confirmLabel: common('delete'),
    },
    remove: () => api.deleteAnnouncement({ params: { id } }),
    done: t('announcementDeleted'),
  });

  return (
    <Card testID="announcement" title={title} subtitle={formatInstant(publishedAt, language)}>
      <Text numberOfLines={4}>{body}</Text>
      <View style={styles.actions}>
        <Button compact variant="secondary" label={common('edit')} onPress={onEdit} />
        <IconButton icon="trash-outline" color="danger" label={common('delete')} onPress={removal.run} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', justifyContent: 'space-between' } });
