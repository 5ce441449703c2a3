import type { FoundationPage } from '@scholarship/domain';
import { useSession } from '@/stores/session';
import { useQuery, type Query } from './useQuery';

/** The page of the signed-in staff member's foundation. */
export function useOwnFoundation(): Query<FoundationPage> {
  const id = useSession((session) => session.user?.foundationId) ?? '';
  return useQuery('getFoundation', { params: { id } }, { enabled: id !== '' });
}
