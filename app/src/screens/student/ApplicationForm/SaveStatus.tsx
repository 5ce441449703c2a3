import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/components/ui/announce';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space, type ColorName } from '@/constants/theme';
import { useFormText } from '@/i18n/form';
import { useDraft } from '@/stores/drafts';
import { saveStateOf, type SaveState } from '@/stores/drafts/state';

const looks: Record<SaveState, { icon: IconName; color: ColorName }> = {
  saving: { icon: 'sync-outline', color: 'secondary' },
  onDevice: { icon: 'phone-portrait-outline', color: 'warning' },
  onServer: { icon: 'cloud-done-outline', color: 'tealText' },
  onServerOnly: { icon: 'cloud-outline', color: 'warning' },
  nowhere: { icon: 'alert-circle-outline', color: 'danger' },
};

const spoken = {
  onDevice: 'keptOnDevice',
  onServer: 'reachedServer',
  onServerOnly: 'reachedServer',
  nowhere: 'keptNowhere',
} as const;

/** Every pause in typing is a save, so a screen reader hears only of one that ended differently from the last. */
function useNews(state: SaveState): string | undefined {
  const t = useFormText();
  const [last, setLast] = useState<{ state: SaveState; news?: (typeof spoken)[keyof typeof spoken] }>({ state });
  if (state !== 'saving' && state !== last.state) setLast({ state, news: spoken[state] });
  return last.news && t(last.news);
}

export function SaveStatus({ periodId }: { periodId: string }): ReactElement {
  const t = useFormText();
  const state = useDraft(periodId, (entry) => (entry ? saveStateOf(entry) : 'saving'));
  const news = useNews(state);
  useAnnouncement(news);
  const { icon, color } = looks[state];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.words}>
        {t(state)}
      </Text>
      {Platform.OS === 'web' && (
        <Text role="status" testID="save-news" style={styles.unseen}>
          {news}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
