import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { TIMEOUT_MS } from '../api/client';
import { useSession } from '../session';
import { useOfflineScope, type OfflineScope } from './context';
import { findRejections } from './queue/dependencies';
import { isUnsent, type QueuedWrite, type QueueEntry } from './queue/entry';
import type { QueueState } from './queue/entry-store';

function useQueueState<Selection>(selector: (state: QueueState) => Selection): Selection {
  return useStore(useOfflineScope().queue.state, useShallow(selector));
}

export function useQueue(): OfflineScope['writer'] {
  return useOfflineScope().writer;
}

/**
 * Returns the entries of one kind to overlay on `readResult`, oldest first: the unsent ones, and
 * those acknowledged after it was fetched. An entry's record may already be in `readResult`.
 */
export function useQueuedEntries<Input>(
  { kind }: QueuedWrite<Input>,
  readResult: { fetchedAt: number },
): QueueEntry<Input>[] {
  const orgId = useSession().me?.orgId;
  // A read with no data yet started at most TIMEOUT_MS ago.
  const fetchedAt = readResult.fetchedAt || Date.now() - TIMEOUT_MS;
  return useQueueState(({ entries }) =>
    entries.filter(
      (entry): entry is QueueEntry<Input> =>
        entry.kind === kind && entry.orgId === orgId && (entry.sentAt ?? Infinity) > fetchedAt,
    ),
  );
}

/** The user's pending and rejected entries in every organization, oldest first. */
export function useUnsentEntries(): QueueEntry[] {
  return useQueueState(({ entries }) => entries.filter(isUnsent));
}

/** True while a pending entry's last attempt has failed with a retryable error. */
export function useIsRetrying(): boolean {
  return useQueueState(({ entries, retryingEntryIds }) => {
    const ids = Object.values(retryingEntryIds);
    return entries.some(({ id, state }) => state === 'pending' && ids.includes(id));
  });
}

interface EntryStatus {
  /** The rejected entry that blocks this one: itself, or a dependency. */
  rejection: QueueEntry | undefined;
  /** From 0 to 1 while the entry's file, or a dependency's, is uploading. */
  progress: number | undefined;
  /** True if the last attempt of the entry, or of a dependency, failed with a retryable error. */
  isRetrying: boolean;
}

export function useEntryStatus({ id, dependsOn }: QueueEntry): EntryStatus {
  const relatedIds = [id, ...dependsOn];
  return useQueueState(({ entries, upload, retryingEntryIds }) => ({
    rejection: findRejections(id, entries)[0],
    progress: upload && relatedIds.includes(upload.entryId) ? upload.progress : undefined,
    isRetrying: Object.values(retryingEntryIds).some((other) => relatedIds.includes(other)),
  }));
}
