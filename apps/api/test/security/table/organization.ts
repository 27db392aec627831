import {
  buildUpload,
  createQualificationType,
  createTeam,
  createTemplate,
  uploadPhoto,
} from '../../support';
import type { Fixture } from '../fixture';
import { generateName } from '../fixture/factories';
import { MARKER_PREFIX } from '../support/markers';
import { ADMINS, MANAGERS, PORTAL_USERS, SIGNED_IN } from '../support/people';
import { createMember, createMemberWithTask } from './portal';
import { repeatRow, targetId, type AccessRow } from './row';

const SECTIONS = [{ title: 'Access', items: [{ label: 'Ladders are tied' }] }];

function createOptionalType({ users }: Fixture) {
  return createQualificationType(users.admin, { name: generateName(), required: false });
}

function createTrade({ users }: Fixture) {
  return users.admin.post('/trades', { name: generateName() });
}

export const ORGANIZATION_ROWS: AccessRow[] = [
  ...repeatRow(
    [
      'GET /portals',
      'GET /qualification-types',
      'GET /trades',
      'GET /teams',
      'GET /inspection-templates',
    ],
    { allowed: SIGNED_IN },
  ),
  {
    route: 'GET /portals',
    variant: 'archived',
    allowed: SIGNED_IN,
    buildRequest: () => ({ query: { archived: 'true' } }),
  },
  {
    route: 'GET /search',
    allowed: SIGNED_IN,
    buildRequest: () => ({ query: { q: MARKER_PREFIX } }),
  },
  ...repeatRow(
    [
      'GET /users',
      'GET /activity',
      'GET /exports/organization',
      'GET /onboarding',
      'POST /onboarding/dismiss',
    ],
    {
      variant: 'own organization',
      allowed: ADMINS,
      forbidden: SIGNED_IN,
    },
  ),
  {
    route: 'POST /organizations',
    allowed: SIGNED_IN,
    buildRequest: () => ({ body: { name: generateName(), timeZone: 'UTC' } }),
  },
  {
    route: 'PATCH /organizations/:id',
    allowed: ['admin'],
    buildRequest: targetId(({ portal }) => ({ id: portal.orgId }), { timeZone: 'UTC' }),
  },
  {
    route: 'PATCH /users/:id',
    allowed: ['admin'],
    buildRequest: targetId(createMember, { orgRole: 'admin' }),
  },
  {
    route: 'DELETE /users/:id',
    allowed: ['admin'],
    buildRequest: async (fixture) => ({
      params: { id: (await createMemberWithTask(fixture)).id },
      query: { reassignTo: fixture.users.member.id },
    }),
  },
  {
    route: 'POST /portals',
    allowed: ADMINS,
    buildRequest: () => ({
      body: { name: generateName(), typeLabel: 'custom', modules: ['tasks'], color: '#66B0FF' },
    }),
  },
  {
    route: 'POST /files',
    allowed: [...PORTAL_USERS, 'otherPortalMember', 'otherAdmin'],
    buildRequest: () => ({ body: buildUpload({ name: 'notes.txt', content: 'Keep clear' }) }),
  },
  {
    route: 'GET /files/:fileKey',
    variant: 'not attached yet',
    allowed: ['member'],
    buildRequest: async ({ users }) => ({ params: { fileKey: await uploadPhoto(users.member) } }),
  },
  {
    route: 'POST /qualification-types',
    allowed: ['admin'],
    buildRequest: ({ portal, trade }) => ({
      body: { name: generateName(), required: false, portalIds: [portal.id], tradeIds: [trade.id] },
    }),
  },
  {
    route: 'PATCH /qualification-types/:id',
    allowed: ['admin'],
    buildRequest: async (fixture) => ({
      params: { id: (await createOptionalType(fixture)).id },
      body: { portalIds: [fixture.otherPortal.id], tradeIds: [fixture.trade.id] },
    }),
  },
  {
    route: 'DELETE /qualification-types/:id',
    allowed: ['admin'],
    buildRequest: targetId(createOptionalType),
  },
  {
    route: 'POST /trades',
    allowed: ADMINS,
    buildRequest: () => ({ body: { name: generateName() } }),
  },
  {
    route: 'PATCH /trades/:id',
    allowed: ['admin'],
    buildRequest: targetId(createTrade, { name: 'Roofing' }),
  },
  { route: 'DELETE /trades/:id', allowed: ['admin'], buildRequest: targetId(createTrade) },
  {
    route: 'GET /teams/:id',
    allowed: ['member', 'otherPortalMember', ...MANAGERS],
    buildRequest: targetId(({ team }) => team),
  },
  {
    route: 'POST /teams',
    allowed: ['admin'],
    buildRequest: ({ users }) => ({ body: { name: generateName(), memberIds: [users.member.id] } }),
  },
  {
    route: 'PATCH /teams/:id',
    allowed: ['admin'],
    buildRequest: async ({ users }) => ({
      params: { id: (await createTeam(users.admin, [])).id },
      body: { memberIds: [users.member.id] },
    }),
  },
  {
    route: 'DELETE /teams/:id',
    allowed: ['admin'],
    buildRequest: targetId(({ users }) => createTeam(users.admin, [])),
  },
  {
    route: 'POST /inspection-templates',
    allowed: ADMINS,
    buildRequest: () => ({ body: { name: generateName(), sections: SECTIONS } }),
  },
  {
    route: 'PUT /inspection-templates/:id',
    allowed: ['admin'],
    buildRequest: targetId(({ users }) => createTemplate(users.admin, 1), {
      name: 'Ladders',
      sections: SECTIONS,
      version: 1,
    }),
  },
  {
    route: 'DELETE /inspection-templates/:id',
    allowed: ['admin'],
    buildRequest: targetId(({ users }) => createTemplate(users.admin, 1)),
  },
];
