import type { TaskFilter } from '@toeboard/contracts';
import { isTaskOverdue } from '@toeboard/shared';
import type { PagedResult } from '../../../shared/api';
import { useToday } from '../../../shared/session';
import type { TaskListParams } from '../services/task-filter';
import type { LocalTask } from '../services/task-overlay';
import { useTaskList } from './useTasks';

export type TaskView = TaskFilter | 'closed';

const VIEW_PARAMS: Record<TaskView, TaskListParams> = {
  mine: { filter: 'mine', state: 'open' },
  teams: { filter: 'teams', state: 'open' },
  all: { filter: 'all', state: 'open' },
  // Overdue tasks are a prefix of the open ones. Truncating that list follows the date offline.
  overdue: { filter: 'all', state: 'open' },
  closed: { filter: 'all', state: 'closed' },
};

/** Lists the tasks of one filter chip. A search also finds closed tasks. */
export function useTaskView(
  view: TaskView,
  scope: Pick<TaskListParams, 'portalId' | 'q'>,
): PagedResult<LocalTask> {
  const today = useToday();
  const { filter, state } = VIEW_PARAMS[view];
  const tasks = useTaskList({
    ...scope,
    filter,
    state: scope.q && state === 'open' ? undefined : state,
  });
  if (view !== 'overdue') return tasks;

  const { lastLoadedTask } = tasks;
  return {
    ...tasks,
    items: tasks.items.filter((task) => isTaskOverdue(task, today)),
    hasNextPage:
      tasks.hasNextPage && lastLoadedTask !== undefined && isTaskOverdue(lastLoadedTask, today),
  };
}
