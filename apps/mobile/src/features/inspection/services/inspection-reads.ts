import type { Inspection, InspectionDetail, InspectionTrends, Template } from '@toeboard/contracts';
import {
  defineFullList,
  definePagedList,
  defineRead,
  type PagedList,
  type Read,
} from '../../../shared/api';
import type { Prefetcher } from '../../../shared/offline';

/** Per portal: how many recent inspections are listed offline, and how many of them open. */
const MAX_OFFLINE_ROWS = 100;
const MAX_OFFLINE_DETAILS = 5;

export const templateList = defineFullList<Template>('template', '/inspection-templates');

export function defineOfflineInspections(portalId: string): Read<Inspection[]> {
  return defineFullList('inspection', `/portals/${portalId}/inspections`, {
    maxRows: MAX_OFFLINE_ROWS,
  });
}

export function defineInspectionPages(
  portalId: string,
  subcontractorId?: string,
): PagedList<Inspection> {
  return definePagedList(['inspection', 'company'], `/portals/${portalId}/inspections`, {
    params: { subcontractorId },
    fallback: async (cache) => {
      const inspections = await cache.get(defineOfflineInspections(portalId));
      return inspections?.filter(
        (inspection) => !subcontractorId || inspection.subcontractorId === subcontractorId,
      );
    },
  });
}

export function defineInspectionRead(inspectionId: string): Read<InspectionDetail> {
  return defineRead(['inspection', 'document'], `/inspections/${inspectionId}`);
}

export function defineTrendsRead(portalId: string): Read<InspectionTrends> {
  return defineRead(['inspection', 'task'], `/portals/${portalId}/inspection-trends`);
}

export const prefetchInspections: Prefetcher = async ({ portals, prefetchRead }) => {
  const inspectedPortals = portals.filter(
    ({ modules, role }) => modules.includes('inspections') && role !== 'client',
  );
  if (inspectedPortals.length > 0) await prefetchRead(templateList);
  for (const portal of inspectedPortals) {
    const inspections = (await prefetchRead(defineOfflineInspections(portal.id))) ?? [];
    await prefetchRead(defineTrendsRead(portal.id));
    for (const { id } of inspections.slice(0, MAX_OFFLINE_DETAILS)) {
      await prefetchRead(defineInspectionRead(id));
    }
  }
};
