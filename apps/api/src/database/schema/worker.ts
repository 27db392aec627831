import { sql } from 'drizzle-orm';
import { foreignKey, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { files } from './file';
import { companies } from './subcontractor';

/** An employee of a company. Rows are never deleted, because qualifications reference them. */
export const workers = pgTable(
  'workers',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    companyId: uuid().notNull(),
    name: text().notNull(),
    /** `nameKey(name)`. */
    nameKey: text().notNull(),
    /** `searchKey(name)`. */
    searchName: text().notNull(),
    trade: text(),
    photoKey: uuid().references(() => files.fileKey),
    /** A random id, which is all that the card's QR code holds. Null while the card is withdrawn. */
    cardId: uuid(),
    cardChangedAt: instant().notNull(),
    /** The most recent ones, oldest first. */
    withdrawnCardIds: uuid().array().notNull().default([]),
    removedAt: instant(),
  },
  (table) => [
    unique('workers_company_unique').on(table.companyId, table.id),
    uniqueIndex('workers_name_unique')
      .on(table.companyId, table.nameKey)
      .where(sql`${table.removedAt} is null`),
    index('workers_company_list_index').on(table.companyId, table.searchName, table.id),
    index('workers_organization_list_index').on(table.orgId, table.searchName, table.id),
    index('workers_photo_index')
      .on(table.photoKey)
      .where(sql`${table.photoKey} is not null`),
    foreignKey({
      name: 'workers_company_fk',
      columns: [table.orgId, table.companyId],
      foreignColumns: [companies.orgId, companies.id],
    }),
  ],
);
export type WorkerRow = typeof workers.$inferSelect;
