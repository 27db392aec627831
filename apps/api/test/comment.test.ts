import { IDEMPOTENCY_HEADER, LIMITS, type Comment, type Notification } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  addCompanyWithContact,
  createAdmin,
  createPortal,
  createProject,
  uploadDocument,
  type TestUser,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const { contact } = await addCompanyWithContact(server, manager, portal, 'Apex Scaffold');
const { contact: otherContact } = await addCompanyWithContact(
  server,
  manager,
  portal,
  'Delta Cranes',
);

/** Creates a task that only staff can open, and returns its route. */
async function createTaskRoute(portalId = portal.id) {
  const task = await admin.post(`/portals/${portalId}/tasks`, {
    title: 'Check spill kits',
    assigneeUserId: admin.id,
  });
  return `/tasks/${task.id}`;
}

async function createSharedDocumentRoute() {
  const document = await uploadDocument(manager, portal, { audience: 'everyone' });
  return `/documents/${document.id}`;
}

async function listMentions(user: TestUser, comment: Pick<Comment, 'id'>) {
  const feed = await user.listAll<Notification>('/notifications');
  return feed.filter(({ focus }) => focus.commentId === comment.id);
}

describe('thread', () => {
  test.each([
    ['asc', ['First', 'Second', 'Third']],
    ['desc', ['Third', 'Second', 'First']],
  ])('pages through comments in %s order', async (order, expected) => {
    const route = await createTaskRoute();
    for (const body of ['First', 'Second', 'Third'])
      await member.post(`${route}/comments`, { body });

    const comments = await manager.listAll<Comment>(`${route}/comments?limit=2&order=${order}`);

    expect(comments.map(({ body }) => body)).toEqual(expected);
  });

  test.each([
    ['blank', ' \n '],
    ['too long', 'x'.repeat(LIMITS.messageLength + 1)],
  ])('rejects a body that is %s', async (_, body) => {
    const response = await member.request('POST', `${await createTaskRoute()}/comments`, { body });

    expect(response).toMatchObject({ status: 400, body: { details: [{ path: 'body' }] } });
  });

  test.each([
    ['a client who is not assigned', async () => client],
    ['an admin of another organization', () => createAdmin(server)],
  ])('is hidden from %s', async (_, getUser) => {
    const route = await createTaskRoute();
    const user = await getUser();

    expect((await user.request('GET', `${route}/comments`)).status).toBe(404);
    expect((await user.request('GET', `${route}/mentionable`)).status).toBe(404);
    expect((await user.request('POST', `${route}/comments`, { body: 'Hello' })).status).toBe(403);
  });

  test('is read-only in an archived portal', async () => {
    const archivedPortal = await createPortal(admin);
    const route = await createTaskRoute(archivedPortal.id);
    await admin.patch(`/portals/${archivedPortal.id}`, { archived: true });

    expect((await admin.request('POST', `${route}/comments`, { body: 'Late' })).status).toBe(409);
  });

  test('tells open screens about a new comment', async () => {
    const socket = await connectSocket(manager, portal.id);

    const { id } = await member.post(`${await createTaskRoute()}/comments`, { body: 'Done' });

    expect(await socket.waitForEvent('changed', { resource: 'comment' })).toMatchObject({ id });
  });

  test('a retry after a lost reply gives one comment and one notification', async () => {
    const route = `${await createTaskRoute()}/comments`;
    const input = { id: randomUUID(), body: 'Please check', mentions: [manager.id] };
    const headers = { [IDEMPOTENCY_HEADER]: randomUUID() };

    await member.request('POST', route, input, headers);
    const retry = await member.request('POST', route, input, headers);

    expect(retry.status).toBeLessThan(300);
    expect(await member.listAll(route)).toHaveLength(1);
    expect(await listMentions(manager, input)).toHaveLength(1);
  });
});

describe('mentions', () => {
  test('a mention is pushed with its target and comment', async () => {
    const socket = await connectSocket(client);
    const input = { body: '@Client Representative check page 3', mentions: [client.id] };

    const comment = await member.post(`${await createSharedDocumentRoute()}/comments`, input);

    expect(await socket.waitForEvent('notification:new')).toMatchObject({
      kind: 'mention',
      targetType: 'document',
      targetId: comment.targetId,
      focus: { commentId: comment.id },
      text: `Site Supervisor mentioned you in "Crane Lift Plan": ${input.body}`,
    });
  });

  test('a name typed in full is stored by id', async () => {
    const comment = await member.post(`${await createTaskRoute()}/comments`, {
      body: 'Over to @project manager.',
    });

    expect(comment.mentions).toEqual([manager.id]);
  });

  test('authors are not notified of their own mention', async () => {
    const comment = await member.post(`${await createTaskRoute()}/comments`, {
      body: 'Note',
      mentions: [member.id],
    });

    expect(await listMentions(member, comment)).toEqual([]);
  });

  test('suggestions omit members who cannot open the item', async () => {
    const candidates = await member.listAll(`${await createTaskRoute()}/mentionable`);

    expect(candidates.map(({ userId }) => userId)).toEqual([manager.id, admin.id, member.id]);
  });

  test("a contact's suggestions omit clients and other companies", async () => {
    const candidates = await contact.listAll(`${await createSharedDocumentRoute()}/mentionable`);

    expect(candidates.map(({ userId }) => userId)).toEqual([
      contact.id,
      manager.id,
      admin.id,
      member.id,
    ]);
  });

  test('a member who cannot open the item is not mentioned', async () => {
    const input = { body: '@Client Representative', mentions: [client.id, randomUUID()] };

    const comment = await member.post(`${await createTaskRoute()}/comments`, input);

    expect(comment.mentions).toEqual([]);
  });

  test('a contact cannot mention a contact of another company', async () => {
    const input = { body: '@Delta Cranes Office', mentions: [otherContact.id] };

    const comment = await contact.post(`${await createSharedDocumentRoute()}/comments`, input);

    expect(comment.mentions).toEqual([]);
  });
});

describe('editing', () => {
  async function createComment() {
    const input = { body: '@Project Manager the gate code is 4471', mentions: [manager.id] };
    return member.post<Comment>(`${await createTaskRoute()}/comments`, input);
  }

  test('saves the text and stamps editedAt', async () => {
    const comment = await createComment();

    const edited = await member.patch(`/comments/${comment.id}`, { body: 'Corrected' });

    expect(edited).toMatchObject({ body: 'Corrected', editedAt: expect.any(String) });
  });

  test("an admin cannot edit another user's comment", async () => {
    const comment = await createComment();

    expect((await admin.request('PATCH', `/comments/${comment.id}`, { body: 'No' })).status).toBe(
      403,
    );
  });

  test('notifies only newly mentioned users', async () => {
    const comment = await createComment();

    await member.patch(`/comments/${comment.id}`, {
      body: 'Both',
      mentions: [manager.id, admin.id],
    });

    expect(await listMentions(manager, comment)).toHaveLength(1);
    expect(await listMentions(admin, comment)).toHaveLength(1);
  });

  test('removes deleted text from earlier notifications', async () => {
    const comment = await createComment();

    await member.patch(`/comments/${comment.id}`, { body: '@Project Manager ask for the code' });

    const [notification] = await listMentions(manager, comment);
    expect(notification?.text).toMatch(/ask for the code$/);
  });
});
