import { reportReasons, type ChatMessage, type ReportReason } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { confirm, toast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useChatText } from '@/i18n/chat';
import { useCommonText } from '@/i18n/common';
import { api } from '@/services/api';
import type { RoomState } from './useRoom';

interface MessageOptionsProps {
  message: ChatMessage;
  hide: RoomState['hide'];
  onClose: () => void;
}

export function MessageOptions({ message, hide, onClose }: MessageOptionsProps): ReactElement {
  const t = useChatText();
  const common = useCommonText();
  const [reporting, setReporting] = useState(false);
  const name = message.authorName;

  const report = useAction(async (reason: ReportReason) => {
    await api.createReport({ body: { messageId: message.id, reason } });
    hide(({ id }) => id === message.id);
    onClose();
    toast(t('reported'));
  });
  const block = useAction(async () => {
    await api.createBlock({ body: { userId: message.authorId } });
    hide(({ authorId }) => authorId === message.authorId);
    onClose();
    toast(t('blocked', { name }));
  });
  async function askToBlock(): Promise<void> {
    const question = { title: t('blockTitle', { name }), message: t('blockMessage'), confirmLabel: t('blockConfirm') };
    if (await confirm({ ...question, danger: true })) await block.run();
  }
  const failure = report.error ?? block.error;

  return (
    <Dialog visible title={reporting ? t('reportWhy') : name} onClose={onClose}>
      <Text color="secondary" numberOfLines={3}>
        {message.text}
      </Text>
      {failure && <Banner tone="danger" message={failure.message} />}
      {report.busy || block.busy ? (
        <ActivityIndicator aria-label={common('loading')} color={colors.teal} size="large" />
      ) : reporting ? (
        <View>
          {reportReasons.map((reason) => (
            <Row key={reason} title={t(reason)} chevron={false} onPress={() => void report.run(reason)} />
          ))}
        </View>
      ) : (
        <View>
          <Row icon="flag-outline" title={t('report')} onPress={() => setReporting(true)} />
          <Row icon="ban-outline" title={t('block')} danger onPress={() => void askToBlock()} />
        </View>
      )}
    </Dialog>
  );
}
