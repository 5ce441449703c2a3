import type { paymentRoutes } from '@scholarship/domain';
import type { Context } from '../context';
import type { Handlers } from '../http/handler';
import { readSchedule, replaceSchedule } from './schedule';

export const paymentHandlers = (ctx: Context): Required<Pick<Handlers, keyof typeof paymentRoutes>> => ({
  listPayments: async ({ actor, params }) => ({ items: await readSchedule(ctx, actor, params.id), nextCursor: null }),
  replacePayments: async ({ actor, params, body }) => ({
    items: await replaceSchedule(ctx, actor, params.id, body),
    nextCursor: null,
  }),
});
