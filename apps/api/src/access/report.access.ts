import type { Holder, PortalModule } from '@toeboard/contracts';
import { eq, type SQL } from 'drizzle-orm';
import { ForbiddenError } from '../common/errors';
import { auditEntries } from '../database/schema';
import type { Grant } from './grant';
import { SUBCONTRACTOR_ROLES } from './subcontractor.access';
import type { Viewer } from './viewer';

/** Restricts `grant` to `portalId`. Only an admin may omit it, and then gets every active portal. */
export function restrictToReportScope(
  grant: Grant,
  portalId: string | undefined,
  module: PortalModule,
): Grant {
  if (portalId) return grant.restrictToPortal(portalId, module);
  if (!grant.isAdmin) throw new ForbiddenError('Only admins can report across portals.');
  return grant.restrictToActivePortals();
}

/** `matchVisibleSubcontractors` for audit entries whose `resourceId` is a subcontractor. */
export function matchVisibleSubcontractorHistory(viewer: Viewer): SQL {
  return viewer.matchRoles(auditEntries.portalId, 'subcontractors', {
    ...SUBCONTRACTOR_ROLES,
    subcontractor: ({ subcontractorId }) => eq(auditEntries.resourceId, subcontractorId),
  });
}

/** Whether the user sees that kind of holder under the subcontractors visible on `portalId`. */
export function canSeeHolders(grant: Grant, portalId: string, holder: Holder): boolean {
  return holder === 'company' || grant.requirePortal(portalId).role !== 'client';
}

/** The appendix has workers and the reasons for waivers and suspensions, which clients may not see. */
export function canSeeAuditAppendix(grant: Grant): boolean {
  return grant.portals.every(({ role }) => role !== 'client');
}
