import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';

export function ScreenLoading(): ReactElement {
  const t = useCommonText();
  return <ActivityIndicator aria-label={t('loading')} color={colors.tealText} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
