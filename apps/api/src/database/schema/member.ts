import { portalRoleSchema, type PortalModule } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  pgTable,
  pgView,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { organizations, users } from './organization';
import { portals } from './portal';
import { subcontractors } from './subcontractor';

export const portalRole = defineEnum('portal_role', portalRoleSchema);

const roleColumns = {
  orgId: uuid().notNull(),
  portalId: uuid().notNull(),
  role: portalRole().notNull(),
  subcontractorId: uuid(),
};

function buildRoleConstraints(
  tableName: string,
  table: Record<keyof typeof roleColumns, AnyPgColumn>,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({
      name: `${tableName}_portal_fk`,
      columns: [table.orgId, table.portalId],
      foreignColumns: [portals.orgId, portals.id],
    }),
    foreignKey({
      name: `${tableName}_subcontractor_fk`,
      columns: [table.portalId, table.subcontractorId],
      foreignColumns: [subcontractors.portalId, subcontractors.id],
    }),
    check(
      `${tableName}_contact_has_company`,
      sql`(${table.role} = 'subcontractor') = (${table.subcontractorId} is not null)`,
    ),
  ];
}

export const portalMembers = pgTable(
  'portal_members',
  { ...roleColumns, userId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.portalId, table.userId] }),
    index().on(table.userId),
    foreignKey({
      name: 'portal_members_user_fk',
      columns: [table.orgId, table.userId],
      foreignColumns: [users.orgId, users.id],
    }),
    ...buildRoleConstraints('portal_members', table),
  ],
);

/** Invites that are not accepted yet. Accepting or revoking one deletes it. */
export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...roleColumns,
    email: text().notNull(),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id),
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    unique('invites_address_unique').on(table.portalId, table.email),
    index().on(table.email),
    ...buildRoleConstraints('invites', table),
  ],
);
export type InviteRow = typeof invites.$inferSelect;

/**
 * The address of every invite, past ones included. Audit entries and job payloads hold only
 * `inviteId`, so that deleting an account can erase the address.
 */
export const inviteAddresses = pgTable(
  'invite_addresses',
  {
    inviteId: uuid().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    email: text().notNull(),
  },
  (table) => [index().on(table.email)],
);

/**
 * The effective role of each user in each portal, from which both grants and recipients are read.
 * Admins are managers of every portal, and only they have a role in an archived one.
 */
export const effectiveRoles = pgView('effective_roles', {
  portalId: uuid().notNull(),
  userId: uuid().notNull(),
  role: portalRole().notNull(),
  subcontractorId: uuid(),
  companyId: uuid(),
  modules: text().array().$type<PortalModule[]>().notNull(),
  archived: boolean().notNull(),
}).as(sql`
  select p.id as portal_id, u.id as user_id, 'manager'::portal_role as role,
    null::uuid as subcontractor_id, null::uuid as company_id, p.modules, p.archived
  from users u
  join portals p on p.org_id = u.org_id
  where u.org_role = 'admin' and u.removed_at is null
  union all
  select p.id, u.id, m.role, m.subcontractor_id,
    (select s.company_id from subcontractors s where s.id = m.subcontractor_id), p.modules, p.archived
  from portal_members m
  join users u on u.id = m.user_id
  join portals p on p.id = m.portal_id
  where u.org_role = 'member' and u.removed_at is null and not p.archived
`);
