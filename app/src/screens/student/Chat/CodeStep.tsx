import { codeRules, type ChatMember, type SentCode } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { CodeField } from '@/components/code/CodeField';
import { ResendButton } from '@/components/code/ResendButton';
import { FormFailure } from '@/components/shell/FormFailure';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useChatText } from '@/i18n/chat';
import { api } from '@/services/api';

interface CodeStepProps {
  sent: SentCode;
  onSent: (sent: SentCode) => void;
  onJoined: (member: ChatMember) => void;
  onOtherAddress: () => void;
}

export function CodeStep({ sent, onSent, onJoined, onOtherAddress }: CodeStepProps): ReactElement {
  const t = useChatText();
  const form = useForm('confirmVerification', { code: '', nickname: '' }, (body) =>
    api.confirmVerification({ body }).then(onJoined),
  );
  return (
    <>
      <Text variant="heading">{t('codeTitle')}</Text>
      <Text color="secondary">{t('codeSent', { email: sent.eduEmail, minutes: codeRules.validMinutes })}</Text>
      <CodeField {...form.field('code')} />
      <Field
        label={t('nickname')}
        hint={t('nicknameHint')}
        {...form.field('nickname')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormFailure message={form.message} />
      <Button label={t('join')} busy={form.busy} onPress={form.submit} />
      <ResendButton
        resendAt={sent.resendAt}
        onResend={() => api.startVerification({ body: { eduEmail: sent.eduEmail } }).then(onSent)}
      />
      <Button label={t('otherAddress')} variant="text" onPress={onOtherAddress} />
    </>
  );
}
