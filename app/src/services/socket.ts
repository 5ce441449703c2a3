import { socketPath, type ClientFrame, type ServerFrame } from '@scholarship/domain';
import { create } from 'zustand';
import { api, apiUrl } from './api';
import { backoffMs } from './backoff';
import { useConnection } from './connection';
import { onForeground } from './foreground';
import { openSocket } from './openSocket';

const quietMs = 25_000;
const answerMs = 10_000;

export type SocketStatus = 'closed' | 'connecting' | 'open';

const useStatus = create<{ status: SocketStatus }>(() => ({ status: 'closed' }));
const listeners = new Set<(frame: ServerFrame) => void>();
let current: WebSocket | undefined;

const status = (): SocketStatus => useStatus.getState().status;

function send(frame: ClientFrame): boolean {
  if (status() !== 'open') return false;
  current?.send(JSON.stringify(frame));
  return true;
}

/** Keeps a socket open for this session until the returned function is called. */
function connect(token: string): () => void {
  // One timer serves whatever is awaited next: the handshake, a heartbeat, its answer or the next attempt.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const after = (ms: number, next: () => void): void => {
    clearTimeout(timer);
    timer = setTimeout(next, ms);
  };

  function release(next: SocketStatus): void {
    clearTimeout(timer);
    if (current) {
      current.onopen = current.onmessage = current.onclose = null;
      current.close();
      current = undefined;
    }
    useStatus.setState({ status: next });
  }

  function retry(): void {
    release('connecting');
    after(backoffMs(failures++), open);
    // A refused handshake looks like any other failure, so a request tells an ended session from a lost network.
    api.getMe().catch(() => undefined);
  }

  function ping(): void {
    send({ type: 'ping' });
    after(answerMs, retry);
  }

  function open(): void {
    release('connecting');
    current = openSocket(`${apiUrl.replace(/^http/, 'ws')}${socketPath}`, token);
    after(answerMs, retry);
    current.onclose = retry;
    current.onopen = () => {
      failures = 0;
      after(quietMs, ping);
      useStatus.setState({ status: 'open' });
    };
    current.onmessage = ({ data }) => {
      after(quietMs, ping);
      const frame = JSON.parse(data as string) as ServerFrame;
      for (const listener of [...listeners]) listener(frame);
    };
  }

  open();
  const stopForeground = onForeground(() => (status() === 'open' ? ping() : open()));
  const stopConnection = useConnection.subscribe(({ online }) => {
    if (online && status() !== 'open') open();
    else if (!online && status() === 'open') retry();
  });

  return () => {
    stopForeground();
    stopConnection();
    release('closed');
  };
}

export const socket = {
  connect,
  status,
  /** False when the socket is down and nothing was sent. */
  send,
  subscribe(listener: (frame: ServerFrame) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  onOpen: (listener: () => void): (() => void) =>
    useStatus.subscribe((now, before) => {
      if (now.status === 'open' && before.status !== 'open') listener();
    }),
};

export const useSocketStatus = (): SocketStatus => useStatus((state) => state.status);
