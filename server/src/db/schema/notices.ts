import type { NoticeContent } from '@scholarship/domain';
import { bigserial, index, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { applications } from './applications';
import { foundations } from './foundations';

export const notices = pgTable(
  'notices',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    position: bigserial('position', { mode: 'number' }).notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    foundationId: uuid('foundation_id')
      .notNull()
      .references(() => foundations.id),
    applicationId: uuid('application_id').references(() => applications.id, { onDelete: 'cascade' }),
    content: jsonb('content').$type<NoticeContent>().notNull(),
    /** A user gets at most one notice with a given key. */
    onceKey: text('once_key'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    readAt: timestamp('read_at', { withTimezone: true }),
  },
  (table) => [
    index('notices_user').on(table.userId, table.position),
    index('notices_application').on(table.applicationId),
    uniqueIndex('notices_once').on(table.userId, table.onceKey),
  ],
);
