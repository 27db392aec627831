import type { Worker } from '@toeboard/contracts';
import { addDays, dateIn, evaluateCompliance, parseCardCode } from '@toeboard/shared';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addQualification,
  addSubcontractor,
  addWorker,
  buildJpeg,
  createPortal,
  createProject,
  createQualificationType,
  uploadPhoto,
  type TestUser,
} from './support';
import { decodeCardSheet } from './support/card-sheet-decoder';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const { subcontractor: apex, contact } = await addCompanyWithContact(server, manager, portal);
const { subcontractor: rival, contact: rivalContact } = await addCompanyWithContact(
  server,
  manager,
  portal,
  'Rival Roofing',
);
const induction = await createQualificationType(admin, {
  name: 'Site induction',
  heldBy: 'worker',
});
const users = { manager, member, client, contact, rivalContact };
const listRoute = `/subcontractors/${apex.id}/workers`;

function getRoute({ subcontractorId, id }: Worker) {
  return `/subcontractors/${subcontractorId}/workers/${id}`;
}

function getSheetRoute({ subcontractorId, id }: Worker) {
  return `/subcontractors/${subcontractorId}/worker-cards?workerId=${id}`;
}

function addApexWorker(fields: Parameters<typeof addWorker>[2] = {}) {
  return addWorker(contact, apex, { name: `Scaffolder ${randomUUID()}`, ...fields });
}

async function listNotificationTexts(user: TestUser, worker: Worker) {
  const notifications = await user.listAll('/notifications');
  return notifications.filter(({ focus }) => focus.workerId === worker.id).map(({ text }) => text);
}

describe('access to workers', async () => {
  const workerWithPhoto = await addApexWorker({ photoKey: await uploadPhoto(contact) });

  it.each([
    ['manager', 200],
    ['member', 200],
    ['contact', 200],
    ['client', 404],
    ['rivalContact', 404],
  ] as const)(
    'answers a %s who reads a worker, photo or card with %i',
    async (role, expectedStatus) => {
      for (const route of [
        getRoute(workerWithPhoto),
        `/files/${workerWithPhoto.photo?.fileKey}`,
        getSheetRoute(workerWithPhoto),
      ]) {
        expect(await users[role].getStatus('GET', route), route).toBe(expectedStatus);
      }
    },
  );

  it('lists no workers to a client', async () => {
    expect(await client.listAll(listRoute)).toEqual([]);
  });

  it.each(['member', 'client', 'rivalContact'] as const)(
    'refuses every write by a %s',
    async (role) => {
      const route = getRoute(workerWithPhoto);
      const writes = [
        ['POST', listRoute],
        ['PATCH', route],
        ['DELETE', route],
        ['POST', `${route}/restore`],
        ['POST', `${route}/card`],
        ['DELETE', `${route}/card`],
      ] as const;
      for (const [method, path] of writes) {
        expect(
          await users[role].getStatus(method, path, { name: 'Renamed' }),
          `${method} ${path}`,
        ).toBe(403);
      }
    },
  );

  it("refuses another company's worker under a contact's own company", async () => {
    const route = getRoute({ ...workerWithPhoto, subcontractorId: rival.id });
    expect(await rivalContact.getStatus('DELETE', route)).toBe(403);
  });
});

describe('editing a worker', () => {
  it('refuses a second current worker with the same name', async () => {
    await addApexWorker({ name: 'Chargehand' });
    const { status, body } = await contact.request('POST', listRoute, { name: ' CHARGEHAND ' });
    expect([status, body.details[0].path]).toEqual([409, 'name']);
  });

  it('searches by name without accents', async () => {
    const worker = await addApexWorker();
    await contact.patch(getRoute(worker), { name: 'Façade Fitter' });
    expect(await member.listAll(`${listRoute}?q=facade`)).toMatchObject([{ id: worker.id }]);
  });

  it('stores a photo as a small square', async () => {
    const photoKey = await uploadPhoto(contact, {
      content: await buildJpeg({ width: 900, height: 1200 }),
    });
    const { photo } = await addApexWorker({ photoKey });
    const metadata = await sharp(await member.get<Buffer>(`/files/${photo?.fileKey}`)).metadata();
    expect(metadata).toMatchObject({ width: 320, height: 320 });
  });

  it('refuses a damaged photo', async () => {
    const photoKey = await uploadPhoto(contact, { content: (await buildJpeg()).subarray(0, 100) });
    expect(await contact.getStatus('POST', listRoute, { name: 'Yard Hand', photoKey })).toBe(400);
  });

  it("refuses another person's upload as a photo", async () => {
    const photoKey = await uploadPhoto(rivalContact);
    expect(await contact.getStatus('POST', listRoute, { name: 'Yard Hand', photoKey })).toBe(403);
  });

  it("notifies managers when a contact changes a worker's trade", async () => {
    const worker = await addApexWorker({ name: 'Improver', trade: 'Scaffolding' });
    await contact.patch(getRoute(worker), { trade: 'Painting' });
    expect(await listNotificationTexts(manager, worker)).toEqual([
      'Apex Scaffold Office edited Improver (Apex Scaffold): the trade is now Painting.',
    ]);
  });
});

describe('removing a worker', () => {
  async function addRemovedWorker() {
    return contact.delete<Worker>(getRoute(await addApexWorker()));
  }

  it('moves the worker to the removed list', async () => {
    const worker = await addRemovedWorker();
    expect(await member.listAll(listRoute)).not.toContainEqual(worker);
    expect(await member.listAll(`${listRoute}?removed=true`)).toContainEqual(worker);
  });

  it('blocks a new card', async () => {
    expect(await manager.getStatus('POST', `${getRoute(await addRemovedWorker())}/card`)).toBe(409);
  });

  it('cannot be undone by a contact', async () => {
    expect(await contact.getStatus('POST', `${getRoute(await addRemovedWorker())}/restore`)).toBe(
      403,
    );
  });

  it('leaves the card withdrawn after a restore', async () => {
    const restored = await manager.post(`${getRoute(await addRemovedWorker())}/restore`);
    expect(restored).toMatchObject({ removedAt: null, cardId: null });
  });
});

describe("a worker's compliance", () => {
  const today = dateIn('UTC', server.clock.now());

  async function listRequiredNames(worker: Worker) {
    return (await admin.get<Worker>(getRoute(worker))).requirements.map(({ name }) => name);
  }

  it('counts a record only once it is approved', async () => {
    // A worker with no listed trade would owe the types that other tests add for their trades.
    const trade = await admin.post('/trades', { name: 'Scaffolding' });
    const worker = await addApexWorker({ trade: trade.name });
    const getWorkerStatus = async () =>
      evaluateCompliance(await member.get(getRoute(worker)), today).status;
    const record = await addQualification(contact, apex, induction, {
      workerId: worker.id,
      state: 'pending',
    });
    expect(await getWorkerStatus()).toBe('missing');
    await manager.patch(`/qualifications/${record.id}`, { state: 'approved' });
    expect(await getWorkerStatus()).toBe('compliant');
  });

  it("does not change the company's status", async () => {
    await addApexWorker();
    expect(await member.get(`/subcontractors/${apex.id}`)).toMatchObject({
      complianceStatus: 'compliant',
    });
  });

  it('warns the contact of an expiring record', async () => {
    const worker = await addApexWorker({ name: 'Apprentice' });
    await addQualification(manager, apex, induction, {
      workerId: worker.id,
      expiresOn: addDays(today, 5),
    });
    expect(await listNotificationTexts(contact, worker)).toEqual([
      expect.stringContaining('Site induction for Apprentice (Apex Scaffold) expires on'),
    ]);
  });

  it('depends on the portal that the worker is read through', async () => {
    const depot = await createPortal(admin, { name: 'Depot' });
    const apexOnDepot = await addSubcontractor(admin, depot, { companyId: apex.companyId });
    await createQualificationType(admin, {
      name: 'Track safety',
      heldBy: 'worker',
      portalIds: [depot.id],
    });
    const worker = await addApexWorker();
    expect(await listRequiredNames(worker)).not.toContain('Track safety');
    expect(await listRequiredNames({ ...worker, subcontractorId: apexOnDepot.id })).toContain(
      'Track safety',
    );
  });

  it("depends on the worker's own trade", async () => {
    const lifting = await admin.post('/trades', { name: 'Lifting' });
    await admin.post('/trades', { name: 'Haulage' });
    await createQualificationType(admin, {
      name: 'Slinging',
      heldBy: 'worker',
      tradeIds: [lifting.id],
    });
    expect(await listRequiredNames(await addApexWorker({ trade: 'lifting' }))).toContain(
      'Slinging',
    );
    expect(await listRequiredNames(await addApexWorker({ trade: 'Haulage' }))).not.toContain(
      'Slinging',
    );
  });

  it('follows the renaming of a trade', async () => {
    const trade = await admin.post('/trades', { name: 'Sparks' });
    const worker = await addApexWorker({ trade: 'sparks' });
    await admin.patch(`/trades/${trade.id}`, { name: 'Electrical' });
    expect(await member.get(getRoute(worker))).toMatchObject({ trade: 'Electrical' });
  });
});

describe('printed cards', () => {
  it('decodes to the random card id and nothing else', async () => {
    const worker = await addApexWorker({ photoKey: await uploadPhoto(contact) });
    expect(await decodeCardSheet(await contact.get(getSheetRoute(worker)))).toEqual([
      [`TOEBOARD:${worker.cardId?.toUpperCase()}`],
    ]);
  });

  it('prints eight to a page in name order, without withdrawn cards', async () => {
    const company = await addSubcontractor(manager, portal, { companyName: 'Delta Cranes' });
    const withdrawn = await addWorker(manager, company, { name: 'Banksman' });
    await manager.delete(`${getRoute(withdrawn)}/card`);
    const cardIds = [];
    for (let index = 1; index <= 9; index++) {
      cardIds.push((await addWorker(manager, company, { name: `Rigger ${index}` })).cardId);
    }
    const pages = await decodeCardSheet(
      await member.get(`/subcontractors/${company.id}/worker-cards`),
    );
    expect(pages.map((codes) => codes.map(parseCardCode))).toEqual([
      cardIds.slice(0, 8),
      cardIds.slice(8),
    ]);
  });
});
