import { languages, roles, type NotificationSettings } from '@scholarship/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { foundations } from './foundations';

/** A deleted account stays as a tombstone with no address, since kept applications refer to it. */
export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').unique(),
    passwordHash: text('password_hash').notNull(),
    role: text('role', { enum: roles }).notNull(),
    foundationId: uuid('foundation_id').references((): AnyPgColumn => foundations.id),
    fullName: text('full_name').notNull(),
    phone: text('phone').notNull().default(''),
    language: text('language', { enum: languages }).notNull().default('tr'),
    notifications: jsonb('notifications')
      .$type<NotificationSettings>()
      .notNull()
      .default({ mail: true, foundationNews: true, deadlines: true }),
    pushTokens: jsonb('push_tokens').$type<string[]>().notNull().default([]),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    deletedAt: timestamp('deleted_at', { withTimezone: true }),
  },
  (table) => [
    index('users_team')
      .on(table.role, table.foundationId)
      .where(sql`${table.role} <> 'student'`),
  ],
);

export type StoredUser = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const invites = pgTable('invites', {
  id: uuid('id').primaryKey().defaultRandom(),
  tokenHash: text('token_hash').notNull().unique(),
  role: text('role', { enum: ['staff', 'moderator'] }).notNull(),
  foundationId: uuid('foundation_id').references(() => foundations.id, { onDelete: 'cascade' }),
  email: text('email'),
  invitedBy: uuid('invited_by').references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const emailCodes = pgTable(
  'email_codes',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text('purpose', { enum: ['reset', 'chat'] }).notNull(),
    email: text('email').notNull(),
    codeHash: text('code_hash').notNull(),
    attempts: integer('attempts').notNull(),
    resendAt: timestamp('resend_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

/** The columns, and their order, are rate-limiter-flexible's. */
export const throttles = pgTable('throttles', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});

export const serverFacts = pgTable('server_facts', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});
