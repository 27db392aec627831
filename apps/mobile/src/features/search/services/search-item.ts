import type { SearchResult } from '@toeboard/contracts';
import type { WorkerSummary } from '../../worker/components/WorkerRow';

/** A `SearchResult`, except that a worker from the gate roster has only the fields that its row shows. */
export type SearchItem =
  Exclude<SearchResult, { kind: 'worker' }> | { kind: 'worker'; record: FoundWorker };

export type FoundWorker = WorkerSummary & { portalId: string; companyName: string };
