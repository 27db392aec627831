import type { Inspection, InspectionDetail } from '@toeboard/contracts';
import { usePagedList, useRead, type PagedResult, type ReadResult } from '../../../shared/api';
import { useDraftRecords, useQueuedEntries, type QueueEntry } from '../../../shared/offline';
import {
  toInspection,
  type FinishedDraft,
  type InspectionDraft,
} from '../services/inspection-draft';
import { defineInspectionPages, defineInspectionRead } from '../services/inspection-reads';
import { finishInspectionWrite } from '../services/inspection-writes';

export interface LocalInspection extends Inspection {
  /** Set while the inspection exists only in the queue. */
  entry?: QueueEntry<FinishedDraft>;
}

export type LocalInspectionDetail = InspectionDetail & LocalInspection;

function toLocalInspection(entry: QueueEntry<FinishedDraft>): LocalInspectionDetail {
  return { ...toInspection(entry.input), entry };
}

export function useInspectionList(
  portalId: string,
  subcontractorId?: string,
): PagedResult<LocalInspection> {
  const query = usePagedList(defineInspectionPages(portalId, subcontractorId));
  const loadedIds = new Set(query.items.map(({ id }) => id));
  const entries = useQueuedEntries(finishInspectionWrite, query).filter(
    ({ input }) =>
      input.portalId === portalId &&
      (!subcontractorId || input.subcontractorId === subcontractorId) &&
      !loadedIds.has(input.id),
  );
  return { ...query, items: [...entries.map(toLocalInspection).reverse(), ...query.items] };
}

/** An inspection is first a `draft`, then a queue entry, then the server's record. */
export function useInspection(inspectionId: string): {
  draft: InspectionDraft | undefined;
  finished: ReadResult<LocalInspectionDetail>;
} {
  const draft = useDraftRecords<InspectionDraft>().find(({ id }) => id === inspectionId);
  const entries = useQueuedEntries(finishInspectionWrite, { fetchedAt: 0 });
  const entry = entries.find(({ input }) => input.id === inspectionId);
  const isOnServer = !draft && (!entry || entry.state === 'sent');
  const query = useRead(isOnServer ? defineInspectionRead(inspectionId) : null);
  return { draft, finished: { ...query, data: query.data ?? (entry && toLocalInspection(entry)) } };
}
