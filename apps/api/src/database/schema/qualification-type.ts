import { holderSchema } from '@toeboard/contracts';
import { boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineEnum } from './columns';
import { organizations } from './organization';

export const qualificationHolder = defineEnum('qualification_holder', holderSchema);

const namedColumns = {
  id: uuid().primaryKey().defaultRandom(),
  orgId: uuid()
    .notNull()
    .references(() => organizations.id),
  name: text().notNull(),
  /** `nameKey(name)`. */
  nameKey: text().notNull(),
};

export const trades = pgTable('trades', namedColumns, (table) => [
  unique('trades_name_unique').on(table.orgId, table.nameKey),
]);

export const qualificationTypes = pgTable(
  'qualification_types',
  {
    ...namedColumns,
    required: boolean().notNull(),
    warnDays: integer().notNull(),
    expires: boolean().notNull(),
    heldBy: qualificationHolder().notNull(),
    tradeIds: uuid().array().notNull(),
    portalIds: uuid().array().notNull(),
  },
  (table) => [
    unique('qualification_types_name_unique').on(table.orgId, table.nameKey),
    unique('qualification_types_org_unique').on(table.orgId, table.id),
  ],
);

/** Selects a `Trade`. */
export const tradeColumns = { id: trades.id, name: trades.name };

/** Selects a `QualificationType`. */
export const qualificationTypeColumns = {
  id: qualificationTypes.id,
  orgId: qualificationTypes.orgId,
  name: qualificationTypes.name,
  required: qualificationTypes.required,
  warnDays: qualificationTypes.warnDays,
  expires: qualificationTypes.expires,
  heldBy: qualificationTypes.heldBy,
  tradeIds: qualificationTypes.tradeIds,
  portalIds: qualificationTypes.portalIds,
};
