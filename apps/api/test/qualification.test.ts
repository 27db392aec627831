import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addMember,
  addQualification,
  addSubcontractor,
  addWorker,
  createAdmin,
  createPortal,
  createProject,
  createQualificationType,
  uploadDocument,
  uploadVersion,
  type TestUser,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const heights = await createQualificationType(admin);
const { subcontractor: apex, contact } = await addCompanyWithContact(server, manager, portal);
const { contact: rivalContact } = await addCompanyWithContact(
  server,
  manager,
  portal,
  'Rival Roofing',
);
const depot = await createPortal(admin, { name: 'Depot', modules: ['subcontractors'] });
const depotManager = await addMember(server, admin, depot, { role: 'manager' });
const apexOnDepot = await addSubcontractor(admin, depot, { companyId: apex.companyId });
const users = { manager, member, client, contact, rivalContact, depotManager };
const listRoute = `/subcontractors/${apex.id}/qualifications`;

function submitRecord() {
  return addQualification(contact, apex, heights, { state: 'pending' });
}

async function listNotificationTexts(user: TestUser, qualificationId: string) {
  const notifications = await user.listAll('/notifications');
  return notifications
    .filter(({ focus }) => focus.qualificationId === qualificationId)
    .map(({ text }) => text);
}

describe('adding a record', () => {
  const input = { typeId: heights.id, issuedOn: '2026-03-01', expiresOn: '2099-01-01' };

  it.each([
    ['manager', 'approved', 201],
    ['member', 'pending', 201],
    ['member', 'approved', 403],
    ['contact', 'pending', 201],
    ['contact', 'approved', 403],
    ['client', 'pending', 403],
    ['rivalContact', 'pending', 403],
  ] as const)('answers a %s who saves it as %s with %i', async (role, state, expectedStatus) => {
    expect((await users[role].request('POST', listRoute, { ...input, state })).status).toBe(
      expectedStatus,
    );
  });

  it.each(['2026-02-28', null])('rejects the expiry date %s on its field', async (expiresOn) => {
    const { body } = await manager.request('POST', listRoute, { ...input, expiresOn });
    expect(body).toMatchObject({ statusCode: 400, details: [{ path: 'expiresOn' }] });
  });

  it("rejects another organization's type", async () => {
    const foreignType = await createQualificationType(await createAdmin(server));
    await expect(addQualification(manager, apex, foreignType)).rejects.toThrow('returned 403');
  });

  it('notifies a reviewer on two portals once', async () => {
    const { id } = await submitRecord();
    expect(await listNotificationTexts(admin, id)).toEqual([
      'Working at Heights for Apex Scaffold is waiting for review.',
    ]);
  });

  it("publishes the change on the company's other portal", async () => {
    const { waitForEvent } = await connectSocket(depotManager, depot.id);
    const { id } = await submitRecord();
    expect(await waitForEvent('changed', { resource: 'qualification' })).toMatchObject({ id });
  });
});

describe('reviewing a record', () => {
  it.each([
    ['pending', { state: 'approved' }, 200],
    ['pending', { state: 'approved', expiresOn: '2019-01-01' }, 400],
    ['pending', { state: 'rejected' }, 400],
    ['pending', { state: 'revoked', reason: 'Forged' }, 409],
    ['approved', { state: 'approved' }, 200],
    ['approved', { state: 'revoked' }, 400],
    ['approved', { state: 'pending' }, 409],
    ['approved', { state: 'rejected', reason: 'Blurred' }, 409],
    ['approved', { expiresOn: '2098-01-01' }, 409],
  ] as const)('that is %s with %j returns %i', async (state, patch, expectedStatus) => {
    const { id } = await addQualification(manager, apex, heights, { state });
    expect((await manager.request('PATCH', `/qualifications/${id}`, patch)).status).toBe(
      expectedStatus,
    );
  });

  it.each(['member', 'client', 'contact'] as const)('is forbidden to a %s', async (role) => {
    const { id } = await submitRecord();
    expect(
      (await users[role].request('PATCH', `/qualifications/${id}`, { state: 'approved' })).status,
    ).toBe(403);
  });

  it('can correct the dates on approval', async () => {
    const { id } = await submitRecord();
    const approved = await manager.patch(`/qualifications/${id}`, {
      state: 'approved',
      issuedOn: '2021-05-01',
    });
    expect(approved).toMatchObject({ startsOn: '2021-05-01', reviewedBy: manager.id });
  });

  it("marks the other reviewers' notifications of that record as read", async () => {
    await depotManager.post('/notifications/read-all');
    const [reviewed, waiting] = [await submitRecord(), await submitRecord()];
    await manager.patch(`/qualifications/${reviewed.id}`, { state: 'approved' });
    expect(await depotManager.listAll('/notifications?filter=unread')).toMatchObject([
      { focus: { qualificationId: waiting.id } },
    ]);
  });

  it('tells the contact why it was rejected', async () => {
    const { id } = await submitRecord();
    await manager.patch(`/qualifications/${id}`, { state: 'rejected', reason: 'Blurred scan' });
    expect(await listNotificationTexts(contact, id)).toEqual([
      'Working at Heights for Apex Scaffold was rejected: Blurred scan',
    ]);
  });

  it("tells the other portal's manager of a revocation", async () => {
    const { id } = await addQualification(manager, apex, heights);
    await manager.patch(`/qualifications/${id}`, { state: 'revoked', reason: 'Forged' });
    expect(await listNotificationTexts(depotManager, id)).toEqual([
      'Working at Heights for Apex Scaffold was revoked: Forged',
    ]);
  });

  it("does not name another portal's reviewer to a guest", async () => {
    const { id } = await submitRecord();
    await depotManager.patch(`/qualifications/${id}`, { state: 'approved' });
    expect(await contact.listAll(listRoute)).toContainEqual(
      expect.objectContaining({ id, state: 'approved', reviewedBy: null, reviewerName: null }),
    );
  });
});

describe('reading records', () => {
  it("hides them from another company's contact", async () => {
    await submitRecord();
    expect((await rivalContact.request('GET', listRoute)).status).toBe(404);
    expect(await rivalContact.listAll(`/portals/${portal.id}/qualifications`)).toEqual([]);
  });

  it("hides a worker's records from a client", async () => {
    const type = await createQualificationType(admin, { name: 'First aid', heldBy: 'worker' });
    const { id: workerId } = await addWorker(manager, apex);
    await addQualification(manager, apex, type, { workerId });
    expect(await member.listAll(`${listRoute}?workerId=${workerId}`)).toHaveLength(1);
    expect(await client.listAll(`${listRoute}?workerId=${workerId}`)).toEqual([]);
  });
});

describe('evidence', async () => {
  async function addRecordWithEvidence(subcontractor = apex) {
    const document = await uploadDocument(
      admin,
      { id: subcontractor.portalId },
      { subcontractorId: subcontractor.id, isEvidence: true },
    );
    const record = await addQualification(admin, subcontractor, heights, {
      evidenceDocId: document.id,
    });
    return { document, record, fileRoute: `/files/${record.evidence?.fileKey}` };
  }
  const uploadedOnDepot = await addRecordWithEvidence(apexOnDepot);

  it.each([
    ['depotManager', 200],
    ['member', 200],
    ['contact', 200],
    ['client', 404],
    ['rivalContact', 404],
  ] as const)(
    'from a portal without Documents answers a %s with %i',
    async (role, expectedStatus) => {
      expect((await users[role].request('GET', uploadedOnDepot.fileRoute)).status).toBe(
        expectedStatus,
      );
    },
  );

  it("is omitted from a client's copy of the record", async () => {
    expect(await client.listAll(listRoute)).toContainEqual(
      expect.objectContaining({
        id: uploadedOnDepot.record.id,
        evidence: null,
        evidenceDocId: null,
      }),
    );
  });

  it('opens after its own portal is archived', async () => {
    const oldSite = await createPortal(admin, { name: 'Old site' });
    const { fileRoute } = await addRecordWithEvidence(
      await addSubcontractor(admin, oldSite, { companyId: apex.companyId }),
    );
    await admin.patch(`/portals/${oldSite.id}`, { archived: true });
    expect((await member.request('GET', fileRoute)).status).toBe(200);
  });

  it('stays at the reviewed version', async () => {
    const { document, record } = await addRecordWithEvidence();
    await uploadVersion(admin, document, { name: 'other.txt', content: 'Another file' });
    expect(await member.listAll(listRoute)).toContainEqual(record);
  });

  it('survives the purge of its deleted document', async () => {
    const { document, fileRoute } = await addRecordWithEvidence();
    await admin.delete(`/documents/${document.id}`);
    server.clock.advanceTime({ days: 31 });
    await server.runPeriodicJobs();
    expect((await member.request('GET', fileRoute)).status).toBe(200);
  });
});
