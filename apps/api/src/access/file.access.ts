import { eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { files } from '../database/schema';
import { matchAll, matchAny, matchExisting } from '../database/sql';
import type { Grant } from './grant';

/** A column that references `files.fileKey`, with the condition for the visible rows of its table. */
export interface FileReference {
  column: PgColumn;
  matchVisible(grant: Grant): SQL;
}

/** A file has no audience of its own: it is visible through any visible row that references it. */
export function matchVisibleFiles(grant: Grant, references: readonly FileReference[]): SQL {
  return matchAll(
    eq(files.orgId, grant.orgId),
    matchAny(
      matchAll(eq(files.isAttached, false), eq(files.uploadedBy, grant.userId)),
      ...references.map(({ column, matchVisible }) =>
        matchExisting(column.table, eq(column, files.fileKey), matchVisible(grant)),
      ),
    ),
  );
}
