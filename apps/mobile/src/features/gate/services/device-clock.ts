import { CLOCK_TOLERANCE_MS } from '@toeboard/shared';
import type { KeyValueStore } from '../../../shared/device';
import { trySetValue } from '../../../shared/device/store-helpers';
import { parseJson } from '../../../shared/parse-json';

const STORAGE_KEY = 'clock';

export const CLOCK_RECORD_INTERVAL_MS = 60_000;

export interface ClockReading {
  /** Epoch milliseconds. */
  now: number;
  /** How many times the clock has been found earlier than a previous reading. */
  rollbackCount: number;
}

/** Reads the device's clock, and compares it with the latest stored reading, which survives restarts. */
export function readClock(store: KeyValueStore): ClockReading {
  const latest = parseJson<ClockReading>(store.get(STORAGE_KEY)) ?? { now: 0, rollbackCount: 0 };
  const now = Date.now();
  const hasRolledBack = now < latest.now - CLOCK_TOLERANCE_MS;
  const reading = { now, rollbackCount: latest.rollbackCount + (hasRolledBack ? 1 : 0) };
  if (hasRolledBack || now >= latest.now + CLOCK_RECORD_INTERVAL_MS) {
    trySetValue(store, STORAGE_KEY, JSON.stringify(reading));
  }
  return reading;
}
