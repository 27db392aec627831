import { eq, isNull, type SQL } from 'drizzle-orm';
import { teams } from '../database/schema';
import { matchAll, SQL_FALSE } from '../database/sql';
import type { Grant } from './grant';

/** Admins and the staff of any portal see every team, because they assign tasks. Guests see none. */
export function matchVisibleTeams(grant: Grant): SQL {
  if (!grant.hasStaffRole()) return SQL_FALSE;
  return matchAll(eq(teams.orgId, grant.orgId), isNull(teams.deletedAt));
}
