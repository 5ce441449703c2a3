import type { RouteName } from '@scholarship/domain';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { toApiError, type ApiError } from '@/services/apiError';
import { loadReply, putReply, useCache, versionOf } from '@/stores/cache';
import { useInView } from './useInView';

export interface Query<Data> {
  data: Data | undefined;
  /** Of the latest attempt, so it can stand beside older data. */
  error: ApiError | undefined;
  /** True only while there is nothing to show yet. */
  loading: boolean;
  refresh: () => Promise<void>;
}

export interface QueryOptions {
  enabled?: boolean;
}

const goneStatuses = [403, 404];

/** Shows what the cache holds under `key`, and loads it whenever the screen comes into view or the route is invalidated. */
export function useCachedLoad<Data>(
  name: RouteName,
  key: string,
  load: () => Promise<Data>,
  enabled: boolean,
): Query<Data> {
  const data = useCache((cache) => (enabled ? (cache.replies.get(key) as Data | undefined) : undefined));
  const version = useCache((cache) => versionOf(cache, name));
  const inView = useInView();
  const [failure, setFailure] = useState<{ key: string; version: number; error: ApiError }>();
  const latestLoad = useRef(load);
  const attempts = useRef(0);

  useLayoutEffect(() => {
    latestLoad.current = load;
  });

  const attempt = useCallback((): Promise<void> => {
    const mine = ++attempts.current;
    return loadReply(key, latestLoad.current).then(
      () => {
        if (mine === attempts.current) setFailure(undefined);
      },
      (thrown: unknown) => {
        if (mine !== attempts.current) return;
        const error = toApiError(thrown);
        if (goneStatuses.includes(error.status)) putReply(key, undefined);
        setFailure({ key, version: versionOf(useCache.getState(), name), error });
      },
    );
  }, [key, name]);

  useEffect(() => {
    if (enabled && inView) void attempt();
  }, [attempt, enabled, inView, version]);

  const refresh = useCallback(async (): Promise<void> => {
    if (!enabled) return;
    setFailure(undefined);
    await attempt();
  }, [attempt, enabled]);

  const error = enabled && failure?.key === key ? failure.error : undefined;
  // Coming back online has started another attempt.
  const outdated = error?.offline && failure?.version !== version;
  return { data, error: outdated ? undefined : error, loading: enabled && data === undefined && !error, refresh };
}
