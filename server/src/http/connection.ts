import { clientFrame, faultsOf, limits, type Language, type ServerFrame } from '@scholarship/domain';
import type { RawData, WebSocket } from 'ws';
import type * as z from 'zod';
import { loadUser } from '../accounts/users';
import type { Context } from '../context';
import { tooLarge, toRefusal } from './failure';
import type { Actor } from './handler';
import { invalid, malformed } from './refusal';

export type ChatFrame = Exclude<z.output<typeof clientFrame>, { type: 'ping' }>;

export interface Connection {
  actor: Actor;
  send: (frame: ServerFrame) => void;
  close: (code: number) => void;
}

export interface FrameHandler {
  onFrame: (connection: Connection, frame: ChatFrame) => Promise<void>;
  onClose: (connection: Connection) => void;
}

/** Tells the client to connect again, which also makes it catch up. */
export const reconnectCloseCode = 1012;

const mostWaitingFrames = 20;
const mostUnsentBytes = 4 * 1024 * 1024;

function parseJson(data: Buffer): { clientId?: unknown } {
  if (data.length > limits.frameBytes) throw tooLarge(limits.frameBytes);
  try {
    const value: unknown = JSON.parse(data.toString());
    if (value && typeof value === 'object') return value;
  } catch {
    // Refused below, like any JSON that is not an object.
  }
  throw malformed();
}

/** Reads one socket's frames in order, and answers each fault with an error frame. */
export function openConnection(ctx: Context, socket: WebSocket, actor: Actor, handler: FrameHandler): Connection {
  const connection: Connection = {
    actor,
    // A client that stopped reading is dropped rather than buffered for.
    send: (frame) =>
      socket.bufferedAmount > mostUnsentBytes ? socket.terminate() : socket.send(JSON.stringify(frame)),
    close: (code) => socket.close(code),
  };

  // A browser cannot choose its handshake's Accept-Language, so the account's language is used.
  const language = (): Promise<Language> =>
    loadUser(ctx.db, actor.id).then(
      (user) => user.language,
      () => 'en',
    );

  async function receive(data: RawData): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    let clientId: string | undefined;
    try {
      const json = parseJson(data as Buffer);
      if (typeof json.clientId === 'string') clientId = json.clientId;
      const frame = clientFrame.safeParse(json);
      if (!frame.success) throw invalid(faultsOf(frame.error));
      if (frame.data.type === 'ping') connection.send({ type: 'pong', clientId });
      else await handler.onFrame(connection, frame.data);
    } catch (error) {
      const { code, text } = toRefusal(error, ctx.log);
      connection.send({ type: 'error', code, message: text[await language()], clientId });
    }
  }

  let turn = Promise.resolve();
  let waiting = 0;
  socket.on('message', (data) => {
    // A flood waits in the sender's own TCP buffer, not in this process.
    if (++waiting > mostWaitingFrames) socket.pause();
    turn = turn.then(async () => {
      await receive(data);
      if (--waiting === 0) socket.resume();
    });
  });
  socket.on('close', () => void turn.then(() => handler.onClose(connection)));
  return connection;
}
