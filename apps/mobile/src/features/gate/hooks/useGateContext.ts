import type { GateContext } from '@toeboard/shared';
import { useOrganization } from '../../../shared/session';
import type { RosterCopy } from '../services/gate-api';
import { useClock } from './useClock';

const REFRESH_INTERVAL_MS = 5000;

/** Combines `copy` with the device's clock, which is read on mount and then periodically. */
export function useGateContext(copy: RosterCopy): GateContext {
  const { timeZone } = useOrganization();
  const { now, rollbackCount } = useClock(REFRESH_INTERVAL_MS);
  const { roster, generatedAt } = copy;
  const hasClockRolledBack = rollbackCount > copy.rollbackCount;
  return { roster, generatedAt, timeZone, now, hasClockRolledBack };
}
