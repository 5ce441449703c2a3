import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database, Db } from './database';
import { describeError } from './errors';

/** Events carry ids only: a notification holds 8,000 bytes, and nothing personal belongs in one. */
export type BusEvent =
  | { type: 'notices'; items: [userId: string, noticeId: string][] }
  /** Without `sessionId`, all of the user's. */
  | { type: 'sessionsEnded'; userId: string; sessionId?: string }
  | { type: 'mailQueued' }
  | { type: 'chatMessage'; roomId: string; messageId: string }
  /** With `userId`, for that member alone. */
  | { type: 'chatRemoved'; roomId: string; messageId: string; userId?: string }
  | { type: 'chatChanged'; userIds: string[]; accessLost: boolean }
  /** Raised in this process only: events may be missed until `live` is true again. */
  | { type: 'busLost' };

export interface Bus {
  /** Reaches every process when `tx` commits, in commit order, and none if it rolls back. */
  publish: (tx: Db, event: BusEvent) => Promise<void>;
  subscribe: (subscriber: (event: BusEvent) => void | Promise<void>) => () => void;
  live: boolean;
}

const channel = 'scholarship';
const noticesPerEvent = 80;

function split(event: BusEvent): BusEvent[] {
  if (event.type !== 'notices') return [event];
  return Array.from({ length: Math.ceil(event.items.length / noticesPerEvent) }, (_, part) => ({
    type: 'notices',
    items: event.items.slice(part * noticesPerEvent, (part + 1) * noticesPerEvent),
  }));
}

export async function openBus(database: Database, log: Logger): Promise<Bus> {
  const subscribers = new Set<Parameters<Bus['subscribe']>[0]>();
  const emit = (event: BusEvent): void =>
    subscribers.forEach(async (subscriber) => {
      try {
        await subscriber(event);
      } catch (error) {
        log.error(describeError(error), `handling ${event.type} failed`);
      }
    });

  const bus: Bus = {
    live: false,
    publish: async (tx, event) => {
      const events = JSON.stringify(split(event));
      await tx.execute(sql`select pg_notify(${channel}, value::text) from json_array_elements(${events}::text::json)`);
    },
    subscribe: (subscriber) => {
      subscribers.add(subscriber);
      return () => void subscribers.delete(subscriber);
    },
  };
  await database.listen(channel, {
    onPayload: (payload) => emit(JSON.parse(payload) as BusEvent),
    onLive: (live) => {
      const lost = bus.live && !live;
      bus.live = live;
      if (!lost) return;
      log.warn('lost the database; reconnecting');
      emit({ type: 'busLost' });
    },
  });
  return bus;
}
