import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sentLabel } from '@/components/chat/sentLabel';
import { Avatar } from '@/components/ui/Avatar';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useQuery } from '@/hooks/useQuery';
import { useChatText } from '@/i18n/chat';
import { useLanguage } from '@/i18n/language';

export function RoomList({ onOpen }: { onOpen: (roomId: string) => void }): ReactElement {
  const t = useChatText();
  const language = useLanguage();
  const rooms = useQuery('listRooms');
  return (
    <QueryState query={rooms}>
      {({ items }) => (
        <View>
          {items.map(({ id, universityName, lastMessage }) => {
            const name = universityName ?? t('general');
            return (
              <Row
                key={id}
                title={name}
                left={<Avatar name={name} />}
                right={lastMessage && <Text variant="caption">{sentLabel(lastMessage.sentAt, language)}</Text>}
                onPress={() => onOpen(id)}
              >
                <Text variant="detail" numberOfLines={1}>
                  {lastMessage ? `${lastMessage.authorName}: ${lastMessage.text}` : t('noMessages')}
                </Text>
              </Row>
            );
          })}
        </View>
      )}
    </QueryState>
  );
}
