import {
  importStateSchema,
  type ImportLayout,
  type ImportMapping,
  type ImportSummary,
} from '@toeboard/contracts';
import { foreignKey, index, json, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, defineEnum, instant } from './columns';
import { users } from './organization';
import { portals } from './portal';

export const importState = defineEnum('import_state', importStateSchema);

/** Rows are short-lived. The audit log is the lasting record of an import. */
export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    fileName: text().notNull(),
    /** The compressed cells of every sheet. Null once the import is done. */
    content: bytea(),
    layout: json().$type<ImportLayout>().notNull(),
    /** Set by the commit, as is `committedBy`. */
    mapping: json().$type<ImportMapping>(),
    committedBy: uuid().references(() => users.id),
    state: importState().notNull().default('draft'),
    progress: real().notNull().default(0),
    summary: json().$type<ImportSummary>(),
    failureReason: text(),
    /** While the import runs, this is the job's heartbeat. */
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.updatedAt),
    foreignKey({
      name: 'imports_portal_fk',
      columns: [table.orgId, table.portalId],
      foreignColumns: [portals.orgId, portals.id],
    }),
  ],
);
export type ImportRow = typeof imports.$inferSelect;
