import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { fonts } from '@/constants/theme';
import { useAuthText } from '@/i18n/auth';

/** The six digits that came by e-mail. It sets no length, since a pasted code often brings spaces. */
export function CodeField(props: Omit<FieldProps, 'label'>): ReactElement {
  const t = useAuthText();
  return (
    <Field label={t('code')} inputMode="numeric" autoComplete="one-time-code" inputStyle={styles.code} {...props} />
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', fontFamily: fonts.bold, fontSize: 22, letterSpacing: 8 },
});
