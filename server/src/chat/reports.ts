import type { Page, Report, ReportAction, ReportInContext, RouteBody } from '@scholarship/domain';
import { and, between, eq, gt, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db, Tx } from '../db/database';
import { chatMembers, chatMessages, chatReports, chatRooms, chatSuspensions } from '../db/schema/chat';
import { offsetOf, pageOf, type PageQuery } from '../http/paging';
import { found, invalid, Refusal } from '../http/refusal';
import { enterRoom, toMessage, universityName, type StoredMessage } from './rooms';

const contextEachSide = 3;

const toReport = ({
  id,
  messageId,
  roomId,
  reporterId,
  reason,
  state,
  createdAt,
}: typeof chatReports.$inferSelect): Report => ({
  id,
  messageId,
  roomId,
  reporterId,
  reason,
  state,
  createdAt: createdAt.toISOString(),
});

/** Locked, so that a report and the message's removal take turns. */
const lockMessage = async (tx: Tx, id: string): Promise<StoredMessage> =>
  found((await tx.select().from(chatMessages).where(eq(chatMessages.id, id)).for('no key update'))[0]);

/** Reporting the same message again changes only the reason. */
export function createReport(
  ctx: Context,
  reporterId: string,
  { messageId, reason }: RouteBody<'createReport'>,
): Promise<Report> {
  return ctx.db.transaction(async (tx) => {
    const { roomId, authorId, removed } = await lockMessage(tx, messageId);
    await enterRoom(tx, reporterId, roomId);
    if (authorId === reporterId) {
      const text = { tr: 'Kendi mesajınızı şikâyet edemezsiniz.', en: 'You cannot report your own message.' };
      throw invalid([{ field: 'messageId', text }]);
    }
    const [report] = await tx
      .insert(chatReports)
      .values({ messageId, roomId, reporterId, reason, state: removed ? 'actioned' : 'open', createdAt: ctx.now() })
      .onConflictDoUpdate({ target: [chatReports.messageId, chatReports.reporterId], set: { reason } })
      .returning();
    await ctx.bus.publish(tx, { type: 'chatRemoved', roomId, messageId, userId: reporterId });
    return toReport(found(report));
  });
}

const isNear = (other: StoredMessage, message: StoredMessage): boolean =>
  other.roomId === message.roomId && Math.abs(other.position - message.position) <= contextEachSide;

async function messagesAround(db: Db, messages: StoredMessage[]): Promise<StoredMessage[]> {
  if (messages.length === 0) return [];
  const windows = messages.map(({ roomId, position }) =>
    and(
      eq(chatMessages.roomId, roomId),
      between(chatMessages.position, position - contextEachSide, position + contextEachSide),
    ),
  );
  return db
    .select()
    .from(chatMessages)
    .where(and(or(...windows), eq(chatMessages.removed, false)))
    .orderBy(chatMessages.position);
}

export async function listReports(db: Db, query: PageQuery): Promise<Page<ReportInContext>> {
  const rows = await db
    .select({ report: chatReports, message: chatMessages, domain: chatRooms.universityDomain })
    .from(chatReports)
    .innerJoin(chatMessages, eq(chatMessages.id, chatReports.messageId))
    .innerJoin(chatRooms, eq(chatRooms.id, chatReports.roomId))
    .where(and(eq(chatReports.state, 'open'), gt(chatReports.position, offsetOf(query))))
    .orderBy(chatReports.position)
    .limit(query.limit + 1);
  const { items: page, nextCursor } = pageOf(rows, query.limit, ({ report }) => String(report.position));
  const around = await messagesAround(
    db,
    page.map(({ message }) => message),
  );
  return {
    items: page.map(({ report, message, domain }) => ({
      ...toReport(report),
      universityName: universityName(domain),
      message: toMessage(message),
      context: around.filter((other) => isNear(other, message)).map(toMessage),
    })),
    nextCursor,
  };
}

/** Bars the address that the message was sent under, and the one that its author holds now. */
async function suspendAuthor(ctx: Context, tx: Tx, { authorId: userId, addressHash }: StoredMessage): Promise<void> {
  const members = await tx
    .select()
    .from(chatMembers)
    .where(or(eq(chatMembers.userId, userId), eq(chatMembers.addressHash, addressHash)));
  await tx
    .insert(chatSuspensions)
    .values([{ userId, addressHash }, ...members])
    .onConflictDoNothing();
  await ctx.bus.publish(tx, { type: 'chatChanged', userIds: members.map((member) => member.userId), accessLost: true });
}

/** Removing a message also closes the other open reports about it. */
export function resolveReport(ctx: Context, id: string, action: ReportAction): Promise<Report> {
  return ctx.db.transaction(async (tx) => {
    const { messageId, roomId } = found((await tx.select().from(chatReports).where(eq(chatReports.id, id)))[0]);
    const message = await lockMessage(tx, messageId);
    const dismissed = action === 'dismiss';
    const closed = await tx
      .update(chatReports)
      .set({ state: dismissed ? 'dismissed' : 'actioned' })
      .where(
        and(eq(chatReports.state, 'open'), dismissed ? eq(chatReports.id, id) : eq(chatReports.messageId, messageId)),
      )
      .returning();
    const report = closed.find((row) => row.id === id);
    if (!report) {
      throw new Refusal(409, 'report_closed', {
        tr: 'Bu şikâyet zaten sonuçlandırılmış.',
        en: 'This report has already been handled.',
      });
    }
    if (dismissed) return toReport(report);
    await tx.update(chatMessages).set({ removed: true }).where(eq(chatMessages.id, messageId));
    await ctx.bus.publish(tx, { type: 'chatRemoved', roomId, messageId });
    if (action === 'suspend') await suspendAuthor(ctx, tx, message);
    return toReport(report);
  });
}
