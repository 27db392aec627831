import { getTaskPermissions, type TaskPermissions } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import { matchVisibleTasks } from '../access/task.access';
import type { UserChange } from '../change/change';
import { requireVisibleRow } from '../database/rows';
import {
  correctiveActions,
  tasks,
  type CorrectiveActionRow,
  type TaskRow,
} from '../database/schema';
import { selectIsAssignedToMyTeam } from './task-columns';

export interface LockedTask {
  task: TaskRow;
  correctiveAction: CorrectiveActionRow | null;
  permissions: TaskPermissions;
}

/** Locks a task that the caller can see. Throws 409 if its portal is archived. */
export async function lockTask({ grant, tx }: UserChange, taskId: string): Promise<LockedTask> {
  const { task, isAssignedToMyTeam } = requireVisibleRow(
    await tx
      .select({ task: tasks, isAssignedToMyTeam: selectIsAssignedToMyTeam(grant) })
      .from(tasks)
      .where(and(eq(tasks.id, taskId), matchVisibleTasks(grant)))
      .for('no key update'),
  );
  // A join would return this row as it was before the wait for the lock.
  const [correctiveAction = null] = await tx
    .select()
    .from(correctiveActions)
    .where(eq(correctiveActions.taskId, taskId));
  const permissions = getTaskPermissions(
    { ...task, isAssignedToMyTeam, correctiveAction },
    grant.requireWritablePortal(task.portalId),
    grant.userId,
  );
  return { task, correctiveAction, permissions };
}
