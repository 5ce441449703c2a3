import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FormFailure } from '@/components/shell/FormFailure';
import { inputKinds } from '@/components/shell/inputKinds';
import { LanguageSwitch } from '@/components/shell/LanguageSwitch';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { space } from '@/constants/theme';
import { useForm } from '@/hooks/useForm';
import { useAuthText } from '@/i18n/auth';
import type { ScreenProps } from '@/navigation/types';
import { api } from '@/services/api';
import { startSession, useSession } from '@/stores/session';
import { AuthPage } from './AuthPage';
import { useCarriedEmail } from './carriedEmail';

export default function SignIn({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const t = useAuthText();
  const expired = useSession((session) => session.expired);
  const password = useRef<TextInput>(null);
  const form = useForm('signIn', { email: expired?.email ?? '', password: '' }, async (body) =>
    startSession(await api.signIn({ body })),
  );

  function reset(): void {
    useCarriedEmail.setState({ email: form.field('email').value });
    navigation.navigate('ResetPassword');
  }

  return (
    <AuthPage title={t('welcome')} detail={t('tagline')}>
      {expired ? (
        <Banner tone="warning" message={t('expired')} />
      ) : (
        !!route.params?.next && <Banner message={t('linkWaiting')} />
      )}
      <Field
        label={t('email')}
        {...inputKinds.email}
        {...form.field('email')}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        ref={password}
        label={t('password')}
        {...inputKinds.password}
        {...form.field('password')}
        enterKeyHint="go"
      />
      <FormFailure message={form.message} />
      <Button label={t('signIn')} busy={form.busy} onPress={form.submit} />
      <View style={styles.others}>
        <Button variant="secondary" label={t('createAccount')} onPress={() => navigation.navigate('SignUp')} />
        <Button variant="text" label={t('forgot')} onPress={reset} />
      </View>
      <View style={styles.language}>
        <LanguageSwitch />
      </View>
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  others: { gap: space.sm },
  language: { alignSelf: 'center', minWidth: 220 },
});
