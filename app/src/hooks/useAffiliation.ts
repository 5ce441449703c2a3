import { useShellText } from '@/i18n/shell';
import { useSession } from '@/stores/session';
import { useOwnFoundation } from './useOwnFoundation';

/** A staff member's foundation by name, and for everyone else their role. */
export function useAffiliation(): string {
  const t = useShellText();
  const user = useSession((session) => session.user);
  return useOwnFoundation().data?.name ?? (user ? t(user.role) : '');
}
