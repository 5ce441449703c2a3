import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm, toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useApplicationText } from '@/i18n/applications';
import { useCommonText } from '@/i18n/common';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';

export function WithdrawButton({ id }: { id: string }): ReactElement {
  const t = useApplicationText();
  const common = useCommonText();
  const online = useOnline();
  const withdraw = useAction(async () => {
    // A refusal usually means that review has begun, which takes this button away: a toast outlives it.
    await api.withdrawApplication({ params: { id } }).catch((error: Error) => toast(error.message, 'danger'));
    invalidate('getApplication', 'listApplications');
  });

  async function ask(): Promise<void> {
    const question = { title: t('withdrawTitle'), message: t('withdrawWarning'), confirmLabel: t('withdrawConfirm') };
    if (await confirm({ ...question, danger: true })) await withdraw.run();
  }

  return (
    <>
      <Button variant="dangerText" label={t('withdraw')} busy={withdraw.busy} disabled={!online} onPress={ask} />
      <Text variant="caption" center>
        {online ? t('withdrawHint') : common('noConnection')}
      </Text>
    </>
  );
}
