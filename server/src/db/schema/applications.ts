import {
  periodTypes,
  statuses,
  type ApplicationRow,
  type EventDetail,
  type EventKind,
  type FieldKey,
  type FieldValue,
  type LegalTexts,
  type SubmittedStatus,
} from '@scholarship/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { foundations, periods } from './foundations';

/** Each field's value, with the epoch milliseconds of its last edit. */
export type StampedFields = Partial<Record<FieldKey, [value: FieldValue, editedAt: number]>>;

export const applications = pgTable(
  'applications',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    studentId: uuid('student_id')
      .notNull()
      .references(() => users.id),
    foundationId: uuid('foundation_id')
      .notNull()
      .references(() => foundations.id),
    periodId: uuid('period_id')
      .notNull()
      .references(() => periods.id),
    type: text('type', { enum: periodTypes }).notNull(),
    status: text('status', { enum: statuses }).notNull().default('draft'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
    submittedAt: timestamp('submitted_at', { withTimezone: true }),
    staffNote: text('staff_note'),
    internalNote: text('internal_note').notNull().default(''),
    // Written once, at submission, so that the staff list never opens the form itself.
    reference: text('reference'),
    nationalId: text('national_id'),
    searchKey: text('search_key'),
    nameKey: text('name_key'),
    /** In hundredths; -1 sorts "no GPA yet" below every real one. */
    gpaKey: integer('gpa_key'),
    incomeKurus: bigint('income_kurus', { mode: 'number' }),
    summary: jsonb('summary').$type<ApplicationRow['answers']>(),
    fields: jsonb('fields').$type<StampedFields>().notNull().default({}),
  },
  (table) => {
    const submitted = sql`${table.status} <> 'draft'`;
    return [
      uniqueIndex('applications_one_per_period').on(table.studentId, table.periodId),
      uniqueIndex('applications_reference')
        .on(table.reference)
        .where(sql`${table.reference} is not null`),
      index('applications_period').on(table.periodId, table.status, table.submittedAt, table.id),
      index('applications_national_id').on(table.periodId, table.nationalId).where(submitted),
      index('applications_by_date').on(table.foundationId, table.submittedAt, table.id).where(submitted),
      index('applications_by_gpa').on(table.foundationId, table.gpaKey, table.id).where(submitted),
      index('applications_by_name')
        .on(table.foundationId, sql`${table.nameKey} collate "C"`, table.id)
        .where(submitted),
      // A search reads this narrow index alone, instead of every wide row of the foundation.
      index('applications_search').on(table.foundationId, table.searchKey, table.id).where(submitted),
      index('applications_by_income').on(table.foundationId, table.incomeKurus, table.id).where(submitted),
    ];
  },
);

export type StoredApplication = typeof applications.$inferSelect;

/** The wording that the student accepted at submission. */
export const acceptedTexts = pgTable('accepted_texts', {
  applicationId: uuid('application_id')
    .primaryKey()
    .references(() => applications.id, { onDelete: 'cascade' }),
  texts: jsonb('texts').$type<LegalTexts>().notNull(),
});

/** Kept in step by every status move, so that counting does not grow with the applications. */
export const statusCounts = pgTable(
  'status_counts',
  {
    periodId: uuid('period_id')
      .notNull()
      .references(() => periods.id, { onDelete: 'cascade' }),
    status: text('status').$type<SubmittedStatus>().notNull(),
    count: integer('count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.periodId, table.status] })],
);

export const events = pgTable(
  'events',
  {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    applicationId: uuid('application_id')
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<EventKind>().notNull(),
    from: text('from_status', { enum: statuses }),
    to: text('to_status', { enum: statuses }),
    byUserId: uuid('by_user_id').notNull(),
    at: timestamp('at', { withTimezone: true }).notNull(),
    detail: jsonb('detail').$type<EventDetail>().notNull().default({}),
  },
  (table) => [index('events_application').on(table.applicationId, table.id)],
);
