import type { SentCode } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { FormFailure } from '@/components/shell/FormFailure';
import { inputKinds } from '@/components/shell/inputKinds';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useChatText } from '@/i18n/chat';
import { api } from '@/services/api';

interface AddressStepProps {
  onSent: (sent: SentCode) => void;
  onSkip: () => void;
}

export function AddressStep({ onSent, onSkip }: AddressStepProps): ReactElement {
  const t = useChatText();
  const form = useForm('startVerification', { eduEmail: '' }, (body) => api.startVerification({ body }).then(onSent));
  return (
    <>
      <Text variant="heading">{t('verifyTitle')}</Text>
      <Text color="secondary">{t('verifyIntro')}</Text>
      <Field
        label={t('eduEmail')}
        hint={t('eduEmailHint')}
        {...inputKinds.email}
        returnKeyType="send"
        {...form.field('eduEmail')}
      />
      <FormFailure message={form.message} />
      <Button label={t('sendCode')} busy={form.busy} onPress={form.submit} />
      <Button label={t('notNow')} variant="text" onPress={onSkip} />
    </>
  );
}
