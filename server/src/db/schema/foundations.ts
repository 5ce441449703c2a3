import { defaultRetentionMonths, periodTypes, type PeriodHints } from '@scholarship/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';

export const foundations = pgTable('foundations', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull(),
  nameKey: text('name_key').notNull(),
  about: text('about').notNull().default(''),
  contactEmail: text('contact_email').notNull().default(''),
  contactPhone: text('contact_phone').notNull().default(''),
  address: text('address').notNull().default(''),
  website: text('website').notNull().default(''),
  conditions: text('conditions').notNull().default(''),
  privacyNotice: text('privacy_notice').notNull().default(''),
  consentText: text('consent_text').notNull().default(''),
  declarationText: text('declaration_text').notNull().default(''),
  retentionMonths: integer('retention_months').notNull().default(defaultRetentionMonths),
  logoVersion: text('logo_version'),
});

export const logos = pgTable('logos', {
  foundationId: uuid('foundation_id')
    .primaryKey()
    .references(() => foundations.id),
  pngBase64: text('png_base64').notNull(),
});

export const periods = pgTable(
  'periods',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    foundationId: uuid('foundation_id')
      .notNull()
      .references(() => foundations.id),
    title: text('title').notNull(),
    type: text('type', { enum: periodTypes }).notNull(),
    opensAt: date('opens_at').notNull(),
    closesAt: date('closes_at').notNull(),
    requiredDocTypes: jsonb('required_doc_types').$type<string[]>().notNull(),
    monthlyKurus: integer('monthly_kurus').notNull(),
    firstPaymentMonth: text('first_payment_month').notNull(),
    paymentMonths: integer('payment_months').notNull(),
    hints: jsonb('hints').$type<PeriodHints>().notNull().default({}),
    openingAnnounced: boolean('opening_announced').notNull().default(false),
  },
  (table) => [
    index('periods_foundation').on(table.foundationId, table.closesAt),
    check('periods_dates', sql`${table.opensAt} <= ${table.closesAt}`),
    check('periods_amount', sql`${table.monthlyKurus} >= 0`),
  ],
);

export const announcements = pgTable(
  'announcements',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    foundationId: uuid('foundation_id')
      .notNull()
      .references(() => foundations.id),
    title: text('title').notNull(),
    body: text('body').notNull(),
    publishedAt: timestamp('published_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('announcements_foundation').on(table.foundationId, table.publishedAt)],
);

export const follows = pgTable(
  'follows',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    foundationId: uuid('foundation_id')
      .notNull()
      .references(() => foundations.id),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.foundationId] }),
    index('follows_foundation').on(table.foundationId),
  ],
);
