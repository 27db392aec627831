import { eq, type SQL } from 'drizzle-orm';
import { hazards } from '../database/schema';
import { STAFF_SEE_ALL } from './role-conditions';
import type { Viewer } from './viewer';

/** Hazard reports belong to no module: every portal takes them. */
export function matchVisibleHazards(viewer: Viewer): SQL {
  const isOwnReport = eq(hazards.reportedBy, viewer.userId);
  return viewer.matchRoles(hazards.portalId, null, {
    ...STAFF_SEE_ALL,
    client: isOwnReport,
    subcontractor: () => isOwnReport,
  });
}
