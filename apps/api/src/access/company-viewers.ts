import type { PortalRole } from '@toeboard/contracts';
import { and, inArray, not, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { effectiveRoles, subcontractors } from '../database/schema';
import { matchIds } from '../database/sql';
import { candidateViewer } from './recipients';
import { matchVisibleSubcontractors } from './subcontractor.access';

/** The users who may see one company on one portal. */
export interface CompanyViewers {
  companyId: string;
  subcontractorId: string;
  portalId: string;
  userIds: string[];
}

/** Returns the viewers of each company on each of its active portals, worst status first. */
export function findCompanyViewers(
  executor: Executor,
  companyIds: readonly string[],
  roles?: readonly PortalRole[],
): Promise<CompanyViewers[]> {
  const { id, companyId, portalId, complianceStatus } = subcontractors;
  const isRequested = matchIds(companyId, companyIds);
  // PostgreSQL pushes this condition into the `effectiveRoles` view, but not a join condition.
  const isCompanyPortal = sql`${effectiveRoles.portalId} = any(array(
    select distinct ${portalId} from ${subcontractors} where ${isRequested}))`;

  return executor
    .select({
      companyId,
      subcontractorId: id,
      portalId,
      userIds: sql<string[]>`json_agg(${effectiveRoles.userId})`,
    })
    .from(subcontractors)
    .innerJoin(effectiveRoles, matchVisibleSubcontractors(candidateViewer))
    .where(
      and(
        isRequested,
        isCompanyPortal,
        not(effectiveRoles.archived),
        roles && inArray(effectiveRoles.role, roles),
      ),
    )
    .groupBy(id)
    .orderBy(complianceStatus, id);
}
