import type { PortalRole, Task } from '@toeboard/contracts';
import { isStaff } from '../roles';

export interface TaskPermissions {
  /** Also permits adding photos, and removing one's own. */
  canSetStatus: boolean;
  canEdit: boolean;
  /** Also permits removing other users' photos. */
  canReopen: boolean;
}

/** Returns what `userId` may do with a visible task. The server enforces it and the app hides buttons by it. */
export function getTaskPermissions(
  task: Pick<Task, 'createdBy' | 'assigneeUserId' | 'isAssignedToMyTeam'>,
  portal: { role: PortalRole; archived: boolean } | undefined,
  userId: string,
): TaskPermissions {
  if (!portal || portal.archived) return { canSetStatus: false, canEdit: false, canReopen: false };
  const isCreatorOrManager = task.createdBy === userId || portal.role === 'manager';
  const isAssignee = task.assigneeUserId === userId || task.isAssignedToMyTeam;
  const canSetStatus = isCreatorOrManager || isAssignee;
  return {
    canSetStatus,
    canEdit: canSetStatus && isStaff(portal.role),
    canReopen: isCreatorOrManager,
  };
}
