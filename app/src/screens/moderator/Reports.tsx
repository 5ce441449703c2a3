import { formatInstant, type ReportAction, type ReportInContext } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sentLabel } from '@/components/chat/sentLabel';
import { CardListScreen } from '@/components/shell/CardListScreen';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { confirm, toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useChatText } from '@/i18n/chat';
import { useLanguage } from '@/i18n/language';
import type { ScreenProps } from '@/navigation/types';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';

function ReportCard({ report }: { report: ReportInContext }): ReactElement {
  const t = useChatText();
  const language = useLanguage();
  const resolve = useAction(
    async (action: ReportAction) => {
      const title = t('suspendTitle', { name: report.message.authorName });
      const question = { title, message: t('suspendMessage'), confirmLabel: t('suspend'), danger: true };
      if (action === 'suspend' && !(await confirm(question))) return;
      await api.resolveReport({ params: { id: report.id }, body: { action } }).finally(() => invalidate('listReports'));
      toast(t('resolved'));
    },
    { onError: (error) => toast(error.message, 'danger') },
  );
  const act = (action: ReportAction, variant: ButtonProps['variant']): ReactElement => (
    <Button
      label={t(action)}
      variant={variant}
      disabled={resolve.busy}
      style={styles.action}
      onPress={() => void resolve.run(action)}
    />
  );

  return (
    <Card
      title={report.universityName ?? t('general')}
      subtitle={formatInstant(report.createdAt, language)}
      action={<Badge label={t(report.reason)} tone="danger" />}
    >
      <View>
        {report.context.map((message) => {
          const reported = message.id === report.messageId;
          return (
            <View key={message.id} style={[styles.message, reported && styles.reported]}>
              {reported && (
                <Text variant="overline" color="danger">
                  {t('reportedMessage')}
                </Text>
              )}
              <Text variant="detail" bold>
                {message.authorName} · {sentLabel(message.sentAt, language)}
              </Text>
              <Text>{message.text}</Text>
            </View>
          );
        })}
      </View>
      <ButtonRow>
        {act('dismiss', 'secondary')}
        {act('remove', 'primary')}
        {act('suspend', 'dangerText')}
      </ButtonRow>
    </Card>
  );
}

export default function Reports({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const t = useChatText();
  const reports = usePagedQuery('listReports');
  return (
    <CardListScreen
      title={t('reports')}
      subtitle={t('reportsSubtitle')}
      width="column"
      query={reports}
      items={reports.items}
      card={(report) => <ReportCard report={report} />}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('noReports')}
          detail={t('noReportsDetail')}
          action={{ label: t('addFoundation'), onPress: () => navigation.navigate('AddFoundation') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  message: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.field },
  reported: { backgroundColor: colors.dangerTint },
});
