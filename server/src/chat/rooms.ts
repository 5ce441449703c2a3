import type { ChatMessage, Page, Room } from '@scholarship/domain';
import { universityOf } from '@scholarship/domain/universities';
import { and, desc, eq, isNull, lt, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { chatBlocks, chatMessages, chatReports, chatRooms } from '../db/schema/chat';
import { offsetOf, pageOf, type PageQuery } from '../http/paging';
import { forbidden, found } from '../http/refusal';
import { activeMember, type Member } from './membership';

export type StoredMessage = typeof chatMessages.$inferSelect;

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
  query: PageQuery,
): Promise<Page<ChatMessage>> {
  const before = offsetOf(query);
  const rows = await db
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.roomId, roomId),
        before ? lt(chatMessages.position, before) : undefined,
        visibleTo(db, userId),
      ),
    )
    .orderBy(desc(chatMessages.position))
    .limit(query.limit + 1);
  const page = pageOf(rows.map(toMessage), query.limit, (oldest) => String(oldest.position));
  return { ...page, items: page.items.reverse() };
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
