import { addWorker } from '../../support';
import type { Fixture } from '../fixture';
import { generateName } from '../fixture/factories';
import { MANAGERS, PORTAL_USERS, STAFF, type Group } from '../support/people';
import type { RouteRequest } from '../support/requests';
import { COMPANY_VIEWERS } from './compliance';
import { applyScope, repeatRow, targetPortal, targetSubcontractor } from './row';

const READERS: Group = ['contact', ...STAFF];
const EDITORS: Group = ['contact', ...MANAGERS];

async function targetNewWorker({ users, subcontractor }: Fixture): Promise<RouteRequest> {
  const worker = await addWorker(users.contact, subcontractor, { name: generateName() });
  return { params: { id: subcontractor.id, workerId: worker.id } };
}

export const WORKER_ROWS = applyScope('subcontractors', [
  {
    route: 'GET /subcontractors/:id/workers',
    variant: 'empty for a client',
    allowed: COMPANY_VIEWERS,
    buildRequest: targetSubcontractor,
  },
  {
    route: 'GET /subcontractors/:id/workers/:workerId',
    allowed: READERS,
    buildRequest: ({ subcontractor, company }) => ({
      params: { id: subcontractor.id, workerId: company.worker.id },
    }),
  },
  {
    route: 'GET /subcontractors/:id/worker-cards',
    allowed: READERS,
    buildRequest: ({ subcontractor, company }) => ({
      params: { id: subcontractor.id },
      query: { workerId: company.worker.id },
    }),
  },
  {
    route: 'GET /files/:fileKey',
    variant: "a worker's photo",
    allowed: ['otherContact', ...STAFF],
    buildRequest: ({ otherCompany }) => ({
      params: { fileKey: otherCompany.worker.photo?.fileKey ?? '' },
    }),
  },
  {
    route: 'POST /subcontractors/:id/workers',
    allowed: EDITORS,
    forbidden: COMPANY_VIEWERS,
    buildRequest: ({ subcontractor, company }) => ({
      params: { id: subcontractor.id },
      body: { name: generateName(), photoKey: company.hazardPhotoKey },
    }),
  },
  {
    route: 'PATCH /subcontractors/:id/workers/:workerId',
    allowed: EDITORS,
    forbidden: COMPANY_VIEWERS,
    buildRequest: async (fixture) => ({
      ...(await targetNewWorker(fixture)),
      body: { photoKey: fixture.company.hazardPhotoKey },
    }),
  },
  ...repeatRow(
    [
      'DELETE /subcontractors/:id/workers/:workerId',
      'POST /subcontractors/:id/workers/:workerId/card',
      'DELETE /subcontractors/:id/workers/:workerId/card',
    ],
    { allowed: EDITORS, forbidden: COMPANY_VIEWERS, buildRequest: targetNewWorker },
  ),
  {
    route: 'POST /subcontractors/:id/workers/:workerId/restore',
    allowed: MANAGERS,
    forbidden: COMPANY_VIEWERS,
    buildRequest: targetNewWorker,
  },
  ...repeatRow(['GET /portals/:id/gate-roster', 'GET /portals/:id/gate-checks'], {
    allowed: STAFF,
    buildRequest: targetPortal,
  }),
  {
    route: 'POST /portals/:id/gate-checks',
    allowed: STAFF,
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal, company }) => ({
      params: { id: portal.id },
      body: {
        workerId: company.worker.id,
        method: 'name',
        outcome: 'not_cleared',
        reasons: [],
        checkedAt: company.worker.cardChangedAt,
        rosterGeneratedAt: company.worker.cardChangedAt,
        wasOffline: false,
      },
    }),
  },
]);
