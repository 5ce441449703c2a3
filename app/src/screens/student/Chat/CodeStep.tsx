import { codeRules, type ChatMember, type SentCode } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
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
  const seconds = useCountdown(sent.resendAt);
  const form = useForm('confirmVerification', { code: '', nickname: '' }, (body) =>
    api.confirmVerification({ body }).then(onJoined),
  );
  const resend = useAction(() => api.startVerification({ body: { eduEmail: sent.eduEmail } }).then(onSent));
  const failure = resend.error?.message ?? form.message;
  return (
    <>
      <Text variant="heading">{t('codeTitle')}</Text>
      <Text color="secondary">{t('codeSent', { email: sent.eduEmail, minutes: codeRules.validMinutes })}</Text>
      <Field
        label={t('code')}
        {...form.field('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
      />
      <Field
        label={t('nickname')}
        hint={t('nicknameHint')}
        {...form.field('nickname')}
        autoCorrect={false}
        returnKeyType="done"
      />
      {failure && <Banner tone="danger" message={failure} />}
      <Button label={t('join')} busy={form.busy} onPress={form.submit} />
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
