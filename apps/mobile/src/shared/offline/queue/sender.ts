import { ApiError } from '../../api/api-error';
import type { Api } from '../../api/client';
import type { DeviceFiles } from '../../device/files';
import type { LiveSocket } from '../../device/transport';
import { deliverEntry } from './deliver';
import { findNextEntry } from './dependencies';
import type { Lane, QueueEntry } from './entry';
import type { EntryStore } from './entry-store';

const MAX_SENT_ENTRIES = 100;
const FILE_MISSING_REASON = 'The file is no longer on this device.';

/** Exponential, from about 1 s up to 30 s. Jitter keeps a crew's phones from retrying together. */
function getDefaultBackoffMs(failureCount: number): number {
  return Math.min(30_000, 500 * 2 ** failureCount) * (0.5 + Math.random() / 2);
}

export interface SenderOptions {
  device: {
    files: Pick<DeviceFiles, 'getUri' | 'remove'>;
    runExclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  };
  /** Key prefix and file directory of one user on one server. */
  userDirectory: string;
  api: Api;
  getSocket?(orgId: string): LiveSocket | undefined;
  getBackoffMs?(failureCount: number): number;
}

interface Sender {
  /** Aborts the request of a discarded entry, and starts sending unless a backoff is running. */
  handleEntriesChange(): void;
  /** Cancels the backoff and starts sending. */
  flush(): void;
  stop(): void;
}

/** Sends the entries of `lane`, one at a time, under a lock that all tabs share. */
export function createSender(lane: Lane, store: EntryStore, options: SenderOptions): Sender {
  const { device, userDirectory, api, getSocket, getBackoffMs = getDefaultBackoffMs } = options;
  let phase: 'idle' | 'sending' | 'backoff' | 'stopped' = 'idle';
  let failureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let inFlight: { entryId: string; controller: AbortController } | undefined;
  const isStopped = (): boolean => phase === 'stopped';
  const getEntries = (): readonly QueueEntry[] => store.state.getState().entries;

  function setRetryingEntryId(id: string | undefined): void {
    store.state.setState(({ retryingEntryIds }) => ({
      retryingEntryIds: { ...retryingEntryIds, [lane]: id },
    }));
  }

  function recordOutcome(id: string, outcome: Partial<QueueEntry>): void {
    // During the request, the entry may have been discarded, wiped, or sent by another tab.
    const entry = store.reload(id);
    if (entry && entry.state !== 'sent') store.save({ ...entry, ...outcome });
  }

  async function markSent({ id, file }: QueueEntry): Promise<void> {
    try {
      recordOutcome(id, { state: 'sent', sentAt: Date.now(), body: undefined, message: undefined });
    } catch {
      // Storage is full, and removing acknowledged entries is what frees it.
      store.remove(id);
    }
    const sentEntries = getEntries().filter(({ state }) => state === 'sent');
    sentEntries.sort((a, b) => (a.sentAt ?? 0) - (b.sentAt ?? 0));
    for (const entry of sentEntries.slice(0, -MAX_SENT_ENTRIES)) store.remove(entry.id);
    if (file) await device.files.remove(file.path);
  }

  /** Rethrows `error` if the entry should be retried. */
  async function handleFailure({ id, file }: QueueEntry, error: unknown): Promise<void> {
    if (!(error instanceof ApiError)) throw error;
    if (error.statusCode === 401) return stop();
    if (file && !(await device.files.getUri(file.path))) {
      return recordOutcome(id, { state: 'rejected', reason: FILE_MISSING_REASON });
    }
    if (!error.isRetryable) {
      const reason = error.details[0]?.message ?? error.message;
      return recordOutcome(id, { state: 'rejected', reason });
    }
    setRetryingEntryId(id);
    throw error;
  }

  async function sendEntry(entry: QueueEntry): Promise<void> {
    const controller = new AbortController();
    inFlight = { entryId: entry.id, controller };
    try {
      await deliverEntry(entry, {
        api,
        socket: getSocket?.(entry.orgId),
        signal: controller.signal,
        onProgress: (progress) => store.state.setState({ upload: { entryId: entry.id, progress } }),
      });
      await markSent(entry);
    } catch (error) {
      if (!controller.signal.aborted) await handleFailure(entry, error);
    } finally {
      inFlight = undefined;
      if (entry.file) store.state.setState({ upload: undefined });
    }
  }

  async function drainLane(): Promise<void> {
    // The tab that held the lock before may have sent entries whose storage events are still due.
    store.reloadAll();
    while (!isStopped()) {
      const entry = findNextEntry(lane, getEntries());
      if (!entry) return;
      await sendEntry(entry);
      failureCount = 0;
    }
  }

  async function startSending(): Promise<void> {
    if (phase !== 'idle' || !findNextEntry(lane, getEntries())) return;
    phase = 'sending';
    try {
      await device.runExclusive(`${userDirectory}/${lane}`, drainLane);
      if (isStopped()) return;
      phase = 'idle';
      // An entry may have been added while the lock was being released.
      void startSending();
    } catch {
      if (isStopped()) return;
      phase = 'backoff';
      backoffTimer = setTimeout(endBackoff, getBackoffMs(++failureCount));
    }
  }

  function endBackoff(): void {
    clearTimeout(backoffTimer);
    if (phase === 'backoff') phase = 'idle';
    void startSending();
  }

  function stop(): void {
    phase = 'stopped';
    clearTimeout(backoffTimer);
    inFlight?.controller.abort();
  }

  return {
    handleEntriesChange() {
      if (!getEntries().some(({ id }) => id === inFlight?.entryId)) inFlight?.controller.abort();
      void startSending();
    },
    flush() {
      failureCount = 0;
      setRetryingEntryId(undefined);
      endBackoff();
    },
    stop,
  };
}
