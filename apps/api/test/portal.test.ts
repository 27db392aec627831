import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addMember,
  createAdmin,
  createPortal,
  createProject,
  generateEmail,
  signIn,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();

describe('portals', () => {
  const crewSizeField = {
    label: 'Crew size',
    kind: 'number' as const,
    required: false,
    options: [],
  };

  it('are listed by name across pages', async () => {
    const admin = await createAdmin(server);
    for (const name of ['depot', 'Airport', 'Bridge']) await createPortal(admin, { name });
    const names = (await admin.listAll('/portals?limit=2')).map(({ name }) => name);
    expect(names).toEqual(['Airport', 'Bridge', 'depot']);
  });

  it('are hidden from people who are not in them', async () => {
    const { admin, client, portal } = await createProject(server);
    const otherPortal = await createPortal(admin, { name: 'Depot' });
    expect(await client.listAll('/portals')).toMatchObject([{ id: portal.id }]);
    expect((await client.request('GET', `/portals/${otherPortal.id}`)).status).toBe(404);
  });

  it('cannot be joined on a socket by people who are not in them', async () => {
    const portal = await createPortal(await createAdmin(server));
    const { socket } = await connectSocket(await createAdmin(server));
    const acknowledgement = await socket.emitWithAck('portal:join', { portalId: portal.id });
    expect(acknowledgement).toMatchObject({ ok: false, error: { statusCode: 403 } });
  });

  it('keep a field key when its label changes', async () => {
    const admin = await createAdmin(server);
    const { id, customFields } = await createPortal(admin, { customFields: [crewSizeField] });
    const renamed = [{ ...customFields[0], label: 'People on site' }];
    const updated = await admin.patch(`/portals/${id}`, { customFields: renamed });
    expect(updated.customFields).toEqual(renamed);
  });

  it('keep a field key when the field is sent again without it', async () => {
    const admin = await createAdmin(server);
    const { id, customFields } = await createPortal(admin, { customFields: [crewSizeField] });
    const updated = await admin.patch(`/portals/${id}`, { customFields: [crewSizeField] });
    expect(updated.customFields).toEqual(customFields);
  });

  it('refuse to change the kind of a saved field', async () => {
    const admin = await createAdmin(server);
    const portal = await createPortal(admin, { customFields: [crewSizeField] });
    const customFields = [{ ...portal.customFields[0], kind: 'date' }];
    const { body } = await admin.request('PATCH', `/portals/${portal.id}`, { customFields });
    expect(body.details).toMatchObject([{ path: 'customFields.0.kind' }]);
  });
});

describe('an archived portal', () => {
  async function createArchivedProject() {
    const project = await createProject(server);
    await project.admin.patch(`/portals/${project.portal.id}`, { archived: true });
    return project;
  }

  it('is visible to admins only', async () => {
    const { admin, manager, portal } = await createArchivedProject();
    expect(await admin.listAll('/portals?archived=true')).toMatchObject([{ id: portal.id }]);
    expect(await manager.listAll('/portals?archived=true')).toEqual([]);
    expect((await manager.request('GET', `/portals/${portal.id}`)).status).toBe(404);
  });

  it('is read-only', async () => {
    const { admin, portal } = await createArchivedProject();
    expect((await admin.request('PATCH', `/portals/${portal.id}`, { name: 'New' })).status).toBe(
      409,
    );
  });

  it('still lists its members for an admin', async () => {
    const { admin, portal } = await createArchivedProject();
    expect(await admin.listAll(`/portals/${portal.id}/members`)).toMatchObject([
      { displayName: 'Client Representative', role: 'client' },
      { displayName: 'Project Manager', role: 'manager' },
      { displayName: 'Safety Lead', role: 'manager', isAdmin: true },
      { displayName: 'Site Supervisor', role: 'member' },
    ]);
  });

  it('returns to its members when restored', async () => {
    const { admin, member, portal } = await createArchivedProject();
    await admin.patch(`/portals/${portal.id}`, { archived: false });
    expect(await member.listAll('/portals')).toMatchObject([{ id: portal.id }]);
  });
});

describe('invites', () => {
  async function createInvite(email = generateEmail()) {
    const admin = await createAdmin(server);
    const portal = await createPortal(admin, { name: '<b>Harbor</b>' });
    const invite = await admin.post(`/portals/${portal.id}/invites`, { email, role: 'client' });
    return { admin, portal, invite, email };
  }

  async function countOrganizations(email: string) {
    return (await (await signIn(server, email)).get('/me')).organizations.length;
  }

  it("are mailed with the users' text escaped", async () => {
    const { email } = await createInvite();
    const mail = await server.inbox.waitForMail(email, /invited/);
    expect(mail.text).toContain('<b>Harbor</b>');
    expect(mail.html).not.toContain('<b>');
  });

  it('lapse after 30 days', async () => {
    const { admin, portal, email } = await createInvite();
    server.clock.advanceTime({ days: 30 });
    expect(await countOrganizations(email)).toBe(0);
    expect(await admin.listAll(`/portals/${portal.id}/invites`)).toMatchObject([
      { state: 'lapsed' },
    ]);
  });

  it('work again when resent', async () => {
    const { admin, invite, email } = await createInvite();
    server.clock.advanceTime({ days: 31 });
    await admin.post(`/invites/${invite.id}/resend`);
    expect(await countOrganizations(email)).toBe(1);
  });

  it('are limited to five an hour for one address', async () => {
    const { admin, invite } = await createInvite();
    const route = `/invites/${invite.id}/resend`;
    for (let sentCount = 1; sentCount < 5; sentCount++) await admin.post(route);
    expect(await admin.getStatus('POST', route)).toBe(429);
  });

  it('grant nothing once revoked', async () => {
    const { admin, invite, email } = await createInvite();
    await admin.delete(`/invites/${invite.id}`);
    expect(await countOrganizations(email)).toBe(0);
  });

  it('can be accepted by someone who is already signed in', async () => {
    const email = generateEmail();
    const session = await signIn(server, email);
    const { admin } = await createInvite(email);
    expect(await session.listAll('/me/invites')).toMatchObject([{ orgId: admin.orgId }]);
    expect(await session.post('/me/invites/accept')).toMatchObject({ orgId: admin.orgId });
  });

  it('add a user of the organization at once', async () => {
    const { admin, member } = await createProject(server);
    const { id } = await createPortal(admin, { name: 'Depot' });
    await admin.post(`/portals/${id}/invites`, { email: member.email, role: 'manager' });
    expect(await member.get(`/portals/${id}`)).toMatchObject({ role: 'manager' });
  });
});

describe('invitable users', async () => {
  const { admin, manager, client } = await createProject(server);
  const depot = await createPortal(admin, { name: 'Depot' });
  const bridge = await createPortal(admin, { name: 'Bridge' });
  await addMember(server, admin, bridge, { role: 'client', displayName: 'Bridge Client' });
  for (const { email } of [manager, client]) {
    await admin.post(`/portals/${depot.id}/invites`, { email, role: 'manager' });
  }

  it.each([
    ['an admin', admin, ['Bridge Client', 'Site Supervisor']],
    ['a manager who is staff of another portal', manager, ['Site Supervisor']],
    ['a manager who is a guest of another portal', client, []],
  ])('of %s are those whose address they can already see', async (_, user, expectedNames) => {
    const users = await user.listAll(`/portals/${depot.id}/invitable-users?limit=1`);
    expect(users.map(({ displayName }) => displayName)).toEqual(expectedNames);
  });

  it.each(['superv', 'member-'])('are found by the name or address part %s', async (q) => {
    const users = await admin.listAll(`/portals/${depot.id}/invitable-users?q=${q}`);
    expect(users).toMatchObject([{ displayName: 'Site Supervisor' }]);
  });
});

describe('the member list', async () => {
  const { manager, member, client, portal } = await createProject(server);
  const { contact } = await addCompanyWithContact(server, manager, portal);
  await addCompanyWithContact(server, manager, portal, 'Delta Cranes');
  const route = `/portals/${portal.id}/members`;
  const staffNames = ['Project Manager', 'Safety Lead', 'Site Supervisor'];

  describe.each([
    ['member', member, ['Apex Scaffold Office', 'Client Representative', 'Delta Cranes Office']],
    ['client', client, ['Client Representative']],
    ['contact', contact, ['Apex Scaffold Office']],
  ])('of a %s', (_, user, guestNames) => {
    const expectedNames = [...guestNames, ...staffNames];

    it('has the staff, and the guests whom they may see', async () => {
      const members = await user.listAll(route);
      expect(members.map(({ displayName }) => displayName)).toEqual(expectedNames);
    });

    it('agrees with the count', async () => {
      expect(await user.get(`${route}/count`)).toEqual({ memberCount: expectedNames.length });
    });
  });
});

describe('members', () => {
  it('are listed as managers once they are admins', async () => {
    const { admin, client, portal } = await createProject(server);
    await admin.patch(`/users/${client.id}`, { orgRole: 'admin' });
    const members = await admin.listAll(`/portals/${portal.id}/members?q=client`);
    expect(members).toMatchObject([{ userId: client.id, role: 'manager' }]);
  });

  it('show no e-mail addresses to a client', async () => {
    const { client, portal } = await createProject(server);
    const members = await client.listAll(`/portals/${portal.id}/members`);
    expect(members.map(({ email }) => email)).toEqual([null, null, null, null]);
  });

  it('get a new role at once', async () => {
    const { manager, member, portal } = await createProject(server);
    await manager.patch(`/portals/${portal.id}/members/${member.id}`, { role: 'client' });
    expect(await member.get(`/portals/${portal.id}`)).toMatchObject({ role: 'client' });
  });

  it('are told on their socket when removed', async () => {
    const { manager, member, portal } = await createProject(server);
    const { waitForEvent } = await connectSocket(member, portal.id);
    await manager.delete(`/portals/${portal.id}/members/${member.id}`);
    await waitForEvent('access:changed');
    expect(await member.listAll('/portals')).toEqual([]);
  });

  it('are managed by managers only', async () => {
    const { client, member, portal } = await createProject(server);
    const response = await member.request('DELETE', `/portals/${portal.id}/members/${client.id}`);
    expect(response.status).toBe(403);
  });
});
