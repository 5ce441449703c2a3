import type { ServerFrame } from '@scholarship/domain';
import type { Context } from '../context';
import type { BusEvent } from '../db/bus';
import { describeError } from '../db/errors';
import { reconnectCloseCode, type ChatFrame, type Connection, type FrameHandler } from '../http/connection';
import { forbidden } from '../http/refusal';
import type { ConnectionsOf } from '../http/socket';
import { createBlock } from './blocks';
import { loadForDelivery, postMessage } from './messages';
import { createReport } from './reports';
import { enterRoom, readHistory, toMessage } from './rooms';

/** One connection's place in one room. */
interface Seat {
  /** Frames that arrived while the history was being read. Null once it is sent. */
  held: ServerFrame[] | null;
  /** The newest position in that history. */
  seen: number;
}

const firstPage = { limit: 50 };

function offer(connection: Connection, seat: Seat, frame: ServerFrame): void {
  // A frame with a clientId is also its author's receipt, so it goes out even when the history held the message.
  const isRepeat = frame.type === 'message' && frame.message.position <= seat.seen && !frame.clientId;
  if (seat.held) seat.held.push(frame);
  else if (!isRepeat) connection.send(frame);
}

/** The rooms as this process's sockets hear them. Every change comes over the bus, whichever process made it. */
export function liveChat(ctx: Context, connectionsOf: ConnectionsOf): FrameHandler {
  const rooms = new Map<string, Map<Connection, Seat>>();

  function leave(connection: Connection, roomId: string): void {
    const seats = rooms.get(roomId);
    if (seats?.delete(connection) && seats.size === 0) rooms.delete(roomId);
  }
  const leaveAll = (connection: Connection): void => rooms.forEach((_, roomId) => leave(connection, roomId));

  /** Takes the seat before reading, so that no message falls between the history and the live ones. */
  async function join(connection: Connection, roomId: string, clientId?: string): Promise<void> {
    const held: ServerFrame[] = [];
    const seat: Seat = { held, seen: 0 };
    rooms.set(roomId, (rooms.get(roomId) ?? new Map<Connection, Seat>()).set(connection, seat));
    try {
      await enterRoom(ctx.db, connection.actor.id, roomId);
      const { items, nextCursor } = await readHistory(ctx.db, connection.actor.id, roomId, firstPage);
      if (!rooms.get(roomId)?.has(connection)) throw forbidden();
      connection.send({ type: 'joined', roomId, messages: items, nextCursor, clientId });
      seat.held = null;
      seat.seen = items.at(-1)?.position ?? 0;
      held.forEach((frame) => offer(connection, seat, frame));
    } catch (error) {
      leave(connection, roomId);
      throw error;
    }
  }

  async function onFrame(connection: Connection, frame: ChatFrame): Promise<void> {
    const { clientId } = frame;
    const { id: userId, role } = connection.actor;
    if (role !== 'student') throw forbidden();
    switch (frame.type) {
      case 'join':
        return join(connection, frame.roomId, clientId);
      case 'message': {
        const { message, isNew } = await postMessage(ctx, userId, frame);
        const comesOverBus = isNew && rooms.get(frame.roomId)?.has(connection);
        return comesOverBus ? undefined : connection.send({ type: 'message', message: toMessage(message), clientId });
      }
      case 'report':
        await createReport(ctx, userId, frame);
        return connection.send({ type: 'reported', messageId: frame.messageId, clientId });
      case 'block':
        await createBlock(ctx, userId, frame.userId);
        return connection.send({ type: 'blocked', userId: frame.userId, clientId });
    }
  }

  async function deliver(roomId: string, messageId: string): Promise<void> {
    const loaded = rooms.has(roomId) && (await loadForDelivery(ctx.db, messageId));
    if (!loaded) return;
    const [message, hiddenFrom] = [toMessage(loaded.message), new Set(loaded.hiddenFrom)];
    rooms.get(roomId)?.forEach((seat, connection) => {
      const userId = connection.actor.id;
      const clientId = userId === message.authorId ? (loaded.message.clientId ?? undefined) : undefined;
      if (!hiddenFrom.has(userId)) offer(connection, seat, { type: 'message', message, clientId });
    });
  }

  async function apply(event: BusEvent): Promise<void> {
    if (event.type === 'chatMessage') await deliver(event.roomId, event.messageId);
    if (event.type === 'chatRemoved') {
      const { roomId, messageId, userId } = event;
      rooms.get(roomId)?.forEach((seat, connection) => {
        if (!userId || userId === connection.actor.id) offer(connection, seat, { type: 'removed', roomId, messageId });
      });
    }
    if (event.type === 'chatChanged') {
      for (const connection of event.userIds.flatMap(connectionsOf)) {
        if (event.accessLost) leaveAll(connection);
        connection.send({ type: 'chatChanged' });
      }
    }
  }

  // One event at a time keeps the order of commits. After a failed delivery, reconnecting closes the gap.
  let turn = Promise.resolve();
  ctx.bus.subscribe((event) => {
    turn = turn
      .then(() => apply(event))
      .catch((error: unknown) => {
        ctx.log.error(describeError(error), 'a chat message was not delivered');
        rooms.forEach((seats) => seats.forEach((_, connection) => connection.close(reconnectCloseCode)));
      });
  });

  return { onFrame, onClose: leaveAll };
}
