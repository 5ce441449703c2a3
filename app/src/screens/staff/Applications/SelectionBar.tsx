import { formatNumber } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { setSelection, useReviewWork } from '@/stores/review';

export function SelectionBar({
  onInvite,
  onChangeStatus,
}: {
  onInvite: () => void;
  onChangeStatus: () => void;
}): ReactElement {
  const t = useReviewText();
  const language = useLanguage();
  const large = useLargeText();
  const size = useReviewWork((work) => work.selection.size);
  return (
    <View style={styles.line}>
      <View style={[styles.line, styles.count]}>
        <Text variant="label" bold aria-live="polite" style={styles.words}>
          {t('selected', { n: formatNumber(size, language) })}
        </Text>
        <IconButton icon="close" color="secondary" label={t('clearSelection')} onPress={() => setSelection([])} />
      </View>
      <View style={[styles.line, styles.actions]}>
        <Button label={t('changeStatus')} variant="secondary" compact onPress={onChangeStatus} style={styles.action} />
        <Button
          label={t(large ? 'inviteShort' : 'invite')}
          accessibilityLabel={t('invite')}
          compact
          onPress={onInvite}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  count: { flexGrow: 100, flexShrink: 1, flexWrap: 'nowrap' },
  words: { flexShrink: 1 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 320, flexWrap: 'nowrap', alignItems: 'stretch' },
  action: { flex: 1, alignSelf: 'stretch', paddingHorizontal: space.xs },
});
