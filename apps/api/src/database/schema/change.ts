import type { Resource } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import { bigint, index, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Append-only, enforced by a trigger. It has no foreign keys, because it outlives the rows it describes. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: uuid().notNull(),
    portalId: uuid(),
    /** Set when the change concerns a company, and so every portal that it is on. */
    companyId: uuid(),
    /** Null for the server's own changes and for those made through a public link. */
    actorId: uuid(),
    resource: text().$type<Resource>().notNull(),
    resourceId: uuid().notNull(),
    action: text().$type<'create' | 'update' | 'delete'>().notNull(),
    /** The resource's display name at the time of the change. */
    label: text().notNull(),
    before: jsonb().$type<object>(),
    after: jsonb().$type<object>(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.orgId, table.resource, table.at, table.id),
    index('audit_entries_portal_index')
      .on(table.portalId, table.resource, table.at, table.id)
      .where(sql`${table.portalId} is not null`),
    index('audit_entries_company_index')
      .on(table.companyId)
      .where(sql`${table.companyId} is not null`),
  ],
);

export const idempotencyReceipts = pgTable(
  'idempotency_receipts',
  {
    authId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    response: json(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.authId, table.key] }),
    index().using('brin', table.createdAt),
  ],
);
