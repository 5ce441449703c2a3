import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/components/ui/overlays';
import { useCommonText } from '@/i18n/common';

/** Returns a function that runs `leave`, after asking when there are unsaved changes. A browser asks before it unloads. */
export function useDiscardGuard(dirty: boolean): (leave: () => void, stay?: () => void) => void {
  const t = useCommonText();

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const hold = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [dirty]);

  return (leave, stay) => {
    if (!dirty) return leave();
    void confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      danger: true,
    }).then((agreed) => (agreed ? leave() : stay?.()));
  };
}
