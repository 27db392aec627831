import type { OrgRole, PortalRole } from '@toeboard/contracts';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database';
import { effectiveRoles, users } from '../database/schema';
import { matchAll, matchAny, matchExisting, matchIds } from '../database/sql';
import type { Viewer, VisibilityRule } from './viewer';

function matchRole(role: PortalRole, condition: SQL | undefined): SQL | undefined {
  return condition && matchAll(eq(effectiveRoles.role, role), condition);
}

/** Evaluates a visibility rule for the current row of `effectiveRoles` in a query that selects from it. */
export const candidateViewer: Viewer = {
  userId: effectiveRoles.userId,
  matchRoles: (portalIdColumn, module, roles) =>
    matchAll(
      eq(effectiveRoles.portalId, portalIdColumn),
      module ? sql`${module} = any(${effectiveRoles.modules})` : undefined,
      matchAny(
        matchRole('manager', roles.manager),
        matchRole('member', roles.member),
        matchRole('client', roles.client),
        matchRole('subcontractor', roles.subcontractor?.(effectiveRoles)),
      ),
    ),
};

export interface ViewerFilter {
  /** Only users for whom `rule` matches the row of `table` that has this `id`. */
  row?: { table: PgTable & { id: PgColumn }; id: string; rule: VisibilityRule };
  roles?: readonly PortalRole[];
  userIds?: readonly string[];
}

/** Returns the users of a portal who pass `filter`. An archived portal is silent, so it has none. */
export async function findViewerIds(
  executor: Executor,
  portalId: string,
  { row, roles, userIds }: ViewerFilter = {},
): Promise<string[]> {
  const viewers = await executor
    .select({ userId: effectiveRoles.userId })
    .from(effectiveRoles)
    .where(
      and(
        eq(effectiveRoles.portalId, portalId),
        eq(effectiveRoles.archived, false),
        roles && inArray(effectiveRoles.role, roles),
        userIds && matchIds(effectiveRoles.userId, userIds),
        row && matchExisting(row.table, eq(row.table.id, row.id), row.rule(candidateViewer)),
      ),
    );
  return viewers.map(({ userId }) => userId);
}

/** Returns the organization's current users, or only those with `orgRole`. */
export async function findOrganizationUserIds(
  executor: Executor,
  orgId: string,
  orgRole?: OrgRole,
): Promise<string[]> {
  const rows = await executor
    .select({ id: users.id })
    .from(users)
    .where(
      and(eq(users.orgId, orgId), isNull(users.removedAt), orgRole && eq(users.orgRole, orgRole)),
    );
  return rows.map(({ id }) => id);
}
