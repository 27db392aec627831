import {
  LIMITS,
  type CreatePortal,
  type Import,
  type ImportMapping,
  type ImportPreview,
  type Qualification,
  type Subcontractor,
} from '@toeboard/contracts';
import { addDays, dateIn } from '@toeboard/shared';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {
  addMember,
  addSubcontractor,
  addWorker,
  buildUpload,
  commitImport,
  createAdmin,
  createPortal,
  createProject,
  createQualificationType,
  importFile,
  uploadImport,
  type FileContent,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const project = await createProject(server);

function readSample(name: string): FileContent {
  return { name, content: readFileSync(path.join(__dirname, 'import/fixtures', name)) };
}

function buildCsv(...lines: string[]): FileContent {
  return { name: 'register.csv', content: lines.join('\n') };
}

/** Creates an organization with one empty portal. */
async function createWorkspace(portalFields?: Partial<CreatePortal>) {
  const admin = await createAdmin(server, { timeZone: 'Pacific/Honolulu' });
  const portal = await createPortal(admin, portalFields);
  const listCompanies = async () => {
    const companies = await admin.listAll<Subcontractor>(`/portals/${portal.id}/subcontractors`);
    return companies.sort((a, b) => (a.companyName < b.companyName ? -1 : 1));
  };
  const listRecords = async () => {
    const records = [];
    for (const { id, companyName } of await listCompanies()) {
      const items = await admin.listAll<Qualification>(`/subcontractors/${id}/qualifications`);
      items.sort((a, b) => a.typeName.localeCompare(b.typeName));
      records.push(...items.map((record) => ({ ...record, companyName })));
    }
    return records;
  };
  const runImport = (file: FileContent, mapping?: Partial<ImportMapping>) =>
    importFile(admin, portal, file, mapping);
  return { admin, portal, listCompanies, listRecords, runImport };
}

/** Imports a sample as a script would: it posts back only `index`, `field` and `typeId` of the guess. */
async function importSample(name: string, dateOrder?: 'dmy') {
  const workspace = await createWorkspace();
  const draft = await uploadImport(workspace.admin, workspace.portal, readSample(name));
  const columns = draft.columns.map(({ index, field, typeId }) => ({ index, field, typeId }));
  const result = await commitImport(workspace.admin, draft, { columns, dateOrder });
  const companies = await workspace.listCompanies();
  return { ...workspace, result, companies, records: await workspace.listRecords() };
}

describe('sample files', () => {
  it('title-rows.csv merges the Apex rows and reports the invalid address', async () => {
    const { result, companies } = await importSample('title-rows.csv');
    expect(companies).toMatchObject([
      { companyName: '#1 Delta Cranes', contactEmail: null },
      { companyName: '=SUM(A1:A9) Builders', contactEmail: null, phone: '1 202 555 0188' },
      {
        companyName: 'Apex Scaffold, LLC',
        trade: 'Scaffolding, Shoring',
        contactEmail: 'office@apex.example',
        phone: '202-555-0141 ext. 2204',
      },
    ]);
    expect(result.problems).toEqual([
      { row: 9, column: 'Email', message: expect.stringContaining('not-an-address') },
    ]);
  });

  it('row-per-certificate.csv is refused without a date order', async () => {
    const { manager, portal } = project;
    const draft = await uploadImport(manager, portal, readSample('row-per-certificate.csv'));
    const response = await manager.request('POST', `/imports/${draft.id}/commit`, draft);
    expect(draft.needsDateOrder).toBe(true);
    expect(response.body).toMatchObject({ statusCode: 400, details: [{ path: 'dateOrder' }] });
  });

  it('row-per-certificate.csv gives three records of two types, day first', async () => {
    const { result, records } = await importSample('row-per-certificate.csv', 'dmy');
    expect(result).toMatchObject({ created: 2, newTypes: [{}, {}], problems: [] });
    expect(records).toMatchObject([
      { typeName: 'Liability insurance', number: 'GL-2', issuedOn: null, expiresOn: '2028-09-01' },
      { typeName: 'Liability insurance', number: 'GL-1', issuedOn: null, expiresOn: '2028-07-01' },
      { typeName: 'Trade licence', number: null, issuedOn: null, expiresOn: '2029-05-01' },
    ]);
  });

  it('column-per-type.csv gives six records, month first without asking', async () => {
    const { result, records } = await importSample('column-per-type.csv');
    expect(records.map((row) => [row.companyName, row.typeName, row.expiresOn])).toEqual([
      ['Granite Formwork', 'Bond', '2028-02-06'],
      ['Granite Formwork', 'INS', '2028-08-25'],
      ['Granite Formwork', 'Lic', '2028-02-06'],
      ['Halden Mechanical', 'INS', '2028-03-04'],
      ['Halden Mechanical', 'Lic', '2028-06-08'],
      ['Ironside Steel', 'Lic', '2028-05-14'],
    ]);
    expect(result.problems).toEqual([
      { row: 4, column: 'INS_EXPIRY_DTE', message: expect.stringContaining('13/45/2028') },
    ]);
  });

  it('semicolon-windows.csv keeps its accents and dotted dates', async () => {
    const { records } = await importSample('semicolon-windows.csv');
    expect(records).toMatchObject([
      { companyName: 'Müller Gerüstbau – Süd', expiresOn: '2028-11-25' },
      { companyName: 'Société Générale d’Échafaudage', expiresOn: '2028-07-01' },
    ]);
  });

  it('status-column.csv revokes the suspended licence and shifts no date', async () => {
    const { companies, records } = await importSample('status-column.csv');
    expect(records).toMatchObject([
      { number: 'BRIG002', issuedOn: '2023-06-19', expiresOn: '2029-07-19', state: 'revoked' },
      { number: 'ORCH001', issuedOn: '2024-02-19', expiresOn: '2029-03-03', state: 'approved' },
    ]);
    expect(companies[0]).toMatchObject({ complianceStatus: 'missing', cleared: false });
  });

  it('day-counts.csv gives no record', async () => {
    const { result } = await importSample('day-counts.csv');
    expect(result).toMatchObject({ created: 2, recordsCreated: 0, newTypes: [] });
  });

  it('day-counts.csv has each cell reported when it is mapped as expiry', async () => {
    const result = await importFile(project.manager, project.portal, readSample('day-counts.csv'), {
      columns: [
        { index: 0, field: 'companyName' },
        { index: 1, field: 'expiresOn' },
        { index: 2, field: 'expiresOn' },
      ],
    });
    expect(result).toMatchObject({ created: 2, recordsCreated: 0, newTypes: [], problemCount: 4 });
  });

  it('insurance-tracker.xlsx gives three records from From/To pairs', async () => {
    const { result, records } = await importSample('insurance-tracker.xlsx');
    expect(result).toMatchObject({ headerRow: 6, created: 2, problems: [] });
    expect(
      records.map((row) => [row.companyName, row.typeName, row.issuedOn, row.expiresOn]),
    ).toEqual([
      ['Apex Scaffold', 'GL', '2026-10-01', '2028-09-30'],
      ['Apex Scaffold', 'WC', '2026-07-01', '2028-07-01'],
      ['Delta Cranes', 'GL', '2026-04-01', '2028-03-31'],
    ]);
  });

  it.each(['title-rows.csv', 'column-per-type.csv', 'status-column.csv', 'insurance-tracker.xlsx'])(
    '%s changes nothing the second time',
    async (name) => {
      const { runImport } = await importSample(name);
      const result = await runImport(readSample(name));
      expect(result).toMatchObject({ state: 'done', created: 0, updated: 0, newTypes: [] });
    },
  );
});

describe('existing data', () => {
  const HEADER = 'Company,Email,Phone,Licence expiry,Status';
  const ACTIVE_FILE = buildCsv(HEADER, 'Apex,a@apex.example,202-555-0141,2099-01-01,Active');
  const SUSPENDED_FILE = buildCsv(HEADER, 'Apex,,,2099-01-01,Suspended');

  it('is updated by filled cells and never erased by blank ones', async () => {
    const { runImport, listCompanies } = await createWorkspace();
    await runImport(ACTIVE_FILE);
    const result = await runImport(buildCsv(HEADER, 'APEX,b@apex.example,N/A,,'));
    expect(result).toMatchObject({ created: 0, updated: 1 });
    expect(await listCompanies()).toMatchObject([
      { companyName: 'Apex', contactEmail: 'b@apex.example', phone: '202-555-0141', cleared: true },
    ]);
  });

  it('has an approved record revoked by a later standing', async () => {
    const { runImport, listRecords } = await createWorkspace();
    await runImport(ACTIVE_FILE);
    expect(await runImport(SUSPENDED_FILE)).toMatchObject({ updated: 1, recordsRevoked: 1 });
    expect(await listRecords()).toMatchObject([{ state: 'revoked' }]);
  });

  it('never has a revoked record approved again', async () => {
    const { runImport, listRecords } = await createWorkspace();
    await runImport(SUSPENDED_FILE);
    expect((await runImport(ACTIVE_FILE)).problems).toMatchObject([{ row: 2, column: 'Status' }]);
    expect(await listRecords()).toMatchObject([{ state: 'revoked' }]);
  });

  it('is listed by outcome in a preview that saves nothing', async () => {
    const { admin, portal, listCompanies } = await createWorkspace();
    await addSubcontractor(admin, await createPortal(admin), { companyName: 'Apex' });
    await addSubcontractor(admin, portal, { companyName: 'Delta' });
    await addSubcontractor(admin, portal, { companyName: 'Granite' });
    const file = buildCsv(
      'Company,Trade',
      'apex,',
      'Delta,Lifting',
      'Granite,',
      'Halden,',
      ',Steel',
    );
    const draft = await uploadImport(admin, portal, file);

    expect(await admin.post<ImportPreview>(`/imports/${draft.id}/preview`, draft)).toMatchObject({
      rowsSkipped: 1,
      companies: [
        { row: 2, name: 'apex', outcome: 'known' },
        { row: 5, outcome: 'new' },
        { row: 3, outcome: 'changed', changes: ['Trade: Lifting'] },
        { row: 4, outcome: 'unchanged' },
      ],
    });
    expect(await listCompanies()).toMatchObject([{ trade: null }, { trade: null }]);
  });

  it('gets no record for a removed worker, and the row is reported', async () => {
    const { admin, portal, runImport } = await createWorkspace();
    const apex = await addSubcontractor(admin, portal, { companyName: 'Apex' });
    const worker = await addWorker(admin, apex, { name: 'Rigger' });
    await admin.request('DELETE', `/subcontractors/${apex.id}/workers/${worker.id}`);
    const file = buildCsv(
      'Company,Worker,First aid',
      'Apex,Rigger,2099-01-01',
      'Apex,Driver,2099-01-01',
    );
    expect(await runImport(file)).toMatchObject({
      workersCreated: 1,
      recordsCreated: 1,
      problems: [{ row: 2, column: 'Worker', message: expect.stringContaining('was removed') }],
    });
  });

  it('is not linked if it was added to another portal after the preview', async () => {
    const { admin, portal, listCompanies } = await createWorkspace();
    const draft = await uploadImport(admin, portal, ACTIVE_FILE);
    const { known, recordsRevoked } = await admin.post(`/imports/${draft.id}/preview`, draft);
    await addSubcontractor(admin, await createPortal(admin), { companyName: 'Apex' });
    const result = await commitImport(admin, draft, { confirmed: { known, recordsRevoked } });
    expect(result.failureReason).toContain('changed after the preview');
    expect(await listCompanies()).toEqual([]);
  });

  it('has a revocation announced to the managers of the company’s other portals', async () => {
    const { admin, runImport } = await createWorkspace();
    const depot = await createPortal(admin, { name: 'Depot' });
    await importFile(admin, depot, ACTIVE_FILE);
    const depotManager = await addMember(server, admin, depot, { role: 'manager' });
    await runImport(SUSPENDED_FILE);
    expect(await depotManager.listAll('/notifications')).toMatchObject([
      { portalId: depot.id, text: 'An import by Safety Lead revoked Licence for Apex.' },
    ]);
  });
});

describe('a commit', () => {
  const today = dateIn('Pacific/Honolulu', server.clock.now());

  it('approves records as the importer, with cover from the day of the import', async () => {
    const { admin, runImport, listRecords } = await createWorkspace();
    await runImport(buildCsv('Company,Bond', 'Apex,2099-01-01'));
    expect(await listRecords()).toMatchObject([
      { state: 'approved', reviewedBy: admin.id, issuedOn: null, startsOn: today },
    ]);
  });

  it('stores the status of each new company', async () => {
    const { runImport, listCompanies } = await createWorkspace();
    await runImport(
      buildCsv(
        'Company,Bond',
        'Apex,2099-01-01',
        `Delta,${addDays(today, 5)}`,
        'Granite,2020-01-01',
        'Halden,',
      ),
    );
    const statuses = (await listCompanies()).map(({ complianceStatus }) => complianceStatus);
    expect(statuses).toEqual(['compliant', 'expiring', 'expired', 'missing']);
  });

  it('sends the other managers one summary, and no warning or invite', async () => {
    const { admin, portal, runImport } = await createWorkspace();
    const manager = await addMember(server, admin, portal, { role: 'manager' });
    await runImport(buildCsv('Company,Email,Bond', `Apex,a@apex.example,${addDays(today, 5)}`));
    await server.runPeriodicJobs();
    expect(await admin.listAll(`/portals/${portal.id}/invites`)).toEqual([]);
    expect(await manager.listAll('/notifications')).toMatchObject([
      { text: 'Safety Lead imported register.csv: 1 new subcontractor, 0 changed, 1 new record.' },
    ]);
  });

  it('requires new types on its own portal only, unless they are marked optional', async () => {
    const { admin, portal, runImport } = await createWorkspace();
    const file = buildCsv('Company,Bond,First aid', 'Apex,2099-01-01,2099-01-01');
    await runImport(file, { optionalTypeNames: ['First aid'] });
    expect(await admin.listAll('/qualification-types')).toMatchObject([
      { name: 'Bond', required: true, portalIds: [portal.id] },
      { name: 'First aid', required: false },
    ]);
  });

  it('applies the type of the only expiry column to the other record columns', async () => {
    const { admin, portal, listRecords } = await createWorkspace();
    const { id: typeId } = await createQualificationType(admin, { name: 'Demolition permit' });
    const draft = await uploadImport(admin, portal, readSample('status-column.csv'));
    const columns = draft.columns.map((column) =>
      column.field === 'expiresOn' ? { ...column, typeId } : column,
    );
    await commitImport(admin, draft, { columns });
    expect(await listRecords()).toMatchObject([
      { typeId, state: 'revoked' },
      { typeId, state: 'approved' },
    ]);
  });

  it('fills custom fields of every kind', async () => {
    const { runImport, listCompanies } = await createWorkspace({
      customFields: (['text', 'number', 'date', 'choice', 'yes-no'] as const).map((kind) => ({
        key: kind,
        label: `Site ${kind}`,
        kind,
        required: false,
        options: kind === 'choice' ? ['None', 'High'] : [],
      })),
    });
    await runImport(
      buildCsv(
        'Company,site text,site number,site date,site choice,site yes-no',
        'Apex,000418,"$1,200.50",25/11/2028,none,No',
      ),
    );
    const customValues = {
      text: '000418',
      number: 1200.5,
      date: '2028-11-25',
      choice: 'None',
      'yes-no': false,
    };
    expect(await listCompanies()).toMatchObject([{ customValues }]);
  });

  it('files certificates under the worker that a row names', async () => {
    const { runImport, listRecords } = await createWorkspace();
    const file = buildCsv(
      'Company,Worker,Certificate,Expires',
      'Apex,Lead Scaffolder,First aid,2099-01-01',
      'Apex,lead  scaffolder,Heights,2099-01-01',
      'Apex,Apprentice,First aid,2099-01-01',
    );
    expect(await runImport(file)).toMatchObject({ workersCreated: 2, recordsCreated: 3 });
    expect(await runImport(file)).toMatchObject({ unchanged: 1 });
    expect(await listRecords()).toEqual([]);
  });

  it('saves nothing if a later batch fails, and can be retried', async () => {
    const { admin, portal, listCompanies } = await createWorkspace();
    const rows = Array.from({ length: 1100 }, (_, index) => `Batch ${index},2099-01-01`);
    const draft = await uploadImport(admin, portal, buildCsv('Company,Bond', ...rows));
    await server.runQuery(
      `ALTER TABLE companies ADD CONSTRAINT fault CHECK (name <> 'Batch 1099')`,
    );
    const failure = await commitImport(admin, draft);
    await server.runQuery('ALTER TABLE companies DROP CONSTRAINT fault');

    expect(failure.state).toBe('failed');
    expect(await listCompanies()).toEqual([]);
    expect(await commitImport(admin, draft)).toMatchObject({ created: 1100, newTypes: [{}] });
  });

  it('is refused the second time', async () => {
    const { manager, portal } = project;
    const result = await importFile(manager, portal, buildCsv('Company', 'Kestrel'));
    expect((await manager.request('POST', `/imports/${result.id}/commit`, result)).status).toBe(
      409,
    );
  });
});

describe('a draft', () => {
  const { manager, member, client, portal } = project;
  const uploadRoute = `/portals/${portal.id}/imports`;
  const file = buildCsv('Company,Bond', 'Apex,2099-01-01');

  it('starts on the first sheet that lists companies, and can switch to another', async () => {
    const content = await writeXlsxFile([
      { sheet: 'Read me', data: [['Updated monthly']] },
      { sheet: 'Current', data: [['Company'], ['Apex']] },
      { sheet: 'Former', data: [['Company'], ['Delta'], ['Granite']] },
    ]).toBuffer();
    const draft = await uploadImport(manager, portal, { name: 'register.xlsx', content });
    expect(draft).toMatchObject({ sheetNames: ['Read me', 'Current', 'Former'], sheetIndex: 1 });
    const switched = await manager.patch<Import>(`/imports/${draft.id}`, { sheetIndex: 2 });
    expect(switched.rowCount).toBe(2);
  });

  it.each([
    ['member', member],
    ['client', client],
  ])('cannot be created, read or committed by a %s', async (_, user) => {
    const draft = await uploadImport(manager, portal, file);
    const responses = await Promise.all([
      user.request('POST', uploadRoute, buildUpload(file)),
      user.request('GET', `/imports/${draft.id}`),
      user.request('POST', `/imports/${draft.id}/preview`, draft),
      user.request('POST', `/imports/${draft.id}/commit`, draft),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([403, 404, 403, 403]);
  });

  it('cannot be committed with a type of another organization', async () => {
    const { id: typeId } = await createQualificationType(await createAdmin(server));
    const draft = await uploadImport(manager, portal, file);
    const columns = draft.columns.map((column) => ({ ...column, typeId }));
    const response = await manager.request('POST', `/imports/${draft.id}/commit`, { columns });
    expect(response.status).toBe(403);
  });

  it('is refused for a file of over 20 MB', async () => {
    const upload = buildUpload({ name: 'large.csv', content: 'x'.repeat(20 * 1024 * 1024 + 1) });
    const { body } = await manager.request('POST', uploadRoute, upload);
    expect(body).toMatchObject({ statusCode: 413, message: expect.stringContaining('20 MB') });
  });

  it('is not stored for a file past the row limit', async () => {
    const content = `Company\n${'Apex\n'.repeat(LIMITS.importRows + 1)}`;
    const response = await manager.request(
      'POST',
      uploadRoute,
      buildUpload({ name: 'long.csv', content }),
    );
    expect(response.body).toMatchObject({
      statusCode: 413,
      message: expect.stringContaining('50,000'),
    });
    expect(await server.runQuery(`SELECT 1 FROM imports WHERE file_name = 'long.csv'`)).toEqual([]);
  });

  it('fails, and tells its user, once its job has stopped without a result', async () => {
    const { id } = await uploadImport(manager, portal, file);
    await server.runQuery(`UPDATE imports SET state = 'running', committed_by = $2 WHERE id = $1`, [
      id,
      manager.id,
    ]);
    server.clock.advanceTime({ hours: 1 });
    await server.runPeriodicJobs();
    expect(await manager.get(`/imports/${id}`)).toMatchObject({ state: 'failed' });
    const [latest] = await manager.listAll('/notifications');
    expect(latest.text).toBe('The import of register.csv failed, and nothing was saved.');
  });

  it('is deleted after a week', async () => {
    const { id } = await uploadImport(manager, portal, file);
    server.clock.advanceTime({ days: 8 });
    await server.runPeriodicJobs();
    expect((await manager.request('GET', `/imports/${id}`)).status).toBe(404);
  });
});
