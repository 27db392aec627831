import type { Me, Portal } from '@toeboard/contracts';
import { ApiError } from '../api/api-error';
import type { ReadCache } from '../api/read-cache';
import { portalList, type Read } from '../api/reads';

/** The first screen gets the network and the processor to itself for this long. */
const SETTLE_MS = 500;
/** After a round it rests this many times as long, so a busy portal cannot drain the battery. */
const REST_FACTOR = 10;
const LONGEST_REST_MS = 120_000;
const RETRY_MS = 30_000;
/** A round with nothing to prompt it, which renews copies that have grown old. */
const ROUTINE_MS = 30 * 60_000;

export interface Ahead {
  me: Me;
  portals: Portal[];
  /** Fetches a read unless its copy is current. Undefined when the server refuses it. */
  keep<Data>(read: Read<Data>): Promise<Data | undefined>;
}

/** What a feature wants on the device before its screens are opened. */
export type FetchAhead = (ahead: Ahead) => Promise<unknown>;

export interface AheadRunner {
  /** Asks for a round. An urgent one does not wait for the rest to end. */
  request(isUrgent?: boolean): void;
  stop(): void;
}

export function createAheadRunner(
  cache: ReadCache,
  plans: readonly FetchAhead[],
  getMe: () => Me | null,
): AheadRunner {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let restUntil = 0;
  let isStopped = false;
  let running: { isAskedAgain: boolean; isUrgent: boolean } | undefined;

  function schedule(waitMs: number): void {
    if (isStopped || performance.now() + waitMs >= dueAt) return;
    clearTimeout(timer);
    dueAt = performance.now() + waitMs;
    timer = setTimeout(() => void run(), waitMs);
  }

  function request(isUrgent: boolean = false): void {
    if (running) running = { isAskedAgain: true, isUrgent: isUrgent || running.isUrgent };
    else schedule(Math.max(SETTLE_MS, isUrgent ? 0 : restUntil - performance.now()));
  }

  /** Whether everything arrived. One failure does not keep the other features from their data. */
  async function fetchAll(): Promise<boolean> {
    let isWhole = true;
    let hasSignal = true;
    const keep: Ahead['keep'] = async (read) => {
      if (isStopped || !hasSignal) return undefined;
      return cache.keep(read).catch((error: unknown) => {
        if (!(error instanceof ApiError) || error.isPassing) isWhole = false;
        if (error instanceof ApiError && error.isUnreachable) hasSignal = false;
        return undefined;
      });
    };
    const portals = await keep(portalList);
    const me = getMe();
    if (!portals || !me) return false;
    await Promise.allSettled(plans.map((plan) => plan({ me, portals, keep })));
    return isWhole;
  }

  async function run(): Promise<void> {
    dueAt = Infinity;
    running = { isAskedAgain: false, isUrgent: false };
    const startedAt = performance.now();
    const isWhole = await fetchAll();
    const tookMs = performance.now() - startedAt;
    restUntil = performance.now() + Math.min(LONGEST_REST_MS, tookMs * REST_FACTOR);
    const { isAskedAgain, isUrgent } = running;
    running = undefined;
    schedule(isWhole ? ROUTINE_MS : RETRY_MS);
    if (isAskedAgain) request(isUrgent);
  }

  return {
    request,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
