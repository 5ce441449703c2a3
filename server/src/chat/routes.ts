import type { Context } from '../context';
import type { Handlers } from '../http/handler';
import { createBlock, deleteBlock, listBlocks } from './blocks';
import { confirmVerification, getMembership, leaveChat, startVerification } from './membership';
import { createReport, listReports, resolveReport } from './reports';
import { enterRoom, listRooms, readHistory } from './rooms';

export const chatHandlers = (ctx: Context): Handlers => ({
  getMembership: ({ actor }) => getMembership(ctx, actor.id),
  startVerification: ({ actor, body, language }) => startVerification(ctx, actor.id, body.eduEmail, language),
  confirmVerification: ({ actor, body }) => confirmVerification(ctx, actor.id, body),
  leaveChat: ({ actor }) => ctx.db.transaction((tx) => leaveChat(ctx, tx, actor.id)),

  listRooms: ({ actor }) => listRooms(ctx.db, actor.id),
  listMessages: async ({ actor, params, query }) => {
    await enterRoom(ctx.db, actor.id, params.id);
    return readHistory(ctx.db, actor.id, params.id, query);
  },

  listBlocks: ({ actor, query }) => listBlocks(ctx.db, actor.id, query),
  createBlock: ({ actor, body }) => createBlock(ctx, actor.id, body.userId),
  deleteBlock: ({ actor, params }) => deleteBlock(ctx, actor.id, params.id),

  createReport: ({ actor, body }) => createReport(ctx, actor.id, body),
  listReports: ({ query }) => listReports(ctx.db, query),
  resolveReport: ({ params, body }) => resolveReport(ctx, params.id, body.action),
});
