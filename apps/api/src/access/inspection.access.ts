import { eq, type SQL } from 'drizzle-orm';
import { inspectionPhotos, inspections, templates } from '../database/schema';
import { matchExisting, SQL_FALSE } from '../database/sql';
import type { Grant } from './grant';
import { STAFF_SEE_ALL } from './role-conditions';
import type { Viewer } from './viewer';

/** Includes deleted templates, because a device may still be running an inspection from one. */
export function matchVisibleTemplates(grant: Grant): SQL {
  return grant.hasStaffRole() ? eq(templates.orgId, grant.orgId) : SQL_FALSE;
}

/** Clients see none: they read filed reports, which are documents. */
export function matchVisibleInspections(viewer: Viewer): SQL {
  return viewer.matchRoles(inspections.portalId, 'inspections', {
    ...STAFF_SEE_ALL,
    subcontractor: ({ subcontractorId }) => eq(inspections.subcontractorId, subcontractorId),
  });
}

export function matchVisibleInspectionPhotos(viewer: Viewer): SQL {
  const isParent = eq(inspections.id, inspectionPhotos.inspectionId);
  return matchExisting(inspections, isParent, matchVisibleInspections(viewer));
}
