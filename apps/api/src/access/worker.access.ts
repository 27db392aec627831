import type { PortalRole } from '@toeboard/contracts';
import { STAFF } from '@toeboard/shared';
import { eq, type SQL } from 'drizzle-orm';
import { subcontractors, workers } from '../database/schema';
import { matchAll, matchExisting } from '../database/sql';
import { STAFF_AND_OWN_COMPANY_ROLES } from './subcontractor.access';
import type { Viewer } from './viewer';

/** Staff see every worker and contacts their own company's. Clients see none. */
export const WORKER_READER_ROLES: readonly PortalRole[] = [...STAFF, 'subcontractor'];

/** The join condition between a worker and each subcontractor through which `viewer` may read it. */
export function matchWorkersThroughSubcontractor(viewer: Viewer): SQL {
  return matchAll(
    eq(subcontractors.companyId, workers.companyId),
    viewer.matchRoles(subcontractors.portalId, 'subcontractors', STAFF_AND_OWN_COMPANY_ROLES),
  );
}

export function matchVisibleWorkers(viewer: Viewer): SQL {
  return matchExisting(subcontractors, matchWorkersThroughSubcontractor(viewer));
}
