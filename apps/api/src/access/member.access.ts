import { STAFF } from '@toeboard/shared';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { effectiveRoles, invites } from '../database/schema';
import { matchAny, SQL_TRUE } from '../database/sql';
import type { Grant } from './grant';
import type { GrantOperand } from './grant-query';
import { STAFF_SEE_ALL } from './role-conditions';

/** A condition on `effectiveRoles`. */
export function matchVisibleMembers(grant: GrantOperand): SQL {
  const isStaffMember = inArray(effectiveRoles.role, STAFF);
  return grant.matchRoles(effectiveRoles.portalId, null, {
    ...STAFF_SEE_ALL,
    client: matchAny(isStaffMember, eq(effectiveRoles.role, 'client')),
    subcontractor: ({ subcontractorId }) =>
      matchAny(isStaffMember, eq(effectiveRoles.subcontractorId, subcontractorId)),
  });
}

export function matchVisibleInvites(grant: Grant): SQL {
  return grant.matchRoles(invites.portalId, null, { manager: SQL_TRUE });
}
