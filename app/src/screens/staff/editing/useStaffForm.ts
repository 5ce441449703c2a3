import type { Seen } from '@scholarship/domain';
import { useState } from 'react';
import type { Action } from '@/hooks/useAction';
import type { Form } from '@/hooks/useForm';
import { useManageText } from '@/i18n/manage';
import type { ApiError } from '@/services/apiError';
import { useStaffAction } from './useStaffAction';

export type StaffForm = Omit<Form<string>, 'field'> & Pick<Action<[], void>, 'error' | 'problems' | 'reset'>;

interface Options {
  dirty: boolean;
  /** The saved values that the form is laid over, as the server gave them. */
  saved?: object;
  /** What each field holds, under the name its problem would have. A problem goes once its field is changed. */
  typed?: object;
  onError?: (error: ApiError) => void;
}

/**
 * `save` is handed `seen`, which gives the saved values as they stood at the first edit: all of them, or those that
 * `changes` would replace. Sent along, they stop the save from undoing a colleague's. After that refusal the form shows
 * its edits over the colleague's version, and the next save goes through.
 */
export function useStaffForm(
  { dirty, saved = {}, typed = {}, onError }: Options,
  save: (seen: (changes?: object) => Seen) => Promise<string | void>,
): StaffForm {
  const t = useManageText();
  const [start, setStart] = useState<{ dirty: boolean; saved?: object }>({ dirty });
  if (start.dirty !== dirty) setStart({ dirty, saved: dirty ? saved : undefined });
  const catchUp = (): void => setStart((old) => ({ dirty: old.dirty }));
  const seen = (changes?: object): Seen =>
    Object.fromEntries(Object.entries(start.saved ?? saved).filter(([name]) => !changes || name in changes));

  const [sent, setSent] = useState(typed);
  const { run, error, ...action } = useStaffAction(
    async () => {
      setSent(typed);
      const done = await save(seen);
      catchUp();
      return done;
    },
    (failure) => {
      if (failure.code === 'changed_meanwhile') catchUp();
      onError?.(failure);
    },
  );

  // A conflict's problems quote the colleague's version, which is needed while the two are merged.
  const invalid = error?.status === 422 && error.problems.length > 0;
  const retyped = (name: string): boolean => invalid && Reflect.get(typed, name) !== Reflect.get(sent, name);
  const problems = Object.fromEntries(Object.entries(action.problems).filter(([name]) => !retyped(name)));
  const count = Object.keys(problems).length;
  const message = invalid ? (count ? t('checkFields', { count }) : undefined) : error?.message;
  return { ...action, error, problems, dirty, message, submit: () => void run() };
}
