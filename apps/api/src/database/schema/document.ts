import { audienceSchema } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineEnum, instant } from './columns';
import { files } from './file';
import { users } from './organization';
import { portals } from './portal';
import { subcontractors } from './subcontractor';
import { teams } from './team';

export const documentAudience = defineEnum('document_audience', audienceSchema);

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    folder: text().notNull(),
    title: text().notNull(),
    tags: text().array().notNull(),
    audience: documentAudience().notNull(),
    subcontractorId: uuid(),
    isEvidence: boolean().notNull().default(false),
    currentVersion: integer().notNull().default(0),
    /** `buildDocumentSearchText` of the title, the tags and the current file name. */
    searchText: text().notNull(),
    createdBy: uuid().references(() => users.id),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
    /** Set when the purge kept the row, because a qualification relies on one of its versions. */
    purgedAt: instant(),
  },
  (table) => [
    unique('documents_portal_unique').on(table.portalId, table.id),
    index('documents_recent_index').on(table.portalId, table.updatedAt, table.id),
    index('documents_folder_index').on(table.portalId, table.folder, table.updatedAt, table.id),
    index('documents_subcontractor_index').on(table.subcontractorId, table.updatedAt, table.id),
    index('documents_search_index')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({ fastupdate: 'off' }),
    index('documents_bin_index')
      .on(table.portalId, table.deletedAt, table.id)
      .where(sql`${table.deletedAt} is not null and ${table.purgedAt} is null`),
    index('documents_without_file_index')
      .on(table.updatedAt)
      .where(sql`${table.currentVersion} = 0`),
    foreignKey({
      name: 'documents_portal_fk',
      columns: [table.orgId, table.portalId],
      foreignColumns: [portals.orgId, portals.id],
    }),
    foreignKey({
      name: 'documents_subcontractor_fk',
      columns: [table.portalId, table.subcontractorId],
      foreignColumns: [subcontractors.portalId, subcontractors.id],
    }),
    check(
      'documents_company_audience_has_company',
      sql`${table.audience} <> 'company' or ${table.subcontractorId} is not null`,
    ),
    check(
      'documents_evidence_has_company_audience',
      sql`not ${table.isEvidence} or ${table.audience} = 'company'`,
    ),
  ],
);
export type DocumentRow = typeof documents.$inferSelect;

export const documentVersions = pgTable(
  'document_versions',
  {
    docId: uuid()
      .notNull()
      .references(() => documents.id),
    version: integer().notNull(),
    fileKey: uuid()
      .notNull()
      .references(() => files.fileKey),
    thumbnailKey: uuid().references(() => files.fileKey),
  },
  (table) => [
    primaryKey({ columns: [table.docId, table.version] }),
    index().on(table.fileKey),
    index().on(table.thumbnailKey),
  ],
);

/** The text of each page of a document's current version, if that is a PDF. */
export const documentPages = pgTable(
  'document_pages',
  {
    portalId: uuid().notNull(),
    docId: uuid().notNull(),
    pageNumber: integer().notNull(),
    text: text().notNull(),
    words: tsvector().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.docId, table.pageNumber] }),
    // Every search would scan the pending list that `fastupdate` keeps.
    index('document_pages_words_index')
      .using('gin', table.words, table.portalId)
      .with({ fastupdate: 'off' }),
    foreignKey({
      name: 'document_pages_document_fk',
      columns: [table.portalId, table.docId],
      foreignColumns: [documents.portalId, documents.id],
    }).onDelete('cascade'),
  ],
);

/** A user or a team that must confirm each version of a document. */
export const documentReadRequests = pgTable(
  'document_read_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    docId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    userId: uuid(),
    teamId: uuid(),
  },
  (table) => [
    unique('document_read_requests_unique')
      .on(table.docId, table.userId, table.teamId)
      .nullsNotDistinct(),
    index().on(table.userId),
    index().on(table.teamId),
    foreignKey({
      name: 'document_read_requests_user_fk',
      columns: [table.orgId, table.userId],
      foreignColumns: [users.orgId, users.id],
    }),
    foreignKey({
      name: 'document_read_requests_team_fk',
      columns: [table.orgId, table.teamId],
      foreignColumns: [teams.orgId, teams.id],
    }).onDelete('cascade'),
    check(
      'document_read_requests_one_subject',
      sql`num_nonnulls(${table.userId}, ${table.teamId}) = 1`,
    ),
  ],
);

export const documentConfirmations = pgTable(
  'document_confirmations',
  {
    docId: uuid().notNull(),
    version: integer().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    confirmedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.docId, table.userId, table.version] }),
    foreignKey({
      name: 'document_confirmations_version_fk',
      columns: [table.docId, table.version],
      foreignColumns: [documentVersions.docId, documentVersions.version],
    }).onDelete('cascade'),
  ],
);
