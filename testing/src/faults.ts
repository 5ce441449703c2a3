import { routes, type RouteName } from '@scholarship/domain';
import { subscribe } from 'node:diagnostics_channel';
import type { IncomingMessage, RequestListener } from 'node:http';
import type { Socket } from 'node:net';
import { finished } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Faults {
  /** Holds requests back: all of them, or one route's. */
  slow(ms: number, route?: RouteName): void;
  refuse(route: RouteName, status: number, body?: { code: string; message: string }): void;
  /** Cuts one route's requests before the server sees them. Without a route, cuts every connection, sockets included. */
  drop(route?: RouteName): void;
  /** Lets the server do the work, then cuts the connection in place of the reply. */
  loseReply(route: RouteName): void;
  /** Cuts the open sockets once; they may reconnect. */
  dropSockets(): void;
  /** Ends every fault, and forgets the requests seen. */
  reset(): void;
  /** The routes asked for since the last reset, in order. */
  requests(): RouteName[];
}

interface Fault {
  route?: RouteName;
  delayMs?: number;
  refusal?: { status: number; body: object };
  cut?: 'request' | 'reply';
}

const patterns = Object.entries(routes).map(([name, { method, path }]) => ({
  name: name as RouteName,
  pattern: new RegExp(`^${method} ${path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
}));

const routeOf = ({ method, url }: IncomingMessage): RouteName | undefined =>
  patterns.find(({ pattern }) => pattern.test(`${method} ${url}`))?.name;

/** Faults for the one server in this process, and the wrapper that applies them to its requests. */
export function createFaults(): { faults: Faults; wrap: (listener: RequestListener) => RequestListener } {
  let active: Fault[] = [];
  let seen: RouteName[] = [];
  const sockets = new Set<Socket>();
  const dropSockets = (): void => sockets.forEach((socket) => socket.destroy());

  subscribe('net.server.socket', (message) => {
    const { socket } = message as { socket: Socket };
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    if (active.some(({ route, cut }) => !route && cut)) socket.destroy();
  });

  const faults: Faults = {
    slow: (delayMs, route) => void active.push({ route, delayMs }),
    refuse: (
      route,
      status,
      body = { code: status === 403 ? 'forbidden' : 'conflict', message: `Refused with ${status}.` },
    ) => void active.push({ route, refusal: { status, body } }),
    drop: (route) => {
      active.push({ route, cut: 'request' });
      if (!route) dropSockets();
    },
    loseReply: (route) => void active.push({ route, cut: 'reply' }),
    dropSockets,
    reset: () => void ([active, seen] = [[], []]),
    requests: () => seen,
  };

  const wrap =
    (listener: RequestListener): RequestListener =>
    async (request, response) => {
      const name = routeOf(request);
      if (name) seen.push(name);
      const fault: Fault = Object.assign({}, ...active.filter(({ route }) => !route || route === name));
      // A kept-alive connection that is dropped later would fail some unrelated request.
      response.setHeader('Connection', 'close');
      if (fault.delayMs) await sleep(fault.delayMs);
      if (fault.cut === 'request') return void request.socket.destroy();
      if (fault.refusal) {
        // Closing on an unread upload would reach the client as a broken connection.
        await new Promise((resolve) => finished(request.resume(), resolve));
        response.writeHead(fault.refusal.status, { 'Content-Type': 'application/json' });
        return void response.end(JSON.stringify(fault.refusal.body));
      }
      if (fault.cut === 'reply') response.end = () => response.destroy();
      listener(request, response);
    };

  return { faults, wrap };
}
