import AsyncStorage from '@react-native-async-storage/async-storage';
import { epochMs, type Notice } from '@scholarship/domain';
import { onSignOut, useSession } from '@/stores/session';
import { api } from '../api';
import { serverNow } from '../clock';
import { onForeground } from '../foreground';
import { randomId } from '../randomId';
import { socket } from '../socket';
import { allowAlerts } from './alerts';
import type { PushChannel } from './PushChannel';

const pollMs = 20_000;
const mostRemembered = 200;
const tokenKey = 'push-token';
const deliveredKey = (userId: string): string => `notices-delivered:${userId}`;

interface Delivered {
  /** When the user signed in here. What is older waits in the inbox without an alert. */
  sinceMs: number;
  ids: string[];
}

onSignOut({ wipe: (userId) => AsyncStorage.multiRemove([deliveredKey(userId), tokenKey]) });

async function register(): Promise<string> {
  if (!(await allowAlerts())) throw new Error('Notifications are not allowed.');
  const token = (await AsyncStorage.getItem(tokenKey)) ?? `local:${randomId()}`;
  await AsyncStorage.setItem(tokenKey, token);
  return token;
}

function onNotification(listener: (notice: Notice) => void): () => void {
  const key = deliveredKey(useSession.getState().user?.id ?? '');
  const fresh: Delivered = { sinceMs: serverNow().getTime(), ids: [] };
  const stored = AsyncStorage.getItem(key)
    .then((text) => (text ? (JSON.parse(text) as Delivered) : fresh))
    .catch(() => fresh);
  let listening = true;

  async function deliver(notices: Notice[], live: boolean): Promise<void> {
    const delivered = await stored;
    if (!listening) return;
    const news = notices.filter(
      ({ id, readAt, createdAt }) =>
        !readAt && !delivered.ids.includes(id) && (live || epochMs(createdAt) >= delivered.sinceMs),
    );
    delivered.ids = [...delivered.ids, ...news.map(({ id }) => id)].slice(-mostRemembered);
    for (const notice of news) listener(notice);
    await AsyncStorage.setItem(key, JSON.stringify(delivered));
  }

  function catchUp(): void {
    api
      .listNotices()
      .then(({ items }) => deliver([...items].reverse(), false))
      // The next poll, or the socket's next opening, tries again.
      .catch(() => undefined);
  }

  const poll = setInterval(() => socket.status() !== 'open' && catchUp(), pollMs);
  const stops = [
    socket.subscribe((frame) => {
      if (frame.type === 'notice') deliver([frame.notice], true).catch(console.warn);
    }),
    socket.onOpen(catchUp),
    onForeground(catchUp),
  ];
  catchUp();

  return () => {
    listening = false;
    clearInterval(poll);
    stops.forEach((stop) => stop());
  };
}

/** No vendor: notices come over our own socket, by polling while it is down, and are caught up on return. */
export const localPushChannel: PushChannel = { register, onNotification };
