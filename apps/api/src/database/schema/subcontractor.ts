import {
  complianceStatusSchema,
  type CustomValues,
  type Requirement,
  type Suspension,
  type Waiver,
} from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { portals } from './portal';

export const complianceStatus = defineEnum('compliance_status', complianceStatusSchema);

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Checked by the foreign keys of the subcontractor that is inserted with every company. */
    orgId: uuid().notNull(),
    name: text().notNull(),
    /** `nameKey(name)`. */
    nameKey: text().notNull(),
    /** `searchKey(name)`. */
    searchName: text().notNull(),
    trade: text(),
    contactEmail: text(),
    phone: text(),
  },
  (table) => [
    unique('companies_name_unique').on(table.orgId, table.nameKey),
    // `id` leads, so that the planner never picks this index to look up a name.
    unique('companies_org_unique').on(table.id, table.orgId),
    // `SearchIndexJob` merges its pending list.
    index('companies_search_index').using('gin', table.searchName.op('gin_trgm_ops')),
  ],
);
export type CompanyRow = typeof companies.$inferSelect;

/** A company on one portal. */
export const subcontractors = pgTable(
  'subcontractors',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    companyId: uuid().notNull(),
    customValues: jsonb().$type<CustomValues>().notNull().default({}),
    waivers: jsonb().$type<Waiver[]>().notNull().default([]),
    suspension: jsonb().$type<Suspension>(),
    /** A copy of `companies.searchName`, so that one index gives the order of the list. */
    sortName: text().notNull(),
    updatedAt: instant().notNull(),

    // `recalculateCompliance` derives the remaining columns, for `organizations.complianceDate`.
    requirements: json().$type<Requirement[]>().notNull().default([]),
    complianceStatus: complianceStatus().notNull().default('missing'),
    cleared: boolean().notNull().default(false),
    expiringCount: integer().notNull().default(0),
    /** The earliest `endsOn` of the expiring requirements. Null when there are none. */
    firstExpiryOn: date(),
    nextChangeOn: date(),
  },
  (table) => [
    unique('subcontractors_company_unique').on(table.companyId, table.portalId),
    index('subcontractors_list_index').on(
      table.portalId,
      table.cleared,
      table.complianceStatus,
      table.sortName,
      table.id,
    ),
    index().on(table.orgId, table.nextChangeOn),
    index('subcontractors_expiring_index')
      .on(table.orgId, table.firstExpiryOn, table.sortName, table.id)
      .where(sql`${table.firstExpiryOn} is not null`),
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
export type SubcontractorRow = typeof subcontractors.$inferSelect;

/** Totals of `subcontractors` by portal, status and clearance. Triggers maintain them. */
export const subcontractorTallies = pgTable(
  'subcontractor_tallies',
  {
    portalId: uuid()
      .notNull()
      .references(() => portals.id),
    complianceStatus: complianceStatus().notNull(),
    cleared: boolean().notNull(),
    subcontractorCount: integer().notNull(),
    expiringCount: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'subcontractor_tallies_pk',
      columns: [table.portalId, table.complianceStatus, table.cleared],
    }),
  ],
);
