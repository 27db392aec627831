import type { Audience, Document, Portal } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addMember,
  buildUpload,
  createAdmin,
  createPortal,
  createProject,
  uploadDocument,
  uploadVersion,
  type TestUser,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const apex = await addCompanyWithContact(server, manager, portal, 'Apex Scaffold');
const delta = await addCompanyWithContact(server, manager, portal, 'Delta Cranes');
const outsider = await createAdmin(server);
const listRoute = `/portals/${portal.id}/documents`;

async function listIds(user: TestUser, route = listRoute) {
  return (await user.listAll<Document>(route)).map(({ id }) => id);
}

function getVersionUploadStatus(user: TestUser, { id }: Document) {
  const upload = buildUpload({ name: 'notes.txt', content: 'Revised' });
  return user.getStatus('POST', `/documents/${id}/versions`, upload);
}

describe('audience', () => {
  const users = { member, ownContact: apex.contact, client, otherContact: delta.contact, outsider };

  it.each<[Audience, string[]]>([
    ['internal', ['member']],
    ['company', ['member', 'ownContact']],
    ['portal', ['member', 'ownContact', 'client']],
    ['everyone', ['member', 'ownContact', 'client', 'otherContact']],
  ])('%s opens the record, its versions and its file key to %j', async (audience, readers) => {
    const fields = { audience, subcontractorId: apex.subcontractor.id };
    const { id, latestVersion } = await uploadDocument(manager, portal, fields);
    const routes = [
      `/documents/${id}`,
      `/documents/${id}/versions`,
      `/files/${latestVersion.fileKey}`,
    ];
    for (const [name, user] of Object.entries(users)) {
      for (const route of routes) {
        const expectedStatus = readers.includes(name) ? 200 : 404;
        expect(await user.getStatus('GET', route), `${name} ${route}`).toBe(expectedStatus);
      }
    }
  });

  it('keeps a hidden document out of lists, search and folder counts', async () => {
    const fields = { title: 'Payroll', folder: 'Payroll', audience: 'internal' } as const;
    const { id } = await uploadDocument(manager, portal, fields);
    expect(await listIds(client)).not.toContain(id);
    expect(await listIds(client, `${listRoute}?q=payroll`)).toEqual([]);
    expect(await client.listAll(`/portals/${portal.id}/document-folders`)).toEqual([]);
  });

  it('defaults to portal for staff', async () => {
    expect(await uploadDocument(member, portal)).toMatchObject({ audience: 'portal' });
  });

  it("is the contact's own company from creation", async () => {
    expect(await apex.contact.post(listRoute, { title: 'Handover' })).toMatchObject({
      audience: 'company',
      subcontractorId: apex.subcontractor.id,
    });
  });

  it.each([
    ['a wider audience', { audience: 'everyone' }],
    ['another company', { subcontractorId: delta.subcontractor.id }],
  ])("refuses a contact's upload for %s", async (_, fields) => {
    expect(await apex.contact.getStatus('POST', listRoute, { title: 'A', ...fields })).toBe(403);
  });

  it('needs a company when it is company', async () => {
    const response = await manager.request('POST', listRoute, { title: 'A', audience: 'company' });
    expect(response.body.details).toMatchObject([{ path: 'subcontractorId' }]);
  });

  it("does not name the linked company to another company's contact", async () => {
    const fields = { audience: 'everyone', subcontractorId: apex.subcontractor.id } as const;
    const { id } = await uploadDocument(manager, portal, fields);
    expect(await delta.contact.get(`/documents/${id}`)).toMatchObject({
      subcontractorId: null,
      companyName: null,
    });
  });

  it('does not name an uploader whom the viewer cannot see', async () => {
    const { id } = await uploadDocument(apex.contact, portal);
    await manager.patch(`/documents/${id}`, { audience: 'portal' });
    await uploadVersion(manager, { id });
    expect(await client.listAll(`/documents/${id}/versions`)).toMatchObject([
      { version: 2, uploaderName: 'Project Manager' },
      { version: 1, uploaderName: null },
    ]);
  });

  it('tells the open app of someone who has just lost access', async () => {
    const { id } = await uploadDocument(manager, portal);
    const socket = await connectSocket(client, portal.id);
    await manager.patch(`/documents/${id}`, { audience: 'internal' });
    expect(await socket.waitForEvent('changed', { id })).toEqual({ resource: 'document', id });
  });
});

describe('a document with no file', () => {
  it('is visible only to its creator', async () => {
    const { id } = await member.post(listRoute, { title: 'Draft' });
    expect(await member.getStatus('GET', `/documents/${id}`)).toBe(200);
    expect(await manager.getStatus('GET', `/documents/${id}`)).toBe(404);
    expect(await listIds(manager)).not.toContain(id);
  });

  it('is purged after 90 days', async () => {
    const { id } = await member.post(listRoute, { title: 'Draft' });
    server.clock.advanceTime({ days: 91 });
    await server.runPeriodicJobs();
    expect(await server.runQuery('SELECT 1 FROM documents WHERE id = $1', [id])).toEqual([]);
  });
});

describe('editing', () => {
  it('renames, moves, tags and links a document', async () => {
    const { id } = await uploadDocument(member, portal);
    const patch = { title: 'Rev B', folder: 'Lifting', subcontractorId: delta.subcontractor.id };
    const tags = ['crane', 'Crane', 'bay 4'];
    expect(await member.patch(`/documents/${id}`, { ...patch, tags })).toMatchObject({
      ...patch,
      tags: ['crane', 'bay 4'],
      companyName: 'Delta Cranes',
    });
  });

  it("is refused to a member on someone else's document", async () => {
    const { id } = await uploadDocument(manager, portal);
    expect(await member.getStatus('PATCH', `/documents/${id}`, { title: 'B' })).toBe(403);
    expect(await member.getStatus('DELETE', `/documents/${id}`)).toBe(403);
  });

  it("lets staff, and no guest, add a version to a manager's document", async () => {
    const fields = { subcontractorId: apex.subcontractor.id };
    const document = await uploadDocument(manager, portal, fields);
    expect(await getVersionUploadStatus(member, document)).toBe(201);
    expect(await getVersionUploadStatus(client, document)).toBe(403);
    expect(await getVersionUploadStatus(apex.contact, document)).toBe(403);
  });

  it("refuses a client's upload", async () => {
    expect(await client.getStatus('POST', listRoute, { title: 'A' })).toBe(403);
  });

  it("refuses another portal's subcontractor", async () => {
    const route = `/portals/${(await createPortal(admin)).id}/documents`;
    const body = { title: 'A', subcontractorId: apex.subcontractor.id };
    expect(await admin.getStatus('POST', route, body)).toBe(403);
  });

  it('is a conflict in an archived portal', async () => {
    const archivedPortal = await createPortal(admin);
    const document = await uploadDocument(admin, archivedPortal);
    await admin.patch(`/portals/${archivedPortal.id}`, { archived: true });
    expect(await admin.getStatus('DELETE', `/documents/${document.id}`)).toBe(409);
    expect(await getVersionUploadStatus(admin, document)).toBe(409);
  });
});

describe('read requests', () => {
  async function requestRead(body: object, fields = {}) {
    const document = await uploadDocument(manager, portal, fields);
    const route = `/documents/${document.id}/read-request`;
    await manager.put(route, body);
    return { document, route };
  }

  function confirmRead(user: TestUser, { id }: Document, version: number) {
    return user.post<Document>(`/documents/${id}/confirmations`, { version });
  }

  async function countNotifications(user: TestUser, { id }: Document) {
    const feed = await user.listAll('/notifications');
    return feed.filter(({ targetId }) => targetId === id).length;
  }

  it('show who has confirmed and who has not', async () => {
    const { document, route } = await requestRead({ userIds: [member.id, client.id] });
    await confirmRead(member, document, 1);
    expect((await manager.get(route)).readers).toMatchObject([
      { userId: client.id, confirmedAt: null },
      { userId: member.id, confirmedAt: expect.any(String) },
    ]);
  });

  it('have their notification marked as read by the confirmation', async () => {
    await member.post('/notifications/read-all');
    const { document } = await requestRead({ userIds: [member.id] });
    await confirmRead(member, document, 1);
    expect(await member.listAll('/notifications?filter=unread')).toEqual([]);
  });

  it("keep a document in the reader's list until it is confirmed", async () => {
    const { document } = await requestRead({ userIds: [member.id] });
    expect(await listIds(member, '/me/documents-to-read')).toContain(document.id);
    await confirmRead(member, document, 1);
    expect(await listIds(member, '/me/documents-to-read')).not.toContain(document.id);
  });

  it('ask again for a new version', async () => {
    const { document } = await requestRead({ userIds: [member.id] });
    await confirmRead(member, document, 1);
    await uploadVersion(manager, document);
    expect(await member.get(`/documents/${document.id}`)).toMatchObject({ readState: 'requested' });
    expect(await countNotifications(member, document)).toBe(2);
  });

  it('do not count a late confirmation of a replaced version', async () => {
    const { document, route } = await requestRead({ userIds: [member.id] });
    await uploadVersion(manager, document);
    await confirmRead(member, document, 1);
    expect((await manager.get(route)).readers).toMatchObject([
      { confirmedAt: null, confirmedVersion: 1 },
    ]);
  });

  it('include someone who joins a requested team later', async () => {
    const team = await admin.post('/teams', { name: 'Site A', memberIds: [manager.id] });
    const { document } = await requestRead({ teamIds: [team.id] });
    await admin.patch(`/teams/${team.id}`, { memberIds: [manager.id, member.id] });
    expect(await listIds(member, '/me/documents-to-read')).toContain(document.id);
  });

  it('flag a team member who cannot open the document, and do not notify them', async () => {
    const colleague = await addMember(server, admin, await createPortal(admin), { role: 'member' });
    const team = await admin.post('/teams', { name: 'Depot', memberIds: [colleague.id] });
    const { route } = await requestRead({ teamIds: [team.id] });
    expect((await manager.get(route)).readers).toMatchObject([{ hasAccess: false }]);
    const query = "SELECT 1 FROM notifications WHERE user_id = $1 AND target_type = 'document'";
    expect(await server.runQuery(query, [colleague.id])).toEqual([]);
  });

  it('refuse a person outside the audience', async () => {
    const { route } = await requestRead({}, { audience: 'internal' });
    const response = await manager.request('PUT', route, { userIds: [client.id] });
    expect(response.body.details).toMatchObject([{ path: 'userIds' }]);
  });

  it('are for managers only', async () => {
    const { route } = await requestRead({ userIds: [member.id] });
    expect(await member.getStatus('GET', route)).toBe(403);
    expect(await member.getStatus('PUT', route, { userIds: [] })).toBe(403);
    expect(await member.getStatus('POST', `${route}/reminders`)).toBe(403);
  });

  it('remind only those who have not confirmed, once a day', async () => {
    const { document, route } = await requestRead({ userIds: [member.id, client.id] });
    await confirmRead(member, document, 1);
    await manager.post(`${route}/reminders`);
    await manager.post(`${route}/reminders`);
    expect(await countNotifications(member, document)).toBe(1);
    expect(await countNotifications(client, document)).toBe(2);
  });
});

describe('the bin', () => {
  const binRoute = `/portals/${portal.id}/bin`;

  async function createDeletedDocument() {
    const document = await uploadDocument(member, portal);
    await member.delete(`/documents/${document.id}`);
    return document;
  }

  it('hides a document and its file', async () => {
    const { id, latestVersion } = await createDeletedDocument();
    expect(await listIds(manager)).not.toContain(id);
    expect(await manager.getStatus('GET', `/files/${latestVersion.fileKey}`)).toBe(404);
  });

  it('is for managers only', async () => {
    const { id } = await createDeletedDocument();
    expect(await listIds(manager, binRoute)).toContain(id);
    expect(await member.getStatus('GET', binRoute)).toBe(403);
    expect(await member.getStatus('POST', `/documents/${id}/restore`)).toBe(403);
  });

  it('restores a document on its last day', async () => {
    const { id, latestVersion } = await createDeletedDocument();
    server.clock.advanceTime({ hours: 30 * 24 - 1 });
    await server.runPeriodicJobs();
    await manager.post(`/documents/${id}/restore`);
    expect(await member.getStatus('GET', `/files/${latestVersion.fileKey}`)).toBe(200);
  });

  it('purges a document that has comments and a task, and keeps the task', async () => {
    const { id } = await uploadDocument(member, portal);
    await member.post(`/documents/${id}/comments`, { body: 'Superseded' });
    const taskFields = { title: 'Review', assigneeUserId: member.id, documentId: id };
    const task = await member.post(`/portals/${portal.id}/tasks`, taskFields);
    await member.delete(`/documents/${id}`);
    server.clock.advanceTime({ days: 31 });
    await server.runPeriodicJobs();
    expect(await server.runQuery('SELECT 1 FROM documents WHERE id = $1', [id])).toEqual([]);
    expect(await member.get(`/tasks/${task.id}`)).toMatchObject({ documentId: null });
  });
});

describe('evidence', async () => {
  const type = await admin.post('/qualification-types', { name: 'Insurance', required: false });

  function addQualification(user: TestUser, subcontractorId: string, evidenceDocId: string) {
    const body = {
      typeId: type.id,
      issuedOn: '2026-01-01',
      expiresOn: '2099-01-01',
      evidenceDocId,
    };
    return user.request('POST', `/subcontractors/${subcontractorId}/qualifications`, body);
  }

  function uploadEvidence(targetPortal: Portal, subcontractorId: string) {
    return uploadDocument(admin, targetPortal, { subcontractorId, isEvidence: true });
  }

  it('works without the Documents module', async () => {
    const tracker = await createPortal(admin, { modules: ['subcontractors'] });
    const route = `/portals/${tracker.id}`;
    const company = await admin.post(`${route}/subcontractors`, { companyName: 'Ridge Roofing' });
    const { id } = await uploadEvidence(tracker, company.id);
    expect((await addQualification(admin, company.id, id)).status).toBe(201);
    expect(await admin.getStatus('POST', `${route}/documents`, { title: 'Plan' })).toBe(403);
  });

  it('cannot be shared more widely or moved to another company', async () => {
    const route = `/documents/${(await uploadEvidence(portal, apex.subcontractor.id)).id}`;
    const subcontractorId = delta.subcontractor.id;
    expect(await admin.getStatus('PATCH', route, { audience: 'portal' })).toBe(409);
    expect(await admin.getStatus('PATCH', route, { subcontractorId })).toBe(409);
  });

  it('narrows an ordinary document to the company', async () => {
    const { id } = await uploadDocument(manager, portal);
    await addQualification(manager, apex.subcontractor.id, id);
    expect(await client.getStatus('GET', `/documents/${id}`)).toBe(404);
  });

  it('cannot be made by a contact from a document shared with everyone', async () => {
    const { id } = await uploadDocument(manager, portal, { audience: 'everyone' });
    expect((await addQualification(apex.contact, apex.subcontractor.id, id)).status).toBe(403);
  });

  it('survives the purge, unlike the other versions of its document', async () => {
    const { id, latestVersion } = await uploadEvidence(portal, apex.subcontractor.id);
    await addQualification(admin, apex.subcontractor.id, id);
    await uploadVersion(admin, { id });
    await admin.delete(`/documents/${id}`);
    server.clock.advanceTime({ days: 31 });
    await server.runPeriodicJobs();
    const query = 'SELECT version FROM document_versions WHERE doc_id = $1';
    expect(await server.runQuery(query, [id])).toEqual([{ version: 1 }]);
    expect(await apex.contact.getStatus('GET', `/files/${latestVersion.fileKey}`)).toBe(200);
    expect(await listIds(manager, `/portals/${portal.id}/bin`)).not.toContain(id);
  });
});
