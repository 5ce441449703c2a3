import type { RouteName } from '@scholarship/domain';
import { confirm, toast, type Question } from '@/components/ui/overlays';
import { useAction, type Action } from '@/hooks/useAction';
import { invalidate } from '@/stores/cache';

interface Removal {
  question: Question;
  remove: () => Promise<unknown>;
  done: string;
  stale: RouteName[];
}

/** Asks, removes, and says how it went. */
export function useRemoval({ question, remove, done, stale }: Removal): Action<[], void> {
  return useAction(
    async () => {
      if (!(await confirm({ ...question, danger: true }))) return;
      await remove().finally(() => invalidate(...stale));
      toast(done);
    },
    { onError: (error) => toast(error.message, 'danger') },
  );
}
