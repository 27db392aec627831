import { portalTypeSchema, type CustomField, type PortalModule } from '@toeboard/contracts';
import { boolean, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { organizations } from './organization';

export const portalType = defineEnum('portal_type', portalTypeSchema);

export const portals = pgTable(
  'portals',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    name: text().notNull(),
    typeLabel: portalType().notNull(),
    modules: text().array().$type<PortalModule[]>().notNull(),
    color: text().notNull(),
    customFields: jsonb().$type<CustomField[]>().notNull(),
    archived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [unique('portals_org_unique').on(table.orgId, table.id)],
);
export type PortalRow = typeof portals.$inferSelect;
