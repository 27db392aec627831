import { arrayContains, gt, isNull, not, type SQL } from 'drizzle-orm';
import { portals, renewalRequests, subcontractors } from '../database/schema';
import { matchAll } from '../database/sql';
import { STAFF_SEE_ALL } from './role-conditions';
import { STAFF_AND_OWN_COMPANY_ROLES } from './subcontractor.access';
import type { Viewer } from './viewer';

/** Subcontractors whose outstanding items `viewer` may read. Items name workers, so clients may not. */
export function matchSubcontractorsWithVisibleItems(viewer: Viewer): SQL {
  return viewer.matchRoles(subcontractors.portalId, 'subcontractors', STAFF_AND_OWN_COMPANY_ROLES);
}

export function matchSubcontractorsWithVisibleRequests(viewer: Viewer): SQL {
  return viewer.matchRoles(subcontractors.portalId, 'subcontractors', STAFF_SEE_ALL);
}

/** Portals that may send requests and accept submissions. */
export function matchRenewablePortals(): SQL {
  return matchAll(not(portals.archived), arrayContains(portals.modules, ['subcontractors']));
}

/** Requests whose link is neither revoked nor expired at `now`. */
export function matchActiveLinks(now: Date): SQL {
  return matchAll(
    isNull(renewalRequests.revokedAt),
    gt(renewalRequests.expiresAt, now.toISOString()),
  );
}
