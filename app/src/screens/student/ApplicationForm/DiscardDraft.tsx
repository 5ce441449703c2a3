import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { confirm, toast } from '@/components/ui/overlays';
import { useFormText } from '@/i18n/form';
import { drafts } from '@/stores/drafts';
import { dropUploads } from '@/stores/uploads';

interface DiscardDraftProps {
  periodId: string;
  applicationId: string | undefined;
  onDiscarded: () => void;
}

export function DiscardDraft({ periodId, applicationId, onDiscarded }: DiscardDraftProps): ReactElement {
  const t = useFormText();

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      danger: true,
    });
    if (!sure) return;
    try {
      await drafts().discard(periodId);
    } catch (error) {
      return toast((error as Error).message, 'danger');
    }
    if (applicationId) dropUploads(applicationId);
    toast(t('discarded'));
    onDiscarded();
  }

  return <IconButton icon="trash-outline" label={t('discard')} onPress={() => void discard()} />;
}
