import * as z from 'zod';
import { limits } from '../limits';
import { messages } from '../messages';
import { fields, saying } from './fields';
import { route, type Page } from './route';
import { seen } from './seen';

export const paymentStates = ['pending', 'paid'] as const;
export type PaymentState = (typeof paymentStates)[number];

export interface PaymentInstallment {
  id: string;
  applicationId: string;
  month: string;
  amount: number;
  state: PaymentState;
}

const scheduleInput = z.object({
  seen,
  items: z
    .array(z.object({ month: fields.month, amount: fields.amount, state: z.enum(paymentStates).default('pending') }))
    .max(limits.paymentMonths)
    .superRefine((items, context) =>
      items.forEach(({ month }, index) => {
        if (items.findIndex((item) => item.month === month) < index) {
          context.addIssue({ code: 'custom', ...saying(messages.monthTwice, String(index), 'month') });
        }
      }),
    ),
});

export const paymentRoutes = {
  // The student, or that foundation's staff.
  listPayments: route<Page<PaymentInstallment>>()('GET', '/applications/:id/payments'),
  // Staff, while the application is approved.
  replacePayments: route<Page<PaymentInstallment>>()('PUT', '/applications/:id/payments', { body: scheduleInput }),
};
