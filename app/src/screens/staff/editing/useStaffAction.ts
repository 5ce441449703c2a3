import { confirm, toast, type Question } from '@/components/ui/overlays';
import { useAction, type Action } from '@/hooks/useAction';
import type { ApiError } from '@/services/apiError';
import { invalidate } from '@/stores/cache';

/** Only the screens in view load again. */
const reload = (): void =>
  invalidate(
    'getApplication',
    'listForReview',
    'getAgendaOverview',
    'listAgenda',
    'listPeriods',
    'listAnnouncements',
    'listColleagues',
    'getFoundation',
  );

const colleagueWasFirst = [404, 409];

/** Makes a change, shows the words that `act` returns, and brings the screen up to date. */
export function useStaffAction<Args extends unknown[]>(
  act: (...args: Args) => Promise<string | void>,
  onError: (error: ApiError) => void = ({ message }) => toast(message, 'danger'),
): Action<Args, void> {
  return useAction(
    async (...args: Args) => {
      const done = await act(...args);
      reload();
      if (done) toast(done);
    },
    {
      onError: (error) => {
        if (colleagueWasFirst.includes(error.status)) reload();
        onError(error);
      },
    },
  );
}

/** Asks first. */
export function useRemoval({
  question,
  remove,
  done,
}: {
  question: Question;
  remove: () => Promise<unknown>;
  done: string;
}): Action<[], void> {
  return useStaffAction(async () => {
    if (!(await confirm({ ...question, danger: true }))) return;
    await remove();
    return done;
  });
}
