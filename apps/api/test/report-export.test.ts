import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addQualification,
  addSubcontractor,
  createAdmin,
  createProject,
  createQualificationType,
  importFile,
  uploadDocument,
  uploadVersion,
  type ApiClient,
} from './support';
import { extractPdfText, extractZip, parseCsv, parseXlsx } from './support/output-parsers';
import { setUpServer } from './support/source-server';

const FORMULA_NAME = '=SUM(1,2) "Müller" & 上海';
const APEX_EVIDENCE_PATH = 'Evidence/Apex Scaffold/Insurance to 2099-12-31.txt';

const server = await setUpServer();
const { admin, portal, manager, client } = await createProject(server, {
  customFields: [
    { key: 'note', label: 'Note', kind: 'text', required: false, options: [] },
    { key: 'rate', label: 'Rate', kind: 'number', required: false, options: [] },
    { key: 'start', label: 'Start on site', kind: 'date', required: false, options: [] },
    { key: 'union', label: 'Union', kind: 'yes-no', required: false, options: [] },
  ],
});
const { subcontractor: apex, contact } = await addCompanyWithContact(server, manager, portal);
const other = await addSubcontractor(manager, portal, {
  companyName: FORMULA_NAME,
  trade: 'Lifting',
  contactEmail: 'office@cranes.example',
  phone: '+44 20 7946 0958',
  customValues: { note: '-first\nsecond', rate: -1.125, start: '2027-03-04', union: false },
});
const insurance = await createQualificationType(admin, { name: 'Insurance' });
const policy = await createQualificationType(admin, { name: 'Safety policy', expires: false });
await createQualificationType(admin, { name: 'First aid', heldBy: 'worker' });

for (const company of [apex, other]) {
  const file = { name: 'scan.txt', content: `Certificate of ${company.companyName}` };
  const document = await uploadDocument(manager, portal, { subcontractorId: company.id }, file);
  await addQualification(manager, company, insurance, {
    number: '007',
    evidenceDocId: document.id,
  });
  await uploadVersion(manager, document, { name: 'scan.txt', content: 'Not reviewed' });
}
await addQualification(manager, apex, insurance, {
  issuedOn: '2019-01-02',
  expiresOn: '2020-01-01',
});
await addQualification(manager, apex, insurance, { expiresOn: '2100-02-03', state: 'pending' });
await addQualification(manager, apex, policy, { expiresOn: null });
const revoked = await addQualification(manager, other, policy, { expiresOn: null });
await manager.patch(`/qualifications/${revoked.id}`, { state: 'revoked', reason: 'Forged' });
await manager.post(`/subcontractors/${other.id}/waivers`, {
  typeId: policy.id,
  until: '2099-01-01',
  reason: 'Commercial dispute',
});
await importFile(manager, portal, {
  name: 'workers.csv',
  content: 'Company,Worker,First aid\nApex Scaffold,Lead Scaffolder,2099-03-31',
});
await manager.post(`/portals/${portal.id}/tasks`, {
  title: 'Internal',
  assigneeUserId: manager.id,
});
await manager.post(`/portals/${portal.id}/tasks`, {
  title: 'Sign off',
  assigneeUserId: client.id,
  dueOn: '2027-03-04',
});

async function exportCsv(user: ApiClient, kind: string, portalId = portal.id) {
  return parseCsv(await user.get(`/exports/${kind}?portalId=${portalId}&format=csv`));
}

async function downloadPack(user: ApiClient, route = `/portals/${portal.id}`) {
  const files = await extractZip(await user.get(`${route}/audit-pack`));
  return {
    files,
    evidencePaths: Object.keys(files).filter((path) => path.startsWith('Evidence/')),
    reportText: await extractPdfText(files['Report.pdf']!),
    register: await parseXlsx(files['Register.xlsx']!),
  };
}

describe('an export', () => {
  describe.each(['csv', 'xlsx'])('as %s', (format) => {
    it.each(['matrix?', 'matrix?holder=worker', 'subcontractors?', 'qualifications?'])(
      'of %s imports back unchanged',
      async (route) => {
        const content = await manager.get(
          `/exports/${route}&portalId=${portal.id}&format=${format}`,
        );
        expect(await importFile(manager, portal, { name: `a.${format}`, content })).toMatchObject({
          state: 'done',
          created: 0,
          updated: 0,
          workersCreated: 0,
          recordsCreated: 0,
          newTypes: [],
          problems: [],
        });
      },
    );
  });

  it('of qualifications rebuilds the same matrix in another organization', async () => {
    const target = await createProject(server);
    for (const { name, expires, heldBy } of await admin.listAll('/qualification-types')) {
      await createQualificationType(target.admin, { name, expires, heldBy });
    }
    const content = await contact.get(`/exports/qualifications?portalId=${portal.id}`);
    await importFile(target.admin, target.portal, { name: 'register.xlsx', content });
    const rebuilt = await exportCsv(target.admin, 'matrix', target.portal.id);
    expect(rebuilt).toEqual(await exportCsv(contact, 'matrix'));
  });

  it('of the matrix has a date or a word in each cell', async () => {
    expect(await exportCsv(manager, 'matrix')).toMatchObject([
      { 'Cleared to work': 'Yes (waived)', Insurance: '2099-12-31', 'Safety policy': 'Waived' },
      { 'Cleared to work': 'Yes', Insurance: '2099-12-31', 'Safety policy': 'No expiry' },
    ]);
  });

  it("of tasks keeps a due date's calendar day in both formats", async () => {
    const workbook = await client.get(`/exports/tasks?portalId=${portal.id}&format=xlsx`);
    expect(await parseXlsx(workbook)).toMatchObject([{ 'Due on': new Date('2027-03-04') }]);
    expect(await exportCsv(client, 'tasks')).toMatchObject([{ 'Due on': '2027-03-04' }]);
  });

  it('gives a client no contact details or custom values', async () => {
    const [row = {}] = await exportCsv(client, 'subcontractors');
    expect(Object.keys(row)).toEqual(['Company', 'Trade', 'Compliance status', 'Cleared to work']);
  });

  it('gives a client only their own tasks', async () => {
    expect(await exportCsv(client, 'tasks')).toMatchObject([{ Task: 'Sign off', Status: 'Open' }]);
  });

  it.each(['matrix', 'subcontractors', 'qualifications'])(
    'of %s gives a contact only their own company',
    async (kind) => {
      const names = (await exportCsv(contact, kind)).map((row) => row.Company);
      expect(new Set(names)).toEqual(new Set(['Apex Scaffold']));
    },
  );
});

describe('access to reports', async () => {
  const outsider = await createAdmin(server);
  const kinds = ['matrix', 'subcontractors', 'qualifications', 'tasks'];
  const routes = ['/matrix', ...kinds.map((kind) => `/exports/${kind}`)];

  it.each(routes)('refuses %s across portals to a manager', async (route) => {
    expect((await manager.request('GET', route)).status).toBe(403);
  });

  it.each(routes)('hides %s from another organization', async (route) => {
    expect((await outsider.request('GET', `${route}?portalId=${portal.id}`)).status).toBe(404);
  });

  it("hides another company's audit pack from a contact", async () => {
    const { status } = await contact.request('GET', `/subcontractors/${other.id}/audit-pack`);
    expect(status).toBe(404);
  });
});

describe("a manager's audit pack", async () => {
  const { files, evidencePaths, reportText, register } = await downloadPack(manager);

  it('holds the report, its appendix, both matrices and the register', () => {
    expect(Object.keys(files).filter((path) => !evidencePaths.includes(path))).toEqual([
      'Compliance matrix.xlsx',
      'Training matrix.xlsx',
      'Register.xlsx',
      'Report.pdf',
      'Confidential appendix.pdf',
    ]);
  });

  it('holds the version of the evidence that was reviewed', () => {
    expect(files[APEX_EVIDENCE_PATH]?.toString()).toBe('Certificate of Apex Scaffold');
  });

  it('names each evidence file in the register', () => {
    const namedPaths = register.map((row) => row['Evidence file']).filter(Boolean);
    expect(namedPaths.sort()).toEqual(evidencePaths.toSorted());
  });

  it('reports how many companies are cleared', () => {
    expect(reportText).toContain('2 of 2 companies cleared to work');
  });

  it('reports a waiver', () => {
    expect(reportText).toContain('Safety policy waived until 01 Jan 2099');
  });

  it.each(['Commercial dispute', 'Lead Scaffolder'])(
    'has %s, which clients may not see, only in the appendix',
    async (text) => {
      expect(reportText).not.toContain(text);
      expect(await extractPdfText(files['Confidential appendix.pdf']!)).toContain(text);
    },
  );
});

describe("a client's audit pack", async () => {
  const { files, reportText, register } = await downloadPack(client);

  it('holds no evidence and no training matrix', () => {
    expect(Object.keys(files)).toEqual(['Compliance matrix.xlsx', 'Register.xlsx', 'Report.pdf']);
  });

  it.each([/worker/i, /Lead Scaffolder/, /Commercial dispute/, /Forged/])('omits %s', (pattern) => {
    expect(reportText + JSON.stringify(register)).not.toMatch(pattern);
  });
});

describe("a company's audit pack", () => {
  it("holds only that company's evidence", async () => {
    const { evidencePaths } = await downloadPack(manager, `/subcontractors/${apex.id}`);
    expect(evidencePaths).toEqual([APEX_EVIDENCE_PATH]);
  });

  it('is what a contact gets for the portal', async () => {
    expect((await downloadPack(contact)).evidencePaths).toEqual([APEX_EVIDENCE_PATH]);
  });

  it('is refused for a date before the company joined the portal', async () => {
    const route = `/subcontractors/${apex.id}/audit-pack?asOf=2020-01-01`;
    expect((await manager.request('GET', route)).body).toMatchObject({
      statusCode: 400,
      message: 'This company was not on Harbor Expansion on 01 Jan 2020.',
    });
  });
});
