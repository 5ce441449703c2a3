import { paymentStates } from '@scholarship/domain';
import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { applications } from './applications';

export const payments = pgTable(
  'payments',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    applicationId: uuid('application_id')
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
    month: text('month').notNull(),
    amountKurus: integer('amount_kurus').notNull(),
    state: text('state', { enum: paymentStates }).notNull().default('pending'),
  },
  (table) => [
    uniqueIndex('payments_month').on(table.applicationId, table.month),
    check('payments_amount', sql`${table.amountKurus} >= 0`),
  ],
);
