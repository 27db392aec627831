import { qualificationStateSchema } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import { check, date, foreignKey, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { documentVersions } from './document';
import { files } from './file';
import { qualificationTypes } from './qualification-type';
import { companies } from './subcontractor';
import { workers } from './worker';

export const qualificationState = defineEnum('qualification_state', qualificationStateSchema);

/** A record belongs to a company, or to one of its workers, and counts on all of its portals. */
export const qualifications = pgTable(
  'qualifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    companyId: uuid().notNull(),
    workerId: uuid(),
    typeId: uuid().notNull(),
    /** The portal that the record was submitted through. It has no effect on access. */
    sourcePortalId: uuid().notNull(),
    number: text(),
    issuedOn: date(),
    /** `getCoverStart` on the date of entry. */
    startsOn: date().notNull(),
    expiresOn: date(),
    evidenceDocId: uuid(),
    evidenceVersion: integer(),
    evidenceFileKey: uuid().references(() => files.fileKey),
    state: qualificationState().notNull(),
    reason: text(),
    // No foreign keys, which an import would check for each row: both ids come from the caller's
    // grant, and a row of `users` is never deleted.
    submittedBy: uuid(),
    reviewedBy: uuid(),
    reviewedAt: instant(),
    /** The lowest warning threshold that was raised or suppressed. 0 means that none is left. */
    warnedThreshold: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.companyId, table.id),
    index().on(table.typeId),
    index('qualifications_worker_index')
      .on(table.workerId, table.companyId)
      .where(sql`${table.workerId} is not null`),
    index('qualifications_evidence_version_index')
      .on(table.evidenceDocId, table.evidenceVersion)
      .where(sql`${table.evidenceDocId} is not null`),
    index('qualifications_evidence_file_index')
      .on(table.evidenceFileKey)
      .where(sql`${table.evidenceFileKey} is not null`),
    index('qualifications_review_queue_index')
      .on(table.orgId, table.createdAt, table.id)
      .where(sql`${table.state} = 'pending'`),
    check('qualifications_date_order', sql`${table.expiresOn} >= ${table.startsOn}`),
    foreignKey({
      name: 'qualifications_company_fk',
      columns: [table.orgId, table.companyId],
      foreignColumns: [companies.orgId, companies.id],
    }),
    foreignKey({
      name: 'qualifications_type_fk',
      columns: [table.orgId, table.typeId],
      foreignColumns: [qualificationTypes.orgId, qualificationTypes.id],
    }),
    foreignKey({
      name: 'qualifications_worker_fk',
      columns: [table.companyId, table.workerId],
      foreignColumns: [workers.companyId, workers.id],
    }),
    foreignKey({
      name: 'qualifications_evidence_fk',
      columns: [table.evidenceDocId, table.evidenceVersion],
      foreignColumns: [documentVersions.docId, documentVersions.version],
    }),
  ],
);
export type QualificationRow = typeof qualifications.$inferSelect;
