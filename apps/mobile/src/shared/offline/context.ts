import { createContext } from 'react';
import { useRequiredContext } from '../api/context';
import type { DraftRecordStore } from './draft-records';
import type { Queue, QueueWriter } from './queue/queue';

export interface OfflineScope {
  queue: Queue;
  writer: QueueWriter & Pick<Queue, 'retry' | 'discard' | 'flush'>;
  /** File directory and key prefix for the current organization's server data. */
  dataDirectory: string;
  /** Key prefix for the user's drafts in the current organization. */
  draftKeyPrefix: string;
  draftRecords: DraftRecordStore<unknown>;
}

export const OfflineContext = createContext<OfflineScope | null>(null);

export function useOfflineScope(): OfflineScope {
  return useRequiredContext(OfflineContext);
}

/**
 * The directory for files, and the prefix for `device.store` keys, that hold server data. It is
 * wiped when the session or the membership ends; its `cache` subdirectory on any access change too.
 */
export function useDataDirectory(): string {
  return useOfflineScope().dataDirectory;
}
