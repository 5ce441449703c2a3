import type { ChatMessage, Page, Room } from '@scholarship/domain';
import { universityOf } from '@scholarship/domain/universities';
import { and, desc, eq, isNull, lt, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { chatBlocks, chatMessages, chatReports, chatRooms } from '../db/schema/chat';
import { forbidden, found, malformed } from '../http/refusal';
import { activeMember, type Member } from './membership';

export type StoredMessage = typeof chatMessages.$inferSelect;

export interface PageRequest {
  limit: number;
  cursor?: string;
}

export const toMessage = ({
  id,
  roomId,
  position,
  authorId,
  authorName,
  text,
  sentAt,
}: StoredMessage): ChatMessage => ({
  id,
  roomId,
  position,
  authorId,
  authorName,
  text,
  sentAt: sentAt.toISOString(),
});

export const universityName = (domain: string | null): string | null =>
  domain && (universityOf(domain)?.name ?? domain);

/** Chat cursors are positions. */
export function readCursor(cursor: string | undefined): number | undefined {
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw malformed();
  return cursor ? Number(cursor) : undefined;
}

/** The member, provided that the room is General or their own university's. */
export async function enterRoom(db: Db, userId: string, roomId: string): Promise<Member> {
  const member = await activeMember(db, userId);
  const { universityDomain } = found((await db.select().from(chatRooms).where(eq(chatRooms.id, roomId)))[0]);
  if (universityDomain !== null && universityDomain !== member.universityDomain) throw forbidden();
  return member;
}

function visibleTo(db: Db, userId: string): SQL | undefined {
  const blocks = db.select().from(chatBlocks);
  const blockedBy = db.select().from(chatBlocks);
  const reported = db.select().from(chatReports);
  return and(
    not(chatMessages.removed),
    notExists(blocks.where(and(eq(chatBlocks.blockerId, userId), eq(chatBlocks.blockedId, chatMessages.authorId)))),
    notExists(blockedBy.where(and(eq(chatBlocks.blockedId, userId), eq(chatBlocks.blockerId, chatMessages.authorId)))),
    notExists(reported.where(and(eq(chatReports.reporterId, userId), eq(chatReports.messageId, chatMessages.id)))),
  );
}

/** Walks the room's index backwards, so its cost does not grow with the history. The caller has entered the room. */
export async function readHistory(
  db: Db,
  userId: string,
  roomId: string,
  { limit, cursor }: PageRequest,
): Promise<Page<ChatMessage>> {
  const before = readCursor(cursor);
  const rows = await db
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.roomId, roomId),
        before === undefined ? undefined : lt(chatMessages.position, before),
        visibleTo(db, userId),
      ),
    )
    .orderBy(desc(chatMessages.position))
    .limit(limit + 1);
  const items = rows.slice(0, limit).reverse().map(toMessage);
  return { items, nextCursor: rows.length > limit ? String(items[0]?.position) : null };
}

export async function listRooms(db: Db, userId: string): Promise<Page<Room>> {
  const member = await activeMember(db, userId);
  const rooms = await db
    .select()
    .from(chatRooms)
    .where(or(isNull(chatRooms.universityDomain), eq(chatRooms.universityDomain, member.universityDomain)))
    .orderBy(sql`${chatRooms.universityDomain} nulls first`);
  const items = rooms.map(async ({ id, universityDomain }): Promise<Room> => ({
    id,
    kind: universityDomain ? 'university' : 'general',
    universityDomain,
    universityName: universityName(universityDomain),
    lastMessage: (await readHistory(db, userId, id, { limit: 1 })).items[0] ?? null,
  }));
  return { items: await Promise.all(items), nextCursor: null };
}
