import type { PortalRole, Subcontractor } from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { eq, type SQL } from 'drizzle-orm';
import { companies, subcontractors, subcontractorTallies } from '../database/schema';
import { matchAll, matchAny, matchExisting, SQL_TRUE } from '../database/sql';
import type { Grant } from './grant';
import { STAFF_SEE_ALL } from './role-conditions';
import type { RoleConditions, Viewer } from './viewer';

const WHOLE_PORTAL_ROLES: RoleConditions = { ...STAFF_SEE_ALL, client: SQL_TRUE };

const OWN_COMPANY_ROLES: RoleConditions = {
  subcontractor: ({ subcontractorId }) => eq(subcontractors.id, subcontractorId),
};

export const SUBCONTRACTOR_ROLES: RoleConditions = { ...WHOLE_PORTAL_ROLES, ...OWN_COMPANY_ROLES };

/** Who sees the parts of a company that clients do not: evidence, workers and reasons. */
export const STAFF_AND_OWN_COMPANY_ROLES: RoleConditions = {
  ...STAFF_SEE_ALL,
  ...OWN_COMPANY_ROLES,
};

export function matchVisibleSubcontractors(viewer: Viewer): SQL {
  return viewer.matchRoles(subcontractors.portalId, 'subcontractors', SUBCONTRACTOR_ROLES);
}

/** A tally covers a whole portal, so contacts are counted through `matchOwnSubcontractors` instead. */
export function matchVisibleTallies(viewer: Viewer): SQL {
  return viewer.matchRoles(subcontractorTallies.portalId, 'subcontractors', WHOLE_PORTAL_ROLES);
}

export function matchOwnSubcontractors(viewer: Viewer): SQL {
  return viewer.matchRoles(subcontractors.portalId, 'subcontractors', OWN_COMPANY_ROLES);
}

/** A company that is on none of the user's staff portals is found only by its full `name`. */
export function matchKnownCompanies(grant: Grant, name: string): SQL {
  const isOnStaffPortal = matchExisting(
    subcontractors,
    eq(subcontractors.companyId, companies.id),
    grant.matchRoles(subcontractors.portalId, 'subcontractors', STAFF_SEE_ALL),
  );
  return matchAll(
    eq(companies.orgId, grant.orgId),
    matchAny(eq(companies.nameKey, nameKey(name)), isOnStaffPortal),
  );
}

/** Clients get the name, trade, status and dates. They learn of an exception, but not its reason. */
export function redactSubcontractor(subcontractor: Subcontractor, role: PortalRole): Subcontractor {
  if (role !== 'client') return subcontractor;
  const { waivers, suspension } = subcontractor;
  return {
    ...subcontractor,
    contactEmail: null,
    phone: null,
    customValues: {},
    workerCount: null,
    waivers: waivers.map((waiver) => ({ ...waiver, reason: null })),
    suspension: suspension && { ...suspension, reason: null },
  };
}
