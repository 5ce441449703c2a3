import { useCallback, useRef, useState } from 'react';
import { toApiError, type ApiError } from '@/services/apiError';

export interface Action<Args extends unknown[], Result> {
  /** Never rejects: a failure resolves to undefined and lands in `error`. A second call while busy is ignored. */
  run: (...args: Args) => Promise<Result | undefined>;
  busy: boolean;
  error: ApiError | undefined;
  /** The first message for each field at fault. */
  problems: Record<string, string | undefined>;
  reset: () => void;
}

export function useAction<Args extends unknown[], Result>(
  act: (...args: Args) => Promise<Result>,
  { onError }: { onError?: (error: ApiError) => void } = {},
): Action<Args, Result> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ApiError>();
  const running = useRef(false);

  const run = async (...args: Args): Promise<Result | undefined> => {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      return await act(...args);
    } catch (thrown) {
      const failure = toApiError(thrown);
      setError(failure);
      onError?.(failure);
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  const problems: Record<string, string> = {};
  for (const { field, message } of error?.problems ?? []) problems[field] ??= message;
  const reset = useCallback(() => setError(undefined), []);
  return { run, busy, error, problems, reset };
}
