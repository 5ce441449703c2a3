import type { ChatMessage } from '@scholarship/domain';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { sentLabel } from '@/components/chat/sentLabel';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useChatText } from '@/i18n/chat';
import { useLanguage } from '@/i18n/language';

interface BubbleProps {
  message: ChatMessage;
  mine: boolean;
  onOptions: (message: ChatMessage) => void;
}

export const Bubble = memo(function Bubble({ message, mine, onOptions }: BubbleProps): ReactElement {
  const t = useChatText();
  const language = useLanguage();
  const [held, setHeld] = useState(false);
  const squeeze = useAnimatedStyle(() => ({ transform: [{ scale: withTiming(held ? 0.97 : 1) }] }));
  const longPress = Gesture.LongPress()
    .withTestId(`hold-${message.id}`)
    .enabled(!mine)
    .runOnJS(true)
    .onBegin(() => setHeld(true))
    .onStart(() => onOptions(message))
    .onFinalize(() => setHeld(false));

  return (
    <View style={[styles.row, mine && styles.rowMine]}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <Animated.View style={[styles.bubble, mine ? styles.mine : styles.theirs, squeeze]}>
          {!mine && (
            <Text variant="caption" bold color="tealText">
              {message.authorName}
            </Text>
          )}
          <Text color={mine ? 'white' : 'ink'}>{message.text}</Text>
          <Text variant="caption" color={mine ? 'line' : 'muted'} style={styles.time}>
            {sentLabel(message.sentAt, language)}
          </Text>
        </Animated.View>
      </GestureDetector>
      {!mine && (
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={t('optionsFor', { name: message.authorName })}
          onPress={() => onOptions(message)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  rowMine: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: 16,
  },
  mine: { backgroundColor: colors.ink, borderBottomRightRadius: 4 },
  theirs: { borderWidth: 1, borderColor: colors.line, borderBottomLeftRadius: 4 },
  time: { alignSelf: 'flex-end' },
});
