import { confirm } from '@/components/ui/overlays';
import { useProfileText } from '@/i18n/profile';
import { retireToken } from '@/services/signOut';
import { hasUnsyncedWork, useSession, wipeSession } from '@/stores/session';
import { useAction, type Action } from './useAction';

/** `beforeLeaving` runs once the user has agreed. */
export function useSignOut(beforeLeaving?: () => void): Action<[], void> {
  const t = useProfileText();
  return useAction(async () => {
    const { user, token } = useSession.getState();
    if (!user || !token) return;
    const agreed =
      !(await hasUnsyncedWork(user.id)) ||
      (await confirm({
        title: t('unsyncedTitle'),
        message: t('unsyncedMessage'),
        confirmLabel: t('signOutAnyway'),
        danger: true,
      }));
    if (!agreed) return;
    beforeLeaving?.();
    void retireToken(token);
    await wipeSession(user.id);
  });
}
