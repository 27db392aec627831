import { buildSubmission, getLinkRoute, requestRenewal } from '../../support';
import type { Fixture } from '../fixture';
import { EVERYONE, MANAGERS, PORTAL_USERS, SIGNED_IN, STAFF } from '../support/people';
import { COMPANY_VIEWERS, createSubcontractor } from './compliance';
import {
  applyScope,
  repeatRow,
  targetId,
  targetPortal,
  targetSubcontractor,
  type AccessRow,
} from './row';

async function createLinkToken(
  { server, users }: Fixture,
  subcontractor: { id: string },
): Promise<string> {
  const mail = await requestRenewal(server, users.manager, subcontractor);
  return getLinkRoute(mail).replace('/renewal-links/', '');
}

const MODULE_ROWS = applyScope('subcontractors', [
  {
    route: 'GET /subcontractors/:id/renewal-items',
    allowed: ['contact', ...STAFF],
    buildRequest: targetSubcontractor,
  },
  {
    route: 'GET /subcontractors/:id/renewal-requests',
    allowed: STAFF,
    buildRequest: targetSubcontractor,
  },
  ...repeatRow(
    ['POST /subcontractors/:id/renewal-requests', 'DELETE /subcontractors/:id/renewal-links'],
    {
      allowed: MANAGERS,
      forbidden: COMPANY_VIEWERS,
      buildRequest: targetSubcontractor,
    },
  ),
  { route: 'GET /portals/:id/chasing', allowed: STAFF, buildRequest: targetPortal },
  {
    route: 'PUT /portals/:id/chasing',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: targetId(({ portal }) => portal, { isEnabled: true }),
  },
]);

export const RENEWAL_ROWS: AccessRow[] = [
  ...MODULE_ROWS,
  { route: 'GET /me/renewal-items', allowed: SIGNED_IN },
  {
    route: 'GET /renewal-links/:token',
    allowed: EVERYONE,
    credentialOwner: 'contact',
    buildRequest: async (fixture) => ({
      params: { token: await createLinkToken(fixture, fixture.subcontractor) },
    }),
  },
  {
    route: 'POST /renewal-links/:token/submissions',
    allowed: EVERYONE,
    buildRequest: async (fixture) => ({
      params: { token: await createLinkToken(fixture, await createSubcontractor(fixture)) },
      body: buildSubmission({ name: 'licence.txt', content: 'Licence' }, [
        { typeId: fixture.unmetType.id, issuedOn: '2020-01-01', expiresOn: '2099-12-31' },
      ]),
    }),
  },
];
