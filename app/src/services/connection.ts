import NetInfo from '@react-native-community/netinfo';
import { routes } from '@scholarship/domain';
import { create } from 'zustand';
import { apiUrl } from './apiUrl';
import { backoffMs } from './backoff';
import { onForeground } from './foreground';

const healthUrl = (): string => apiUrl + routes.health.path;
const probeTimeoutMs = 20_000;
const holdStepMs = 500;
const longestHoldMs = 3000;

/** Online means that our server answers, which a network alone does not promise. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export const isOnline = (): boolean => useConnection.getState().online;

export function setOnline(online: boolean): void {
  if (online !== isOnline()) useConnection.setState({ online });
}

const relapse = { count: 0, recoveredAt: 0, offlineUntil: 0 };

/** Coming online reloads every screen. One route that always fails would make that a loop, so each relapse waits longer. */
export function noteSilence(sentAt = Date.now()): void {
  // A request that hung through an outage says nothing about the connection that followed it.
  if (!isOnline() || sentAt < relapse.recoveredAt) return;
  relapse.count = Date.now() - relapse.recoveredAt < longestHoldMs ? relapse.count + 1 : 0;
  relapse.offlineUntil = Date.now() + Math.min(relapse.count * holdStepMs, longestHoldMs);
  setOnline(false);
}

export function noteAnswer(): void {
  if (isOnline() || Date.now() < relapse.offlineUntil) return;
  relapse.recoveredAt = Date.now();
  setOnline(true);
}

export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe(({ online }) => {
    if (online) listener();
  });

async function serverAnswers(): Promise<boolean> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), probeTimeoutMs);
  try {
    return (await fetch(healthUrl(), { signal: abort.signal })).ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** Follows the device's network and, while offline, asks the server until it answers. */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Probes overlap, so that a slow line gets time to answer and a hung probe delays no other.
  const probe = (attempt: number): void => {
    if (isOnline()) return;
    probeLater(attempt + 1);
    void serverAnswers().then((answers) => answers && noteAnswer());
  };
  const probeLater = (attempt: number): void => {
    clearTimeout(timer);
    timer = setTimeout(() => probe(attempt), backoffMs(attempt));
  };

  const stopStore = useConnection.subscribe(({ online }) => (online ? clearTimeout(timer) : probeLater(0)));
  if (!isOnline()) probeLater(0);

  // Left to its defaults, NetInfo polls a Google host from the first listener on.
  NetInfo.configure({ reachabilityUrl: healthUrl(), reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setOnline(false);
    else probe(0);
  });
  const stopForeground = onForeground(() => probe(0));

  return () => {
    clearTimeout(timer);
    stopStore();
    stopNetwork();
    stopForeground();
  };
}
