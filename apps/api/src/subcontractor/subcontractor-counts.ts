import type { PortalCounts } from '@toeboard/contracts';
import { sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleSubcontractors } from '../access/subcontractor.access';
import { portals, subcontractors } from '../database/schema';
import { selectScalar } from '../database/sql';

/** Selects the compliance counts of the current `portals` row, over the subcontractors that `grant` may see. */
export function selectSubcontractorCounts(grant: Grant): SQL<Omit<PortalCounts, 'openTasks'>> {
  const { complianceStatus, cleared, expiringCount, portalId } = subcontractors;
  return selectScalar(sql`
    select json_build_object(
      'compliant', count(*) filter (where ${complianceStatus} = 'compliant'),
      'expiring', count(*) filter (where ${complianceStatus} = 'expiring'),
      'expired', count(*) filter (where ${complianceStatus} = 'expired'),
      'missing', count(*) filter (where ${complianceStatus} = 'missing'),
      'cleared', count(*) filter (where ${cleared}),
      'expiringQualifications', coalesce(sum(${expiringCount}), 0)
    )
    from ${subcontractors}
    where ${portalId} = ${portals.id} and ${matchVisibleSubcontractors(grant)}`);
}
