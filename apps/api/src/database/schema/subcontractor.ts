import { complianceStatusSchema, type CustomValues } from '@toeboard/contracts';
import {
  boolean,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { organizations } from './organization';
import { portals } from './portal';

export const complianceStatus = defineEnum('compliance_status', complianceStatusSchema);

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    name: text().notNull(),
    /** `nameKey(name)`. */
    nameKey: text().notNull(),
    trade: text(),
    contactEmail: text(),
    phone: text(),
  },
  (table) => [
    unique('companies_name_unique').on(table.orgId, table.nameKey),
    unique('companies_org_unique').on(table.orgId, table.id),
  ],
);

/** A company on one portal. */
export const subcontractors = pgTable(
  'subcontractors',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    companyId: uuid().notNull(),
    customValues: jsonb().$type<CustomValues>().notNull().default({}),
    complianceStatus: complianceStatus().notNull(),
    cleared: boolean().notNull(),
    expiringCount: integer().notNull().default(0),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique('subcontractors_company_unique').on(table.companyId, table.portalId),
    unique('subcontractors_portal_unique').on(table.portalId, table.id),
    foreignKey({
      name: 'subcontractors_portal_fk',
      columns: [table.orgId, table.portalId],
      foreignColumns: [portals.orgId, portals.id],
    }),
    foreignKey({
      name: 'subcontractors_company_fk',
      columns: [table.orgId, table.companyId],
      foreignColumns: [companies.orgId, companies.id],
    }),
  ],
);
