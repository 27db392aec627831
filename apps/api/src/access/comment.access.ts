import type { Comment } from '@toeboard/contracts';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { requireVisibleRow } from '../database/rows';
import { comments, documents, tasks } from '../database/schema';
import { matchAll, matchAny, matchExisting } from '../database/sql';
import { matchVisibleDocuments } from './document.access';
import type { Grant } from './grant';
import type { MentionTarget } from './mention.access';
import { EVERYONE_SEES_ALL } from './role-conditions';
import { matchVisibleTasks } from './task.access';
import type { Viewer } from './viewer';

const TARGET_RULES = {
  task: {
    table: tasks,
    rule: matchVisibleTasks,
    soleSubcontractorId: sql<string | null>`${tasks.subcontractorId}`,
  },
  document: {
    table: documents,
    rule: matchVisibleDocuments,
    soleSubcontractorId: sql<string | null>`case
      when ${documents.audience} in ('company', 'portal') then ${documents.subcontractorId} end`,
  },
};

export type CommentTargetKey = Pick<Comment, 'targetType' | 'targetId'>;

export interface CommentTarget extends CommentTargetKey, MentionTarget {
  title: string;
  /** Set if exactly one company can see the target. */
  subcontractorId: string | null;
}

/** A thread is visible to whoever can open its target. Throws `NotVisibleError` for anyone else. */
export async function requireCommentTarget(
  executor: Executor,
  grant: Grant,
  { targetType, targetId }: CommentTargetKey,
): Promise<CommentTarget> {
  const { table, rule, soleSubcontractorId } = TARGET_RULES[targetType];
  const target = requireVisibleRow(
    await executor
      .select({
        portalId: table.portalId,
        title: table.title,
        subcontractorId: soleSubcontractorId,
      })
      .from(table)
      .where(and(eq(table.id, targetId), rule(grant))),
  );
  // Evidence opens from a company's other portals, but its thread stays in its own.
  grant.requirePortal(target.portalId);
  return { ...target, targetType, targetId, row: { table, id: targetId, rule } };
}

/**
 * Narrows a visible thread. After its target is linked to another company, that company does not
 * read what was written for the previous one.
 */
export function matchVisibleComments(viewer: Viewer): SQL {
  return viewer.matchRoles(comments.portalId, null, {
    ...EVERYONE_SEES_ALL,
    subcontractor: ({ subcontractorId }) =>
      matchAny(isNull(comments.subcontractorId), eq(comments.subcontractorId, subcontractorId)),
  });
}

/** Returns `target` with its viewers limited to those who can read the stored comment `commentId`. */
export function restrictToComment(target: CommentTarget, commentId: string): CommentTarget {
  const rule = (viewer: Viewer): SQL =>
    matchAll(
      target.row.rule(viewer),
      matchExisting(comments, eq(comments.id, commentId), matchVisibleComments(viewer)),
    );
  return { ...target, row: { ...target.row, rule } };
}
