import type { Context } from '../context';
import type { Handlers } from '../http/handler';
import { listNotices, markRead } from './read';

export const noticeHandlers = (ctx: Context) =>
  ({
    listNotices: ({ actor, query, language }) => listNotices(ctx, actor.id, query, language),
    markNoticesRead: ({ actor, body }) => markRead(ctx, actor.id, body.ids),
  }) satisfies Handlers;
