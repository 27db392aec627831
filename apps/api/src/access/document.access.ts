import { eq, inArray, ne, type SQL } from 'drizzle-orm';
import { documents } from '../database/schema';
import { matchAll, matchAny } from '../database/sql';
import { STAFF_SEE_ALL } from './role-conditions';
import type { Viewer } from './viewer';

export function matchVisibleDocuments(viewer: Viewer): SQL {
  return viewer.matchRoles(documents.portalId, 'documents', {
    ...STAFF_SEE_ALL,
    client: inArray(documents.audience, ['portal', 'everyone']),
    subcontractor: ({ subcontractorId }) =>
      matchAny(
        eq(documents.audience, 'everyone'),
        matchAll(
          eq(documents.subcontractorId, subcontractorId),
          ne(documents.audience, 'internal'),
        ),
      ),
  });
}
