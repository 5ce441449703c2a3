import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useForm } from '@/hooks/useForm';
import { useAuthText } from '@/i18n/auth';
import { api } from '@/services/api';
import { AuthPage } from './AuthPage';
import { NewAccountFields } from './NewAccountFields';
import { useEntry } from './useEntry';

export default function SignUp(): ReactElement {
  const t = useAuthText();
  const enter = useEntry();
  const form = useForm('signUp', { fullName: '', email: '', password: '' }, (body) =>
    enter(body, () => api.signUp({ body })),
  );
  return (
    <AuthPage back title={t('signUpTitle')} detail={t('signUpDetail')}>
      <NewAccountFields form={form} />
      <Button label={t('createAccount')} busy={form.busy} onPress={form.submit} />
    </AuthPage>
  );
}
