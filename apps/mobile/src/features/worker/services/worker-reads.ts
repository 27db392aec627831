import { LIMITS, type Worker, type WorkerQuery } from '@toeboard/contracts';
import { searchKey } from '@toeboard/shared';
import {
  defineFullList,
  definePagedList,
  defineRead,
  type PagedList,
  type Read,
} from '../../../shared/api';

/** An import, or a change to the types or trades, is published only as a `subcontractor` change. */
export const WORKER_RESOURCES = ['worker', 'subcontractor'] as const;

export type WorkerReference = Pick<Worker, 'id' | 'subcontractorId'>;

export function getWorkerRoute({ id, subcontractorId }: WorkerReference): string {
  return `/subcontractors/${subcontractorId}/workers/${id}`;
}

/** The first page of a company's workers, which its screen loads and the other reads fall back on. */
export function defineCompanyWorkers(subcontractorId: string): Read<Worker[]> {
  return defineFullList(WORKER_RESOURCES, `/subcontractors/${subcontractorId}/workers`, {
    maxRows: LIMITS.pageRows,
  });
}

export function defineWorkerList(
  subcontractorId: string,
  { q = '', removed }: Pick<WorkerQuery, 'q' | 'removed'>,
): PagedList<Worker> {
  return definePagedList(WORKER_RESOURCES, `/subcontractors/${subcontractorId}/workers`, {
    params: { q, removed },
    async fallback(cache) {
      const workers = await cache.get(defineCompanyWorkers(subcontractorId));
      if (!workers || removed || workers.length === LIMITS.pageRows) return undefined;
      return workers.filter(({ name }) => searchKey(name).includes(searchKey(q)));
    },
  });
}

export function defineWorkerRead(worker: WorkerReference): Read<Worker> {
  return defineRead(WORKER_RESOURCES, getWorkerRoute(worker), {
    async fallback(cache) {
      const workers = await cache.get(defineCompanyWorkers(worker.subcontractorId));
      return workers?.find(({ id }) => id === worker.id);
    },
  });
}
