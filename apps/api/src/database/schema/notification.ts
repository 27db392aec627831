import {
  notificationKindSchema,
  type NotificationFocus,
  type NotificationTarget,
} from '@toeboard/contracts';
import { foreignKey, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { users } from './organization';
import { portals } from './portal';

export const notificationKind = defineEnum('notification_kind', notificationKindSchema);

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
    /** A user receives at most one notification with a given key. */
    deduplicationKey: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    unique('notifications_deduplication_unique').on(table.userId, table.deduplicationKey),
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
