import type { Task, TaskEvent } from '@toeboard/contracts';
import {
  defineFullList,
  definePagedList,
  defineRead,
  type CacheReader,
  type PagedList,
  type Read,
} from '../../../shared/api';
import type { PrefetchContext } from '../../../shared/offline';
import { defineCommentList } from '../../comment';
import {
  filterActions,
  filterAndSortTasks,
  type ActionFilter,
  type TaskListParams,
} from './task-filter';

/** Per list, for the user's own tasks and for those of their teams. */
const MAX_OFFLINE_THREADS = 10;

function defineOfflineList(params: TaskListParams, maxRows: number): Read<Task[]> {
  return defineFullList('task', '/tasks', { params, maxRows });
}

/** The user's own tasks have separate lists, so that a large portal cannot displace them. */
const OFFLINE_LISTS = {
  mine: defineOfflineList({ filter: 'mine', state: 'open' }, 1000),
  teams: defineOfflineList({ filter: 'teams', state: 'open' }, 1000),
  open: defineOfflineList({ filter: 'all', state: 'open' }, 2000),
  closed: defineOfflineList({ filter: 'all', state: 'closed' }, 100),
};

async function getOfflineTasks(cache: CacheReader): Promise<Task[]> {
  const lists = await Promise.all(Object.values(OFFLINE_LISTS).map((list) => cache.get(list)));
  const tasks = lists.flatMap((list) => list ?? []);
  return [...new Map(tasks.map((task) => [task.id, task])).values()];
}

export async function prefetchTasks({ prefetchRead }: PrefetchContext): Promise<void> {
  const ownLists = [
    await prefetchRead(OFFLINE_LISTS.mine),
    await prefetchRead(OFFLINE_LISTS.teams),
  ];
  await prefetchRead(OFFLINE_LISTS.open);
  await prefetchRead(OFFLINE_LISTS.closed);
  for (const { id } of ownLists.flatMap((list) => list?.slice(0, MAX_OFFLINE_THREADS) ?? [])) {
    await prefetchRead(defineCommentList({ type: 'task', id }));
  }
}

export function defineTaskPages(params: TaskListParams, userId: string): PagedList<Task> {
  return definePagedList(['task', 'company'], '/tasks', {
    params,
    fallback: async (cache) => filterAndSortTasks(await getOfflineTasks(cache), params, userId),
  });
}

export function defineTaskRead(taskId: string): Read<Task> {
  return defineRead(['task', 'company', 'document'], `/tasks/${taskId}`, {
    listRoute: /^\/tasks$/,
    fallback: async (cache) => (await getOfflineTasks(cache)).find(({ id }) => id === taskId),
  });
}

export function defineActionList(filter: ActionFilter): Read<Task[]> {
  const { portalId, ...params } = filter;
  return defineFullList('task', `/portals/${portalId}/corrective-actions`, {
    params,
    fallback: async (cache) => filterActions(await getOfflineTasks(cache), filter),
  });
}

export function defineTaskEventList(taskId: string): Read<TaskEvent[]> {
  return defineFullList('task', `/tasks/${taskId}/events`);
}
