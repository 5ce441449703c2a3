import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { chatMessages, chatRooms } from '../db/schema/chat';
import { found } from '../http/refusal';
import { enterRoom, type StoredMessage } from './rooms';

interface NewMessage {
  roomId: string;
  text: string;
  clientId?: string;
}

async function sentBefore(db: Db, authorId: string, clientId: string | undefined): Promise<StoredMessage | undefined> {
  if (!clientId) return undefined;
  const same = and(eq(chatMessages.authorId, authorId), eq(chatMessages.clientId, clientId));
  return (await db.select().from(chatMessages).where(same))[0];
}

/** Stores and announces a message. One that was already stored under its `clientId` is only returned. */
export async function postMessage(
  ctx: Context,
  authorId: string,
  { roomId, text, clientId }: NewMessage,
): Promise<{ message: StoredMessage; isNew: boolean }> {
  const { nickname: authorName, addressHash } = await enterRoom(ctx.db, authorId, roomId);
  const earlier = await sentBefore(ctx.db, authorId, clientId);
  if (earlier) return { message: earlier, isNew: false };
  await ctx.throttles.spend('chatMessage', authorId);

  return ctx.db.transaction(async (tx) => {
    // The room's row stays locked until the commit, so positions follow the order of commits.
    const [room] = await tx
      .update(chatRooms)
      .set({ lastPosition: sql`${chatRooms.lastPosition} + 1` })
      .where(eq(chatRooms.id, roomId))
      .returning();
    const [message] = await tx
      .insert(chatMessages)
      .values({
        roomId,
        position: found(room).lastPosition,
        authorId,
        authorName,
        addressHash,
        clientId,
        text,
        sentAt: ctx.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!message) return { message: found(await sentBefore(tx, authorId, clientId)), isNew: false };
    await ctx.bus.publish(tx, { type: 'chatMessage', roomId, messageId: message.id });
    return { message, isNew: true };
  });
}

/** A message with everyone who must not get it, in one query however many are listening. */
export async function loadForDelivery(
  db: Db,
  messageId: string,
): Promise<{ message: StoredMessage; hiddenFrom: string[] } | undefined> {
  const hiddenFrom = sql<string[]>`array(
    select blocked_id::text from chat_blocks where blocker_id = chat_messages.author_id
    union select blocker_id::text from chat_blocks where blocked_id = chat_messages.author_id)`;
  const [row] = await db
    .select({ message: chatMessages, hiddenFrom })
    .from(chatMessages)
    .where(eq(chatMessages.id, messageId));
  return row?.message.removed ? undefined : row;
}
