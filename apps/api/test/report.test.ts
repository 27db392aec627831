import type { Matrix, Portal } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addMember,
  addQualification,
  addSubcontractor,
  addWorker,
  createAdmin,
  createPortal,
  createQualificationType,
  importFile,
  type ApiClient,
} from './support';
import { parseCsv } from './support/output-parsers';
import { setUpServer } from './support/source-server';

const server = await setUpServer();

const FIRST_DAY = '2027-01-07';
const SECOND_DAY = '2027-01-08';

function setDate(date: string): void {
  server.clock.setTime(`${date}T09:00:00Z`);
}

function getMatrix(user: ApiClient, portal: Portal, query = ''): Promise<Matrix> {
  return user.get(`/matrix?portalId=${portal.id}&${query}`);
}

/** Creates an organization on `FIRST_DAY`, with one required type and one company without records. */
async function createScenario(timeZone = 'UTC') {
  setDate(FIRST_DAY);
  const admin = await createAdmin(server, { timeZone });
  const portal = await createPortal(admin, { modules: ['subcontractors'] });
  const type = await createQualificationType(admin);
  const apex = await addSubcontractor(admin, portal, { trade: 'Scaffolding' });
  return {
    admin,
    portal,
    type,
    apex,
    route: `/subcontractors/${apex.id}`,
    getRowsAsOf: async (date: string) => (await getMatrix(admin, portal, `asOf=${date}`)).rows,
  };
}

async function importWorker(admin: ApiClient, portal: Portal): Promise<void> {
  await createQualificationType(admin, { name: 'First aid', heldBy: 'worker' });
  const content = 'Company,Worker,First aid\nApex Scaffold,Lead Scaffolder,2028-03-31';
  await importFile(admin, portal, { name: 'workers.csv', content });
}

describe('the matrix', () => {
  it('shows the end of the unbroken cover in a cell', async () => {
    const { admin, portal, type, apex } = await createScenario();
    await addQualification(admin, apex, type, { expiresOn: '2027-01-17' });
    await addQualification(admin, apex, type, { issuedOn: '2027-01-18', expiresOn: '2028-01-17' });
    expect(await getMatrix(admin, portal)).toMatchObject({
      columns: [{ name: 'Working at Heights' }],
      rows: [{ cells: [{ status: 'compliant', endsOn: '2028-01-17' }] }],
    });
  });

  it("has a null cell for a type that the row's portal does not require", async () => {
    const { admin, portal, apex } = await createScenario();
    const depot = await createPortal(admin, { name: 'Depot' });
    await addSubcontractor(admin, depot, { companyId: apex.companyId });
    await createQualificationType(admin, { name: 'Depot induction', portalIds: [depot.id] });
    const { rows } = await admin.get<Matrix>('/matrix');
    const cellsByPortal = Object.fromEntries(rows.map((row) => [row.portalId, row.cells.at(-1)]));
    expect(cellsByPortal).toEqual({
      [portal.id]: null,
      [depot.id]: { status: 'missing', endsOn: null },
    });
  });

  it('omits archived portals from the matrix across portals', async () => {
    const { admin, portal } = await createScenario();
    await admin.patch(`/portals/${portal.id}`, { archived: true });
    expect((await admin.get<Matrix>('/matrix')).rows).toEqual([]);
  });

  it('has every company when they span several batches', async () => {
    const { admin, portal } = await createScenario();
    const lines = Array.from({ length: 250 }, (_, index) => `Company ${index},2028-03-31`);
    const content = ['Company,Working at Heights', ...lines].join('\n');
    await importFile(admin, portal, { name: 'companies.csv', content });
    const { rows } = await getMatrix(admin, portal);
    expect(rows.filter(({ cleared }) => cleared)).toHaveLength(250);
  });

  it.each([
    ['2027-01-06', false],
    ['2027-01-07', true],
  ])(
    "with company cover until %s, a compliant worker's cleared is %s",
    async (expiresOn, cleared) => {
      const { admin, portal, type, apex } = await createScenario();
      await importWorker(admin, portal);
      await addQualification(admin, apex, type, { expiresOn });
      const { rows } = await getMatrix(admin, portal, 'holder=worker');
      expect(rows).toMatchObject([{ status: 'compliant', cleared }]);
    },
  );

  it('does not clear a compliant worker of a suspended company', async () => {
    const { admin, portal, route } = await createScenario();
    await importWorker(admin, portal);
    await admin.post(`${route}/suspension`, { reason: 'Unsafe scaffold' });
    expect((await getMatrix(admin, portal, 'holder=worker')).rows).toMatchObject([
      { workerName: 'Lead Scaffolder', cleared: false, suspended: true },
    ]);
  });
});

describe('as of a past date', () => {
  it.each(['company', 'worker'])('equals the %s matrix that was current then', async (holder) => {
    const { admin, portal, type, apex } = await createScenario();
    await importWorker(admin, portal);
    await addQualification(admin, apex, type, { expiresOn: FIRST_DAY });
    const expected = await getMatrix(admin, portal, `holder=${holder}`);
    setDate(SECOND_DAY);
    expect(await getMatrix(admin, portal, `holder=${holder}&asOf=${FIRST_DAY}`)).toEqual(expected);
  });

  it('ignores a record that was approved later', async () => {
    const { admin, type, apex, getRowsAsOf } = await createScenario();
    const { id } = await addQualification(admin, apex, type, { state: 'pending' });
    setDate(SECOND_DAY);
    await admin.patch(`/qualifications/${id}`, { state: 'approved' });
    expect(await getRowsAsOf(FIRST_DAY)).toMatchObject([{ status: 'missing' }]);
  });

  it('counts a record that was revoked later', async () => {
    const { admin, type, apex, getRowsAsOf } = await createScenario();
    const { id } = await addQualification(admin, apex, type);
    setDate(SECOND_DAY);
    await admin.patch(`/qualifications/${id}`, { state: 'revoked', reason: 'Forged' });
    expect(await getRowsAsOf(FIRST_DAY)).toMatchObject([{ status: 'compliant' }]);
  });

  it('exports a record in the state that it had then', async () => {
    const { admin, type, apex } = await createScenario();
    const { id } = await addQualification(admin, apex, type);
    setDate(SECOND_DAY);
    await admin.patch(`/qualifications/${id}`, { state: 'revoked', reason: 'Forged' });
    await addQualification(admin, apex, type);
    const content = await admin.get(`/exports/qualifications?format=csv&asOf=${FIRST_DAY}`);
    expect(parseCsv(content)).toMatchObject([{ Standing: 'Valid', Reason: '' }]);
  });

  it('applies the requirements of that date', async () => {
    const { admin, portal, type } = await createScenario();
    setDate(SECOND_DAY);
    await admin.patch(`/qualification-types/${type.id}`, { required: false });
    await createQualificationType(admin, { name: 'Trade licence' });
    const { columns } = await getMatrix(admin, portal, `asOf=${FIRST_DAY}`);
    expect(columns).toMatchObject([{ name: 'Working at Heights' }]);
  });

  it('applies each waiver that was in force then', async () => {
    const { admin, type, route, getRowsAsOf } = await createScenario();
    const licence = await createQualificationType(admin, { name: 'Trade licence' });
    for (const { id: typeId } of [type, licence]) {
      await admin.post(`${route}/waivers`, { typeId, until: '2027-02-01', reason: 'In the post' });
    }
    setDate(SECOND_DAY);
    await admin.delete(`${route}/waivers/${type.id}`);
    expect(await getRowsAsOf(FIRST_DAY)).toMatchObject([{ status: 'missing', cleared: true }]);
  });

  it('applies a suspension that was lifted later', async () => {
    const { admin, type, apex, route, getRowsAsOf } = await createScenario();
    await addQualification(admin, apex, type);
    await admin.post(`${route}/suspension`, { reason: 'Unsafe scaffold' });
    setDate(SECOND_DAY);
    await admin.delete(`${route}/suspension`);
    expect(await getRowsAsOf(FIRST_DAY)).toMatchObject([{ status: 'compliant', cleared: false }]);
  });

  it('lists the companies that were on the portal then', async () => {
    const { admin, portal, route, getRowsAsOf } = await createScenario();
    setDate(SECOND_DAY);
    await admin.delete(route);
    await addSubcontractor(admin, portal, { companyName: 'Delta Cranes' });
    expect(await getRowsAsOf(FIRST_DAY)).toMatchObject([{ companyName: 'Apex Scaffold' }]);
  });

  it.each([
    ['2027-01-07T10:58:00Z', 'compliant'],
    ['2027-01-07T11:00:00Z', 'missing'],
  ])('ends the day at midnight in Auckland: an approval at %s gives %s', async (time, status) => {
    const { admin, type, apex, getRowsAsOf } = await createScenario('Pacific/Auckland');
    server.clock.setTime(time);
    await addQualification(admin, apex, type);
    setDate(SECOND_DAY);
    expect(await getRowsAsOf(FIRST_DAY)).toMatchObject([{ status }]);
  });

  it('shows a contact only their own company', async () => {
    const { admin, portal } = await createScenario();
    const { contact } = await addCompanyWithContact(server, admin, portal, 'Delta Cranes');
    setDate(SECOND_DAY);
    const { rows } = await getMatrix(contact, portal, `asOf=${FIRST_DAY}`);
    expect(rows).toMatchObject([{ companyName: 'Delta Cranes' }]);
  });

  it('lists a worker who was removed later', async () => {
    const { admin, portal, apex, route } = await createScenario();
    const worker = await addWorker(admin, apex, { name: 'Lead Scaffolder' });
    setDate(SECOND_DAY);
    await admin.delete(`${route}/workers/${worker.id}`);
    const { rows } = await getMatrix(admin, portal, `holder=worker&asOf=${FIRST_DAY}`);
    expect(rows).toMatchObject([{ workerName: 'Lead Scaffolder' }]);
  });

  it('shows a client no workers', async () => {
    const { admin, portal } = await createScenario();
    await importWorker(admin, portal);
    const client = await addMember(server, admin, portal, { role: 'client' });
    setDate(SECOND_DAY);
    const matrix = await getMatrix(client, portal, `holder=worker&asOf=${FIRST_DAY}`);
    expect(matrix).toMatchObject({ columns: [], rows: [] });
  });

  it('rejects a future date', async () => {
    const { admin } = await createScenario();
    const { body } = await admin.request('GET', `/matrix?asOf=${SECOND_DAY}`);
    expect(body).toMatchObject({ statusCode: 400, details: [{ path: 'asOf' }] });
  });
});
