import { formatInstant, type Announcement } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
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
      <ButtonRow>
        <Button compact variant="secondary" label={common('edit')} onPress={onEdit} />
        <Button compact variant="dangerText" label={common('delete')} onPress={removal.run} />
      </ButtonRow>
    </Card>
  );
}
