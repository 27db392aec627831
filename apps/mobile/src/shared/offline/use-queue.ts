import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { TIMEOUT_MS } from '../api/client';
import { useSession } from '../session';
import { useOffline, type Offline } from './context';
import { isUnsent, type QueuedWrite, type QueueEntry } from './queue/entry';
import type { QueueState } from './queue/entry-store';
import { dependantsOf, refusalOf } from './queue/order';

function useQueueState<Part>(pick: (state: QueueState) => Part): Part {
  return useStore(useOffline().queue.state, useShallow(pick));
}

export function useQueue(): Offline['writer'] {
  return useOffline().writer;
}

/**
 * The entries of one kind to lay over a read, oldest first: the unsent ones, and those that the
 * server acknowledged after the read was fetched. An entry's record may already be in the read.
 */
export function useQueued<Input>(
  { kind }: QueuedWrite<Input>,
  over: { fetchedAt: number },
): QueueEntry<Input>[] {
  const orgId = useSession().me?.orgId;
  // A read with no data yet lacks only what was sent while it has been waiting.
  const since = over.fetchedAt || Date.now() - TIMEOUT_MS;
  return useQueueState(({ entries }) =>
    entries.filter(
      (entry): entry is QueueEntry<Input> =>
        entry.kind === kind && entry.orgId === orgId && (entry.sentAt ?? Infinity) > since,
    ),
  );
}

/** All of this person's unsent work, in every organization, oldest first. */
export function useUnsent(): QueueEntry[] {
  return useQueueState(({ entries }) => entries.filter(isUnsent));
}

/** Whether the last try at sending failed in a way that will be tried again. */
export function useIsStalled(): boolean {
  return useQueueState(({ isStalled }) => isStalled);
}

/** The upload of a file that is still only on this device, at `entry.file.path`. */
export function useQueuedFile(fileKey: string | null | undefined): QueueEntry | undefined {
  return useQueueState(({ entries }) =>
    entries.find((entry) => isUnsent(entry) && entry.file && entry.file.fileKey === fileKey),
  );
}

interface Standing {
  /** The refused entry that holds this one: itself, or one that it waits for. */
  refusal: QueueEntry | undefined;
  /** How many other changes would go with a discard. */
  dependants: number;
  /** From 0 to 1, while its own file or one that it waits for is on its way. */
  progress: number | undefined;
}

export function useStanding({ id, after }: QueueEntry): Standing {
  return useQueueState(({ entries, progress }) => ({
    refusal: refusalOf(id, entries),
    dependants: dependantsOf([id], entries).length,
    progress: [id, ...after].map((each) => progress[each]).find((part) => part !== undefined),
  }));
}
