import { eq, isNotNull, isNull, ne, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  correctiveActions,
  hazards,
  qualifications,
  subcontractors,
  tasks,
  workers,
} from '../database/schema';
import { matchAll, matchExisting, SQL_TRUE } from '../database/sql';
import type { Grant } from './grant';
import { STAFF_SEE_ALL } from './role-conditions';

const candidates = alias(subcontractors, 'candidates');

/**
 * The join condition between each pending record that the user may review and exactly one of its
 * company's subcontractors: that of the submission's portal, if the user manages it.
 */
export function matchReviewQueue(grant: Grant): SQL {
  const isManaged = grant
    .restrictToActivePortals()
    .matchRoles(candidates.portalId, 'subcontractors', { manager: SQL_TRUE });
  return matchAll(
    eq(qualifications.orgId, grant.orgId),
    // Repeats the predicate of `qualifications_review_queue_index`.
    sql`${qualifications.state} = 'pending'`,
    not(
      matchExisting(workers, eq(workers.id, qualifications.workerId), isNotNull(workers.removedAt)),
    ),
    sql`${subcontractors.id} = (
      select ${candidates.id} from ${subcontractors} as ${candidates}
      where ${candidates.companyId} = ${qualifications.companyId} and ${isManaged}
      order by ${candidates.portalId} = ${qualifications.sourcePortalId} desc, ${candidates.id}
      limit 1)`,
  );
}

/** Rows of the active portals in which the user tracks subcontractors as staff. */
export function matchTrackedPortals(grant: Grant, portalIdColumn: SQLWrapper): SQL {
  return grant
    .restrictToActivePortals()
    .matchRoles(portalIdColumn, 'subcontractors', STAFF_SEE_ALL);
}

/** The hazard reports that nobody has acted on, in the active portals that the user manages. */
export function matchNewHazards(grant: Grant): SQL {
  return matchAll(
    eq(hazards.state, 'new'),
    grant.restrictToActivePortals().matchRoles(hazards.portalId, null, { manager: SQL_TRUE }),
  );
}

/** The completed `correctiveActions` that the user may verify, as `getTaskPermissions` decides for one. */
export function matchVerifiableActions(grant: Grant): SQL {
  const isManagerOrCreator = grant.restrictToActivePortals().matchRoles(tasks.portalId, 'tasks', {
    manager: SQL_TRUE,
    member: eq(tasks.createdBy, grant.userId),
  });
  return matchAll(
    isNull(correctiveActions.verifiedAt),
    ne(correctiveActions.completedBy, grant.userId),
    matchExisting(
      tasks,
      eq(tasks.id, correctiveActions.taskId),
      eq(tasks.status, 'done'),
      isManagerOrCreator,
    ),
  );
}
