import type { NotificationTarget } from '@toeboard/contracts';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { notifications, portals, subcontractors } from '../database/schema';
import { matchAll } from '../database/sql';
import type { Grant } from './grant';
import { EVERYONE_SEES_ALL, STAFF_SEE_ALL } from './role-conditions';
import { STAFF_AND_OWN_COMPANY_ROLES } from './subcontractor.access';
import type { Viewer, VisibilityRule } from './viewer';

export interface TargetRule {
  table: PgTable & { id: PgColumn };
  /** A condition on `table` alone. */
  rule: VisibilityRule;
}

/** Notifications about a portal summarize imports, so a manager who became a guest loses them. */
export function matchNotifiedPortals(viewer: Viewer): SQL {
  return viewer.matchRoles(portals.id, null, STAFF_SEE_ALL);
}

/** Notifications about a company quote reasons, workers and contact details, which clients may not see. */
export function matchNotifiedSubcontractors(viewer: Viewer): SQL {
  return viewer.matchRoles(subcontractors.portalId, 'subcontractors', STAFF_AND_OWN_COMPANY_ROLES);
}

/** The user's own notifications whose target they can open now. A type without a rule is hidden. */
export function matchVisibleNotifications(
  grant: Grant,
  targetRules: ReadonlyMap<NotificationTarget, TargetRule>,
): SQL {
  const viewer = grant.restrictToActivePortals();
  // A scalar subquery is always one primary key lookup. PostgreSQL may plan EXISTS as a full scan.
  const branches = [...targetRules].map(
    ([targetType, { table, rule }]) => sql`when ${targetType} then (
      select true from ${table} where ${matchAll(eq(table.id, notifications.targetId), rule(viewer))})`,
  );
  return matchAll(
    eq(notifications.userId, viewer.userId),
    viewer.matchRoles(notifications.portalId, null, EVERYONE_SEES_ALL),
    sql`case ${notifications.targetType} ${sql.join(branches, sql` `)} end`,
  );
}
