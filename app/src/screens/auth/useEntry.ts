import type { RouteInput, SignedIn } from '@scholarship/domain';
import { useRef } from 'react';
import { api } from '@/services/api';
import { toApiError } from '@/services/apiError';
import { startSession } from '@/stores/session';

type Credentials = RouteInput<'signIn'>['body'];

/**
 * Starts a session by a request that works only once: a sign-up, an invitation or a reset.
 * If its reply was lost, the repeat is refused although the account is ready, and signing in finishes the job.
 */
export function useEntry(): (credentials: Credentials, request: () => Promise<SignedIn>) => Promise<void> {
  const unanswered = useRef(false);
  return async ({ email, password }, request) => {
    const signedIn = await request().catch((failure: unknown) => {
      const { offline } = toApiError(failure);
      unanswered.current ||= offline;
      if (offline || !unanswered.current) throw failure;
      return api.signIn({ body: { email, password } }).catch((second: unknown) => {
        throw toApiError(second).offline ? second : failure;
      });
    });
    await startSession(signedIn);
  };
}
