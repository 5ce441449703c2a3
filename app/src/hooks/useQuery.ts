import type { RouteInput, RouteName, RouteReply } from '@scholarship/domain';
import { request } from '@/services/api';
import { cacheKey } from '@/stores/cache';
import { useCachedLoad, type Query, type QueryOptions } from './useCachedLoad';

export type { Query };

export function useQuery<Name extends RouteName>(
  name: Name,
  input?: RouteInput<Name>,
  { enabled = true }: QueryOptions = {},
): Query<RouteReply<Name>> {
  return useCachedLoad(name, cacheKey(name, input), () => request(name, input), enabled);
}
