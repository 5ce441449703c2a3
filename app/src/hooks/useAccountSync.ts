import { useEffect } from 'react';
import { useLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { updateUser, useSession } from '@/stores/session';
import { useOnline } from './useOnline';

/** Refreshes the stored user, and keeps the account's language, which its mail follows, at the app's. */
export function useAccountSync(): void {
  const userId = useSession((session) => session.user?.id);
  const language = useLanguage();
  const online = useOnline();

  useEffect(() => {
    if (!userId || !online) return;
    let current = true;
    api
      .getMe()
      .then((user) => (current && user.language !== language ? api.updateMe({ body: { language } }) : user))
      .then((user) => current && updateUser(user))
      // The stored user serves until the next connection, and a 401 has already led to Sign in.
      .catch(() => undefined);
    return () => {
      current = false;
    };
  }, [language, online, userId]);
}
