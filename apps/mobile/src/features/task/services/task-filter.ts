// The server's filters and order, applied on the device to cached tasks and queued changes.
import {
  taskPrioritySchema,
  type ActionQuery,
  type Task,
  type TaskFilter,
  type TaskQuery,
} from '@toeboard/contracts';
import { isAwaitingVerification, getTaskSearchText, isTaskOpen, searchKey } from '@toeboard/shared';

export type TaskListParams = Pick<TaskQuery, 'portalId' | 'subcontractorId' | 'state' | 'q'> & {
  filter: Exclude<TaskFilter, 'overdue'>;
};

const NO_DUE_DATE = '9999-12-31';

function matchesParams(task: Task, params: TaskListParams, userId: string): boolean {
  const { portalId, subcontractorId, state, filter, q } = params;
  if (portalId && task.portalId !== portalId) return false;
  if (subcontractorId && task.subcontractorId !== subcontractorId) return false;
  if (state && isTaskOpen(task) !== (state === 'open')) return false;
  if (filter === 'mine' && task.assigneeUserId !== userId) return false;
  if (filter === 'teams' && !task.isAssignedToMyTeam) return false;
  return !q || getTaskSearchText(task).includes(searchKey(q));
}

// `localeCompare` calls into the platform on Hermes, which is too slow for thousands of rows.
function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

function compareTasks(a: Task, b: Task): number {
  if (a.closedAt && b.closedAt) return compareStrings(b.closedAt, a.closedAt);
  if (a.closedAt || b.closedAt) return a.closedAt ? 1 : -1;
  const priorities = taskPrioritySchema.options;
  return (
    compareStrings(a.dueOn ?? NO_DUE_DATE, b.dueOn ?? NO_DUE_DATE) ||
    priorities.indexOf(b.priority) - priorities.indexOf(a.priority) ||
    compareStrings(a.createdAt, b.createdAt)
  );
}

export function filterAndSortTasks<Item extends Task>(
  tasks: readonly Item[],
  params: TaskListParams,
  userId: string,
): Item[] {
  return tasks.filter((task) => matchesParams(task, params, userId)).sort(compareTasks);
}

export interface ActionFilter extends Pick<ActionQuery, 'inspectionId' | 'hazardId' | 'state'> {
  portalId: string;
}

/** Selects corrective actions as the server does. */
export function filterActions<Item extends Task>(
  tasks: readonly Item[],
  { portalId, inspectionId, hazardId, state }: ActionFilter,
): Item[] {
  return tasks.filter((task) => {
    if (!task.correctiveAction || task.portalId !== portalId) return false;
    if (inspectionId && task.correctiveAction.inspectionId !== inspectionId) return false;
    if (hazardId && task.correctiveAction.hazardId !== hazardId) return false;
    return state !== 'unresolved' || isTaskOpen(task) || isAwaitingVerification(task);
  });
}
