import { addQualification, addSubcontractor, generateEmail, uploadDocument } from '../../support';
import type { Fixture } from '../fixture';
import { generateName, getRelativeDate } from '../fixture/factories';
import { MARKER_PREFIX } from '../support/markers';
import {
  MANAGERS,
  OTHER_PORTAL_USERS,
  PORTAL_USERS,
  SIGNED_IN,
  STAFF,
  type Group,
} from '../support/people';
import {
  applyScope,
  repeatRow,
  targetId,
  targetPortal,
  targetSubcontractor,
  type AccessRow,
} from './row';

/** Who may see the company of `contact` on the main portal. */
export const COMPANY_VIEWERS: Group = ['contact', 'client', ...STAFF];

const DATES = { issuedOn: '2020-01-01', expiresOn: '2020-12-31' };

/** Adds a company that has no signed-in contact. */
export function createSubcontractor({ users, portal }: Fixture) {
  return addSubcontractor(users.manager, portal, {
    companyName: generateName(),
    contactEmail: generateEmail(),
  });
}

function createEvidence({ users, portal }: Fixture) {
  return uploadDocument(users.contact, portal, { isEvidence: true });
}

const MODULE_ROWS = applyScope('subcontractors', [
  ...repeatRow(['GET /portals/:id/subcontractors', 'GET /portals/:id/qualifications'], {
    allowed: PORTAL_USERS,
    buildRequest: targetPortal,
  }),
  ...repeatRow(['GET /subcontractors/:id', 'GET /subcontractors/:id/qualifications'], {
    allowed: COMPANY_VIEWERS,
    buildRequest: targetSubcontractor,
  }),
  {
    route: 'GET /subcontractors/:id/qualifications',
    variant: "a worker's, empty for a client",
    allowed: COMPANY_VIEWERS,
    buildRequest: ({ subcontractor, company }) => ({
      params: { id: subcontractor.id },
      query: { workerId: company.worker.id },
    }),
  },
  {
    route: 'GET /portals/:id/known-companies',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal }) => ({ params: { id: portal.id }, query: { q: MARKER_PREFIX } }),
  },
  {
    route: 'POST /portals/:id/subcontractors',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    async buildRequest({ users, portal, otherPortal }) {
      const { companyId, companyName } = await addSubcontractor(users.admin, otherPortal, {
        companyName: generateName(),
      });
      return { params: { id: portal.id }, body: { companyId, companyName } };
    },
  },
  {
    route: 'PATCH /subcontractors/:id',
    variant: 'contact details',
    allowed: ['contact', ...MANAGERS],
    forbidden: COMPANY_VIEWERS,
    buildRequest: targetId(({ subcontractor }) => subcontractor, { phone: '020 7946 0958' }),
  },
  {
    route: 'PATCH /subcontractors/:id',
    variant: 'trade',
    allowed: MANAGERS,
    forbidden: COMPANY_VIEWERS,
    buildRequest: ({ subcontractor }) => ({
      params: { id: subcontractor.id },
      body: { trade: generateName() },
    }),
  },
  ...repeatRow(['DELETE /subcontractors/:id', 'DELETE /subcontractors/:id/suspension'], {
    allowed: MANAGERS,
    forbidden: ['client', ...STAFF],
    buildRequest: targetId(createSubcontractor),
  }),
  {
    route: 'POST /subcontractors/:id/suspension',
    allowed: MANAGERS,
    forbidden: ['client', ...STAFF],
    buildRequest: targetId(createSubcontractor, { reason: 'Unsafe lift' }),
  },
  {
    route: 'POST /subcontractors/:id/waivers',
    allowed: MANAGERS,
    forbidden: COMPANY_VIEWERS,
    buildRequest: ({ subcontractor, type }) => ({
      params: { id: subcontractor.id },
      body: { typeId: type.id, until: getRelativeDate(5), reason: 'In the post' },
    }),
  },
  {
    route: 'DELETE /subcontractors/:id/waivers/:typeId',
    allowed: MANAGERS,
    forbidden: COMPANY_VIEWERS,
    buildRequest: ({ subcontractor, type }) => ({
      params: { id: subcontractor.id, typeId: type.id },
    }),
  },
  {
    route: 'POST /subcontractors/:id/qualifications',
    variant: 'pending',
    allowed: ['contact', ...STAFF],
    forbidden: COMPANY_VIEWERS,
    buildRequest: async (fixture) => ({
      params: { id: fixture.subcontractor.id },
      body: {
        ...DATES,
        typeId: fixture.workerType.id,
        workerId: fixture.company.worker.id,
        evidenceDocId: (await createEvidence(fixture)).id,
      },
    }),
  },
  {
    route: 'POST /subcontractors/:id/qualifications',
    variant: 'approved',
    allowed: MANAGERS,
    forbidden: COMPANY_VIEWERS,
    buildRequest: ({ subcontractor, type }) => ({
      params: { id: subcontractor.id },
      body: { ...DATES, typeId: type.id, state: 'approved' },
    }),
  },
  {
    route: 'PATCH /qualifications/:id',
    allowed: MANAGERS,
    forbidden: ['otherContact', 'client', ...STAFF],
    async buildRequest({ users, otherSubcontractor, otherCompany, type }) {
      const { id } = await addQualification(users.otherContact, otherSubcontractor, type, {
        ...DATES,
        state: 'pending',
      });
      return {
        params: { id },
        body: { state: 'approved', evidenceDocId: otherCompany.evidence.id },
      };
    },
  },
]);

export const COMPLIANCE_ROWS: AccessRow[] = [
  ...MODULE_ROWS,
  {
    route: 'GET /exports/qualifications',
    variant: 'the other portal',
    allowed: OTHER_PORTAL_USERS,
    buildRequest: ({ otherPortal }) => ({ query: { portalId: otherPortal.id } }),
  },
  ...repeatRow(['GET /subcontractors/:id', 'GET /subcontractors/:id/qualifications'], {
    variant: 'the same company on the other portal',
    allowed: OTHER_PORTAL_USERS,
    buildRequest: targetId(({ otherPortalSubcontractor }) => otherPortalSubcontractor),
  }),
  ...repeatRow(
    ['GET /review-queue', 'GET /expiring-subcontractors', 'GET /home-counts', 'GET /follow-ups'],
    {
      allowed: SIGNED_IN,
    },
  ),
  {
    route: 'GET /files/:fileKey',
    variant: 'evidence of a company on two portals',
    allowed: ['contact', 'otherPortalMember', ...STAFF],
    buildRequest: ({ company }) => ({
      params: { fileKey: company.evidence.latestVersion.fileKey },
    }),
  },
  {
    route: 'GET /files/:fileKey',
    variant: 'evidence',
    allowed: ['otherContact', ...STAFF],
    scope: 'portal',
    buildRequest: ({ otherCompany }) => ({
      params: { fileKey: otherCompany.evidence.latestVersion.fileKey },
    }),
  },
];
