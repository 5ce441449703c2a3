import { formatInstant, type Notice } from '@scholarship/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoreButton } from '@/components/shell/MoreButton';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { toast } from '@/components/ui/overlays';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useLanguage } from '@/i18n/language';
import { useShellText } from '@/i18n/shell';
import { openNotice } from '@/navigation/openNotice';
import type { ScreenProps } from '@/navigation/types';
import { markRead } from '@/services/notices';

const icons = {
  status: 'flag-outline',
  note: 'chatbox-ellipses-outline',
  interview_set: 'calendar-outline',
  interview_moved: 'calendar-outline',
  interview_cancelled: 'close-circle-outline',
  interview_reminder: 'alarm-outline',
  document_requested: 'document-attach-outline',
  document_request_withdrawn: 'document-outline',
  period_opened: 'school-outline',
  deadline_near: 'hourglass-outline',
  deadline_moved: 'hourglass-outline',
  announcement: 'megaphone-outline',
} satisfies Record<string, IconName>;

const NoticeRow = memo(function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const t = useShellText();
  const language = useLanguage();
  return (
    <Row icon={icons[notice.kind]} title={notice.title} detail={notice.body} onPress={() => openNotice(notice)}>
      <View style={styles.meta}>
        {!notice.readAt && <Badge tone="teal" label={t('unread')} />}
        <Text variant="caption">{formatInstant(notice.createdAt, language, 'short')}</Text>
      </View>
    </Row>
  );
});

export default function Notices({ navigation }: ScreenProps<'Notices'>): ReactElement {
  const t = useShellText();
  const notices = usePagedQuery('listNotices');
  const markAll = useAction(() => markRead(), { onError: ({ message }) => toast(message, 'danger') });
  const browse = { label: t('browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Foundations' }) };

  return (
    <ListScreen
      back
      title={t('notices')}
      onRefresh={notices.refresh}
      action={
        !!notices.data?.unread && (
          <IconButton
            icon="checkmark-done-outline"
            label={t('markAllRead')}
            disabled={markAll.busy}
            onPress={() => void markAll.run()}
          />
        )
      }
      list={{
        data: notices.items,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <NoticeRow notice={item} />,
        ListEmptyComponent: (
          <QueryState query={notices}>
            {() => (
              <EmptyState
                icon="notifications-outline"
                title={t('noNotices')}
                detail={t('noNoticesDetail')}
                action={browse}
              />
            )}
          </QueryState>
        ),
        ListFooterComponent: <MoreButton list={notices} />,
      }}
    />
  );
}

const styles = StyleSheet.create({
  meta: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, marginTop: space.xs },
});
