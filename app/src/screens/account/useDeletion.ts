import type { RouteInput } from '@scholarship/domain';
import { useEffect, useRef } from 'react';
import { toast } from '@/components/ui/overlays';
import { useProfileText } from '@/i18n/profile';
import { api } from '@/services/api';
import { toApiError } from '@/services/apiError';
import { useSession, wipeSession } from '@/stores/session';

/** An expired session normally keeps its data on the device. One that ends after an unanswered deletion must not. */
function wipeIfEnded(): void {
  const { expired } = useSession.getState();
  if (expired) void wipeSession(expired.id).then(() => toast(useProfileText.t('deletedUnconfirmed')));
}

/** Deletes the account and clears the device, also when the server's reply is lost. */
export function useDeletion(): (body: RouteInput<'deleteMe'>['body']) => Promise<void> {
  const unanswered = useRef(false);
  useEffect(() => useSession.subscribe(() => unanswered.current && wipeIfEnded()), []);

  return async (body) => {
    const { user } = useSession.getState();
    if (!user) return;
    await api.deleteMe({ body }).catch((failure: unknown) => {
      unanswered.current = toApiError(failure).offline;
      if (unanswered.current) wipeIfEnded();
      throw failure;
    });
    await wipeSession(user.id);
    toast(useProfileText.t('deleted'));
  };
}
