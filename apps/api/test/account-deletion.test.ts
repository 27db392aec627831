import { IDEMPOTENCY_HEADER, type ActivityEntry, type DeletionEffect } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  addMember,
  createAdmin,
  createPortal,
  createTask,
  generateEmail,
  requestSignIn,
  signIn,
  type ApiClient,
} from './support';
import { setUpServer } from './support/source-server';
import { listTableNames } from './support/table-names';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();

async function createOrganization() {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin);
  const addPerson = (email?: string) => addMember(server, admin, portal, { role: 'member', email });
  return { admin, portal, addPerson };
}

async function listOutcomes(client: ApiClient) {
  const effects = await client.listAll<DeletionEffect>('/me/deletion-effects');
  return effects.map(({ outcome }) => outcome);
}

async function writeWithReceipt(client: ApiClient, method: string, route: string, body: object) {
  const response = await client.request(method, route, body, {
    [IDEMPOTENCY_HEADER]: randomUUID(),
  });
  expect(response.status).toBeLessThan(300);
}

async function listTablesContaining(text: string) {
  const matches: string[] = [];
  for (const name of [...(await listTableNames(server)), 'graphile_worker._private_jobs']) {
    const rows = await server.runQuery(
      `select 1 from ${name} as stored where strpos(stored::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) matches.push(name);
  }
  return matches;
}

const { admin, portal, addPerson } = await createOrganization();
const other = await createOrganization();

describe('deleting an account', () => {
  test('ends the sessions of other devices', async () => {
    const person = await addPerson();
    const otherDevice = await signIn(server, person.email);
    const { waitForEvent } = await connectSocket(otherDevice);
    await person.delete('/me');
    await waitForEvent('session:ended');
    expect(await otherDevice.getStatus('GET', '/me')).toBe(401);
  });

  test('hands open tasks to an admin in each organization', async () => {
    const person = await addPerson();
    const samePerson = await other.addPerson(person.email);
    const task = await createTask(person, portal);
    const otherTask = await createTask(samePerson, other.portal);
    await person.delete('/me');
    expect((await admin.get(`/tasks/${task.id}`)).assigneeUserId).toBe(admin.id);
    expect((await other.admin.get(`/tasks/${otherTask.id}`)).assigneeUserId).toBe(other.admin.id);
  });

  test('leaves the address in no table', async () => {
    const email = generateEmail();
    const invite = { email, role: 'member' };
    await writeWithReceipt(admin, 'POST', `/portals/${portal.id}/invites`, invite);
    const person = await addPerson(email);
    await writeWithReceipt(admin, 'PATCH', `/users/${person.id}`, { orgRole: 'admin' });
    await writeWithReceipt(person, 'PATCH', '/me', { displayName: 'Lift Supervisor' });
    await writeWithReceipt(other.admin, 'POST', `/portals/${other.portal.id}/invites`, invite);
    await requestSignIn(server, email);
    expect(await listTablesContaining(email)).toContain('idempotency_receipts');

    await writeWithReceipt(person, 'DELETE', '/me', {});

    expect(await listTablesContaining(email)).toEqual([]);
  });

  test('keeps the history under the name, without the address', async () => {
    const organization = await createOrganization();
    const person = await organization.addPerson();
    await createTask(person, organization.portal);
    await person.delete('/me');
    const entries = await organization.admin.listAll<ActivityEntry>('/activity');
    expect(entries.map(({ actorName, text }) => `${actorName} ${text}`)).toEqual(
      expect.arrayContaining([
        'Safety Lead invited a deleted account as a member',
        expect.stringMatching(/^Site Supervisor created .*Check spill kits/),
        'Site Supervisor left the organization',
      ]),
    );
  });

  test('lets the address start again as an unrelated person', async () => {
    const person = await addPerson();
    await person.delete('/me');
    const newUser = await addPerson(person.email);
    expect(newUser.id).not.toBe(person.id);
  });

  test('works for someone in no organization', async () => {
    expect(await (await signIn(server)).getStatus('DELETE', '/me')).toBe(204);
  });
});

describe('the last admin of other people', () => {
  test('is told that the deletion is blocked', async () => {
    const person = await addPerson();
    expect([await listOutcomes(admin), await listOutcomes(person)]).toEqual([
      ['blocked'],
      ['leave'],
    ]);
  });

  test('is refused, and keeps every membership', async () => {
    const organization = await createOrganization();
    await organization.addPerson();
    await addPerson(organization.admin.email);
    const response = await organization.admin.request('DELETE', '/me');
    expect(response.body).toMatchObject({ statusCode: 409, code: 'last_admin' });
    expect((await organization.admin.get('/me')).organizations).toHaveLength(2);
  });

  test('remains when two admins delete their accounts at once', async () => {
    const organization = await createOrganization();
    const secondAdmin = await organization.addPerson();
    await organization.addPerson();
    await organization.admin.patch(`/users/${secondAdmin.id}`, { orgRole: 'admin' });
    const statuses = await Promise.all(
      [organization.admin, secondAdmin].map((user) => user.getStatus('DELETE', '/me')),
    );
    expect(statuses.sort()).toEqual([204, 409]);
  });
});

describe('the only person in an organization', () => {
  test('is told that it closes', async () => {
    expect(await listOutcomes(await createAdmin(server))).toEqual(['close']);
  });

  test('leaves its portals archived, with their records', async () => {
    const organization = await createOrganization();
    const task = await createTask(organization.admin, organization.portal);
    await organization.admin.delete('/me');
    const rows = await server.runQuery(
      'select archived from portals join tasks on portal_id = portals.id where tasks.id = $1',
      [task.id],
    );
    expect(rows).toEqual([{ archived: true }]);
  });

  test('leaves no invite that lets someone in', async () => {
    const organization = await createOrganization();
    const email = generateEmail();
    await organization.admin.post(`/portals/${organization.portal.id}/invites`, {
      email,
      role: 'manager',
    });
    await organization.admin.delete('/me');
    const invitee = await signIn(server, email);
    expect((await invitee.get('/me')).organizations).toEqual([]);
  });
});
