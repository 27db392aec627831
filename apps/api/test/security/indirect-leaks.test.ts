import type { Comment, Notification } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  addQualification,
  createChannel,
  createInspection,
  createQualificationType,
  createTask,
  createTemplate,
  importFile,
  sendMessage,
  uploadDocument,
  type TestUser,
} from '../support';
import { setUpServer } from '../support/source-server';
import { createAction, getRelativeDate } from './fixture/factories';
import { createUsers } from './fixture/users';
import { MarkerRegistry } from './support/markers';

const server = await setUpServer();
const { users, portal, subcontractor, otherSubcontractor } = await createUsers(
  server,
  new MarkerRegistry(),
);
const { admin, manager, contact, otherContact } = users;

async function listNotificationTexts(user: TestUser): Promise<string[]> {
  return (await user.listAll<Notification>('/notifications')).map(({ text }) => text);
}

describe("another company's activity", () => {
  const countRoutes = [
    '/portals',
    '/home-counts',
    '/channels',
    '/notifications/unread-count',
    `/portals/${portal.id}/document-folders`,
    `/portals/${portal.id}/inspection-trends`,
  ];

  /** Returns a function that lists the routes whose response to `user` has changed since this call. */
  async function watchCounts(user: TestUser): Promise<() => Promise<string[]>> {
    const fetchBodies = () =>
      Promise.all(countRoutes.map(async (route) => JSON.stringify(await user.get(route))));
    const previousBodies = await fetchBodies();
    return async () => {
      const bodies = await fetchBodies();
      return countRoutes.filter((_, index) => bodies[index] !== previousBodies[index]);
    };
  }

  it("changes each of a manager's counts, and none of a contact's", async () => {
    const type = await createQualificationType(admin);
    const template = await createTemplate(admin, 1);
    const listManagerChanges = await watchCounts(manager);
    const listContactChanges = await watchCounts(contact);

    const subcontractorId = otherSubcontractor.id;
    await addQualification(admin, otherSubcontractor, type, { expiresOn: getRelativeDate(3) });
    await uploadDocument(otherContact, portal, { folder: 'Method statements' });
    const inspection = await createInspection(admin, portal, template, ['fail'], {
      subcontractorId,
    });
    await createAction(admin, inspection, { subcontractorId, dueOn: getRelativeDate(-2) });
    await sendMessage(admin, await createChannel({ manager, portal }), 'Late again', {
      mentions: [contact.id],
    });

    expect(await listManagerChanges()).toEqual(countRoutes);
    expect(await listContactChanges()).toEqual([]);
  });
});

describe('a filter by company', () => {
  it('does not tell a contact which other company a shared document is linked to', async () => {
    const subcontractorId = otherSubcontractor.id;
    const { id } = await uploadDocument(manager, portal, { audience: 'everyone', subcontractorId });
    const route = `/portals/${portal.id}/documents?subcontractorId=${subcontractorId}`;
    expect(await otherContact.listAll(route)).toContainEqual(expect.objectContaining({ id }));
    expect(await contact.listAll(route)).toEqual([]);
  });
});

describe.each([
  { collection: 'tasks', createTarget: createTask },
  { collection: 'documents', createTarget: uploadDocument },
])('one of the $collection that moves to another company', ({ collection, createTarget }) => {
  async function createMovedThread() {
    const { id } = await createTarget(manager, portal, { subcontractorId: subcontractor.id });
    const route = `/${collection}/${id}/comments`;
    const earlierComment = await manager.post<Comment>(route, { body: 'Your rate is too high' });
    await manager.patch(`/${collection}/${id}`, { subcontractorId: otherSubcontractor.id });
    await manager.post(route, { body: 'Over to you' });
    return { route, earlierComment };
  }

  it('shows that company only the later comments', async () => {
    const { route } = await createMovedThread();
    expect(await otherContact.listAll(route)).toMatchObject([{ body: 'Over to you' }]);
  });

  it('still shows staff the whole thread', async () => {
    const { route } = await createMovedThread();
    expect(await manager.listAll(route)).toHaveLength(2);
  });

  it('drops a mention of that company from an edit of an earlier comment', async () => {
    const { id, body } = (await createMovedThread()).earlierComment;
    const edited = await manager.patch<Comment>(`/comments/${id}`, {
      body,
      mentions: [otherContact.id, admin.id],
    });
    expect(edited.mentions).toEqual([admin.id]);
  });
});

describe('a manager who becomes a client', () => {
  it('loses the notifications that a client would not have received', async () => {
    const user = await addMember(server, admin, portal, { role: 'manager' });
    await admin.post(`/subcontractors/${subcontractor.id}/suspension`, { reason: 'Forged card' });
    await importFile(admin, portal, { name: 'rates.csv', content: 'Company,Trade\nDelta,Roofing' });
    expect(await listNotificationTexts(user)).toHaveLength(2);

    await admin.patch(`/portals/${portal.id}/members/${user.id}`, { role: 'client' });
    expect(await listNotificationTexts(user)).toEqual([]);
  });
});

describe("reusing someone else's identifier", () => {
  it('does not overwrite a hidden record that has the same id', async () => {
    const hidden = await uploadDocument(manager, portal, { audience: 'internal' });
    const body = { id: hidden.id, title: 'Replacement' };
    const response = await contact.request('POST', `/portals/${portal.id}/documents`, body);
    expect(response.body).toEqual({
      statusCode: 409,
      code: 'duplicate',
      message: 'This already exists.',
    });
    expect(await manager.get(`/documents/${hidden.id}`)).toEqual(hidden);
  });

  it('does not replay the response stored for the same Idempotency-Key', async () => {
    const sendAs = (user: TestUser) =>
      user.request(
        'POST',
        `/portals/${portal.id}/channels`,
        { name: 'claims' },
        { 'idempotency-key': 'shared' },
      );
    expect((await sendAs(manager)).status).toBe(201);
    expect((await sendAs(contact)).status).toBe(403);
  });
});
