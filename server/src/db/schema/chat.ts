import { reportReasons, reportStates } from '@scholarship/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  serial,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';

export const chatMembers = pgTable('chat_members', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  nickname: text('nickname').notNull(),
  eduEmail: text('edu_email').notNull(),
  addressHash: text('address_hash').notNull().unique(),
  universityDomain: text('university_domain').notNull(),
  verifiedAt: timestamp('verified_at', { withTimezone: true }).notNull(),
});

/** Outlives the membership and the account. It bars the address, and the account under any other address. */
export const chatSuspensions = pgTable(
  'chat_suspensions',
  { addressHash: text('address_hash').notNull(), userId: uuid('user_id').notNull() },
  (table) => [
    primaryKey({ columns: [table.addressHash, table.userId] }),
    index('chat_suspensions_user').on(table.userId),
  ],
);

export const chatRooms = pgTable(
  'chat_rooms',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Null for General. */
    universityDomain: text('university_domain'),
    lastPosition: integer('last_position').notNull().default(0),
  },
  (table) => [unique('chat_rooms_university').on(table.universityDomain).nullsNotDistinct()],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    roomId: uuid('room_id')
      .notNull()
      .references(() => chatRooms.id),
    position: integer('position').notNull(),
    authorId: uuid('author_id').notNull(),
    authorName: text('author_name').notNull(),
    /** Lets a moderator suspend an author who has since left. */
    addressHash: text('address_hash').notNull(),
    clientId: text('client_id'),
    text: text('text').notNull(),
    sentAt: timestamp('sent_at', { withTimezone: true }).notNull(),
    removed: boolean('removed').notNull().default(false),
  },
  (table) => [
    unique('chat_messages_order').on(table.roomId, table.position),
    unique('chat_messages_once').on(table.authorId, table.clientId),
  ],
);

export const chatBlocks = pgTable(
  'chat_blocks',
  {
    blockerId: uuid('blocker_id').notNull(),
    blockedId: uuid('blocked_id').notNull(),
    blockedName: text('blocked_name').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('chat_blocks_blocked').on(table.blockedId),
  ],
);

export const chatReports = pgTable(
  'chat_reports',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    position: serial('position'),
    messageId: uuid('message_id')
      .notNull()
      .references(() => chatMessages.id, { onDelete: 'cascade' }),
    roomId: uuid('room_id').notNull(),
    reporterId: uuid('reporter_id').notNull(),
    reason: text('reason', { enum: reportReasons }).notNull(),
    state: text('state', { enum: reportStates }).notNull().default('open'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    unique('chat_reports_once').on(table.messageId, table.reporterId),
    index('chat_reports_open')
      .on(table.position)
      .where(sql`${table.state} = 'open'`),
  ],
);
