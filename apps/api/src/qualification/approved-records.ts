import type { DatedRecord } from '@toeboard/shared';
import { sql, type SQL } from 'drizzle-orm';
import { qualifications } from '../database/schema';
import { selectScalar } from '../database/sql';

/** Selects the input of `buildRequirements`: the approved records that satisfy `isHeld`, a correlated condition. */
export function selectApprovedRecords(isHeld: SQL): SQL<(DatedRecord & { typeId: string })[]> {
  return selectScalar(sql`
    select coalesce(json_agg(json_build_object(
      'typeId', type_id, 'state', state, 'startsOn', starts_on, 'expiresOn', expires_on)), '[]')
    from ${qualifications}
    where ${isHeld} and state = 'approved'`);
}
