import { eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { matchExisting } from '../database/sql';
import { candidateViewer } from './recipients';
import type { VisibilityRule } from './viewer';

/** The item in which users are mentioned: a task, a document or a channel. */
export interface MentionTarget {
  portalId: string;
  row: { table: PgTable & { id: PgColumn }; id: string; rule: VisibilityRule };
}

/** A condition on `effectiveRoles`: the members who can open `target`. */
export function matchMentionableMembers({ row }: MentionTarget): SQL {
  return matchExisting(row.table, eq(row.table.id, row.id), row.rule(candidateViewer));
}
