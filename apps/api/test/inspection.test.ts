import type { InspectionTrends, Notification, Template } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  buildInspectionBody,
  createAdmin,
  createInspection,
  createPortal,
  createProject,
  createTemplate,
  uploadPhoto,
  type TestUser,
} from './support';
import { extractPdfText } from './support/output-parsers';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const apex = await addCompanyWithContact(server, manager, portal);
const delta = await addCompanyWithContact(server, manager, portal, 'Delta Cranes');
const template = await createTemplate(admin, 3, 'Quay walk');
const route = `/portals/${portal.id}/inspections`;
const ALL_PASS = ['pass', 'pass', 'pass'];

async function listTemplateNames(user: TestUser): Promise<string[]> {
  return (await user.listAll<Template>('/inspection-templates?limit=2')).map(({ name }) => name);
}

function replaceItems({ id, name, version }: Template, items: object[]) {
  const sections = [{ title: 'Revised', items }];
  return admin.request<Template>('PUT', `/inspection-templates/${id}`, { name, version, sections });
}

describe('templates', () => {
  it('adds the starters once, with the first portal that has Inspections', async () => {
    const owner = await createAdmin(server);
    await createPortal(owner, { modules: ['tasks'] });
    expect(await listTemplateNames(owner)).toEqual([]);
    await Promise.all([createPortal(owner), createPortal(owner)]);
    const expectedNames = ['Environmental check', 'Scaffold inspection', 'Site safety walk'];
    expect(await listTemplateNames(owner)).toEqual(expectedNames);
  });

  it('are listed for staff and hidden from guests', async () => {
    expect(await listTemplateNames(member)).toContain('Quay walk');
    expect(await listTemplateNames(client)).toEqual([]);
    expect(await listTemplateNames(apex.contact)).toEqual([]);
  });

  it("are changed only by the organization's own admins", async () => {
    for (const user of [manager, await createAdmin(server)]) {
      const templateRoute = `/inspection-templates/${template.id}`;
      expect((await user.request('PUT', templateRoute, template)).status).toBe(403);
      expect((await user.request('DELETE', templateRoute)).status).toBe(403);
    }
  });

  it('rejects a name that is in use', async () => {
    const body = { name: ' quay WALK', sections: template.sections };
    const response = await admin.request('POST', '/inspection-templates', body);
    expect(response.body).toMatchObject({ statusCode: 409, details: [{ path: 'name' }] });
  });

  it('rejects an edit of a superseded version', async () => {
    const original = await createTemplate(admin);
    await replaceItems(original, [{ label: 'First edit' }]);
    expect((await replaceItems(original, [{ label: 'Second edit' }])).status).toBe(409);
  });

  it('leaves past inspections unchanged when edited', async () => {
    const original = await createTemplate(admin);
    const inspection = await createInspection(member, portal, original, ALL_PASS);
    await replaceItems(original, [{ key: 'item-1', label: 'Reworded' }]);
    expect(await member.get(`/inspections/${inspection.id}`)).toEqual(inspection);
  });

  it('loses no answer of a device that was offline during an edit and a deletion', async () => {
    const cached = await createTemplate(admin);
    await replaceItems(cached, [
      { key: 'item-1', label: 'Count', kind: 'number' },
      { label: 'New' },
    ]);
    await admin.delete(`/inspection-templates/${cached.id}`);
    const answers = ['pass', { value: 'fail', note: 'Loose' }, 'not_applicable'];
    expect(await createInspection(member, portal, cached, answers)).toMatchObject({
      sections: cached.sections,
      answers: {
        'item-1': { value: 'pass' },
        'item-2': { value: 'fail', note: 'Loose' },
        'item-3': { value: 'not_applicable' },
      },
    });
  });
});

describe('finishing an inspection', () => {
  it('records who finished it, and scores passed out of applicable', async () => {
    const answers = ['pass', 'fail', 'not_applicable'];
    expect(await createInspection(member, portal, template, answers)).toMatchObject({
      inspectorName: member.displayName,
      passedCount: 1,
      failedCount: 1,
      score: 50,
    });
  });

  it('gives no score, rather than 0, when nothing is applicable', async () => {
    const answers = Array(3).fill('not_applicable');
    expect((await createInspection(member, portal, template, answers)).score).toBeNull();
  });

  it('never rounds a failure up to 100', async () => {
    const long = await createTemplate(admin, 300);
    const answers = ['fail', ...Array(299).fill('pass')];
    expect((await createInspection(member, portal, long, answers)).score).toBe(99);
  });

  it('stores the five field kinds without scoring them', async () => {
    const kinds = ['text', 'number', 'date', 'choice', 'yes-no'];
    const items = kinds.map((kind) => ({ key: kind, label: kind, kind, options: ['pass'] }));
    const { body: fields } = await replaceItems(await createTemplate(admin), items);
    const values = ['fail', 0, '2027-02-01', 'pass', false];
    const { answers, score } = await createInspection(member, portal, fields, values);
    expect(kinds.map((kind) => answers[kind]?.value)).toEqual(values);
    expect(score).toBeNull();
  });

  it("keeps the device's time, unless it is in the future", async () => {
    const finishedAt = server.clock.now().toISOString();
    server.clock.advanceTime({ days: 2 });
    const finishInspection = (fields: object) =>
      createInspection(member, portal, template, ALL_PASS, fields);
    expect(await finishInspection({ finishedAt })).toMatchObject({ finishedAt });
    const future = await finishInspection({ finishedAt: '2199-01-01T00:00:00Z' });
    expect(future.finishedAt).toBe(future.receivedAt);
  });

  it.each([
    ['an unanswered required item', { 'item-2': {} }, 'answers.item-2.value'],
    ['a value of the wrong kind', { 'item-3': { value: true } }, 'answers.item-3.value'],
    ['an unknown item', { other: { value: 'pass' } }, 'answers.other'],
  ])('rejects %s', async (_, overrides, expectedPath) => {
    const body = buildInspectionBody(template, ALL_PASS);
    const answers = { ...body.answers, ...overrides };
    const response = await member.request('POST', route, { ...body, answers });
    expect(response.body).toMatchObject({ statusCode: 400, details: [{ path: expectedPath }] });
  });

  it('is refused for guests', async () => {
    const body = buildInspectionBody(template, ALL_PASS);
    expect((await client.request('POST', route, body)).status).toBe(403);
    expect((await apex.contact.request('POST', route, body)).status).toBe(403);
  });

  it("rejects another organization's template", async () => {
    const body = buildInspectionBody(await createTemplate(await createAdmin(server)), ALL_PASS);
    expect((await member.request('POST', route, body)).status).toBe(403);
  });
});

describe('a finished inspection', async () => {
  const photoKey = await uploadPhoto(member);
  const answers = ['pass', { value: 'fail', note: 'Board missing', photoKeys: [photoKey] }, 'fail'];
  const inspection = await createInspection(member, portal, template, answers, {
    subcontractorId: apex.subcontractor.id,
  });
  const inspectionRoute = `/inspections/${inspection.id}`;
  const reportRoute = `${inspectionRoute}/report`;
  await member.post(`${inspectionRoute}/actions`, {
    itemKey: 'item-3',
    title: 'Move the crane mats',
    dueOn: '2027-02-01',
    assigneeUserId: delta.contact.id,
    subcontractorId: delta.subcontractor.id,
  });

  it('cannot be replaced by sending its id again', async () => {
    const body = buildInspectionBody(template, ALL_PASS, { id: inspection.id });
    expect((await member.request('POST', route, body)).status).toBe(409);
    expect(await member.get(inspectionRoute)).toEqual(inspection);
  });

  it.each([
    'update inspections set failed_count = 0',
    'delete from inspection_photos',
    "update template_versions set sections = '[]'",
  ])('cannot change in the database: %s', async (statement) => {
    await expect(server.runQuery(statement)).rejects.toThrow(/append-only/);
  });

  it.each([
    ['its own contact', apex.contact, 200],
    ["another company's contact", delta.contact, 404],
    ['a client', client, 404],
  ])('answers %s the same for its detail, photo and report', async (_, user, expectedStatus) => {
    for (const path of [inspectionRoute, `/files/${photoKey}`, reportRoute]) {
      expect((await user.request('GET', path)).status).toBe(expectedStatus);
    }
  });

  it('is listed only for the contact of its company', async () => {
    expect(await apex.contact.listAll(route)).toMatchObject([{ id: inspection.id }]);
    expect(await delta.contact.listAll(route)).toEqual([]);
    expect(await client.listAll(route)).toEqual([]);
  });

  it("is left out of other guests' trends", async () => {
    for (const user of [delta.contact, client]) {
      const trends = await user.get<InspectionTrends>(`/portals/${portal.id}/inspection-trends`);
      expect(trends.frequentFailures).toEqual([]);
      expect(trends.weeks.at(-1)?.score).toBeNull();
    }
  });

  it("notifies the managers and the company's contacts", async () => {
    const isNotified = async (user: TestUser) =>
      (await user.listAll<Notification>('/notifications')).some(
        ({ targetId }) => targetId === inspection.id,
      );
    const users = [manager, apex.contact, delta.contact, client];
    expect(await Promise.all(users.map(isNotified))).toEqual([true, true, false, false]);
  });

  it('has a report with its answers, photos and actions', async () => {
    const pdf = await manager.get<Buffer>(reportRoute);
    const text = await extractPdfText(pdf);
    for (const expected of ['33%', 'Board missing', 'Move the crane mats', 'Delta Cranes']) {
      expect(text).toContain(expected);
    }
    expect(pdf.includes('/DCTDecode')).toBe(true);
  });

  it('names no guest in its report, which a client may read', async () => {
    expect(await extractPdfText(await manager.get(reportRoute))).not.toContain('Office');
  });

  it("leaves another company's actions out of a contact's report", async () => {
    expect(await extractPdfText(await apex.contact.get(reportRoute))).not.toMatch(/mats|Delta/);
  });
});

it('reports the whole of a note that has more lines than a page', async () => {
  const answers = [{ value: 'fail', note: `${'-\n'.repeat(200)}Last line` }, 'pass', 'pass'];
  const { id } = await createInspection(member, portal, template, answers);
  expect(await extractPdfText(await member.get(`/inspections/${id}/report`))).toContain(
    'Last line',
  );
});

describe('filing a report', () => {
  const createReportRoute = async (fields = {}) =>
    `/inspections/${(await createInspection(member, portal, template, ALL_PASS, fields)).id}/report`;

  it.each([
    [{}, 404],
    [{ audience: 'portal' }, 200],
  ])('with %o answers a client %i', async (body, expectedStatus) => {
    const { documentId } = await member.post(await createReportRoute(), body);
    expect((await client.request('GET', `/documents/${documentId}`)).status).toBe(expectedStatus);
  });

  it('adds a version when it is filed again', async () => {
    const reportRoute = await createReportRoute();
    const [filed] = await Promise.all([
      member.post(reportRoute, {}),
      manager.post(reportRoute, {}),
    ]);
    const document = await member.get(`/documents/${filed.documentId}`);
    expect(document).toMatchObject({ folder: 'Inspections', currentVersion: 2 });
  });

  it('is refused for a contact', async () => {
    const { subcontractor, contact } = await addCompanyWithContact(server, manager, portal, 'Tern');
    const reportRoute = await createReportRoute({ subcontractorId: subcontractor.id });
    expect((await contact.request('POST', reportRoute, {})).status).toBe(403);
  });
});

describe('trends', () => {
  async function createSite() {
    const site = await createPortal(admin);
    const getTrends = () => admin.get<InspectionTrends>(`/portals/${site.id}/inspection-trends`);
    return { site, getTrends };
  }

  it('pools the checks of each week', async () => {
    const { site, getTrends } = await createSite();
    await createInspection(admin, site, template, ['fail', 'not_applicable', 'not_applicable']);
    await createInspection(admin, site, template, ALL_PASS);
    server.clock.advanceTime({ days: 14 });
    await createInspection(admin, site, template, ALL_PASS);
    expect((await getTrends()).weeks.slice(-3).map(({ score }) => score)).toEqual([75, null, 100]);
  });

  it('counts the failures of a reworded item together', async () => {
    const { site, getTrends } = await createSite();
    const original = await createTemplate(admin, 2);
    await createInspection(admin, site, original, ['fail', 'fail']);
    const revised = await replaceItems(original, [{ key: 'item-2', label: 'Reworded' }]);
    await createInspection(admin, site, revised.body, ['fail']);
    expect((await getTrends()).frequentFailures).toMatchObject([
      { label: 'Reworded', failureCount: 2 },
      { label: 'Check 1', failureCount: 1 },
    ]);
  });

  it('groups open actions by age', async () => {
    const { site, getTrends } = await createSite();
    const { id } = await createInspection(admin, site, template, ['fail', 'pass', 'pass']);
    const action = {
      itemKey: 'item-1',
      title: 'Fix',
      dueOn: '2027-02-01',
      assigneeUserId: admin.id,
    };
    for (const days of [1, 7]) {
      await admin.post(`/inspections/${id}/actions`, action);
      server.clock.advanceTime({ days });
    }
    expect((await getTrends()).openActionsByAge.map(({ count }) => count)).toEqual([1, 1, 0, 0]);
  });
});
