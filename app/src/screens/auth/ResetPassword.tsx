import { codeRules, limits } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { CodeField } from '@/components/code/CodeField';
import { ResendButton } from '@/components/code/ResendButton';
import { FormFailure } from '@/components/shell/FormFailure';
import { inputKinds } from '@/components/shell/inputKinds';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useForm } from '@/hooks/useForm';
import { useAuthText } from '@/i18n/auth';
import { api } from '@/services/api';
import { serverNow } from '@/services/clock';
import { AuthPage } from './AuthPage';
import { useCarriedEmail } from './carriedEmail';
import { useEntry } from './useEntry';

const nextResendAt = (): number => serverNow().getTime() + codeRules.resendSeconds * 1000;

function NewPassword({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const t = useAuthText();
  const [needsId, setNeedsId] = useState(false);
  const [resendAt, setResendAt] = useState(nextResendAt);
  const enter = useEntry();
  const form = useForm('confirmReset', { email, code: '', password: '', nationalId: '' }, (body) =>
    enter(body, async () => {
      await api.confirmReset({ body });
      return api.signIn({ body: { email, password: body.password } });
    }),
  );
  const resend = (): Promise<void> => api.requestReset({ body: { email } }).then(() => setResendAt(nextResendAt()));
  if (!needsId && form.field('nationalId').error) setNeedsId(true);

  return (
    <AuthPage back={onBack} title={t('resetTitle')} detail={t('codeSent', { email, count: codeRules.validMinutes })}>
      <CodeField {...form.field('code')} />
      <Field
        label={t('newPassword')}
        hint={t('passwordHint', { count: limits.passwordLength })}
        {...inputKinds.newPassword}
        {...form.field('password')}
      />
      {needsId && (
        <Field
          label={t('nationalId')}
          hint={t('nationalIdHint')}
          inputMode="numeric"
          autoFocus
          {...form.field('nationalId')}
        />
      )}
      <FormFailure message={form.message} />
      <Button label={t('setPassword')} busy={form.busy} onPress={form.submit} />
      <ResendButton resendAt={resendAt} onResend={resend} />
    </AuthPage>
  );
}

export default function ResetPassword(): ReactElement {
  const t = useAuthText();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm('requestReset', { email: useCarriedEmail().email }, async (body) => {
    await api.requestReset({ body });
    setSentTo(body.email.trim());
  });

  if (sentTo) return <NewPassword email={sentTo} onBack={() => setSentTo(undefined)} />;
  return (
    <AuthPage back title={t('resetTitle')} detail={t('resetDetail')}>
      <Field label={t('email')} {...inputKinds.email} {...form.field('email')} enterKeyHint="send" />
      <FormFailure message={form.message} />
      <Button label={t('sendCode')} busy={form.busy} onPress={form.submit} />
    </AuthPage>
  );
}
