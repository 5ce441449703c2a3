import { accountHandlers } from './accounts/routes';
import { applicationHandlers } from './applications/routes';
import { chatHandlers } from './chat/routes';
import type { Context } from './context';
import { documentHandlers } from './documents/routes';
import { foundationHandlers } from './foundations/routes';
import type { Handlers } from './http/handler';
import { interviewHandlers } from './interviews/routes';
import { noticeHandlers } from './notices/routes';
import { paymentHandlers } from './payments/routes';

export const allHandlers = (ctx: Context): Handlers => ({
  ...accountHandlers(ctx),
  ...foundationHandlers(ctx),
  ...applicationHandlers(ctx),
  ...documentHandlers(ctx),
  ...interviewHandlers(ctx),
  ...paymentHandlers(ctx),
  ...noticeHandlers(ctx),
  ...chatHandlers(ctx),
});
