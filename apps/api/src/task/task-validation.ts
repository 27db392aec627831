import {
  TASK_ERRORS,
  type TaskFields,
  type TaskStatus,
  type UpdateTask,
} from '@toeboard/contracts';
import { TASK_TRANSITIONS, type TaskPermissions } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import { matchVisibleUsers } from '../access/member.access';
import { matchVisibleTeams } from '../access/team.access';
import type { UserChange } from '../change/change';
import { ConflictError, ForbiddenError, InvalidFieldError } from '../common/errors';
import { requireVisibleRow } from '../database/rows';
import { documents, teams, users, type TaskRow } from '../database/schema';
import { requireVisibleSubcontractor } from '../subcontractor/subcontractor-queries';
import type { TaskViewer } from './task-viewers';

function describeIllegalTransition(currentStatus: TaskStatus): string {
  if (currentStatus === 'cancelled') return 'This task was cancelled, so its status cannot change.';
  if (currentStatus === 'done') return 'This task is already done. It must be reopened first.';
  return 'Work on this task has started, so it cannot go back to open.';
}

/** Throws 403 if `permissions` do not cover `patch`, or 409 if its status transition is illegal. */
export function authorizeUpdate(
  task: TaskRow,
  patch: UpdateTask,
  permissions: TaskPermissions,
): void {
  const {
    status,
    addPhotoKeys: _added,
    removePhotoKeys: _removed,
    reopenReason: _reason,
    ...fields
  } = patch;
  if (!permissions.canSetStatus) {
    throw new ForbiddenError('Only its assignee, its creator or a manager can change this task.');
  }
  if (Object.keys(fields).length > 0 && !permissions.canEdit) {
    throw new ForbiddenError('You can set the status of this task, but not edit it.');
  }
  if (!status || status === task.status) return;
  if (!TASK_TRANSITIONS[task.status].includes(status)) {
    throw new ConflictError(describeIllegalTransition(task.status), 'illegal_transition');
  }
  if (task.status === 'done' && !permissions.canReopen) {
    throw new ForbiddenError(
      'Only its creator or a manager can reopen a task, and not a corrective action that they did themselves.',
    );
  }
  if (status === 'cancelled' && !permissions.canCancel) {
    throw new ForbiddenError('Only its creator or a manager can cancel a corrective action.');
  }
}

/**
 * Throws `NotVisibleError` unless the caller can see each record that `fields` names in `portalId`.
 * The assignee's row is share-locked, so that a concurrent removal waits and then finds this task.
 */
export async function requireVisibleReferences(
  change: UserChange,
  portalId: string,
  fields: Partial<TaskFields>,
): Promise<void> {
  const { tx } = change;
  const grant = change.grant.restrictToPortal(portalId);
  if (fields.assigneeUserId) {
    const condition = and(eq(users.id, fields.assigneeUserId), matchVisibleUsers(grant));
    requireVisibleRow(await tx.select({ id: users.id }).from(users).where(condition).for('share'));
  }
  if (fields.assigneeTeamId) {
    const condition = and(eq(teams.id, fields.assigneeTeamId), matchVisibleTeams(grant));
    requireVisibleRow(await tx.select({ id: teams.id }).from(teams).where(condition).for('share'));
  }
  if (fields.subcontractorId) {
    await requireVisibleSubcontractor(change, portalId, fields.subcontractorId);
  }
  if (fields.documentId) {
    const condition = and(eq(documents.id, fields.documentId), matchVisibleDocuments(grant));
    requireVisibleRow(await tx.select({ id: documents.id }).from(documents).where(condition));
  }
}

export function validateRepeat({ repeat, dueOn }: Partial<TaskFields>): void {
  if (repeat && !dueOn) throw new InvalidFieldError('dueOn', TASK_ERRORS.dueDateRequired);
}

export function validateAssigneeAccess(task: TaskRow, viewers: readonly TaskViewer[]): void {
  if (task.assigneeUserId && !viewers.some(({ isAssignee }) => isAssignee)) {
    throw new InvalidFieldError('assigneeUserId', TASK_ERRORS.assigneeLacksAccess);
  }
}
