import type {
  CreateSubcontractor,
  CreateWaiver,
  ReasonInput,
  Subcontractor,
  UpdateSubcontractor,
} from '@toeboard/contracts';
import type { Api } from '../../../shared/api';

type SubcontractorKey = Pick<Subcontractor, 'id'>;

export function createSubcontractor(
  api: Api,
  { portalId, ...input }: CreateSubcontractor & { portalId: string },
): Promise<Subcontractor> {
  return api.post(`/portals/${portalId}/subcontractors`, { ...input, id: api.newId() });
}

export function updateSubcontractor(
  api: Api,
  { id, ...patch }: SubcontractorKey & UpdateSubcontractor,
): Promise<Subcontractor> {
  return api.patch(`/subcontractors/${id}`, patch);
}

export function removeSubcontractor(api: Api, { id }: SubcontractorKey): Promise<void> {
  return api.delete(`/subcontractors/${id}`);
}

export function createWaiver(
  api: Api,
  { id, ...input }: SubcontractorKey & CreateWaiver,
): Promise<Subcontractor> {
  return api.post(`/subcontractors/${id}/waivers`, input);
}

export function deleteWaiver(
  api: Api,
  { id, typeId }: SubcontractorKey & { typeId: string },
): Promise<Subcontractor> {
  return api.delete(`/subcontractors/${id}/waivers/${typeId}`);
}

export function createSuspension(
  api: Api,
  { id, reason }: SubcontractorKey & ReasonInput,
): Promise<Subcontractor> {
  return api.post(`/subcontractors/${id}/suspension`, { reason });
}

export function deleteSuspension(api: Api, { id }: SubcontractorKey): Promise<Subcontractor> {
  return api.delete(`/subcontractors/${id}/suspension`);
}
