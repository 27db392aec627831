import type { ChasingSetting, OutstandingItems, RenewalRequest } from '@toeboard/contracts';
import {
  definePagedList,
  defineRead,
  type Api,
  type PagedList,
  type Read,
} from '../../../shared/api';

const ITEM_RESOURCES = ['subcontractor', 'worker'] as const;

export const ownItemsRead = defineRead<OutstandingItems>(ITEM_RESOURCES, '/me/renewal-items');

export function defineItemsRead(subcontractorId: string): Read<OutstandingItems> {
  return defineRead(ITEM_RESOURCES, `/subcontractors/${subcontractorId}/renewal-items`);
}

/** Depends on `subcontractor` because a new contact e-mail revokes the links. */
export function defineRequestList(subcontractorId: string): PagedList<RenewalRequest> {
  const route = `/subcontractors/${subcontractorId}/renewal-requests`;
  return definePagedList(['renewal', 'subcontractor'], route, { params: { limit: 5 } });
}

export function defineChasingRead(portalId: string): Read<ChasingSetting> {
  return defineRead('renewal', `/portals/${portalId}/chasing`);
}

export function requestRenewal(api: Api, subcontractorId: string): Promise<RenewalRequest> {
  return api.post(`/subcontractors/${subcontractorId}/renewal-requests`);
}

export function revokeLinks(api: Api, subcontractorId: string): Promise<void> {
  return api.delete(`/subcontractors/${subcontractorId}/renewal-links`);
}

export function updateChasing(
  api: Api,
  { portalId, ...setting }: ChasingSetting & { portalId: string },
): Promise<ChasingSetting> {
  return api.put(`/portals/${portalId}/chasing`, setting);
}
