import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { useFormText } from '@/i18n/form';

/** A step's main button, with Back beside it. */
export function StepButtons({ onBack, children }: { onBack?: () => void; children: ReactNode }): ReactElement {
  const t = useFormText();
  const common = useCommonText();
  return (
    <View style={styles.row}>
      {onBack && (
        <View style={styles.back}>
          <Button variant="secondary" label={common('back')} onPress={onBack} accessibilityLabel={t('previousStep')} />
        </View>
      )}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  back: { flexGrow: 1 },
  main: { flexGrow: 3, flexShrink: 1 },
});
