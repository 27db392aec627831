import { foreignKey, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { companies } from './subcontractor';

/** An employee of a company. Rows are never deleted, because qualifications reference them. */
export const workers = pgTable(
  'workers',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    companyId: uuid().notNull(),
    name: text().notNull(),
    trade: text(),
    removedAt: instant(),
  },
  (table) => [
    unique('workers_company_unique').on(table.companyId, table.id),
    foreignKey({
      name: 'workers_company_fk',
      columns: [table.orgId, table.companyId],
      foreignColumns: [companies.orgId, companies.id],
    }),
  ],
);
