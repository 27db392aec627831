import { eq, gt, inArray, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import { documents } from '../database/schema';
import { matchAll, matchAny, SQL_TRUE } from '../database/sql';
import { STAFF_SEE_ALL } from './role-conditions';
import type { RoleConditions, Viewer } from './viewer';

const AUDIENCE_CONDITIONS: RoleConditions = {
  ...STAFF_SEE_ALL,
  client: inArray(documents.audience, ['portal', 'everyone']),
  subcontractor: ({ subcontractorId }) =>
    matchAny(
      eq(documents.audience, 'everyone'),
      matchAll(eq(documents.subcontractorId, subcontractorId), ne(documents.audience, 'internal')),
    ),
};

/** Excludes deleted documents, and other users' documents that have no file yet. */
export function matchVisibleDocuments(viewer: Viewer): SQL {
  return matchAll(
    isNull(documents.deletedAt),
    matchAny(gt(documents.currentVersion, 0), eq(documents.createdBy, viewer.userId)),
    matchAny(
      viewer.matchRoles(documents.portalId, 'documents', AUDIENCE_CONDITIONS),
      matchAll(
        eq(documents.isEvidence, true),
        viewer.matchRoles(documents.portalId, 'subcontractors', AUDIENCE_CONDITIONS),
      ),
    ),
  );
}

/** The deleted documents that `viewer` may restore. */
export function matchBinnedDocuments(viewer: Viewer): SQL {
  return matchAll(
    isNotNull(documents.deletedAt),
    isNull(documents.purgedAt),
    gt(documents.currentVersion, 0),
    viewer.matchRoles(documents.portalId, 'documents', { manager: SQL_TRUE }),
  );
}
