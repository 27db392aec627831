import type { Portal, Task } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  createAdmin,
  createPortal,
  createProject,
  createTask,
  createTeam,
  listTaskEvents,
  listTaskNotificationTexts,
  listTaskTitles,
  uploadDocument,
  type TestUser,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();

async function getAssigneeId(user: TestUser, task: Task): Promise<string | null> {
  return (await user.get<Task>(`/tasks/${task.id}`)).assigneeUserId;
}

describe('task lists', async () => {
  const { admin, portal, manager, member, client } = await createProject(server);
  const { subcontractor, contact } = await addCompanyWithContact(server, manager, portal);
  const depot = await createPortal(admin, { name: 'Depot' });
  await admin.post(`/portals/${depot.id}/invites`, { email: client.email, role: 'member' });
  const team = await createTeam(admin, [member, client]);
  const subcontractorId = subcontractor.id;

  const closed = await createTask(member, portal, {
    title: 'Closed',
    dueOn: '2020-01-01',
    subcontractorId,
  });
  await member.patch(`/tasks/${closed.id}`, { status: 'done' });
  const reassigned = await createTask(manager, portal, {
    title: 'Undated',
    assigneeUserId: client.id,
  });
  await manager.patch(`/tasks/${reassigned.id}`, {
    assigneeUserId: member.id,
    description: 'Café at 100%',
  });
  await createTask(manager, portal, {
    title: 'Team',
    dueOn: '2120-01-01',
    assigneeTeamId: team.id,
  });
  await createTask(manager, portal, {
    title: 'High',
    dueOn: '2120-01-01',
    priority: 'high',
    subcontractorId,
  });
  await createTask(member, portal, { title: 'Late', dueOn: '2020-06-01' });
  await createTask(admin, depot, { title: 'Depot', dueOn: '2110-01-01' });

  it.each([
    ['filter=all', ['Late', 'High', 'Team', 'Undated', 'Closed']],
    ['filter=mine', ['Late', 'Undated', 'Closed']],
    ['filter=teams', ['Team']],
    ['filter=overdue', ['Late']],
    ['filter=mine&state=open', ['Late', 'Undated']],
    ['state=closed', ['Closed']],
    ['q=CAFE', ['Undated']],
    ['q=%25', ['Undated']],
  ])('answer %s in order across pages', async (query, expectedTitles) => {
    expect(await listTaskTitles(member, query)).toEqual(expectedTitles);
  });

  it("list a subcontractor's open tasks", async () => {
    expect(await listTaskTitles(manager, `subcontractorId=${subcontractorId}&state=open`)).toEqual([
      'High',
    ]);
  });

  it('show a contact only the tasks linked to their company', async () => {
    expect(await listTaskTitles(contact)).toEqual(['High', 'Closed']);
  });

  it('show a client only their assigned tasks', async () => {
    expect(await listTaskTitles(client, `portalId=${portal.id}`)).toEqual(['Team']);
  });

  it("do not show a client a company's tasks", async () => {
    expect(await listTaskTitles(client, `subcontractorId=${subcontractorId}`)).toEqual([]);
  });

  it('merge portals in which the user has different roles', async () => {
    expect(await listTaskTitles(client)).toEqual(['Depot', 'Team']);
  });

  it.each([
    ['an admin', admin, { Depot: 1, 'Harbor Expansion': 4 }],
    ['a client', client, { Depot: 1, 'Harbor Expansion': 1 }],
    ['a contact', contact, { 'Harbor Expansion': 1 }],
  ])('agree with the portal counts of %s', async (_, user, expectedCounts) => {
    const portals = await user.listAll<Portal>('/portals');
    const counts = portals.map(({ name, counts }) => [name, counts.openTasks]);
    expect(Object.fromEntries(counts)).toEqual(expectedCounts);
  });

  it.each(['', '/events'])('hide another task from a contact at /tasks/:id%s', async (suffix) => {
    expect((await contact.request('GET', `/tasks/${reassigned.id}${suffix}`)).status).toBe(404);
  });

  it("make a task overdue at midnight in the organization's time zone", async () => {
    const owner = await createAdmin(server, { timeZone: 'Asia/Tokyo' });
    await createTask(owner, await createPortal(owner), { dueOn: '2031-01-17' });
    server.clock.setTime('2031-01-17T23:50:00+09:00');
    expect(await listTaskTitles(owner, 'filter=overdue')).toEqual([]);
    server.clock.setTime('2031-01-18T00:00:00+09:00');
    expect(await listTaskTitles(owner, 'filter=overdue')).toEqual(['Check spill kits']);
  });

  it.each([{ archived: true }, { modules: ['chat'] }])('omit a portal with %j', async (patch) => {
    const owner = await createAdmin(server);
    const hiddenPortal = await createPortal(owner);
    await createTask(owner, hiddenPortal);
    await owner.patch(`/portals/${hiddenPortal.id}`, patch);
    expect(await listTaskTitles(owner)).toEqual([]);
  });
});

describe("a contact's view of a task", async () => {
  const { portal, manager, client } = await createProject(server);
  const apex = await addCompanyWithContact(server, manager, portal);
  const delta = await addCompanyWithContact(server, manager, portal, 'Delta Cranes');
  const subcontractorId = apex.subcontractor.id;

  it('includes a document that they can open', async () => {
    const document = await uploadDocument(manager, portal, { audience: 'everyone' });
    const task = await createTask(manager, portal, { subcontractorId, documentId: document.id });
    expect((await apex.contact.get(`/tasks/${task.id}`)).documentTitle).toBe('Crane Lift Plan');
  });

  it('has no trace of an internal document', async () => {
    const document = await uploadDocument(manager, portal, {
      title: 'Dispute',
      audience: 'internal',
    });
    const task = await createTask(manager, portal, { subcontractorId });
    await manager.patch(`/tasks/${task.id}`, { documentId: document.id });
    const routes = ['/tasks', `/tasks/${task.id}`, `/tasks/${task.id}/events`];
    const responses = await Promise.all(routes.map((route) => apex.contact.get(route)));
    expect(JSON.stringify(responses)).not.toMatch(new RegExp(`Dispute|${document.id}`));
  });

  it('has no trace of the company that it was linked to before', async () => {
    const task = await createTask(manager, portal, {
      title: 'Apex to fix',
      subcontractorId,
      assigneeUserId: apex.contact.id,
    });
    await apex.contact.patch(`/tasks/${task.id}`, { status: 'blocked' });
    await manager.patch(`/tasks/${task.id}`, {
      title: 'Delta to fix',
      subcontractorId: delta.subcontractor.id,
      assigneeUserId: delta.contact.id,
    });
    expect(await listTaskEvents(delta.contact, task)).toMatchObject([
      { field: 'status', actorName: null },
    ]);
  });

  it('names staff, but not an assigned client', async () => {
    const task = await createTask(manager, portal, { subcontractorId, assigneeUserId: client.id });
    expect(await apex.contact.get(`/tasks/${task.id}`)).toMatchObject({
      creatorName: 'Project Manager',
      assigneeName: null,
    });
  });
});

describe('handing over open tasks', () => {
  async function createAssignedProject() {
    const project = await createProject(server);
    const { portal, member } = project;
    const task = await createTask(member, portal);
    return { ...project, task, memberRoute: `/portals/${portal.id}/members/${member.id}` };
  }

  it('gives them to the chosen person, who is notified once', async () => {
    const { portal, manager, member, client, task, memberRoute } = await createAssignedProject();
    const urgentTask = await createTask(member, portal, {
      title: 'Replace sling',
      dueOn: '2031-01-01',
    });
    await manager.delete(`${memberRoute}?reassignTo=${client.id}`);
    expect(await listTaskEvents(manager, task)).toMatchObject([
      { field: 'assignee', oldValue: member.id, newValue: client.id },
    ]);
    expect(await listTaskNotificationTexts(client, urgentTask, 'assignment')).toEqual([
      'Project Manager handed "Replace sling" and 1 other task over to you',
    ]);
  });

  it('defaults to the remover', async () => {
    const { admin, member, task } = await createAssignedProject();
    await admin.delete(`/users/${member.id}`);
    expect(await getAssigneeId(admin, task)).toBe(admin.id);
  });

  it('defaults to an admin when a manager leaves', async () => {
    const { admin, portal, manager } = await createProject(server);
    const task = await createTask(manager, portal);
    await manager.delete(`/portals/${portal.id}/members/${manager.id}`);
    expect(await getAssigneeId(admin, task)).toBe(admin.id);
  });

  it('refuses a person who cannot see them, and removes nobody', async () => {
    const { portal, manager, member, task, memberRoute } = await createAssignedProject();
    const { contact } = await addCompanyWithContact(server, manager, portal);
    const response = await manager.request('DELETE', `${memberRoute}?reassignTo=${contact.id}`);
    expect(response.body).toMatchObject({ statusCode: 400, details: [{ path: 'reassignTo' }] });
    expect(await getAssigneeId(member, task)).toBe(member.id);
  });

  it('moves only the tasks that a new role hides', async () => {
    const { portal, manager, member, task, memberRoute } = await createAssignedProject();
    const { id: subcontractorId } = await manager.post(`/portals/${portal.id}/subcontractors`, {
      companyName: 'Apex',
    });
    const linkedTask = await createTask(member, portal, { subcontractorId });
    await manager.patch(memberRoute, { role: 'subcontractor', subcontractorId });
    expect(await getAssigneeId(manager, task)).toBe(manager.id);
    expect(await getAssigneeId(manager, linkedTask)).toBe(member.id);
  });

  it('moves a done task only when it is reopened', async () => {
    const { manager, member, task, memberRoute } = await createAssignedProject();
    await member.patch(`/tasks/${task.id}`, { status: 'done' });
    await manager.delete(memberRoute);
    expect(await getAssigneeId(manager, task)).toBe(member.id);
    await manager.patch(`/tasks/${task.id}`, { status: 'open' });
    expect(await getAssigneeId(manager, task)).toBe(manager.id);
  });

  it("moves an archived portal's tasks when it is restored", async () => {
    const { admin, portal, member, task } = await createAssignedProject();
    await admin.patch(`/portals/${portal.id}`, { archived: true });
    await admin.delete(`/users/${member.id}`);
    await admin.patch(`/portals/${portal.id}`, { archived: false });
    expect(await getAssigneeId(admin, task)).toBe(admin.id);
  });
});

describe('workload', async () => {
  const { admin, portal, manager, member } = await createProject(server);
  const depot = await createPortal(admin, { name: 'Depot' });
  await admin.post(`/portals/${depot.id}/invites`, { email: member.email, role: 'member' });
  await Promise.all([createTask(member, portal), createTask(member, depot)]);

  it.each([
    ['an admin in every portal', admin, '', { openTasks: 2 }],
    ['a manager in their portal', manager, `?portalId=${portal.id}`, { openTasks: 1 }],
    ['a manager in every portal', manager, '', { statusCode: 403 }],
    ['a manager in another portal', manager, `?portalId=${depot.id}`, { statusCode: 404 }],
    ['a member', member, `?portalId=${portal.id}`, { statusCode: 403 }],
  ])('is counted or refused for %s', async (_, user, query, expectedBody) => {
    const response = await user.request('GET', `/users/${member.id}/workload${query}`);
    expect(response.body).toMatchObject(expectedBody);
  });
});

describe('teams', async () => {
  const { admin, portal, manager, member, client } = await createProject(server);
  const siteTeam = await createTeam(admin, [member, client, member], 'Site A');

  it('are listed for staff, with each member once', async () => {
    expect(await member.listAll('/teams')).toContainEqual(
      expect.objectContaining({ name: 'Site A', memberIds: [client.id, member.id] }),
    );
  });

  it('are hidden from guests', async () => {
    expect(await client.listAll('/teams')).toEqual([]);
  });

  it.each([
    ['POST', '/teams'],
    ['PATCH', `/teams/${siteTeam.id}`],
    ['DELETE', `/teams/${siteTeam.id}`],
  ])('refuse a %s from a manager', async (method, route) => {
    expect((await manager.request(method, route, { name: 'Site B', memberIds: [] })).status).toBe(
      403,
    );
  });

  it("refuse another organization's user", async () => {
    await expect(createTeam(admin, [await createAdmin(server)])).rejects.toThrow('returned 403');
  });

  it('refuse a duplicate name', async () => {
    const response = await admin.request('POST', '/teams', { name: ' site  a', memberIds: [] });
    expect(response.body).toMatchObject({ statusCode: 409, details: [{ path: 'name' }] });
  });

  it('hide their tasks from a client who was removed from them', async () => {
    const team = await createTeam(admin, [client]);
    const task = await createTask(admin, portal, { assigneeTeamId: team.id });
    await admin.patch(`/teams/${team.id}`, { memberIds: [member.id] });
    expect((await client.request('GET', `/tasks/${task.id}`)).status).toBe(404);
  });

  it('cannot be deleted while they have an open task', async () => {
    await createTask(admin, portal, { assigneeTeamId: siteTeam.id });
    expect((await admin.request('DELETE', `/teams/${siteTeam.id}`)).status).toBe(409);
  });

  it('keep their name on closed tasks after deletion', async () => {
    const team = await createTeam(admin, [member], 'Night shift');
    const task = await createTask(admin, portal, { assigneeTeamId: team.id });
    await member.patch(`/tasks/${task.id}`, { status: 'done' });
    await admin.delete(`/teams/${team.id}`);
    expect((await admin.get(`/tasks/${task.id}`)).assigneeName).toBe('Night shift');
  });
});
