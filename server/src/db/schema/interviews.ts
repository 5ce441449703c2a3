import type { Attendance, InterviewReply } from '@scholarship/domain';
import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { applications } from './applications';

export const interviews = pgTable(
  'interviews',
  {
    applicationId: uuid('application_id')
      .primaryKey()
      .references(() => applications.id, { onDelete: 'cascade' }),
    foundationId: uuid('foundation_id').notNull(),
    startsAt: timestamp('starts_at', { withTimezone: true }).notNull(),
    durationMinutes: integer('duration_minutes').notNull(),
    place: text('place').notNull(),
    room: text('room').notNull().default(''),
    address: text('address').notNull().default(''),
    meetingUrl: text('meeting_url').notNull().default(''),
    bring: text('bring').notNull().default(''),
    notes: text('notes').notNull().default(''),
    reply: text('reply').$type<InterviewReply>(),
    replyReason: text('reply_reason').notNull().default(''),
    attendance: text('attendance').$type<Attendance>(),
    sequence: integer('sequence').notNull().default(0),
    previousStartsAt: timestamp('previous_starts_at', { withTimezone: true }),
    previousPlace: text('previous_place'),
    /** A cancelled interview keeps its row, so that the calendar sequence goes on rising. */
    cancelled: boolean('cancelled').notNull().default(false),
    /** When staff last set or moved it. */
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    index('interviews_agenda').on(table.foundationId, table.startsAt),
    index('interviews_start').on(table.startsAt),
  ],
);
