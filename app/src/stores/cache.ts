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

interface Load {
  key: string;
  reply: Promise<unknown>;
  /** False once its reply may be out of date, so that the next reader starts another. */
  shared: boolean;
}

/** The loads under way whose replies are still wanted, oldest first. */
let loads: Load[] = [];

export const cacheKey = <Name extends RouteName>(name: Name, input?: RouteInput<Name>): string =>
  `${name} ${pathOf(name, input)}`;

export const versionOf = ({ versions }: Cache, name: RouteName): number => (versions[name] ?? 0) + (versions.all ?? 0);

function keep(key: string, data: unknown): void {
  const replies = new Map(useCache.getState().replies);
  replies.delete(key);
  if (data !== undefined) replies.set(key, data);
  if (replies.size > mostReplies) replies.delete([...replies.keys()][0]);
  useCache.setState({ replies });
  if (storedFor) storeReply(storedFor, key, data).catch(console.warn);
}

export function putReply(key: string, data: unknown): void {
  loads = loads.filter((load) => load.key !== key);
  keep(key, data);
}

/** Readers of one key share a load. One that a write, a later load or a sign-out overtook is not kept. */
export function loadReply<Reply>(key: string, fetchReply: () => Promise<Reply>): Promise<Reply> {
  const running = loads.find((load) => load.key === key && load.shared);
  if (running) return running.reply as Promise<Reply>;
  const reply: Promise<Reply> = fetchReply()
    .then((data) => {
      const place = loads.findIndex((load) => load.reply === reply);
      if (place < 0) return data;
      loads = loads.filter((load, index) => load.key !== key || index > place);
      keep(key, data);
      return data;
    })
    .finally(() => {
      loads = loads.filter((load) => load.reply !== reply);
    });
  loads.push({ key, reply, shared: true });
  return reply;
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
  loads = loads.filter(({ key }) => !names.some((name) => key.startsWith(`${name} `)));
  raise(names);
}

/** Replies under way are still shown. On a line that keeps dropping, they may be the only ones that arrive. */
export function invalidateAll(): void {
  for (const load of loads) load.shared = false;
  raise(['all']);
}

export function closeCache(): void {
  storedFor = null;
  loads = [];
  useCache.setState({ replies: new Map() });
}

export async function openCache(user: User): Promise<void> {
  closeCache();
  const stored = await loadReplies(user.id).catch(() => []);
  storedFor = user.role === 'student' ? user.id : null;
  useCache.setState({ replies: new Map(stored) });
}
