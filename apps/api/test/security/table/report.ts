import { buildUpload, uploadImport } from '../../support';
import type { Fixture } from '../fixture';
import { generateName, getRelativeDate } from '../fixture/factories';
import { ADMINS, MANAGERS, PORTAL_USERS, SIGNED_IN } from '../support/people';
import type { RouteRequest } from '../support/requests';
import { COMPANY_VIEWERS } from './compliance';
import {
  applyScope,
  repeatRow,
  targetId,
  targetPortal,
  targetSubcontractor,
  type AccessRow,
} from './row';

function queryPortal(query: Record<string, string> = {}) {
  return ({ portal }: Fixture): RouteRequest => ({ query: { portalId: portal.id, ...query } });
}

function buildSheet() {
  return {
    name: 'companies.csv',
    content: `Company,Expiry date\n${generateName()},${getRelativeDate(90)}`,
  };
}

function createImport({ users, portal }: Fixture) {
  return uploadImport(users.manager, portal, buildSheet());
}

const MODULE_ROWS = applyScope('subcontractors', [
  ...repeatRow(
    [
      'GET /matrix',
      'GET /exports/matrix',
      'GET /exports/subcontractors',
      'GET /exports/qualifications',
    ],
    {
      allowed: PORTAL_USERS,
      buildRequest: queryPortal(),
    },
  ),
  ...repeatRow(['GET /matrix', 'GET /exports/matrix'], {
    variant: 'workers',
    allowed: PORTAL_USERS,
    buildRequest: queryPortal({ holder: 'worker', format: 'csv' }),
  }),
  {
    route: 'GET /exports/tasks',
    scope: 'tasks',
    allowed: PORTAL_USERS,
    buildRequest: queryPortal(),
  },
  { route: 'GET /portals/:id/audit-pack', allowed: PORTAL_USERS, buildRequest: targetPortal },
  {
    route: 'GET /subcontractors/:id/audit-pack',
    allowed: COMPANY_VIEWERS,
    buildRequest: targetSubcontractor,
  },
  {
    route: 'POST /portals/:id/imports',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal }) => ({ params: { id: portal.id }, body: buildUpload(buildSheet()) }),
  },
  {
    route: 'GET /imports/:id',
    allowed: MANAGERS,
    buildRequest: targetId(({ importDraft }) => importDraft),
  },
  {
    route: 'PATCH /imports/:id',
    allowed: MANAGERS,
    buildRequest: targetId(({ importDraft }) => importDraft, { sheetIndex: 0 }),
  },
  ...repeatRow(['POST /imports/:id/preview', 'POST /imports/:id/commit'], {
    allowed: MANAGERS,
    buildRequest: async (fixture) => ({
      params: { id: (await createImport(fixture)).id },
      body: {
        columns: [
          { index: 0, field: 'companyName' },
          { index: 1, field: 'expiresOn', typeId: fixture.type.id },
        ],
      },
    }),
  }),
]);

export const REPORT_ROWS: AccessRow[] = [
  ...MODULE_ROWS,
  ...repeatRow(
    [
      'GET /matrix',
      'GET /exports/matrix',
      'GET /exports/subcontractors',
      'GET /exports/qualifications',
      'GET /exports/tasks',
    ],
    {
      variant: 'across portals',
      allowed: ADMINS,
      forbidden: SIGNED_IN,
    },
  ),
];
