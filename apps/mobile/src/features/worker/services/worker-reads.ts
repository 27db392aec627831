import { LIMITS, type Roster, type Worker, type WorkerQuery } from '@toeboard/contracts';
import { searchKey } from '@toeboard/shared';
import {
  defineFullList,
  definePagedList,
  defineRead,
  portalList,
  type CacheReader,
  type PagedList,
  type Read,
} from '../../../shared/api';
import { convertRosterWorkers, type LocalWorker } from './roster-workers';

/** An import, or a change to the types or trades, is published only as a `subcontractor` change. */
export const WORKER_RESOURCES = ['worker', 'subcontractor'] as const;

export type WorkerReference = Pick<Worker, 'id' | 'subcontractorId'>;

type WorkerFilter = Pick<WorkerQuery, 'q' | 'removed'>;

export function getWorkerRoute({ id, subcontractorId }: WorkerReference): string {
  return `/subcontractors/${subcontractorId}/workers/${id}`;
}

/** Identifies the roster in the cache. The gate feature loads it for staff. */
export function defineCachedRoster(portalId: string): Omit<Read<{ roster: Roster }>, 'load'> {
  return {
    resources: WORKER_RESOURCES,
    route: `/portals/${portalId}/gate-roster`,
    shape: 'custom',
  };
}

/** Returns a company's current and removed workers, or undefined if no cached roster has it. */
async function findRosterWorkers(
  cache: CacheReader,
  subcontractorId: string,
): Promise<LocalWorker[] | undefined> {
  for (const portal of (await cache.get(portalList)) ?? []) {
    const roster = (await cache.get(defineCachedRoster(portal.id)))?.roster;
    const company = roster?.companies.find(
      (candidate) => candidate.subcontractorId === subcontractorId,
    );
    if (roster && company) return convertRosterWorkers(portal.id, roster.types, company);
  }
  return undefined;
}

export function filterWorkers(
  workers: readonly LocalWorker[],
  { q = '', removed }: WorkerFilter,
): LocalWorker[] {
  const searchText = searchKey(q);
  return workers.filter(
    ({ name, removedAt }) => Boolean(removedAt) === removed && searchKey(name).includes(searchText),
  );
}

/** The first page of a company's workers, which its screen loads and the other reads fall back on. */
export function defineCompanyWorkers(subcontractorId: string): Read<LocalWorker[]> {
  return defineFullList(WORKER_RESOURCES, `/subcontractors/${subcontractorId}/workers`, {
    maxRows: LIMITS.pageRows,
    async fallback(cache) {
      const rosterWorkers = await findRosterWorkers(cache, subcontractorId);
      return rosterWorkers && filterWorkers(rosterWorkers, { removed: false });
    },
  });
}

export function defineWorkerList(
  subcontractorId: string,
  filter: WorkerFilter,
): PagedList<LocalWorker> {
  return definePagedList(WORKER_RESOURCES, `/subcontractors/${subcontractorId}/workers`, {
    params: filter,
    async fallback(cache) {
      const rosterWorkers = await findRosterWorkers(cache, subcontractorId);
      if (rosterWorkers) return filterWorkers(rosterWorkers, filter);
      const firstPage = await cache.get(defineCompanyWorkers(subcontractorId));
      if (!firstPage || filter.removed || firstPage.length === LIMITS.pageRows) return undefined;
      return filterWorkers(firstPage, filter);
    },
  });
}

export function defineWorkerRead(worker: WorkerReference): Read<LocalWorker> {
  const { id, subcontractorId } = worker;
  return defineRead(WORKER_RESOURCES, getWorkerRoute(worker), {
    async fallback(cache) {
      // The roster comes first, because it is refetched after every change.
      const workers =
        (await findRosterWorkers(cache, subcontractorId)) ??
        (await cache.get(defineCompanyWorkers(subcontractorId)));
      return workers?.find((candidate) => candidate.id === id);
    },
  });
}
