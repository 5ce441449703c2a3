import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignedIn, User } from '@scholarship/domain';
import { create } from 'zustand';
import { eraseToken, readToken, writeToken } from '@/services/tokenStorage';
import { closeCache, openCache } from './cache';
import { eraseReplies } from './cacheStorage';

const userKey = 'session-user';

interface Session {
  user: User | null;
  token: string | null;
  /** Whose session the server ended, until the next sign-in. */
  expired: User | null;
}

export const useSession = create<Session>(() => ({ user: null, token: null, expired: null }));

export interface DeviceData {
  hasUnsyncedWork?: (userId: string) => boolean | Promise<boolean>;
  wipe: (userId: string) => unknown;
}

const deviceData = new Set<DeviceData>();
let renewing = false;

/** Registers data that a feature keeps on the device. It is wiped at sign-out, and outlives an expired session. */
export function onSignOut(data: DeviceData): () => void {
  deviceData.add(data);
  return () => void deviceData.delete(data);
}

export async function hasUnsyncedWork(userId: string): Promise<boolean> {
  return (await Promise.all([...deviceData].map((data) => data.hasUnsyncedWork?.(userId)))).some(Boolean);
}

const forget = (): Promise<unknown> => Promise.allSettled([eraseToken(), AsyncStorage.removeItem(userKey)]);

const remember = ({ token, user }: SignedIn): Promise<unknown> =>
  Promise.all([writeToken(token), AsyncStorage.setItem(userKey, JSON.stringify(user))]).catch(console.warn);

/** Needs no network, so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  const [token, stored] = await Promise.all([readToken(), AsyncStorage.getItem(userKey)]);
  // iOS keeps the keychain through a reinstall, but not the stored user.
  if (!token || !stored) return void (await forget());
  const user = JSON.parse(stored) as User;
  await openCache(user);
  useSession.setState({ token, user });
}

export async function startSession(signedIn: SignedIn): Promise<void> {
  await Promise.all([remember(signedIn), openCache(signedIn.user)]);
  useSession.setState({ ...signedIn, expired: null });
}

/** Runs a request that replaces the session. The old token's 401s, which can arrive first, end nothing meanwhile. */
export async function renewSession(replace: () => Promise<SignedIn>): Promise<void> {
  renewing = true;
  try {
    const signedIn = await replace();
    useSession.setState(signedIn);
    await remember(signedIn);
  } finally {
    renewing = false;
  }
}

export function updateUser(user: User): void {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  AsyncStorage.setItem(userKey, JSON.stringify(user)).catch(console.warn);
}

export function expireSession(): void {
  const { user, token } = useSession.getState();
  if (!user || renewing) return;
  useSession.setState({ user: null, token: null, expired: user });
  closeCache();
  // Another tab of a browser may have stored a newer session.
  readToken()
    .then((stored) => stored === token && forget())
    .catch(console.warn);
}

/** Leaves nothing of the user on the device. */
export async function wipeSession(userId: string): Promise<void> {
  useSession.setState({ user: null, token: null, expired: null });
  closeCache();
  await Promise.allSettled([forget(), eraseReplies(), ...[...deviceData].map(async (data) => data.wipe(userId))]);
}
