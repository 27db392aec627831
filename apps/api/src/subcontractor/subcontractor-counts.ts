import type { PortalCounts } from '@toeboard/contracts';
import { sql, type SQL } from 'drizzle-orm';
import { matchOwnSubcontractors, matchVisibleTallies } from '../access/subcontractor.access';
import type { Viewer } from '../access/viewer';
import { portals, subcontractors, subcontractorTallies } from '../database/schema';
import { selectScalar } from '../database/sql';

/** Selects the counts of the current `portals` row: `openTasks`, and those of the subcontractors that `viewer` may see. */
export function selectPortalCounts(viewer: Viewer, openTasks: SQL<number>): SQL<PortalCounts> {
  return selectScalar(sql`
    select json_build_object(
      'compliant', coalesce(sum(subcontractor_count) filter (where compliance_status = 'compliant'), 0),
      'expiring', coalesce(sum(subcontractor_count) filter (where compliance_status = 'expiring'), 0),
      'expired', coalesce(sum(subcontractor_count) filter (where compliance_status = 'expired'), 0),
      'missing', coalesce(sum(subcontractor_count) filter (where compliance_status = 'missing'), 0),
      'cleared', coalesce(sum(subcontractor_count) filter (where cleared), 0),
      'expiringQualifications', coalesce(sum(expiring_count), 0),
      'openTasks', ${openTasks}
    )
    from (
      select compliance_status, cleared, subcontractor_count, expiring_count
      from ${subcontractorTallies}
      where portal_id = ${portals.id} and ${matchVisibleTallies(viewer)}
      union all
      select compliance_status, cleared, 1, expiring_count
      from ${subcontractors}
      where portal_id = ${portals.id} and ${matchOwnSubcontractors(viewer)}
    ) as tallies`);
}
