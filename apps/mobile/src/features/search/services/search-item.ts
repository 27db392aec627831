import type { SearchResult } from '@toeboard/contracts';
import type { LocalWorker } from '../../worker/services/roster-workers';

/** A `SearchResult`, except that a worker may come from the gate roster. */
export type SearchItem =
  Exclude<SearchResult, { kind: 'worker' }> | { kind: 'worker'; record: LocalWorker };
