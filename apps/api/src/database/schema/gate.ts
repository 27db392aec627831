import { gateMethodSchema, gateOutcomeSchema } from '@toeboard/contracts';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { users } from './organization';
import { portals } from './portal';
import { workers } from './worker';

export const gateOutcome = defineEnum('gate_outcome', gateOutcomeSchema);
export const gateMethod = defineEnum('gate_method', gateMethodSchema);

/** The gate log. Rows are never updated, so they hold copies of the names. */
export const gateChecks = pgTable(
  'gate_checks',
  {
    id: uuid().primaryKey().defaultRandom(),
    portalId: uuid()
      .notNull()
      .references(() => portals.id),
    workerId: uuid().references(() => workers.id),
    workerName: text(),
    companyName: text(),
    /** `searchKey` of both names. */
    searchText: text().notNull(),
    method: gateMethod().notNull(),
    outcome: gateOutcome().notNull(),
    reasons: text().array().notNull(),
    wasOffline: boolean().notNull(),
    rosterGeneratedAt: instant().notNull(),
    checkedBy: uuid()
      .notNull()
      .references(() => users.id),
    checkedAt: instant().notNull(),
  },
  (table) => [
    index('gate_checks_list_index').on(table.portalId, table.checkedAt, table.id),
    index('gate_checks_outcome_index').on(table.portalId, table.outcome, table.checkedAt, table.id),
    index('gate_checks_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);
