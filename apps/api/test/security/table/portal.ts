import { randomBytes } from 'node:crypto';
import { addMember, createTask, generateEmail } from '../../support';
import type { Fixture } from '../fixture';
import { MANAGERS, PORTAL_USERS } from '../support/people';
import { applyScope, repeatRow, targetId, targetPortal } from './row';

export function createMember({ server, users, portal }: Fixture) {
  return addMember(server, users.admin, portal, { role: 'member' });
}

export async function createMemberWithTask(fixture: Fixture) {
  const member = await createMember(fixture);
  await createTask(member, fixture.portal);
  return member;
}

function createInvite({ users, portal }: Fixture) {
  return users.manager.post(`/portals/${portal.id}/invites`, {
    email: generateEmail(),
    role: 'member',
  });
}

export const PORTAL_ROWS = applyScope('portal', [
  ...repeatRow(['GET /portals/:id', 'GET /portals/:id/members', 'GET /portals/:id/members/count'], {
    allowed: PORTAL_USERS,
    buildRequest: targetPortal,
  }),
  {
    route: 'PATCH /portals/:id',
    allowed: ['admin'],
    buildRequest: ({ portal }) => ({
      params: { id: portal.id },
      body: { color: `#${randomBytes(3).toString('hex')}` },
    }),
  },
  {
    route: 'SOCKET portal:join',
    allowed: PORTAL_USERS,
    isAllowedWhenArchived: true,
    buildRequest: ({ portal }) => ({ params: { portalId: portal.id } }),
  },
  {
    route: 'GET /portals/:id/invites',
    variant: 'empty but for managers',
    allowed: PORTAL_USERS,
    buildRequest: targetPortal,
  },
  {
    route: 'GET /portals/:id/invitable-users',
    variant: 'empty but for staff of other portals',
    allowed: PORTAL_USERS,
    buildRequest: targetPortal,
  },
  {
    route: 'POST /portals/:id/invites',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal, subcontractor }) => ({
      params: { id: portal.id },
      body: { email: generateEmail(), role: 'subcontractor', subcontractorId: subcontractor.id },
    }),
  },
  ...repeatRow(['POST /invites/:id/resend', 'DELETE /invites/:id'], {
    allowed: MANAGERS,
    buildRequest: targetId(createInvite),
  }),
  {
    route: 'PATCH /portals/:id/members/:userId',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: async (fixture) => ({
      params: { id: fixture.portal.id, userId: (await createMember(fixture)).id },
      body: { role: 'subcontractor', subcontractorId: fixture.subcontractor.id },
    }),
  },
  {
    route: 'DELETE /portals/:id/members/:userId',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: async (fixture) => ({
      params: { id: fixture.portal.id, userId: (await createMemberWithTask(fixture)).id },
      query: { reassignTo: fixture.users.member.id },
    }),
  },
  {
    route: 'GET /users/:id/workload',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: ({ users, portal }) => ({
      params: { id: users.member.id },
      query: { portalId: portal.id },
    }),
  },
  {
    route: 'GET /activity',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal }) => ({ query: { portalId: portal.id } }),
  },
]);
