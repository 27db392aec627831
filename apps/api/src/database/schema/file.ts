import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { organizations, users } from './organization';

export const files = pgTable(
  'files',
  {
    fileKey: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    /** The key in the FileStore. The client may choose `fileKey`, so that never names stored bytes. */
    storageKey: uuid().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    /** False until a record references the file. Until then only its uploader can read it. */
    isAttached: boolean().notNull(),
    uploadedBy: uuid().references(() => users.id),
    uploadedAt: instant().notNull(),
  },
  (table) => [
    index('files_unattached_index')
      .on(table.uploadedAt)
      .where(sql`not ${table.isAttached}`),
  ],
);
export type FileRow = typeof files.$inferSelect;

/** Content that may be in the FileStore although no `files` row has committed for it. */
export const pendingContents = pgTable('pending_contents', {
  storageKey: uuid().primaryKey(),
  createdAt: instant().notNull(),
});

/** Selects a `StoredFile`. */
export const storedFileColumns = {
  fileKey: files.fileKey,
  fileName: files.fileName,
  mimeType: files.mimeType,
  sizeBytes: files.sizeBytes,
};
