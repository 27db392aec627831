import { eq, type SQL } from 'drizzle-orm';
import { subcontractors } from '../database/schema';
import { EVERYONE_SEES_ALL } from './role-conditions';
import type { Viewer } from './viewer';

export function matchVisibleSubcontractors(viewer: Viewer): SQL {
  return viewer.matchRoles(subcontractors.portalId, 'subcontractors', {
    ...EVERYONE_SEES_ALL,
    subcontractor: ({ subcontractorId }) => eq(subcontractors.id, subcontractorId),
  });
}
