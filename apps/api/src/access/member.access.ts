import { STAFF } from '@toeboard/shared';
import { eq, inArray, isNull, not, type SQL } from 'drizzle-orm';
import { effectiveRoles, invites, portalMembers, users } from '../database/schema';
import { matchAll, matchAny, matchExisting, SQL_TRUE } from '../database/sql';
import type { Grant } from './grant';
import type { GrantOperand } from './grant-query';
import { STAFF_SEE_ALL } from './role-conditions';

/** A condition on `effectiveRoles`. */
function matchVisibleMembers(grant: GrantOperand): SQL {
  const isStaffMember = inArray(effectiveRoles.role, STAFF);
  return grant.matchRoles(effectiveRoles.portalId, null, {
    ...STAFF_SEE_ALL,
    client: matchAny(isStaffMember, eq(effectiveRoles.role, 'client')),
    subcontractor: ({ subcontractorId }) =>
      matchAny(isStaffMember, eq(effectiveRoles.subcontractorId, subcontractorId)),
  });
}

/** The `users` whom `grant` may see as members of any of its portals. */
export function matchVisibleUsers(grant: GrantOperand, filter?: SQL): SQL {
  const isOwnRole = eq(effectiveRoles.userId, users.id);
  return matchExisting(effectiveRoles, isOwnRole, matchVisibleMembers(grant), filter);
}

/** The `users` who have access to `portalId` and whom `grant` may see. `filter` may use `effectiveRoles`. */
export function matchActiveMembers(grant: Grant, portalId: string, filter?: SQL): SQL {
  return matchVisibleUsers(grant.restrictToPortal(portalId), filter);
}

/** The `users` on a portal's member list. Only admins open an archived portal, and they see who would return to it. */
export function matchListedMembers(grant: Grant, portalId: string): SQL {
  const isActive = matchActiveMembers(grant, portalId);
  if (!grant.requirePortal(portalId).archived) return isActive;

  const hasMembership = matchExisting(
    portalMembers,
    eq(portalMembers.portalId, portalId),
    eq(portalMembers.userId, users.id),
  );
  return matchAll(eq(users.orgId, grant.orgId), matchAny(isActive, hasMembership));
}

/** The `users` outside `portalId` whose address `grant` can already see: as an admin, or as staff of another portal. */
export function matchInvitableUsers(grant: Grant, portalId: string): SQL {
  const isOnStaffPortal = matchExisting(
    effectiveRoles,
    eq(effectiveRoles.userId, users.id),
    grant.matchRoles(effectiveRoles.portalId, null, STAFF_SEE_ALL),
  );
  return matchAll(
    eq(users.orgId, grant.orgId),
    isNull(users.removedAt),
    not(matchActiveMembers(grant, portalId)),
    grant.isAdmin ? undefined : isOnStaffPortal,
  );
}

export function matchVisibleInvites(grant: Grant): SQL {
  return grant.matchRoles(invites.portalId, null, { manager: SQL_TRUE });
}
