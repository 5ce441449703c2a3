import { toast } from '@/components/ui/overlays';
import { useAction, type Action } from '@/hooks/useAction';
import { reloadReviewData } from '@/stores/review';

/** Reloads after a refusal too, since a conflict means that a colleague changed what the screen shows. */
export function useStaffAction<Args extends unknown[]>(
  act: (...args: Args) => Promise<void>,
  failure: 'inline' | 'toast' = 'inline',
): Action<Args, void> {
  return useAction(
    async (...args: Args) => {
      await act(...args);
      reloadReviewData();
    },
    {
      onError: (error) => {
        if (error.status === 409) reloadReviewData();
        if (failure === 'toast') toast(error.message, 'danger');
      },
    },
  );
}
