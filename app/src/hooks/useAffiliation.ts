import { useShellText } from '@/i18n/shell';
import { useSession } from '@/stores/session';
import { useQuery } from './useQuery';

/** A staff member's foundation by name, and for everyone else their role. */
export function useAffiliation(): string {
  const t = useShellText();
  const user = useSession((session) => session.user);
  const id = user?.foundationId ?? '';
  const { data } = useQuery('getFoundation', { params: { id } }, { enabled: !!id });
  return data?.name ?? (user ? t(user.role) : '');
}
