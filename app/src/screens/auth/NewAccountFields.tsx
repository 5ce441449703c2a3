import { limits } from '@scholarship/domain';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { FormFailure } from '@/components/shell/FormFailure';
import { inputKinds } from '@/components/shell/inputKinds';
import { Field } from '@/components/ui/Field';
import type { Form } from '@/hooks/useForm';
import { useAuthText } from '@/i18n/auth';

interface Props {
  form: Pick<Form<'fullName' | 'email' | 'password'>, 'field' | 'message'>;
  emailFixed?: boolean;
}

export function NewAccountFields({ form, emailFixed }: Props): ReactElement {
  const t = useAuthText();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  return (
    <>
      <Field
        label={t('fullName')}
        {...inputKinds.name}
        {...form.field('fullName')}
        enterKeyHint="next"
        onSubmitEditing={() => (emailFixed ? password : email).current?.focus()}
      />
      <Field
        ref={email}
        label={t('email')}
        hint={emailFixed ? undefined : t('emailHint')}
        readOnly={emailFixed}
        {...inputKinds.email}
        {...form.field('email')}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        ref={password}
        label={t('password')}
        hint={t('passwordHint', { count: limits.passwordLength })}
        {...inputKinds.newPassword}
        {...form.field('password')}
        enterKeyHint="go"
      />
      <FormFailure message={form.message} />
    </>
  );
}
