import type { CloseHazard, Hazard } from '@toeboard/contracts';
import { HAZARD_KIND_LABELS } from '@toeboard/shared';
import {
  defineFullList,
  definePagedList,
  defineRead,
  type Api,
  type PagedList,
  type Read,
} from '../../../shared/api';
import { defineQueuedWrite, type Prefetcher } from '../../../shared/offline';

const MAX_OFFLINE_HAZARDS = 50;

function defineOfflineHazards(portalId: string): Read<Hazard[]> {
  return defineFullList('hazard', `/portals/${portalId}/hazards`, { maxRows: MAX_OFFLINE_HAZARDS });
}

export const prefetchHazards: Prefetcher = async ({ portals, prefetchRead }) => {
  for (const { id } of portals) await prefetchRead(defineOfflineHazards(id));
};

export function defineHazardPages(portalId: string, state?: Hazard['state']): PagedList<Hazard> {
  return definePagedList('hazard', `/portals/${portalId}/hazards`, {
    params: { state },
    fallback: async (cache) => {
      const hazards = await cache.get(defineOfflineHazards(portalId));
      return hazards?.filter((hazard) => !state || hazard.state === state);
    },
  });
}

export function defineHazardRead(hazardId: string): Read<Hazard> {
  return defineRead('hazard', `/hazards/${hazardId}`, {
    fallback: async (cache) =>
      (await cache.getAcrossPortals(defineOfflineHazards)).find(({ id }) => id === hazardId),
  });
}

export function closeHazard(
  api: Api,
  { hazardId, ...body }: CloseHazard & { hazardId: string },
): Promise<Hazard> {
  return api.post(`/hazards/${hazardId}/close`, body);
}

export const reportHazardWrite = defineQueuedWrite(
  'hazard.report',
  ({ id, portalId, kind, description, photo, reportedAt }: Hazard) => ({
    label: `${HAZARD_KIND_LABELS[kind]} report`,
    preview: description,
    method: 'post',
    route: `/portals/${portalId}/hazards`,
    body: { id, kind, description, reportedAt, photoKey: photo?.fileKey },
    invalidates: ['hazard'],
  }),
);
