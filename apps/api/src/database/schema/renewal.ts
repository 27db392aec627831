import { renewalRequestKindSchema, type CalendarDate } from '@toeboard/contracts';
import { boolean, date, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { users } from './organization';
import { portals } from './portal';
import { subcontractors } from './subcontractor';

export const renewalRequestKind = defineEnum('renewal_request_kind', renewalRequestKindSchema);

interface RequestedItem {
  /** `getItemKey` of the item. */
  key: string;
  label: string;
  firstRequestedOn: CalendarDate;
}

/** One e-mail to a company's contact. The token of its link is derived from `id`, and is not stored. */
export const renewalRequests = pgTable(
  'renewal_requests',
  {
    id: uuid().primaryKey(),
    subcontractorId: uuid()
      .notNull()
      .references(() => subcontractors.id, { onDelete: 'cascade' }),
    kind: renewalRequestKind().notNull(),
    email: text().notNull(),
    /** The only items that the link shows and accepts. */
    items: json().$type<RequestedItem[]>().notNull(),
    rejectionText: text(),
    requestedBy: uuid().references(() => users.id),
    /** The date of `createdAt` in the organization's time zone. */
    requestedOn: date().notNull(),
    isSent: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
    submittedAt: instant(),
  },
  (table) => [index().on(table.subcontractorId, table.createdAt, table.id)],
);
export type RenewalRequestRow = typeof renewalRequests.$inferSelect;

/** The portals that have automatic chasing enabled. */
export const chasingPortals = pgTable('chasing_portals', {
  portalId: uuid()
    .primaryKey()
    .references(() => portals.id),
});
