import type { ChatMessage } from '@scholarship/domain';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { listWindow } from '@/components/ui/ListScreen';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { sizes, space } from '@/constants/theme';
import { useQuery } from '@/hooks/useQuery';
import { useChatText } from '@/i18n/chat';
import type { ScreenProps } from '@/navigation/types';
import { useSocketStatus } from '@/services/socket';
import { useSession } from '@/stores/session';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { MessageOptions } from './MessageOptions';
import { useRoom } from './useRoom';

/** Refusals that trying again cannot lift. */
const barredCodes = ['not_member', 'suspended', 'forbidden'];

export default function Room({ route, navigation }: ScreenProps<'Room'>): ReactElement {
  const t = useChatText();
  const { id } = route.params;
  const userId = useSession((session) => session.user?.id);
  const room = useQuery('listRooms').data?.items.find((each) => each.id === id);
  const { history, error, join, loadEarlier, hide } = useRoom(id);
  const connected = useSocketStatus() === 'open';
  const [chosen, setChosen] = useState<ChatMessage>();
  const list = useRef<FlatList<ChatMessage>>(null);

  const earlier = history?.nextCursor ? (
    <View>
      {loadEarlier.error && <Banner tone="danger" message={loadEarlier.error.message} />}
      <Button label={t('earlier')} variant="text" busy={loadEarlier.busy} onPress={() => void loadEarlier.run()} />
    </View>
  ) : null;

  return (
    <GestureHandlerRootView>
      <Screen
        back
        scroll={false}
        title={room ? (room.universityName ?? t('general')) : t('title')}
        header={!connected && <Banner tone="warning" icon="sync-outline" message={t('reconnecting')} />}
        footer={!error && <Composer roomId={id} onSend={() => list.current?.scrollToOffset({ offset: 0 })} />}
      >
        {history && (history.items.length > 0 || earlier) ? (
          <FlatList
            ref={list}
            testID="messages"
            inverted
            windowSize={listWindow}
            data={history.items}
            keyExtractor={(message) => message.id}
            renderItem={({ item }) => <Bubble message={item} mine={item.authorId === userId} onOptions={setChosen} />}
            onEndReached={() => !loadEarlier.error && void loadEarlier.run()}
            ListFooterComponent={earlier}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.column}
          />
        ) : error && barredCodes.includes(error.code) ? (
          <View style={styles.column}>
            <Banner
              tone="warning"
              message={error.message}
              action={{ label: t('backToChat'), onPress: () => navigation.popTo('Tabs', { screen: 'Chat' }) }}
            />
          </View>
        ) : (
          <View style={styles.column}>
            <QueryState query={{ data: history, error, refresh: join }}>
              {() => <EmptyState icon="chatbubbles-outline" title={t('noMessages')} detail={t('firstMessage')} />}
            </QueryState>
          </View>
        )}
        {chosen && <MessageOptions message={chosen} hide={hide} onClose={() => setChosen(undefined)} />}
      </Screen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
});
