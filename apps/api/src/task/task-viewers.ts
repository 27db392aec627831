import type { PortalRole } from '@toeboard/contracts';
import { and, eq } from 'drizzle-orm';
import { candidateViewer } from '../access/recipients';
import { matchAssignee, matchVisibleTasks } from '../access/task.access';
import type { UserChange } from '../change/change';
import type { Executor } from '../database/database';
import { effectiveRoles, tasks, type TaskRow } from '../database/schema';
import { selectScalar } from '../database/sql';

export interface TaskViewer {
  userId: string;
  role: PortalRole;
  /** True for the assigned user, or a member of the assigned team. */
  isAssignee: boolean;
}

/** Returns the users who can see the stored state of `task`. */
export function findTaskViewers(executor: Executor, task: TaskRow): Promise<TaskViewer[]> {
  return executor
    .select({
      userId: effectiveRoles.userId,
      role: effectiveRoles.role,
      isAssignee: selectScalar<boolean>(matchAssignee(candidateViewer, tasks.assigneeId)),
    })
    .from(effectiveRoles)
    .innerJoin(tasks, matchVisibleTasks(candidateViewer))
    .where(and(eq(effectiveRoles.portalId, task.portalId), eq(tasks.id, task.id)));
}

export function publishTask(
  change: UserChange,
  task: TaskRow,
  viewers: readonly TaskViewer[],
): void {
  const userIds = [...new Set(viewers.map(({ userId }) => userId))];
  change.publishChanged({ portalId: task.portalId, userIds }, 'task', task.id);
}
