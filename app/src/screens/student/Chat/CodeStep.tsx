import { codeRules, type ChatMember, type SentCode } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useChatText } from '@/i18n/chat';
import { api } from '@/services/api';
import { useCountdown } from './useCountdown';

interface CodeStepProps {
  sent: SentCode;
  onSent: (sent: SentCode) => void;
  onJoined: (member: ChatMember) => void;
  onOtherAddress: () => void;
}

export function CodeStep({ sent, onSent, onJoined, onOtherAddress }: CodeStepProps): ReactElement {
  const t = useChatText();
  const [code, setCode] = useState('');
  const [nickname, setNickname] = useState('');
  const seconds = useCountdown(sent.resendAt);
  const join = useAction(async () => onJoined(await api.confirmVerification({ body: { code, nickname } })));
  const resend = useAction(async () => {
    onSent(await api.startVerification({ body: { eduEmail: sent.eduEmail } }));
    join.reset();
  });
  const failure = join.problems.code || join.problems.nickname ? resend.error : (join.error ?? resend.error);
  return (
    <>
      <Text variant="heading">{t('codeTitle')}</Text>
      <Text color="secondary">{t('codeSent', { email: sent.eduEmail, minutes: codeRules.validMinutes })}</Text>
      <Field
        label={t('code')}
        error={join.problems.code}
        value={code}
        onChangeText={setCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
      />
      <Field
        label={t('nickname')}
        hint={t('nicknameHint')}
        error={join.problems.nickname}
        value={nickname}
        onChangeText={setNickname}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void join.run()}
      />
      {failure && <Banner tone="danger" message={failure.message} />}
      <Button label={t('join')} busy={join.busy} onPress={() => void join.run()} />
      <Button
        label={seconds ? t('resendIn', { seconds }) : t('resend')}
        variant="secondary"
        disabled={seconds > 0}
        busy={resend.busy}
        onPress={() => void resend.run()}
      />
      <Button label={t('otherAddress')} variant="text" onPress={onOtherAddress} />
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 22, letterSpacing: 8, textAlign: 'center' } });
