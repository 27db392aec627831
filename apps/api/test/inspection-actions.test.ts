import type { Hazard, Notification, Task } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addMember,
  createInspection,
  createPortal,
  createProject,
  createTask,
  createTemplate,
  listTaskEvents,
  listTaskNotificationTexts,
  uploadPhoto,
  type TestUser,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const { subcontractor, contact } = await addCompanyWithContact(server, manager, portal);
const otherMember = await addMember(server, admin, portal, { role: 'member' });
const findingKey = await uploadPhoto(member);
const inspection = await createInspection(member, portal, await createTemplate(admin, 2), [
  { value: 'fail', photoKeys: [findingKey] },
  'pass',
]);
const actionRoute = `/inspections/${inspection.id}/actions`;
const TASK_FIELDS = {
  title: 'Refit toeboard',
  dueOn: '2027-02-01',
  assigneeUserId: contact.id,
  subcontractorId: subcontractor.id,
};
const ACTION_FIELDS = { ...TASK_FIELDS, itemKey: 'item-1', photoKeys: [findingKey] };
const REOPENING = { status: 'open', reopenReason: 'Still loose' };

const raiseAction = () => member.post<Task>(actionRoute, ACTION_FIELDS);
const patchTask = (user: TestUser, task: Task, patch: object) =>
  user.request('PATCH', `/tasks/${task.id}`, patch);
const verifyAction = (user: TestUser, task: Task, body?: object) =>
  user.request('POST', `/tasks/${task.id}/verify`, body);

async function completeAction(user: TestUser, action: Task): Promise<Task> {
  const addPhotoKeys = [await uploadPhoto(user)];
  return user.patch(`/tasks/${action.id}`, { status: 'done', addPhotoKeys });
}

describe('raising a corrective action', () => {
  it('creates a task that links back and has the photo', async () => {
    const action = await raiseAction();
    expect(await member.get(`/tasks/${action.id}`)).toMatchObject({
      photos: [{ fileKey: findingKey }],
      correctiveAction: { inspectionId: inspection.id, itemKey: 'item-1' },
    });
  });

  it('hides the link from an assignee who cannot see the inspection', async () => {
    const task = await contact.get<Task>(`/tasks/${(await raiseAction()).id}`);
    expect(task.correctiveAction).toMatchObject({ inspectionId: null });
  });

  it('lists it for no guest but its company', async () => {
    await raiseAction();
    expect(await client.listAll(`/portals/${portal.id}/corrective-actions`)).toEqual([]);
  });

  it.each([
    ['an item that passed', { itemKey: 'item-2' }, 'itemKey'],
    ['no due date', { dueOn: null }, 'dueOn'],
    ['a repeat', { repeat: 'weekly' }, 'repeat'],
  ])('rejects %s', async (_, fields, expectedPath) => {
    const response = await member.request('POST', actionRoute, { ...ACTION_FIELDS, ...fields });
    expect(response.body).toMatchObject({ statusCode: 400, details: [{ path: expectedPath }] });
  });

  it.each([{ dueOn: null }, { repeat: 'weekly' }])('rejects a later edit to %o', async (patch) => {
    expect((await patchTask(manager, await raiseAction(), patch)).status).toBe(400);
  });
});

describe('proof', () => {
  it.each([
    ['the assignee', contact],
    ["the creator, who took the finding's photo", member],
    ['a manager', manager],
  ])('is required of %s', async (_, user) => {
    const response = await patchTask(user, await raiseAction(), { status: 'done' });
    expect(response.body).toMatchObject({ statusCode: 409, code: 'proof_required' });
  });

  it("is not the finding's photo, removed and added again", async () => {
    const patch = { status: 'done', removePhotoKeys: [findingKey], addPhotoKeys: [findingKey] };
    expect((await patchTask(member, await raiseAction(), patch)).body.code).toBe('proof_required');
  });

  it("is not another user's photo", async () => {
    const action = await raiseAction();
    await patchTask(manager, action, { addPhotoKeys: [await uploadPhoto(manager)] });
    expect((await patchTask(contact, action, { status: 'done' })).body.code).toBe('proof_required');
  });

  it('cannot be removed once the action is done', async () => {
    const action = await completeAction(contact, await raiseAction());
    const patch = { removePhotoKeys: [action.photos.at(-1)?.fileKey] };
    expect((await patchTask(contact, action, patch)).body.code).toBe('proof_locked');
  });

  it('cannot be avoided by cancelling, which is for the creator or a manager', async () => {
    const action = await raiseAction();
    expect((await patchTask(contact, action, { status: 'cancelled' })).status).toBe(403);
    expect((await patchTask(member, action, { status: 'cancelled' })).status).toBe(200);
  });

  it('must be new after a reopening', async () => {
    const action = await completeAction(contact, await raiseAction());
    await patchTask(manager, action, REOPENING);
    expect((await patchTask(contact, action, { status: 'done' })).body.code).toBe('proof_required');
  });
});

describe('verification', () => {
  it('is requested from the managers when the action is done', async () => {
    const action = await completeAction(contact, await raiseAction());
    expect(await listTaskNotificationTexts(manager, action, 'status')).toEqual([
      'Apex Scaffold Office marked "Refit toeboard" as done, ready to verify',
    ]);
  });

  it.each([
    ['a manager', manager],
    ['the creator', member],
  ])('by %s leaves the status done', async (_, user) => {
    const { body } = await verifyAction(user, await completeAction(contact, await raiseAction()));
    expect(body).toMatchObject({
      status: 'done',
      correctiveAction: { verifierName: user.displayName, verifiedAt: expect.any(String) },
    });
  });

  it.each([
    ['the contact who did it', contact, contact],
    ['the manager who did it', manager, manager],
    ['the creator who did it', member, member],
    ['another member', contact, otherMember],
  ])('and reopening are refused for %s', async (_, completer, user) => {
    const action = await completeAction(completer, await raiseAction());
    expect((await verifyAction(user, action)).status).toBe(403);
    expect((await patchTask(user, action, REOPENING)).status).toBe(403);
  });

  it('is refused for an open action and for an ordinary task', async () => {
    const task = await createTask(member, portal);
    await patchTask(member, task, { status: 'done' });
    expect((await verifyAction(manager, task)).status).toBe(409);
    expect((await verifyAction(manager, await raiseAction())).status).toBe(409);
  });

  it('is recorded once when two people verify together', async () => {
    const action = await completeAction(contact, await raiseAction());
    await Promise.all([verifyAction(manager, action), verifyAction(member, action)]);
    const events = await listTaskEvents(contact, action);
    expect(events.map(({ field }) => field)).toEqual(['photo', 'status', 'verifiedAt']);
  });

  it('that was queued offline does not apply to a later completion', async () => {
    const action = await completeAction(contact, await raiseAction());
    await patchTask(member, action, REOPENING);
    server.clock.advanceTime({ minutes: 1 });
    await completeAction(contact, action);
    const response = await verifyAction(manager, action, { completedAt: action.completedAt });
    expect(response.status).toBe(409);
  });

  it('is cleared by a reopening, which needs a reason', async () => {
    const action = await completeAction(contact, await raiseAction());
    await verifyAction(manager, action);
    expect((await patchTask(manager, action, { status: 'open' })).status).toBe(400);
    expect((await patchTask(manager, action, REOPENING)).body).toMatchObject({
      status: 'open',
      correctiveAction: { verifiedAt: null, completedBy: null, reopenReason: 'Still loose' },
    });
  });
});

describe('a hazard report', () => {
  const route = `/portals/${portal.id}/hazards`;
  const REPORT = { kind: 'near_miss', description: 'Load swung over the walkway' };

  async function listTexts(user: TestUser, hazard: Hazard): Promise<string[]> {
    const notifications = await user.listAll<Notification>('/notifications');
    return notifications.filter(({ targetId }) => targetId === hazard.id).map(({ text }) => text);
  }

  it('reaches the managers', async () => {
    const hazard = await client.post<Hazard>(route, REPORT);
    expect(await listTexts(manager, hazard)).toEqual([
      'Client Representative reported a near miss: "Load swung over the walkway"',
    ]);
    expect(await listTexts(member, hazard)).toEqual([]);
  });

  it('is accepted by a portal without the Inspections module', async () => {
    const { id } = await createPortal(admin, { modules: ['chat'] });
    expect(await admin.post(`/portals/${id}/hazards`, REPORT)).toMatchObject({ state: 'new' });
  });

  it('is hidden, with its photo, from every guest but its reporter', async () => {
    const photoKey = await uploadPhoto(contact);
    const hazard = await contact.post<Hazard>(route, { ...REPORT, photoKey });
    expect(await contact.listAll(route)).toContainEqual(hazard);
    expect(await client.listAll(route)).not.toContainEqual(hazard);
    for (const path of [`/hazards/${hazard.id}`, `/files/${photoKey}`]) {
      expect((await client.request('GET', path)).status).toBe(404);
      expect((await member.request('GET', path)).status).toBe(200);
    }
  });

  it('becomes a corrective action, and its reporter is told', async () => {
    const hazard = await client.post<Hazard>(route, REPORT);
    const action = await manager.post<Task>(`/hazards/${hazard.id}/actions`, TASK_FIELDS);
    expect(action.correctiveAction).toMatchObject({ hazardId: hazard.id });
    expect(await client.get(`/hazards/${hazard.id}`)).toMatchObject({ state: 'actioned' });
    expect(await listTexts(client, hazard)).toEqual([expect.stringContaining('raised an action')]);
  });

  it('is actioned or closed only by a manager', async () => {
    const { id } = await member.post<Hazard>(route, REPORT);
    const closing = { closingNote: 'Fixed on the spot' };
    expect((await member.request('POST', `/hazards/${id}/actions`, TASK_FIELDS)).status).toBe(403);
    expect((await member.request('POST', `/hazards/${id}/close`, closing)).status).toBe(403);
    expect(await manager.post(`/hazards/${id}/close`, closing)).toMatchObject({ state: 'closed' });
  });
});

describe('follow-ups', () => {
  /** Creates a portal without Inspections, with one new report and one action that its manager completed. */
  async function createFollowUps() {
    const project = await createProject(server, { modules: ['tasks'] });
    const reportHazard = () =>
      project.client.post<Hazard>(`/portals/${project.portal.id}/hazards`, {
        kind: 'hazard',
        description: 'Open trench',
      });
    await reportHazard();
    const action = await project.admin.post<Task>(`/hazards/${(await reportHazard()).id}/actions`, {
      title: 'Fence the trench',
      dueOn: '2027-02-01',
      assigneeUserId: project.manager.id,
    });
    await completeAction(project.manager, action);
    return { ...project, action };
  }

  describe('of a new report and a completed action', async () => {
    const project = await createFollowUps();

    it.each([
      ['admin', [{ newHazardCount: 1, verifiableActionCount: 1 }]],
      ['manager', [{ newHazardCount: 1, verifiableActionCount: 0 }]],
      ['member', []],
      ['client', []],
    ] as const)('count what the %s may decide', async (role, expected) => {
      expect(await project[role].listAll('/follow-ups')).toMatchObject(expected);
    });
  });

  it('leave out an action once it is verified', async () => {
    const project = await createFollowUps();
    await verifyAction(project.admin, project.action);
    expect(await project.admin.listAll('/follow-ups')).toMatchObject([
      { verifiableActionCount: 0 },
    ]);
  });

  it('include an action for the member who raised it', async () => {
    const inspector = await addMember(server, admin, portal, { role: 'member' });
    await completeAction(contact, await inspector.post<Task>(actionRoute, ACTION_FIELDS));
    expect(await inspector.listAll('/follow-ups')).toEqual([
      { portalId: portal.id, newHazardCount: 0, verifiableActionCount: 1 },
    ]);
  });
});
