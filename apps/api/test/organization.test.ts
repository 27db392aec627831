import { describe, expect, it } from 'vitest';
import { addMember, ApiClient, createAdmin, createPortal, createProject, signIn } from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer({ ORGANIZATION_CREATORS: '@toeboard.example' });

describe('creating an organization', () => {
  it('makes the same token its admin', async () => {
    const session = await signIn(server);
    const { id } = await session.post('/organizations', { name: 'Northline', timeZone: 'UTC' });
    expect(await session.get('/me')).toMatchObject({ orgId: id, orgRole: 'admin' });
    expect(await session.get('/portals')).toEqual({ items: [], nextCursor: null });
  });

  it.each([
    ['name', { name: 'N', timeZone: 'UTC' }],
    ['name', { name: 'N'.repeat(81), timeZone: 'UTC' }],
    ['timeZone', { name: 'Northline', timeZone: 'Mars/Olympus' }],
  ])('reports an invalid %s', async (path, input) => {
    const { body } = await (await signIn(server)).request('POST', '/organizations', input);
    expect(body).toMatchObject({ statusCode: 400, details: [{ path }] });
  });

  it('is refused for an address outside ORGANIZATION_CREATORS', async () => {
    const session = await signIn(server, 'office@not-toeboard.example');
    const response = await session.request('POST', '/organizations', {
      name: 'Other',
      timeZone: 'UTC',
    });
    expect(response.status).toBe(403);
  });
});

describe('a person in two organizations', () => {
  async function joinSecondOrganization() {
    const first = await createAdmin(server);
    const host = await createAdmin(server);
    const portal = await createPortal(host);
    const second = await addMember(server, host, portal, { role: 'member', email: first.email });
    return { first, second, host, portal };
  }

  it('acts in the organization that the request names', async () => {
    const { first, second, portal } = await joinSecondOrganization();
    expect(await first.listAll('/portals')).toEqual([]);
    expect(await second.listAll('/portals')).toMatchObject([{ id: portal.id, role: 'member' }]);
  });

  it('must name one', async () => {
    const { first } = await joinSecondOrganization();
    const response = await new ApiClient(server.url, first.token).request('GET', '/portals');
    expect(response.status).toBe(400);
  });

  it('keeps the other when removed from one', async () => {
    const { first, second, host } = await joinSecondOrganization();
    await host.delete(`/users/${second.id}`);
    expect((await second.get('/me')).organizations).toMatchObject([{ id: first.orgId }]);
  });
});

describe('people', () => {
  it('gives a removed person 404 on reads and 403 on writes', async () => {
    const { admin, manager, portal } = await createProject(server);
    await admin.delete(`/users/${manager.id}`);
    const invite = { email: 'new@toeboard.example', role: 'member' };
    expect((await manager.request('GET', `/portals/${portal.id}`)).status).toBe(404);
    expect((await manager.request('POST', `/portals/${portal.id}/invites`, invite)).status).toBe(
      403,
    );
  });

  it('does not restore admin rights when a removed admin is invited again', async () => {
    const { admin, member, portal } = await createProject(server);
    await admin.patch(`/users/${member.id}`, { orgRole: 'admin' });
    await admin.delete(`/users/${member.id}`);
    const returned = await addMember(server, admin, portal, {
      role: 'client',
      email: member.email,
    });
    expect(returned.me).toMatchObject({ id: member.id, orgRole: 'member' });
  });

  it('refuses to remove the last admin', async () => {
    const admin = await createAdmin(server);
    expect((await admin.request('DELETE', `/users/${admin.id}`)).body.code).toBe('last_admin');
  });

  it('keeps one admin when two step down at the same time', async () => {
    const { admin, member } = await createProject(server);
    await admin.patch(`/users/${member.id}`, { orgRole: 'admin' });
    const responses = await Promise.all(
      [admin, member].map((user) =>
        user.request('PATCH', `/users/${user.id}`, { orgRole: 'member' }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('are searchable by name without accents', async () => {
    const { admin, member } = await createProject(server);
    await member.patch('/me', { displayName: 'Chef d’Équipe' });
    expect(await admin.listAll('/users?q=equipe')).toMatchObject([{ id: member.id }]);
  });
});

describe('organization settings', () => {
  it('change the time zone', async () => {
    const admin = await createAdmin(server);
    await admin.patch(`/organizations/${admin.orgId}`, { timeZone: 'Pacific/Auckland' });
    expect((await admin.get('/me')).organizations).toMatchObject([
      { timeZone: 'Pacific/Auckland' },
    ]);
  });

  it("are closed to another organization's admin", async () => {
    const [admin, otherAdmin] = await Promise.all([createAdmin(server), createAdmin(server)]);
    const response = await otherAdmin.request('PATCH', `/organizations/${admin.orgId}`, {
      name: 'Mine',
    });
    expect(response.status).toBe(403);
  });
});
