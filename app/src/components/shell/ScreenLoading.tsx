import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { colors } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';

export function ScreenLoading(): ReactElement {
  const t = useCommonText();
  const pushed = useNavigationState(({ type, index }) => type === 'stack' && index > 0);
  return (
    <ScreenFrame back={pushed}>
      <ActivityIndicator aria-label={t('loading')} color={colors.tealText} style={styles.fill} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
