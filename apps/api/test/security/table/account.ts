import type { Session } from '@toeboard/contracts';
import { addMember, generateEmail, requestSignIn, signIn } from '../../support';
import type { Fixture } from '../fixture';
import { createUsers, type Users } from '../fixture/users';
import { MarkerRegistry } from '../support/markers';
import { EVERYONE, SIGNED_IN } from '../support/people';
import { repeatRow, targetId, type AccessRow } from './row';

/** The organization gets a second admin, because its only admin cannot delete their account. */
async function createDisposableUsers({ server }: Fixture): Promise<Users> {
  const { users, portal, removeManager } = await createUsers(server, new MarkerRegistry());
  const secondAdmin = await addMember(server, users.admin, portal, { role: 'member' });
  await users.admin.patch(`/users/${secondAdmin.id}`, { orgRole: 'admin' });
  await removeManager();
  return users;
}

async function createMemberSession({ server, users }: Fixture): Promise<Session> {
  const sessions = await (await signIn(server, users.member.email)).listAll('/me/sessions');
  return sessions.find(({ isCurrent }) => isCurrent);
}

export const ACCOUNT_ROWS: AccessRow[] = [
  ...repeatRow(['GET /health/live', 'GET /health/ready'], { allowed: EVERYONE }),
  {
    route: 'POST /auth/request',
    allowed: EVERYONE,
    buildRequest: () => ({ body: { email: generateEmail() } }),
  },
  {
    route: 'POST /auth/verify',
    allowed: EVERYONE,
    async buildRequest({ server }) {
      const email = generateEmail();
      return { body: { email, code: (await requestSignIn(server, email)).code } };
    },
  },
  {
    route: 'POST /auth/verify-link',
    allowed: EVERYONE,
    async buildRequest({ server }) {
      const { link } = await requestSignIn(server, generateEmail());
      return { body: { token: new URL(link).searchParams.get('token') } };
    },
  },
  ...repeatRow(['POST /auth/sign-out', 'DELETE /me'], {
    allowed: SIGNED_IN,
    createUsers: createDisposableUsers,
  }),
  {
    route: 'PATCH /me',
    allowed: SIGNED_IN,
    createUsers: createDisposableUsers,
    buildRequest: () => ({ body: { displayName: 'Site Engineer' } }),
  },
  ...repeatRow(
    [
      'GET /me',
      'GET /me/deletion-effects',
      'GET /me/invites',
      'POST /me/invites/accept',
      'GET /me/notification-settings',
      'GET /me/pushes',
      'GET /me/sessions',
      'GET /notifications',
      'GET /notifications/unread-count',
    ],
    { allowed: SIGNED_IN },
  ),
  {
    route: 'DELETE /me/sessions/:id',
    allowed: ['member'],
    buildRequest: targetId(createMemberSession),
  },
  {
    route: 'POST /me/push-token',
    allowed: SIGNED_IN,
    buildRequest: () => ({ body: { token: 'device' } }),
  },
  {
    route: 'PATCH /me/notification-settings',
    allowed: SIGNED_IN,
    buildRequest: () => ({ body: { method: 'email', kind: 'mention', isEnabled: true } }),
  },
  {
    route: 'POST /notifications/read-all',
    allowed: SIGNED_IN,
    // An early instant leaves the fixture's notifications unread, so that they are still mailed.
    buildRequest: () => ({ body: { createdUntil: '2000-01-01T00:00:00Z' } }),
  },
  {
    route: 'POST /notifications/:id/read',
    variant: "someone else's id is ignored, like a missing one",
    allowed: SIGNED_IN,
    buildRequest: targetId(
      async ({ users }) => (await users.member.get('/notifications')).items[0],
    ),
  },
];
