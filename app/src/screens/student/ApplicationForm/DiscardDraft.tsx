import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { confirm, toast } from '@/components/ui/overlays';
import { colors, sizes } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useCommonText } from '@/i18n/common';
import { useFormText } from '@/i18n/form';
import { drafts } from '@/stores/drafts';

export function DiscardDraft({ periodId, onDiscarded }: { periodId: string; onDiscarded: () => void }): ReactElement {
  const t = useFormText();
  const common = useCommonText();
  const discard = useAction(
    async () => {
      await drafts().discard(periodId);
      toast(t('discarded'));
      onDiscarded();
    },
    { onError: (error) => toast(error.message, 'danger') },
  );

  async function ask(): Promise<void> {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      danger: true,
    };
    if (await confirm(question)) await discard.run();
  }

  if (discard.busy)
    return <ActivityIndicator aria-label={common('loading')} color={colors.tealText} style={styles.busy} />;
  return <IconButton icon="trash-outline" label={t('discard')} onPress={() => void ask()} />;
}

const styles = StyleSheet.create({ busy: { width: sizes.touch, height: sizes.touch } });
