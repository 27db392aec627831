import { useClock } from '../hooks/useClock';
import { CLOCK_RECORD_INTERVAL_MS } from '../services/device-clock';

/** Records the time on every screen, so that the gate detects a clock that was set back before it opened. */
export function ClockMonitor(): null {
  useClock(CLOCK_RECORD_INTERVAL_MS);
  return null;
}
