import type { SentCode } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useChatText } from '@/i18n/chat';
import { api } from '@/services/api';

interface AddressStepProps {
  onSent: (sent: SentCode) => void;
  onSkip: () => void;
}

export function AddressStep({ onSent, onSkip }: AddressStepProps): ReactElement {
  const t = useChatText();
  const [eduEmail, setEduEmail] = useState('');
  const start = useAction(async () => onSent(await api.startVerification({ body: { eduEmail } })));
  return (
    <>
      <Text variant="heading">{t('verifyTitle')}</Text>
      <Text color="secondary">{t('verifyIntro')}</Text>
      <Field
        label={t('eduEmail')}
        hint={t('eduEmailHint')}
        error={start.problems.eduEmail}
        value={eduEmail}
        onChangeText={setEduEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void start.run()}
      />
      {start.error && !start.problems.eduEmail && <Banner tone="danger" message={start.error.message} />}
      <Button label={t('sendCode')} busy={start.busy} onPress={() => void start.run()} />
      <Button label={t('notNow')} variant="text" onPress={onSkip} />
    </>
  );
}
