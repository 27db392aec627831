import type { CalendarDate, KnownCompany, Page, Subcontractor } from '@toeboard/contracts';
import {
  defineFullList,
  definePagedList,
  defineRead,
  type Api,
  type PagedList,
  type Read,
} from '../../../shared/api';
import { filterSubcontractors, type SubcontractorFilter } from './subcontractor-filter';

export const MAX_OFFLINE_SUBCONTRACTORS = 2000;

/** The prefetched list, which the other reads fall back on. */
export function defineOfflineSubcontractors(portalId: string): Read<Subcontractor[]> {
  return defineFullList('subcontractor', `/portals/${portalId}/subcontractors`, {
    maxRows: MAX_OFFLINE_SUBCONTRACTORS,
  });
}

export function defineSubcontractorList(
  portalId: string,
  filter: SubcontractorFilter,
  today: CalendarDate,
): PagedList<Subcontractor> {
  return definePagedList('subcontractor', `/portals/${portalId}/subcontractors`, {
    params: filter,
    async fallback(cache) {
      const subcontractors = await cache.get(defineOfflineSubcontractors(portalId));
      return subcontractors && filterSubcontractors(subcontractors, filter, today);
    },
  });
}

export function defineSubcontractorRead(id: string): Read<Subcontractor> {
  return defineRead('subcontractor', `/subcontractors/${id}`, {
    listRoute: /^\/portals\/[^/]+\/subcontractors$/,
    async fallback(cache) {
      const subcontractors = await cache.getAcrossPortals(defineOfflineSubcontractors);
      return subcontractors.find((subcontractor) => subcontractor.id === id);
    },
  });
}

export function defineKnownCompanySearch(portalId: string, q: string): Read<Page<KnownCompany>> {
  return defineRead('subcontractor', `/portals/${portalId}/known-companies`, {
    params: { q, limit: 3 },
  });
}

export function searchKnownCompanies(
  api: Api,
  portalId: string,
  q: string,
): Promise<Page<KnownCompany>> {
  const { route, params } = defineKnownCompanySearch(portalId, q);
  return api.get(route, params);
}
