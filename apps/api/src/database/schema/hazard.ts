import { hazardKindSchema, hazardStateSchema } from '@toeboard/contracts';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { files } from './file';
import { users } from './organization';
import { portals } from './portal';

export const hazardKind = defineEnum('hazard_kind', hazardKindSchema);
export const hazardState = defineEnum('hazard_state', hazardStateSchema);

export const hazards = pgTable(
  'hazards',
  {
    id: uuid().primaryKey().defaultRandom(),
    portalId: uuid()
      .notNull()
      .references(() => portals.id),
    kind: hazardKind().notNull(),
    description: text().notNull(),
    photoKey: uuid().references(() => files.fileKey),
    state: hazardState().notNull().default('new'),
    closingNote: text(),
    reportedBy: uuid()
      .notNull()
      .references(() => users.id),
    reportedAt: instant().notNull(),
  },
  (table) => [
    unique('hazards_portal_unique').on(table.portalId, table.id),
    index('hazards_recent_index').on(table.portalId, table.reportedAt, table.id),
    index('hazards_state_index').on(table.portalId, table.state, table.reportedAt, table.id),
    index('hazards_reporter_index').on(table.reportedBy, table.reportedAt, table.id),
    index().on(table.photoKey),
  ],
);
export type HazardRow = typeof hazards.$inferSelect;
