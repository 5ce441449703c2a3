import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';

export function Spinner(): ReactElement {
  const t = useCommonText();
  return <ActivityIndicator aria-label={t('loading')} color={colors.teal} size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { paddingVertical: 56 } });
