import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useShellText } from '@/i18n/shell';

export function NoticeBell(): ReactElement {
  const t = useShellText();
  const navigation = useNavigation();
  // The inbox's own query, so that the inbox opens at once and offline.
  const unread = usePagedQuery('listNotices').data?.unread ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread ? t('noticesUnread', { count: unread }) : t('notices')}
      badge={unread}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
