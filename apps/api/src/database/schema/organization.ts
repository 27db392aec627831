import { orgRoleSchema } from '@toeboard/contracts';
import { date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { identities } from './auth';
import { defineEnum, instant } from './columns';

export const orgRole = defineEnum('org_role', orgRoleSchema);

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timeZone: text().notNull(),
  /** The local date for which the stored compliance statuses were calculated. */
  complianceDate: date().notNull(),
  /** When a company first met its requirements, or an admin dismissed the checklist. */
  onboardedAt: instant(),
  createdAt: instant().notNull(),
});

/** Selects an `Organization`. */
export const organizationColumns = {
  id: organizations.id,
  name: organizations.name,
  timeZone: organizations.timeZone,
  createdAt: organizations.createdAt,
};

/** An identity's membership of one organization. Rows are never deleted, so history keeps its names. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: uuid()
      .notNull()
      .references(() => identities.id),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    orgRole: orgRole().notNull(),
    /** Empty once the account is deleted. */
    email: text().notNull(),
    displayName: text().notNull(),
    /** `searchKey(displayName)`. */
    searchName: text().notNull(),
    createdAt: instant().notNull(),
    removedAt: instant(),
  },
  (table) => [
    unique('users_identity_unique').on(table.authId, table.orgId),
    unique('users_org_unique').on(table.orgId, table.id),
    index().on(table.orgId, table.orgRole),
  ],
);
export type UserRow = typeof users.$inferSelect;
