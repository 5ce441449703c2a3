import { codeRules, limits } from '@scholarship/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormFailure } from '@/components/shell/FormFailure';
import { inputKinds } from '@/components/shell/inputKinds';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { toast } from '@/components/ui/overlays';
import { fonts } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useAuthText } from '@/i18n/auth';
import { api } from '@/services/api';
import { startSession } from '@/stores/session';
import { AuthPage } from './AuthPage';

function ResendButton({ email }: { email: string }): ReactElement {
  const t = useAuthText();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const wait = codeRules.resendSeconds - Math.floor(Math.max(0, now - sentAt) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const resend = useAction(
    async () => {
      await api.requestReset({ body: { email } });
      setSentAt(Date.now());
      toast(t('resent'));
    },
    { onError: ({ message }) => toast(message, 'danger') },
  );

  return (
    <Button
      variant="text"
      label={wait > 0 ? t('resendIn', { count: wait }) : t('resend')}
      disabled={wait > 0}
      busy={resend.busy}
      onPress={() => void resend.run()}
    />
  );
}

function NewPassword({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const t = useAuthText();
  const [needsId, setNeedsId] = useState(false);
  const form = useForm('confirmReset', { email, code: '', password: '', nationalId: '' }, async (body) => {
    await api.confirmReset({ body });
    await startSession(await api.signIn({ body: { email, password: body.password } }));
  });
  if (!needsId && form.field('nationalId').error) setNeedsId(true);

  return (
    <AuthPage back={onBack} title={t('resetTitle')} detail={t('codeSent', { email, count: codeRules.validMinutes })}>
      <Field
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        {...form.field('code')}
      />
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
      <ResendButton email={email} />
    </AuthPage>
  );
}

export default function ResetPassword(): ReactElement {
  const t = useAuthText();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm('requestReset', { email: '' }, async (body) => {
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

const styles = StyleSheet.create({
  code: { textAlign: 'center', fontFamily: fonts.bold, fontSize: 22, letterSpacing: 8 },
});
