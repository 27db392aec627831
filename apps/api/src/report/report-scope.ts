import type { PortalModule } from '@toeboard/contracts';
import type { Grant } from '../access/grant';
import { restrictToReportScope } from '../access/report.access';
import type { Executor } from '../database/database';
import { getSingleRow } from '../database/rows';
import { portals, type PortalRow } from '../database/schema';
import { matchIds } from '../database/sql';
import { getOrganizationName } from '../organization/organization-queries';

/** One portal, or every active portal of the organization. */
export interface ReportScope {
  grant: Grant;
  /** The portal's name, or else the organization's. */
  name: string;
  organizationName: string;
  isAcrossPortals: boolean;
  portalsById: Map<string, PortalRow>;
}

export async function loadReportScope(
  executor: Executor,
  callerGrant: Grant,
  portalId: string | undefined,
  module: PortalModule,
): Promise<ReportScope> {
  const grant = restrictToReportScope(callerGrant, portalId, module);
  const portalIds = grant.portals.map((portal) => portal.portalId);
  const portalRows = await executor
    .select()
    .from(portals)
    .where(matchIds(portals.id, portalIds))
    .orderBy(portals.name);
  const organizationName = await getOrganizationName(executor, grant.orgId);
  return {
    grant,
    name: portalId ? getSingleRow(portalRows).name : organizationName,
    organizationName,
    isAcrossPortals: !portalId,
    portalsById: new Map(portalRows.map((portal) => [portal.id, portal])),
  };
}
