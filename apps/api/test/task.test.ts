import { MAX_TASK_PHOTOS, taskStatusSchema, type Task, type TaskStatus } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addMember,
  buildUpload,
  createAdmin,
  createPortal,
  createProject,
  createTask,
  createTeam,
  listTaskEvents,
  listTaskNotificationTexts,
  uploadDocument,
  uploadPhoto,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const { subcontractor, contact } = await addCompanyWithContact(server, manager, portal);
const creator = await addMember(server, admin, portal, {
  role: 'member',
  displayName: 'HSE Advisor',
});
const team = await createTeam(admin, [member, client, contact], 'Site A');

describe('creating a task', () => {
  const route = `/portals/${portal.id}/tasks`;

  it('defaults to open with normal priority', async () => {
    expect(await createTask(member, portal)).toMatchObject({
      status: 'open',
      priority: 'normal',
      createdBy: member.id,
      completedAt: null,
    });
  });

  it.each([
    ['no assignee', { assigneeUserId: null }, 'assigneeUserId'],
    ['two assignees', { assigneeTeamId: team.id }, 'assigneeUserId'],
    ['a contact whose company is not linked', { assigneeUserId: contact.id }, 'assigneeUserId'],
    ['a blank title', { title: '  ' }, 'title'],
    ['a title of 121 characters', { title: 'x'.repeat(121) }, 'title'],
    ['an impossible date', { dueOn: '2027-02-30' }, 'dueOn'],
    ['a repeat without a due date', { repeat: 'weekly' }, 'dueOn'],
  ])('rejects %s', async (_, fields, expectedPath) => {
    const response = await manager.request('POST', route, {
      title: 'Sweep',
      assigneeUserId: member.id,
      ...fields,
    });
    expect(response.body).toMatchObject({ statusCode: 400, details: [{ path: expectedPath }] });
  });

  it.each([
    ['client', client],
    ['contact', contact],
  ])('is forbidden to a %s', async (_, guest) => {
    const response = await guest.request('POST', route, {
      title: 'Sweep',
      assigneeUserId: guest.id,
    });
    expect(response.status).toBe(403);
  });

  it('refuses ids from another portal or organization', async () => {
    const otherPortal = await createPortal(admin, { name: 'Depot' });
    const foreignTeam = await createTeam(await createAdmin(server), []);
    const references = [
      { assigneeUserId: member.id },
      { assigneeTeamId: foreignTeam.id },
      { subcontractorId: subcontractor.id },
      { documentId: (await uploadDocument(admin, portal)).id },
    ];
    for (const fields of references) {
      await expect(createTask(admin, otherPortal, fields)).rejects.toThrow('returned 403');
    }
  });

  it.each([
    'assignee_user_id = null',
    `assignee_team_id = (SELECT id FROM teams WHERE name = 'Site A')`,
  ])('has a database constraint against %s', async (assignment) => {
    const task = await createTask(manager, portal);
    const update = server.runQuery(`UPDATE tasks SET ${assignment} WHERE id = $1`, [task.id]);
    await expect(update).rejects.toThrow(/violates (check|not-null) constraint/);
  });

  it('names the team members who lack access', async () => {
    const task = await createTask(manager, portal, { assigneeTeamId: team.id });
    expect(task.membersWithoutAccess).toEqual([
      { id: contact.id, displayName: contact.displayName },
    ]);
  });
});

describe('status transitions', () => {
  // Response codes by current status, for a request of open, in_progress, blocked, done and cancelled.
  type ResponseMatrix = Record<TaskStatus, number[]>;
  const creatorMatrix: ResponseMatrix = {
    open: [200, 200, 200, 200, 200],
    in_progress: [409, 200, 200, 200, 200],
    blocked: [409, 200, 200, 200, 200],
    done: [200, 409, 409, 200, 409],
    cancelled: [409, 409, 409, 409, 200],
  };
  const assigneeMatrix = { ...creatorMatrix, done: [403, 409, 409, 200, 409] };
  const statuses = taskStatusSchema.options;
  const forbiddenMatrix = Object.fromEntries(
    statuses.map((status) => [status, statuses.map(() => 403)]),
  );

  it.each([
    ['an admin', admin, {}, creatorMatrix],
    ['a manager', manager, {}, creatorMatrix],
    ['the creator', creator, { assigneeUserId: manager.id }, creatorMatrix],
    ['an assigned member', member, { assigneeUserId: member.id }, assigneeMatrix],
    ['a member of the assigned team', member, { assigneeTeamId: team.id }, assigneeMatrix],
    ['an assigned client', client, { assigneeUserId: client.id }, assigneeMatrix],
    ['an assigned contact', contact, { assigneeUserId: contact.id }, assigneeMatrix],
    ['an unassigned member', member, {}, forbiddenMatrix],
    ['an unassigned client', client, {}, forbiddenMatrix],
    ['an unassigned contact', contact, {}, forbiddenMatrix],
  ])('follow the rules for %s', async (_, actor, assignee, expectedMatrix) => {
    const task = await createTask(creator, portal, {
      ...assignee,
      subcontractorId: subcontractor.id,
    });
    const matrix: Partial<ResponseMatrix> = {};
    for (const currentStatus of statuses) {
      for (const status of statuses) {
        await server.runQuery(
          `UPDATE tasks SET status = $2::task_status,
             closed_at = CASE WHEN $2::task_status IN ('done', 'cancelled') THEN now() END
           WHERE id = $1`,
          [task.id, currentStatus],
        );
        const response = await actor.request('PATCH', `/tasks/${task.id}`, { status });
        (matrix[currentStatus] ??= []).push(response.status);
      }
    }
    expect(matrix).toEqual(expectedMatrix);
  });

  it('stamp completedAt on done', async () => {
    const task = await createTask(member, portal);
    server.clock.setTime('2031-03-04T10:00:00Z');
    const { completedAt } = await member.patch(`/tasks/${task.id}`, { status: 'done' });
    expect(completedAt).toMatch(/^2031-03-04T10:/);
  });

  it('clear completedAt on reopening', async () => {
    const task = await createTask(member, portal);
    await member.patch(`/tasks/${task.id}`, { status: 'done' });
    expect((await member.patch(`/tasks/${task.id}`, { status: 'open' })).completedAt).toBeNull();
  });

  it('keep the name of an actor who was removed from the organization', async () => {
    const leaver = await addMember(server, admin, portal, {
      role: 'member',
      displayName: 'Former Engineer',
    });
    const task = await createTask(leaver, portal);
    await leaver.patch(`/tasks/${task.id}`, { status: 'done' });
    await admin.delete(`/users/${leaver.id}`);
    expect(await listTaskEvents(manager, task)).toMatchObject([{ actorName: 'Former Engineer' }]);
  });

  it('record only the team member who changed the status first', async () => {
    const task = await createTask(manager, portal, { assigneeTeamId: team.id });
    await member.patch(`/tasks/${task.id}`, { status: 'done' });
    await client.patch(`/tasks/${task.id}`, { status: 'done' });
    expect(await listTaskEvents(manager, task)).toMatchObject([
      { actorId: member.id, field: 'status', oldValue: 'open', newValue: 'done' },
    ]);
  });

  it('accept exactly one of a simultaneous done and cancel', async () => {
    const task = await createTask(member, portal);
    const responses = await Promise.all([
      member.request('PATCH', `/tasks/${task.id}`, { status: 'done' }),
      manager.request('PATCH', `/tasks/${task.id}`, { status: 'cancelled' }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('editing a task', () => {
  it('keeps simultaneous edits of different fields, and logs both', async () => {
    const task = await createTask(member, portal);
    await Promise.all([
      member.patch(`/tasks/${task.id}`, { title: 'Restock spill kits' }),
      manager.patch(`/tasks/${task.id}`, { priority: 'high' }),
    ]);
    expect(await member.get(`/tasks/${task.id}`)).toMatchObject({
      title: 'Restock spill kits',
      priority: 'high',
    });
    expect((await listTaskEvents(member, task)).map(({ field }) => field).sort()).toEqual([
      'priority',
      'title',
    ]);
  });

  it('keeps the last edit of the same field, and logs both', async () => {
    const task = await createTask(member, portal, { title: 'Original' });
    await Promise.all([
      member.patch(`/tasks/${task.id}`, { title: 'By member' }),
      manager.patch(`/tasks/${task.id}`, { title: 'By manager' }),
    ]);
    const { title: lastTitle } = await member.get<Task>(`/tasks/${task.id}`);
    const firstTitle = lastTitle === 'By member' ? 'By manager' : 'By member';
    expect(await listTaskEvents(member, task)).toMatchObject([
      { oldValue: 'Original', newValue: firstTitle },
      { oldValue: firstTitle, newValue: lastTitle },
    ]);
  });

  it('treats the assignee as one field', async () => {
    const task = await createTask(member, portal);
    await member.patch(`/tasks/${task.id}`, { assigneeTeamId: team.id });
    expect(await listTaskEvents(member, task)).toMatchObject([
      { field: 'assignee', oldValue: member.id, newValue: team.id, newLabel: 'Site A' },
    ]);
  });

  it.each([
    ['an assigned member', 200, member, member],
    ['an unassigned member', 403, member, manager],
    ['an assigned client', 403, client, client],
    ['an assigned contact', 403, contact, contact],
  ])('by %s returns %i', async (_, expectedStatus, editor, assignee) => {
    const task = await createTask(manager, portal, {
      assigneeUserId: assignee.id,
      subcontractorId: subcontractor.id,
    });
    const response = await editor.request('PATCH', `/tasks/${task.id}`, { dueOn: '2031-01-01' });
    expect(response.status).toBe(expectedStatus);
  });

  it("refuses to unlink the assigned contact's company", async () => {
    const task = await createTask(manager, portal, {
      assigneeUserId: contact.id,
      subcontractorId: subcontractor.id,
    });
    const response = await manager.request('PATCH', `/tasks/${task.id}`, { subcontractorId: null });
    expect(response.status).toBe(400);
  });

  it('is refused in an archived portal', async () => {
    const archivedPortal = await createPortal(admin);
    const task = await createTask(admin, archivedPortal);
    await admin.patch(`/portals/${archivedPortal.id}`, { archived: true });
    expect((await admin.request('PATCH', `/tasks/${task.id}`, { status: 'done' })).status).toBe(
      409,
    );
  });
});

describe('task notifications', () => {
  it('reach the team members who can see the task, except the actor', async () => {
    const task = await createTask(member, portal, { assigneeTeamId: team.id, dueOn: '2031-01-17' });
    const texts = await Promise.all(
      [member, client, contact].map((user) => listTaskNotificationTexts(user, task, 'assignment')),
    );
    expect(texts).toEqual([
      [],
      ['Site Supervisor assigned "Check spill kits" to your team, due 17 Jan 2031'],
      [],
    ]);
  });

  it('reach a new assignee', async () => {
    const task = await createTask(manager, portal);
    await manager.patch(`/tasks/${task.id}`, { assigneeUserId: client.id });
    expect(await listTaskNotificationTexts(client, task, 'assignment')).toEqual([
      'Project Manager assigned "Check spill kits" to you',
    ]);
  });

  it('report a status change without naming a contact to a client', async () => {
    const task = await createTask(admin, portal, {
      assigneeTeamId: team.id,
      subcontractorId: subcontractor.id,
    });
    await contact.patch(`/tasks/${task.id}`, { status: 'done' });
    const texts = await Promise.all(
      [admin, client, contact].map((user) => listTaskNotificationTexts(user, task, 'status')),
    );
    expect(texts).toEqual([
      ['Apex Scaffold Office marked "Check spill kits" as done'],
      ['Someone marked "Check spill kits" as done'],
      [],
    ]);
  });

  it('include a socket event for a former viewer, and none for a hidden task', async () => {
    const task = await createTask(manager, portal, { assigneeUserId: client.id });
    const { waitForEvent, getPayloads } = await connectSocket(client, portal.id);
    await createTask(manager, portal);
    await manager.patch(`/tasks/${task.id}`, { assigneeUserId: member.id });
    await waitForEvent('changed', { id: task.id });
    expect(getPayloads('changed')).toEqual([{ resource: 'task', id: task.id }]);
  });
});

describe('task photos', () => {
  it('open only for those who can see the task', async () => {
    const fileKey = await uploadPhoto(manager);
    await createTask(manager, portal, { assigneeUserId: client.id, photoKeys: [fileKey] });
    expect((await client.request('GET', `/files/${fileKey}`)).status).toBe(200);
    expect((await contact.request('GET', `/files/${fileKey}`)).status).toBe(404);
  });

  it('can be added by an assigned guest, beside the existing ones', async () => {
    const [firstKey, secondKey] = [await uploadPhoto(manager), await uploadPhoto(client)];
    const task = await createTask(manager, portal, {
      assigneeUserId: client.id,
      photoKeys: [firstKey],
    });
    const { photos } = await client.patch(`/tasks/${task.id}`, { addPhotoKeys: [secondKey] });
    expect(photos).toMatchObject([
      { fileKey: firstKey },
      { fileKey: secondKey, addedBy: client.id },
    ]);
  });

  it('cannot be removed by an assignee who did not add them', async () => {
    const photoKeys = [await uploadPhoto(manager)];
    const task = await createTask(manager, portal, { assigneeUserId: member.id, photoKeys });
    const response = await member.request('PATCH', `/tasks/${task.id}`, {
      removePhotoKeys: photoKeys,
    });
    expect(response.status).toBe(403);
  });

  it('are deleted when removed', async () => {
    const photoKeys = [await uploadPhoto(member)];
    const task = await createTask(member, portal, { photoKeys });
    await member.patch(`/tasks/${task.id}`, { removePhotoKeys: photoKeys });
    expect(await server.runQuery('SELECT 1 FROM files WHERE file_key = $1', photoKeys)).toEqual([]);
  });

  it('must be images', async () => {
    const { fileKey } = await member.post(
      '/files',
      buildUpload({ name: 'notes.txt', content: 'Notes' }),
    );
    await expect(createTask(member, portal, { photoKeys: [fileKey] })).rejects.toThrow(
      'Only photos',
    );
  });

  it('are limited across requests', async () => {
    const photoKeys = await Promise.all(
      Array.from({ length: MAX_TASK_PHOTOS }, () => uploadPhoto(admin)),
    );
    const task = await createTask(admin, portal, { photoKeys });
    const addition = admin.patch(`/tasks/${task.id}`, { addPhotoKeys: [await uploadPhoto(admin)] });
    await expect(addition).rejects.toThrow('at most 20 photos');
  });
});

describe('a repeating task', () => {
  async function createSeries() {
    const title = randomUUID();
    server.clock.setTime('2031-01-30T12:00:00Z');
    const task = await createTask(manager, portal, {
      title,
      assigneeUserId: client.id,
      dueOn: '2031-01-31',
      repeat: 'monthly',
    });
    return {
      task,
      listOpenOccurrences: () => manager.listAll<Task>(`/tasks?state=open&q=${title}`),
    };
  }

  it('gets its next occurrence when a guest completes it', async () => {
    const { task, listOpenOccurrences } = await createSeries();
    await client.patch(`/tasks/${task.id}`, { status: 'done' });
    expect(await listOpenOccurrences()).toMatchObject([
      { dueOn: '2031-02-28', repeat: 'monthly', assigneeUserId: client.id, createdBy: manager.id },
    ]);
  });

  it('returns to the 31st after February', async () => {
    const { task, listOpenOccurrences } = await createSeries();
    await client.patch(`/tasks/${task.id}`, { status: 'done' });
    const [february] = await listOpenOccurrences();
    await client.patch(`/tasks/${february?.id}`, { status: 'done' });
    expect(await listOpenOccurrences()).toMatchObject([{ dueOn: '2031-03-31' }]);
  });

  it('repeats once when it is reopened and completed again', async () => {
    const { task, listOpenOccurrences } = await createSeries();
    for (const status of ['done', 'open', 'done'])
      await manager.patch(`/tasks/${task.id}`, { status });
    expect(await listOpenOccurrences()).toHaveLength(1);
  });

  it('ends when it is cancelled', async () => {
    const { task, listOpenOccurrences } = await createSeries();
    await manager.patch(`/tasks/${task.id}`, { status: 'cancelled' });
    expect(await listOpenOccurrences()).toEqual([]);
  });
});
