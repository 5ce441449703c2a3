import { fields, faultsOf } from '@scholarship/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { inputText } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useChatText } from '@/i18n/chat';
import { useLanguage } from '@/i18n/language';
import { randomId } from '@/services/randomId';
import { socket } from '@/services/socket';

const answerMs = 10_000;
// A phone's input starts at one line and grows with its text. A browser's has to be told both.
const oneRow = Platform.select({ web: 1 });
const growing = Platform.select<object>({ web: { fieldSizing: 'content' } });

/** The text stays in the box until the server has it. Sending the same text again reuses its id, so it is stored once. */
export function Composer({ roomId, onSend }: { roomId: string; onSend: () => void }): ReactElement {
  const t = useChatText();
  const language = useLanguage();
  const [text, setText] = useState('');
  const [waiting, setWaiting] = useState(false);
  const [failure, setFailure] = useState<string>();
  const attempt = useRef<{ text: string; clientId: string }>(undefined);

  useEffect(
    () =>
      socket.subscribe((frame) => {
        const sent = attempt.current;
        if ((frame.type !== 'message' && frame.type !== 'error') || !sent || frame.clientId !== sent.clientId) return;
        setWaiting(false);
        setFailure(frame.type === 'error' ? frame.message : undefined);
        if (frame.type === 'error') return;
        attempt.current = undefined;
        setText((typed) => (typed.startsWith(sent.text) ? typed.slice(sent.text.length).trimStart() : typed));
      }),
    [],
  );

  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => {
      setWaiting(false);
      setFailure(t('notSent'));
    }, answerMs);
    return () => clearTimeout(timer);
  }, [waiting, t]);

  function send(): void {
    const checked = fields.chatText.safeParse(text);
    if (!checked.success) return setFailure(faultsOf(checked.error)[0]?.text[language]);
    if (attempt.current?.text !== text) attempt.current = { text, clientId: randomId() };
    const left = socket.send({ type: 'message', roomId, ...attempt.current });
    if (left) onSend();
    setWaiting(left);
    setFailure(left ? undefined : t('notSent'));
  }

  return (
    <>
      {failure && (
        <Text variant="detail" color="danger" role="alert">
          {failure}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.muted}
          multiline
          numberOfLines={oneRow}
          value={text}
          onChangeText={setText}
          maxFontSizeMultiplier={2}
          style={[inputText, styles.input, growing]}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={t('send')}
          disabled={waiting || !text.trim()}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    minHeight: sizes.touch,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.dialog,
  },
});
