import type { DatedRecord } from '@toeboard/shared';
import { sql, type SQL } from 'drizzle-orm';
import { qualifications } from '../database/schema';
import { selectJsonArray } from '../database/select-json';

/** Selects the input of `buildRequirements`: the approved records that satisfy `isHeld`, a correlated condition. */
export function selectApprovedRecords(isHeld: SQL): SQL<(DatedRecord & { typeId: string })[]> {
  const { typeId, state, startsOn, expiresOn } = qualifications;
  return selectJsonArray(
    { typeId, state, startsOn, expiresOn },
    sql`from ${qualifications} where ${isHeld} and ${state} = 'approved'`,
  );
}
