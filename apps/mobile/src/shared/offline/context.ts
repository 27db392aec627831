import { createContext } from 'react';
import { useProvided } from '../api/context';
import type { Queue, QueueWriter } from './queue/queue';

export interface Offline {
  queue: Queue;
  writer: QueueWriter & Pick<Queue, 'retry' | 'discard'>;
  /** The folder, and the prefix of keys, for what came from this organization's server. */
  folder: string;
  /** The prefix of this person's drafts in this organization. */
  drafts: string;
}

export const OfflineContext = createContext<Offline | null>(null);

export function useOffline(): Offline {
  return useProvided(OfflineContext);
}

/**
 * Where to keep files, and `device.store` keys, that came from the server. It is wiped when the
 * session or the membership ends, and its `cache` subfolder also whenever access changes.
 */
export function useFileFolder(): string {
  return useOffline().folder;
}
