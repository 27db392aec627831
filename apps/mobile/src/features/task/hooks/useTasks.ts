import type { Task } from '@toeboard/contracts';
import { usePagedList, useRead, type PagedResult, type ReadResult } from '../../../shared/api';
import { useQueuedEntries } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import {
  filterActions,
  filterAndSortTasks,
  type ActionFilter,
  type TaskListParams,
} from '../services/task-filter';
import { overlayTasks, type LocalTask } from '../services/task-overlay';
import { defineActionList, defineTaskPages, defineTaskRead } from '../services/task-reads';
import { createTaskWrite, updateTaskWrite } from '../services/task-writes';

export function useTaskOverlay(
  tasks: readonly Task[],
  readResult: { fetchedAt: number },
): LocalTask[] {
  const creations = useQueuedEntries(createTaskWrite, readResult);
  const updates = useQueuedEntries(updateTaskWrite, readResult);
  return overlayTasks(tasks, creations, updates);
}

interface TaskListResult extends PagedResult<LocalTask> {
  /** The server's row after which the next page starts. */
  lastLoadedTask: Task | undefined;
}

export function useTaskList(params: TaskListParams): TaskListResult {
  const me = useMe();
  const query = usePagedList(defineTaskPages(params, me.id), { keepPrevious: Boolean(params.q) });
  const items = filterAndSortTasks(useTaskOverlay(query.items, query), params, me.id);
  return { ...query, items, lastLoadedTask: query.items.at(-1) };
}

/** `isUnsent` is true while the task exists only in the queue, when the server would answer 404. */
export function useTask(taskId: string): ReadResult<LocalTask> & { isUnsent: boolean } {
  const isUnsent = useQueuedEntries(createTaskWrite, { fetchedAt: 0 }).some(
    ({ input, state }) => input.id === taskId && state !== 'sent',
  );
  const query = useRead(isUnsent ? null : defineTaskRead(taskId));
  const tasks = useTaskOverlay(query.data ? [query.data] : [], query);
  return { ...query, data: tasks.find(({ id }) => id === taskId), isUnsent };
}

export function useCorrectiveActions(
  filter: ActionFilter,
): ReadResult<Task[]> & { items: LocalTask[] } {
  const query = useRead(defineActionList(filter));
  return { ...query, items: filterActions(useTaskOverlay(query.data ?? [], query), filter) };
}
