import type { Hazard } from '@toeboard/contracts';
import { usePagedList, useRead, type PagedResult, type ReadResult } from '../../../shared/api';
import { useQueuedEntries, type QueueEntry } from '../../../shared/offline';
import { defineHazardPages, defineHazardRead, reportHazardWrite } from '../services/hazard-api';

export interface LocalHazard extends Hazard {
  /** Set while the report exists only in the queue. */
  entry?: QueueEntry;
}

export function useHazardList(portalId: string, state?: 'new'): PagedResult<LocalHazard> {
  const query = usePagedList(defineHazardPages(portalId, state));
  const queued = useQueuedEntries(reportHazardWrite, query)
    .filter(({ input }) => input.portalId === portalId)
    .filter(({ input }) => !query.items.some(({ id }) => id === input.id))
    .map((entry) => ({ ...entry.input, entry }));
  return { ...query, items: [...queued.reverse(), ...query.items] };
}

export function useHazard(hazardId: string): ReadResult<LocalHazard> {
  const entry = useQueuedEntries(reportHazardWrite, { fetchedAt: 0 }).find(
    ({ input }) => input.id === hazardId,
  );
  const query = useRead(entry && entry.state !== 'sent' ? null : defineHazardRead(hazardId));
  return { ...query, data: query.data ?? (entry && { ...entry.input, entry }) };
}
