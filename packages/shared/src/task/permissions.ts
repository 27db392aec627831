import type { CorrectiveAction, PortalRole, Task } from '@toeboard/contracts';
import { isStaff } from '../roles';

export interface TaskPermissions {
  /** Also permits adding photos, and removing one's own. */
  canSetStatus: boolean;
  canEdit: boolean;
  canCancel: boolean;
  /** Also permits verifying a corrective action, and removing other users' photos. */
  canReopen: boolean;
}

interface PermissionFields extends Pick<
  Task,
  'createdBy' | 'assigneeUserId' | 'isAssignedToMyTeam'
> {
  correctiveAction: Pick<CorrectiveAction, 'completedBy'> | null;
}

/** Returns what `userId` may do with a visible task. The server enforces it and the app hides buttons by it. */
export function getTaskPermissions(
  task: PermissionFields,
  portal: { role: PortalRole; archived: boolean } | undefined,
  userId: string,
): TaskPermissions {
  if (!portal || portal.archived) {
    return { canSetStatus: false, canEdit: false, canCancel: false, canReopen: false };
  }
  const isCreatorOrManager = task.createdBy === userId || portal.role === 'manager';
  const isAssignee = task.assigneeUserId === userId || task.isAssignedToMyTeam;
  const canSetStatus = isCreatorOrManager || isAssignee;
  return {
    canSetStatus,
    canEdit: canSetStatus && isStaff(portal.role),
    // Cancelling would let an assignee close a corrective action without proof.
    canCancel: task.correctiveAction ? isCreatorOrManager : canSetStatus,
    canReopen: isCreatorOrManager && task.correctiveAction?.completedBy !== userId,
  };
}
