import type { Comment } from '@toeboard/contracts';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { requireVisibleRow } from '../database/rows';
import { documents, tasks } from '../database/schema';
import { matchVisibleDocuments } from './document.access';
import type { Grant } from './grant';
import type { MentionTarget } from './mention.access';
import { matchVisibleTasks } from './task.access';

const TARGET_RULES = {
  task: { table: tasks, rule: matchVisibleTasks },
  document: { table: documents, rule: matchVisibleDocuments },
};

export type CommentTargetKey = Pick<Comment, 'targetType' | 'targetId'>;

export interface CommentTarget extends CommentTargetKey, MentionTarget {
  title: string;
}

/** A thread is visible to whoever can open its target. Throws `NotVisibleError` for anyone else. */
export async function requireCommentTarget(
  executor: Executor,
  grant: Grant,
  { targetType, targetId }: CommentTargetKey,
): Promise<CommentTarget> {
  const { table, rule } = TARGET_RULES[targetType];
  const { portalId, title } = requireVisibleRow(
    await executor
      .select({ portalId: table.portalId, title: table.title })
      .from(table)
      .where(and(eq(table.id, targetId), rule(grant))),
  );
  // Evidence opens from a company's other portals, but its thread stays in its own.
  grant.requirePortal(portalId);
  return { targetType, targetId, portalId, title, row: { table, id: targetId, rule } };
}
