import { index, integer, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Mail not yet handed over. The payload is sealed, since it holds codes and invite links. */
export const mailQueue = pgTable(
  'mail_queue',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id'),
    payload: text('payload').notNull(),
    /** Lowest first, so that a code never waits behind thousands of notices. */
    priority: smallint('priority').notNull(),
    attempts: integer('attempts').notNull().default(0),
    dueAt: timestamp('due_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('mail_queue_due').on(table.priority, table.dueAt)],
);
