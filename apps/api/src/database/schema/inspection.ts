import type { Answers, ChecklistSection } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { documents } from './document';
import { files } from './file';
import { organizations, users } from './organization';
import { portals } from './portal';
import { subcontractors } from './subcontractor';

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    currentVersion: integer().notNull(),
    /** `nameKey` of the current version's name. */
    nameKey: text().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex('templates_name_unique')
      .on(table.orgId, table.nameKey)
      .where(sql`${table.deletedAt} is null`),
  ],
);

/** Append-only, as are `inspections` and `inspectionPhotos`: see migrations/0006_inspections.sql. */
export const templateVersions = pgTable(
  'template_versions',
  {
    templateId: uuid()
      .notNull()
      .references(() => templates.id),
    version: integer().notNull(),
    name: text().notNull(),
    sections: jsonb().$type<ChecklistSection[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.version] })],
);

export const inspections = pgTable(
  'inspections',
  {
    id: uuid().primaryKey().defaultRandom(),
    portalId: uuid()
      .notNull()
      .references(() => portals.id),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    location: text().notNull(),
    subcontractorId: uuid(),
    answers: jsonb().$type<Answers>().notNull(),
    passedCount: integer().notNull(),
    failedCount: integer().notNull(),
    /** Labels by item key, so that trends read neither `answers` nor the template. */
    failedItems: jsonb().$type<Record<string, string>>().notNull(),
    finishedBy: uuid()
      .notNull()
      .references(() => users.id),
    finishedAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    unique('inspections_portal_unique').on(table.portalId, table.id),
    index('inspections_recent_index').on(table.portalId, table.finishedAt, table.id),
    index('inspections_subcontractor_index').on(table.subcontractorId, table.finishedAt, table.id),
    foreignKey({
      name: 'inspections_template_fk',
      columns: [table.templateId, table.templateVersion],
      foreignColumns: [templateVersions.templateId, templateVersions.version],
    }),
    foreignKey({
      name: 'inspections_subcontractor_fk',
      columns: [table.portalId, table.subcontractorId],
      foreignColumns: [subcontractors.portalId, subcontractors.id],
    }),
  ],
);

/** The files that `inspections.answers` names, as rows that file access and clean-up can query. */
export const inspectionPhotos = pgTable(
  'inspection_photos',
  {
    fileKey: uuid()
      .notNull()
      .references(() => files.fileKey),
    inspectionId: uuid()
      .notNull()
      .references(() => inspections.id),
  },
  (table) => [primaryKey({ columns: [table.fileKey, table.inspectionId] })],
);

export const filedReports = pgTable('filed_reports', {
  inspectionId: uuid()
    .primaryKey()
    .references(() => inspections.id),
  documentId: uuid()
    .notNull()
    .unique()
    .references(() => documents.id, { onDelete: 'cascade' }),
});
