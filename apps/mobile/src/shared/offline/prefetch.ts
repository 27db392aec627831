import type { Me, Portal } from '@toeboard/contracts';
import { ApiError } from '../api/api-error';
import type { ReadCache } from '../api/read-cache';
import { portalList, type Read } from '../api/reads';
import type { KeyValueStore } from '../device/storage';

/** Leaves the network and the CPU to the visible screen first. */
const START_DELAY_MS = 500;
/** The cooldown is this multiple of a run's duration, so a busy portal cannot drain the battery. */
const COOLDOWN_FACTOR = 10;
const MAX_COOLDOWN_MS = 120_000;
const RETRY_DELAY_MS = 30_000;
const REFRESH_INTERVAL_MS = 30 * 60_000;

export interface PrefetchContext {
  me: Me;
  portals: Portal[];
  store: KeyValueStore;
  /** Fetches `read` unless its cached data is fresh. Resolves to undefined on failure. */
  prefetchRead<Data>(read: Read<Data>): Promise<Data | undefined>;
}

/** Fetches the data that a feature needs offline, before its screens are opened. */
export type Prefetcher = (context: PrefetchContext) => Promise<unknown>;

interface PrefetchScheduler {
  /** Schedules a run of every prefetcher. An urgent run skips the cooldown. */
  requestRun(options?: { isUrgent: boolean }): void;
  stop(): void;
}

export function createPrefetchScheduler(
  cache: ReadCache,
  store: KeyValueStore,
  prefetchers: readonly Prefetcher[],
  getMe: () => Me | null,
): PrefetchScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextRunAt = Infinity;
  let cooldownEndsAt = 0;
  let isStopped = false;
  let isRunning = false;
  /** A request that arrived during a run. */
  let deferredRequest: { isUrgent: boolean } | undefined;

  function scheduleRun(delayMs: number): void {
    if (isStopped || performance.now() + delayMs >= nextRunAt) return;
    clearTimeout(timer);
    nextRunAt = performance.now() + delayMs;
    timer = setTimeout(() => void executeRun(), delayMs);
  }

  function requestRun({ isUrgent } = { isUrgent: false }): void {
    if (isRunning) {
      if (!deferredRequest?.isUrgent) deferredRequest = { isUrgent };
      return;
    }
    const cooldownMs = isUrgent ? 0 : cooldownEndsAt - performance.now();
    scheduleRun(Math.max(START_DELAY_MS, cooldownMs));
  }

  /** Returns false if a retry could fetch more. One prefetcher's failure does not stop the others. */
  async function runPrefetchers(): Promise<boolean> {
    let isComplete = true;
    let isReachable = true;
    const prefetchRead: PrefetchContext['prefetchRead'] = async (read) => {
      if (isStopped || !isReachable) return undefined;
      return cache.prefetch(read).catch((error: unknown) => {
        if (!(error instanceof ApiError) || error.isRetryable) isComplete = false;
        if (error instanceof ApiError && error.isUnreachable) isReachable = false;
        return undefined;
      });
    };
    const portals = await prefetchRead(portalList);
    const me = getMe();
    if (!portals || !me) return false;
    await Promise.allSettled(
      prefetchers.map((prefetch) => prefetch({ me, portals, store, prefetchRead })),
    );
    return isComplete;
  }

  async function executeRun(): Promise<void> {
    nextRunAt = Infinity;
    isRunning = true;
    const startedAt = performance.now();
    const isComplete = await runPrefetchers();
    const durationMs = performance.now() - startedAt;
    cooldownEndsAt = performance.now() + Math.min(MAX_COOLDOWN_MS, durationMs * COOLDOWN_FACTOR);
    isRunning = false;
    scheduleRun(isComplete ? REFRESH_INTERVAL_MS : RETRY_DELAY_MS);
    if (deferredRequest) requestRun(deferredRequest);
    deferredRequest = undefined;
  }

  return {
    requestRun,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
