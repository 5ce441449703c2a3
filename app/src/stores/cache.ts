import type { RouteInput, RouteName, RouteReply, User } from '@scholarship/domain';
import { create } from 'zustand';
import { pathOf } from '@/services/pathOf';
import { loadReplies, storeReply } from './cacheStorage';

const mostReplies = 300;

interface Cache {
  /** Oldest first. */
  replies: ReadonlyMap<string, unknown>;
  /** Rises when a route's replies may be out of date. */
  versions: Partial<Record<RouteName | 'all', number>>;
}

export const useCache = create<Cache>(() => ({ replies: new Map(), versions: {} }));

/** Set for students only: what staff read about applicants never reaches the disk. */
let storedFor: string | null = null;
const loads = new Map<string, Promise<unknown>>();

export const cacheKey = <Name extends RouteName>(name: Name, input?: RouteInput<Name>): string =>
  `${name} ${pathOf(name, input)}`;

export const versionOf = ({ versions }: Cache, name: RouteName): number => (versions[name] ?? 0) + (versions.all ?? 0);

export function putReply(key: string, data: unknown): void {
  loads.delete(key);
  const replies = new Map(useCache.getState().replies);
  replies.delete(key);
  if (data !== undefined) replies.set(key, data);
  if (replies.size > mostReplies) replies.delete([...replies.keys()][0]);
  useCache.setState({ replies });
  if (storedFor) storeReply(storedFor, key, data).catch(console.warn);
}

/** Readers of one key share a load. One that a write, an invalidation or a sign-out overtook is not stored. */
export function loadReply<Reply>(key: string, load: () => Promise<Reply>): Promise<Reply> {
  const running = loads.get(key);
  if (running) return running as Promise<Reply>;
  const started: Promise<Reply> = load()
    .then((data) => {
      if (loads.get(key) === started) putReply(key, data);
      return data;
    })
    .finally(() => {
      if (loads.get(key) === started) loads.delete(key);
    });
  loads.set(key, started);
  return started;
}

export const readCached = <Name extends RouteName>(
  name: Name,
  input?: RouteInput<Name>,
): RouteReply<Name> | undefined =>
  useCache.getState().replies.get(cacheKey(name, input)) as RouteReply<Name> | undefined;

export function setCached<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name> | undefined,
  data: RouteReply<Name> | undefined,
): void {
  putReply(cacheKey(name, input), data);
}

function raise(names: (RouteName | 'all')[]): void {
  const versions = { ...useCache.getState().versions };
  for (const name of names) versions[name] = (versions[name] ?? 0) + 1;
  useCache.setState({ versions });
}

/** Screens in view that show these routes load them again, and keep their data meanwhile. */
export function invalidate(...names: RouteName[]): void {
  for (const key of loads.keys()) if (names.some((name) => key.startsWith(`${name} `))) loads.delete(key);
  raise(names);
}

export function invalidateAll(): void {
  loads.clear();
  raise(['all']);
}

export function closeCache(): void {
  storedFor = null;
  loads.clear();
  useCache.setState({ replies: new Map() });
}

export async function openCache(user: User): Promise<void> {
  closeCache();
  const stored = await loadReplies(user.id).catch(() => []);
  storedFor = user.role === 'student' ? user.id : null;
  useCache.setState({ replies: new Map(stored) });
}
