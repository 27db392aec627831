import type { PortalRole, Qualification } from '@toeboard/contracts';
import { isStaff, STAFF } from '@toeboard/shared';
import { eq, isNull, type SQL } from 'drizzle-orm';
import { qualifications, subcontractors } from '../database/schema';
import { matchAll, matchExisting } from '../database/sql';
import { STAFF_AND_OWN_COMPANY_ROLES, SUBCONTRACTOR_ROLES } from './subcontractor.access';
import type { Viewer } from './viewer';

/** The join condition between a record and each subcontractor through which `viewer` may read it. */
export function matchReadableThroughSubcontractor(viewer: Viewer): SQL {
  return matchAll(
    eq(subcontractors.companyId, qualifications.companyId),
    viewer.matchRoles(subcontractors.portalId, 'subcontractors', {
      ...SUBCONTRACTOR_ROLES,
      client: isNull(qualifications.workerId),
    }),
  );
}

/** The roles that may read a record of a company that they can see. */
export function getReaderRoles({ workerId }: Pick<Qualification, 'workerId'>): PortalRole[] {
  return workerId ? [...STAFF, 'subcontractor'] : [...STAFF, 'subcontractor', 'client'];
}

/** Records whose evidence `viewer` may open. The portal of the evidence's document is irrelevant. */
export function matchQualificationsWithVisibleEvidence(viewer: Viewer): SQL {
  return matchExisting(
    subcontractors,
    eq(subcontractors.companyId, qualifications.companyId),
    viewer.matchRoles(subcontractors.portalId, 'subcontractors', STAFF_AND_OWN_COMPANY_ROLES),
  );
}

/** Guests get no reviewer or submitter, who may belong to another of the company's portals. */
export function redactQualification(qualification: Qualification, role: PortalRole): Qualification {
  if (isStaff(role)) return qualification;
  const anonymized = {
    ...qualification,
    reviewedBy: null,
    reviewerName: null,
    submitterName: null,
  };
  if (role !== 'client') return anonymized;
  return { ...anonymized, evidenceDocId: null, evidence: null, reason: null };
}
