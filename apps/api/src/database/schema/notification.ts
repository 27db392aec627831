import {
  deliveryMethodSchema,
  notificationKindSchema,
  type NotificationFocus,
  type NotificationTarget,
} from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { identities } from './auth';
import { defineEnum, instant } from './columns';
import { users } from './organization';
import { portals } from './portal';

export const notificationKind = defineEnum('notification_kind', notificationKindSchema);
export const deliveryMethod = defineEnum('delivery_method', deliveryMethodSchema);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    userId: uuid().notNull(),
    kind: notificationKind().notNull(),
    targetType: text().$type<NotificationTarget>().notNull(),
    targetId: uuid().notNull(),
    focus: jsonb().$type<NotificationFocus>().notNull().default({}),
    text: text().notNull(),
    /** A user holds at most one notification with a given key. The purge frees the key. */
    deduplicationKey: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
    /** The run of the e-mail digest that claimed this row. Null until one does. */
    digestId: uuid(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`${table.readAt} is null`),
    index('notifications_digest_index')
      .on(table.createdAt)
      .where(sql`${table.readAt} is null and ${table.digestId} is null`),
    index('notifications_purge_index')
      .on(table.readAt)
      .where(sql`${table.readAt} is not null`),
    index().on(table.targetId),
    uniqueIndex('notifications_deduplication_unique')
      .on(table.userId, table.deduplicationKey)
      .where(sql`${table.deduplicationKey} is not null`),
    foreignKey({
      name: 'notifications_user_fk',
      columns: [table.orgId, table.userId],
      foreignColumns: [users.orgId, users.id],
    }),
    foreignKey({
      name: 'notifications_portal_fk',
      columns: [table.orgId, table.portalId],
      foreignColumns: [portals.orgId, portals.id],
    }),
  ],
);

/** A row disables one delivery method for one kind, in all of the identity's organizations. */
export const notificationOptOuts = pgTable(
  'notification_opt_outs',
  {
    authId: uuid()
      .notNull()
      .references(() => identities.id, { onDelete: 'cascade' }),
    method: deliveryMethod().notNull(),
    kind: notificationKind().notNull(),
  },
  (table) => [primaryKey({ columns: [table.authId, table.method, table.kind] })],
);
