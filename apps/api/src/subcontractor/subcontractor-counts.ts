import type { PortalCounts } from '@toeboard/contracts';
import { sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchOwnSubcontractors, matchVisibleTallies } from '../access/subcontractor.access';
import { portals, subcontractors, subcontractorTallies } from '../database/schema';
import { selectScalar } from '../database/sql';

/** Selects the compliance counts of the current `portals` row, over the subcontractors that `grant` may see. */
export function selectSubcontractorCounts(grant: Grant): SQL<Omit<PortalCounts, 'openTasks'>> {
  return selectScalar(sql`
    select json_build_object(
      'compliant', coalesce(sum(subcontractor_count) filter (where compliance_status = 'compliant'), 0),
      'expiring', coalesce(sum(subcontractor_count) filter (where compliance_status = 'expiring'), 0),
      'expired', coalesce(sum(subcontractor_count) filter (where compliance_status = 'expired'), 0),
      'missing', coalesce(sum(subcontractor_count) filter (where compliance_status = 'missing'), 0),
      'cleared', coalesce(sum(subcontractor_count) filter (where cleared), 0),
      'expiringQualifications', coalesce(sum(expiring_count), 0)
    )
    from (
      select compliance_status, cleared, subcontractor_count, expiring_count
      from ${subcontractorTallies}
      where portal_id = ${portals.id} and ${matchVisibleTallies(grant)}
      union all
      select compliance_status, cleared, 1, expiring_count
      from ${subcontractors}
      where portal_id = ${portals.id} and ${matchOwnSubcontractors(grant)}
    ) as tallies`);
}
