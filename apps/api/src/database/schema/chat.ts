import type { MentionedUser } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { files } from './file';
import { users } from './organization';
import { portals } from './portal';

export const channels = pgTable(
  'channels',
  {
    id: uuid().primaryKey().defaultRandom(),
    portalId: uuid()
      .notNull()
      .references(() => portals.id),
    name: text().notNull(),
    isClientVisible: boolean().notNull().default(false),
    isSubcontractorVisible: boolean().notNull().default(false),
    /** Both counters change only under this row's lock, so they increase in commit order. */
    lastPosition: integer().notNull().default(0),
    revision: integer().notNull().default(0),
  },
  (table) => [uniqueIndex('channels_name_unique').on(table.portalId, sql`lower(${table.name})`)],
);
export type ChannelRow = typeof channels.$inferSelect;

/** Rows are never removed: a deletion clears the content and keeps the position. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    channelId: uuid()
      .notNull()
      .references(() => channels.id),
    position: integer().notNull(),
    revision: integer().notNull(),
    parentId: uuid().references((): AnyPgColumn => messages.id),
    replyNumber: integer(),
    replyCount: integer().notNull().default(0),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    /** `searchKey` of the body and the attachment's file name. */
    searchText: text().notNull(),
    attachmentKey: uuid().references(() => files.fileKey),
    mentions: uuid().array().notNull().default([]),
    mentionedUsers: jsonb().$type<MentionedUser[]>().notNull().default([]),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    unique('messages_position_unique').on(table.channelId, table.position),
    index().on(table.channelId, table.revision),
    index('messages_thread_index')
      .on(table.parentId, table.position)
      .where(sql`${table.parentId} is not null`),
    index('messages_attachment_index')
      .on(table.attachmentKey)
      .where(sql`${table.attachmentKey} is not null`),
    // An unread count subtracts the rows of the next two indexes from a range of positions.
    index('messages_author_index')
      .on(table.channelId, table.authorId, table.position)
      .where(sql`${table.deletedAt} is null`),
    index('messages_deleted_index')
      .on(table.channelId, table.position)
      .where(sql`${table.deletedAt} is not null`),
    // A search uses the first for a rare term, and the second for a frequent one.
    index('messages_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
    index().on(table.createdAt, table.id),
  ],
);
export type MessageRow = typeof messages.$inferSelect;

export const readMarkers = pgTable(
  'read_markers',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    channelId: uuid()
      .notNull()
      .references(() => channels.id),
    lastReadPosition: integer().notNull(),
    lastReadAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.channelId] })],
);
