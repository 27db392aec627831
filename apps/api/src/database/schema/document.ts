import { audienceSchema } from '@toeboard/contracts';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineEnum } from './columns';

export const documentAudience = defineEnum('document_audience', audienceSchema);

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    title: text().notNull(),
    audience: documentAudience().notNull(),
    subcontractorId: uuid(),
  },
  (table) => [unique('documents_portal_unique').on(table.portalId, table.id)],
);
