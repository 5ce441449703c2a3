import { reportReasons, type ChatMessage, type ReportReason } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { confirm } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useChatText } from '@/i18n/chat';
import { api } from '@/services/api';
import type { RoomState } from './useRoom';

interface MessageOptionsProps {
  message: ChatMessage;
  hide: RoomState['hide'];
  onClose: () => void;
}

export function MessageOptions({ message, hide, onClose }: MessageOptionsProps): ReactElement {
  const t = useChatText();
  const [reporting, setReporting] = useState(false);
  const name = message.authorName;

  function report(reason: ReportReason): void {
    onClose();
    hide(({ id }) => id === message.id, api.createReport({ body: { messageId: message.id, reason } }), t('reported'));
  }

  async function block(): Promise<void> {
    const question = { title: t('blockTitle', { name }), message: t('blockMessage'), confirmLabel: t('blockConfirm') };
    if (!(await confirm({ ...question, danger: true }))) return;
    onClose();
    const request = api.createBlock({ body: { userId: message.authorId } });
    hide(({ authorId }) => authorId === message.authorId, request, t('blocked', { name }));
  }

  return (
    <Dialog visible title={reporting ? t('reportWhy') : name} onClose={onClose}>
      <Text color="secondary" numberOfLines={3}>
        {message.text}
      </Text>
      {reporting ? (
        <View>
          {reportReasons.map((reason) => (
            <Row key={reason} title={t(reason)} chevron={false} onPress={() => report(reason)} />
          ))}
        </View>
      ) : (
        <View>
          <Row icon="flag-outline" title={t('report')} onPress={() => setReporting(true)} />
          <Row icon="ban-outline" title={t('block')} danger onPress={() => void block()} />
        </View>
      )}
    </Dialog>
  );
}
