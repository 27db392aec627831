import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { organizations, users } from './organization';

/** Rows are soft-deleted, so closed tasks and their history keep the team's name. */
export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    name: text().notNull(),
    /** `nameKey(name)`. */
    nameKey: text().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    unique('teams_org_unique').on(table.orgId, table.id),
    uniqueIndex('teams_name_unique')
      .on(table.orgId, table.nameKey)
      .where(sql`${table.deletedAt} is null`),
  ],
);

export const teamMembers = pgTable(
  'team_members',
  { orgId: uuid().notNull(), teamId: uuid().notNull(), userId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index().on(table.userId),
    foreignKey({
      name: 'team_members_team_fk',
      columns: [table.orgId, table.teamId],
      foreignColumns: [teams.orgId, teams.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'team_members_user_fk',
      columns: [table.orgId, table.userId],
      foreignColumns: [users.orgId, users.id],
    }),
  ],
);
