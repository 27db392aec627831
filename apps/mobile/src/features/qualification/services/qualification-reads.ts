import type { Qualification } from '@toeboard/contracts';
import { defineFullList, type Read } from '../../../shared/api';

const MAX_OFFLINE_RECORDS = 4000;

/** Records embed their type's name and `warnDays`. */
const RESOURCES = ['qualification', 'qualificationType'] as const;

/** A company on a portal or, with `workerId`, one of its workers. */
export interface RecordHolder {
  subcontractorId: string;
  workerId?: string;
}

/** The prefetched records of a portal's companies, grouped by company. A newly linked company brings its own. */
export function defineOfflineQualifications(portalId: string): Read<Qualification[]> {
  return defineFullList([...RESOURCES, 'subcontractor'], `/portals/${portalId}/qualifications`, {
    maxRows: MAX_OFFLINE_RECORDS,
  });
}

export function defineQualificationList(
  portalId: string,
  { subcontractorId, workerId }: RecordHolder,
): Read<Qualification[]> {
  return defineFullList(RESOURCES, `/subcontractors/${subcontractorId}/qualifications`, {
    params: { workerId },
    async fallback(cache) {
      const portalRecords = await cache.get(defineOfflineQualifications(portalId));
      if (!portalRecords || workerId) return undefined;
      const records = portalRecords.filter((record) => record.subcontractorId === subcontractorId);
      if (portalRecords.length < MAX_OFFLINE_RECORDS) return records;
      // A truncated list is complete only for the companies before its last one.
      return records.length > 0 && records.at(-1) !== portalRecords.at(-1) ? records : undefined;
    },
  });
}
