import type { Block, Page } from '@scholarship/domain';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { chatBlocks, chatMessages } from '../db/schema/chat';
import { offsetOf, offsetPage, type PageQuery } from '../http/paging';
import { found, invalid } from '../http/refusal';
import { activeMember, findMember } from './membership';

const toBlock = (row: typeof chatBlocks.$inferSelect): Block => ({ ...row, createdAt: row.createdAt.toISOString() });

/** Someone who has left can still be blocked, under the name on their messages. */
async function nicknameOf(db: Db, userId: string): Promise<string> {
  const member = await findMember(db, userId);
  if (member) return member.nickname;
  const [message] = await db.select().from(chatMessages).where(eq(chatMessages.authorId, userId)).limit(1);
  return found(message).authorName;
}

export async function createBlock(ctx: Context, blockerId: string, blockedId: string): Promise<Block> {
  await activeMember(ctx.db, blockerId);
  if (blockedId === blockerId) {
    throw invalid([
      { field: 'userId', text: { tr: 'Kendinizi engelleyemezsiniz.', en: 'You cannot block yourself.' } },
    ]);
  }
  const blockedName = await nicknameOf(ctx.db, blockedId);
  return ctx.db.transaction(async (tx) => {
    const [block] = await tx
      .insert(chatBlocks)
      .values({ blockerId, blockedId, blockedName, createdAt: ctx.now() })
      .onConflictDoUpdate({ target: [chatBlocks.blockerId, chatBlocks.blockedId], set: { blockedName } })
      .returning();
    await ctx.bus.publish(tx, { type: 'chatChanged', userIds: [blockerId, blockedId], accessLost: false });
    return toBlock(found(block));
  });
}

export function deleteBlock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const pair = and(eq(chatBlocks.blockerId, blockerId), eq(chatBlocks.blockedId, blockedId));
    const lifted = await tx.delete(chatBlocks).where(pair).returning();
    if (lifted.length > 0)
      await ctx.bus.publish(tx, { type: 'chatChanged', userIds: [blockerId, blockedId], accessLost: false });
  });
}

export async function listBlocks(db: Db, blockerId: string, query: PageQuery): Promise<Page<Block>> {
  const rows = await db
    .select()
    .from(chatBlocks)
    .where(eq(chatBlocks.blockerId, blockerId))
    .orderBy(desc(chatBlocks.createdAt), chatBlocks.blockedId)
    .offset(offsetOf(query))
    .limit(query.limit + 1);
  return offsetPage(rows.map(toBlock), query);
}
