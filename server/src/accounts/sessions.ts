import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import type { Bus } from '../db/bus';
import type { Db } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import type { Actor } from '../http/handler';
import { signedOut } from '../http/refusal';
import type { Keys } from '../keys';

export const sessionDays = 180;
const cacheMs = 30_000;

export interface Sessions {
  /** Returns the new session's token. */
  start: (tx: Db, userId: string) => Promise<string>;
  /** Refuses with 401 unless the token names a live session. */
  authenticate: (token: string | undefined) => Promise<Actor>;
  /** Ends one session, or all of the user's, in every process. */
  end: (tx: Db, userId: string, sessionId?: string) => Promise<void>;
}

export const bearerToken = (header: string | undefined): string | undefined => header?.match(/^Bearer +(\S+)$/i)?.[1];

export function createSessions(db: Db, bus: Bus, keys: Keys): Sessions {
  const cache = new LRUCache<string, Actor>({ max: 20_000, ttl: cacheMs });
  // Users who just lost a session bypass the cache for longer than an entry lives. Evicting instead would race
  // with a lookup that read the session before its end was committed.
  const distrusted = new LRUCache<string, true>({ ttl: 2 * cacheMs, ttlAutopurge: true });
  let outages = 0;

  bus.subscribe((event) => {
    if (event.type === 'sessionsEnded') distrusted.set(event.userId, true);
    if (event.type !== 'busLost') return;
    outages += 1;
    cache.clear();
  });

  const findActor = db
    .select({ id: users.id, role: users.role, foundationId: users.foundationId, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_actor');

  function sessionIdOf(token: string): string | undefined {
    try {
      return (jwt.verify(token, keys.sessions, { algorithms: ['HS256'] }) as jwt.JwtPayload).jti;
    } catch {
      throw signedOut();
    }
  }

  return {
    start: async (tx, userId) => {
      const id = randomUUID();
      await tx.insert(sessions).values({ id, userId });
      return jwt.sign({}, keys.sessions, { jwtid: id, expiresIn: `${sessionDays}d` });
    },
    authenticate: async (token) => {
      if (!token) throw signedOut();
      const cached = cache.get(token);
      if (cached && !distrusted.has(cached.id)) return cached;
      const [wasLive, outagesBefore] = [bus.live, outages];
      const [actor] = await findActor.execute({ sessionId: sessionIdOf(token) });
      if (!actor) throw signedOut();
      if (wasLive && outages === outagesBefore && !distrusted.has(actor.id)) cache.set(token, actor);
      return actor;
    },
    end: async (tx, userId, sessionId) => {
      distrusted.set(userId, true);
      await tx
        .delete(sessions)
        .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined));
      await bus.publish(tx, { type: 'sessionsEnded', userId, sessionId });
    },
  };
}
