import type { CreateWorker, UpdateWorker, Worker } from '@toeboard/contracts';
import type { Api } from '../../../shared/api';
import { defineQueuedWrite } from '../../../shared/offline';
import { getWorkerRoute, type WorkerReference } from './worker-reads';

export function createWorker(
  api: Api,
  { subcontractorId, ...fields }: CreateWorker & { subcontractorId: string },
): Promise<Worker> {
  return api.post(`/subcontractors/${subcontractorId}/workers`, { id: api.newId(), ...fields });
}

export function updateWorker(
  api: Api,
  { id, subcontractorId, ...patch }: WorkerReference & UpdateWorker,
): Promise<Worker> {
  return api.patch(getWorkerRoute({ id, subcontractorId }), patch);
}

export function removeWorker(api: Api, worker: WorkerReference): Promise<Worker> {
  return api.delete(getWorkerRoute(worker));
}

export function restoreWorker(api: Api, worker: WorkerReference): Promise<Worker> {
  return api.post(`${getWorkerRoute(worker)}/restore`);
}

export function issueCard(api: Api, worker: WorkerReference): Promise<Worker> {
  return api.post(`${getWorkerRoute(worker)}/card`);
}

export function withdrawCard(api: Api, worker: WorkerReference): Promise<Worker> {
  return api.delete(`${getWorkerRoute(worker)}/card`);
}

/** Queued, so that a slow upload does not block the form. */
export const setPhotoWrite = defineQueuedWrite(
  'worker.setPhoto',
  (input: WorkerReference & { name: string; photoKey: string }) => ({
    label: `Photo of ${input.name}`,
    method: 'patch',
    route: getWorkerRoute(input),
    body: { photoKey: input.photoKey },
    invalidates: ['worker'],
  }),
);
