import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { limits, sessionEndedCloseCode, socketPath, socketProtocol } from '@scholarship/domain';
import { WebSocketServer, type WebSocket } from 'ws';
import { bearerToken } from '../accounts/sessions';
import type { Context } from '../context';
import type { BusEvent } from '../db/bus';
import { loadNotices } from '../notices/read';
import { openConnection, reconnectCloseCode, type Connection, type FrameHandler } from './connection';
import { toRefusal } from './failure';
import type { Actor } from './handler';
import { notFound, unavailable } from './refusal';

export type ConnectionsOf = (userId: string) => Connection[];

const heartbeatMs = 30_000;

const tokenOf = ({ headers }: IncomingMessage): string | undefined =>
  bearerToken(headers.authorization) ?? headers['sec-websocket-protocol']?.match(/(?:^|[ ,])bearer\.([^ ,]+)/)?.[1];

/** Pings every socket, and drops those that did not answer the last ping. */
function startHeartbeat(sockets: WebSocketServer): NodeJS.Timeout {
  const silent = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.once('pong', () => silent.delete(socket)).ping();
    }
  }, heartbeatMs);
}

/** The one socket, which carries notices to every role and chat frames for members. Returns its stop. */
export function attachSocket(
  ctx: Context,
  server: Server,
  createHandler: (connectionsOf: ConnectionsOf) => FrameHandler,
): () => void {
  const byUser = new Map<string, Connection[]>();
  const connectionsOf: ConnectionsOf = (userId) => byUser.get(userId) ?? [];
  const handler = createHandler(connectionsOf);
  const sockets = new WebSocketServer({
    noServer: true,
    // Above the frame limit, so that a frame somewhat over it gets an error rather than a closed socket.
    maxPayload: limits.jsonBytes,
    handleProtocols: (offered) => offered.has(socketProtocol) && socketProtocol,
  });
  const closeAll = (): void => sockets.clients.forEach((socket) => socket.close(reconnectCloseCode));

  function accept(socket: WebSocket, actor: Actor, token: string | undefined): void {
    const connection = openConnection(ctx, socket, actor, handler);
    byUser.set(actor.id, [...connectionsOf(actor.id), connection]);
    // ws closes the socket itself after a protocol error.
    socket.on('error', () => undefined);
    socket.on('close', () => {
      const rest = connectionsOf(actor.id).filter((other) => other !== connection);
      if (rest.length > 0) byUser.set(actor.id, rest);
      else byUser.delete(actor.id);
    });
    // The session may have ended during the handshake, before this socket could be found and closed.
    ctx.sessions.authenticate(token).catch(() => connection.close(reconnectCloseCode));
  }

  async function upgrade(req: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    stream.on('error', () => stream.destroy());
    try {
      if (req.url?.split('?')[0] !== socketPath) throw notFound();
      const token = tokenOf(req);
      const actor = await ctx.sessions.authenticate(token);
      if (!ctx.bus.live) throw unavailable();
      sockets.handleUpgrade(req, stream, head, (socket) => accept(socket, actor, token));
    } catch (error) {
      const { status } = toRefusal(error, ctx.log);
      stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`, () =>
        stream.destroy(),
      );
    }
  }

  async function deliver(items: [userId: string, noticeId: string][]): Promise<void> {
    if (items.length === 0) return;
    try {
      const ids = items.map(([, noticeId]) => noticeId);
      for (const { userId, notice } of await loadNotices(ctx, ids)) {
        connectionsOf(userId).forEach((connection) => connection.send({ type: 'notice', notice }));
      }
    } catch (error) {
      // An app with an open socket would never ask for what it missed.
      items.flatMap(([userId]) => connectionsOf(userId)).forEach((connection) => connection.close(reconnectCloseCode));
      throw error;
    }
  }

  async function onEvent(event: BusEvent): Promise<void> {
    if (event.type === 'busLost') closeAll();
    if (event.type === 'sessionsEnded') {
      const ended = connectionsOf(event.userId).filter(
        ({ actor }) => !event.sessionId || actor.sessionId === event.sessionId,
      );
      ended.forEach((connection) => connection.close(sessionEndedCloseCode));
    }
    if (event.type === 'notices') await deliver(event.items.filter(([userId]) => byUser.has(userId)));
  }

  server.on('upgrade', (req, stream, head) => void upgrade(req, stream, head));
  const unsubscribe = ctx.bus.subscribe(onEvent);
  const heartbeat = startHeartbeat(sockets);
  return () => {
    unsubscribe();
    clearInterval(heartbeat);
    sockets.close();
    closeAll();
    setTimeout(() => sockets.clients.forEach((socket) => socket.terminate()), 1000).unref();
  };
}
