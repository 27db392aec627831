import type { ActivityEntry, Portal } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import {
  addQualification,
  addSubcontractor,
  createAdmin,
  createPortal,
  createProject,
  createQualificationType,
  importFile,
  uploadDocument,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const type = await createQualificationType(admin, { name: 'Insurance' });

function formatEntry({ actorName, text, detail }: ActivityEntry): string {
  return `${actorName} ${text}${detail ? `: ${detail}` : ''}`;
}

async function listSentences({ id }: Portal, query = ''): Promise<string[]> {
  return (await admin.listAll(`/activity?portalId=${id}&${query}`)).map(formatEntry);
}

describe('the sentences of the activity log', async () => {
  const apex = await addSubcontractor(admin, portal, { companyName: 'Apex' });
  const route = `/subcontractors/${apex.id}`;
  await admin.patch(route, { trade: 'Roofing' });
  const record = await addQualification(admin, apex, type, { state: 'pending' });
  await admin.patch(`/qualifications/${record.id}`, { state: 'approved' });
  await admin.patch(`/qualifications/${record.id}`, { state: 'revoked', reason: 'Forged' });
  await admin.post(`${route}/waivers`, { typeId: type.id, until: '2099-01-01', reason: 'Posted' });
  await admin.delete(`${route}/waivers/${type.id}`);
  await admin.post(`${route}/suspension`, { reason: 'Unsafe' });
  await admin.delete(`${route}/suspension`);
  await admin.patch(`/qualification-types/${type.id}`, { warnDays: 60 });
  await admin.post('/trades', { name: 'Lifting' });
  await admin.post('/teams', { name: 'Site A', memberIds: [member.id] });
  await admin.patch(`/portals/${portal.id}`, { color: '#C39BFF' });
  await admin.post(`/portals/${portal.id}/invites`, { email: 'a@b.example', role: 'client' });
  const task = await admin.post(`/portals/${portal.id}/tasks`, {
    title: 'Fix rail',
    assigneeUserId: member.id,
  });
  await admin.patch(`/tasks/${task.id}`, { priority: 'high', dueOn: '2099-01-01' });
  await admin.patch(`/tasks/${task.id}`, { status: 'done' });
  await admin.post(`/tasks/${task.id}/comments`, { body: 'Checked' });
  const document = await uploadDocument(admin, portal, { title: 'Plan' });
  await admin.delete(`/documents/${document.id}`);
  const entries = await admin.listAll<ActivityEntry>('/activity');

  it.each([
    'created the organization Northline Builds',
    'created the portal Harbor Expansion',
    'changed the colour of the portal Harbor Expansion',
    'created the channel #general',
    'invited a@b.example as a client',
    'created the team Site A: 1 member',
    'added the trade Lifting',
    'added the required qualification Insurance',
    'changed the warning period of the qualification type Insurance: 30 → 60 days',
    'added Apex to the portal',
    'changed the trade of Apex: None → Roofing',
    'submitted Insurance for Apex: Issued 01 Jan 2020 · Expires 31 Dec 2099',
    'approved Insurance for Apex: Issued 01 Jan 2020 · Expires 31 Dec 2099',
    'revoked Insurance for Apex: Forged',
    'waived Insurance for Apex until 01 Jan 2099: Posted',
    'ended the waiver of Insurance for Apex',
    'suspended Apex: Unsafe',
    'lifted the suspension of Apex',
    'changed the due date and priority of the task “Fix rail”: Due 01 Jan 2099',
    'marked the task “Fix rail” as done',
    'commented on the task “Fix rail”',
    'uploaded version 1 of the document “Plan”',
    'deleted the document “Plan”',
  ])('include "%s"', (expected) => {
    expect(entries.map(formatEntry)).toContain(`Safety Lead ${expected}`);
  });

  it('contain no id or unformatted value', () => {
    const text = entries.map(formatEntry).join('\n');
    expect(text).not.toMatch(/undefined|null|\[object|[\da-f]{8}-[\da-f]{4}-/);
  });

  it('link an approval to its record', () => {
    expect(entries.find(({ text }) => text.startsWith('approved'))?.target).toEqual({
      type: 'subcontractor',
      id: apex.id,
      qualificationId: record.id,
    });
  });
});

describe("a portal's activity log", () => {
  it('is open to its manager', async () => {
    expect((await manager.request('GET', `/activity?portalId=${portal.id}`)).status).toBe(200);
  });

  it.each(Object.entries({ member, client }))('is refused to a %s', async (_, user) => {
    expect((await user.request('GET', `/activity?portalId=${portal.id}`)).status).toBe(403);
  });

  it('lists the same entries whatever the page size', async () => {
    expect(await listSentences(portal, 'limit=7')).toEqual(
      await listSentences(portal, 'limit=200'),
    );
  });

  it('filters by category', async () => {
    expect(await listSentences(portal, 'category=settings')).toEqual([
      'Safety Lead changed the colour of the portal Harbor Expansion',
      'Safety Lead created the portal Harbor Expansion',
    ]);
  });

  it("finds entries by the actor's name", async () => {
    const sentences = await listSentences(portal, `q=${client.displayName}`);
    expect(sentences).toEqual([`${client.displayName} joined the portal as a client`]);
  });

  it("shows a shared company's records, but not another portal's decisions", async () => {
    const depot = await createPortal(admin, { name: 'Depot' });
    const onDepot = await addSubcontractor(admin, depot, { companyName: 'Delta' });
    await addSubcontractor(admin, portal, { companyName: 'Delta', companyId: onDepot.companyId });
    await addQualification(admin, onDepot, type);
    await admin.post(`/subcontractors/${onDepot.id}/suspension`, { reason: 'Unsafe' });
    await uploadDocument(admin, depot, { title: 'Delta plan', subcontractorId: onDepot.id });
    await addSubcontractor(admin, depot, { companyName: 'Delta North' });
    expect(await listSentences(portal, 'q=delta')).toEqual([
      expect.stringContaining('added and approved Insurance for Delta'),
      'Safety Lead added Delta to the portal',
      'Safety Lead created the company Delta',
    ]);
  });

  it('hides the entries of a disabled module', async () => {
    const yard = await createPortal(admin, { name: 'Yard' });
    await uploadDocument(admin, yard);
    await admin.patch(`/portals/${yard.id}`, { modules: ['tasks'] });
    expect(await listSentences(yard, 'category=documents')).toEqual([]);
  });
});

describe('an import in the activity log', async () => {
  const quay = await createPortal(admin, { name: 'Quay' });
  const content =
    'Company,Insurance,Status\nKestrel,2099-03-31,Active\nHalden,2099-03-31,Suspended';
  await importFile(admin, quay, { name: 'list.csv', content });

  it('is one entry', async () => {
    const sentences = await listSentences(quay);
    expect(sentences.filter((sentence) => /Kestrel|list\.csv/.test(sentence))).toEqual([
      'Safety Lead imported list.csv: 2 companies added · 2 records added',
    ]);
  });

  it('has its individual changes found by a search', async () => {
    expect(await listSentences(quay, 'q=kestrel')).toContain(
      'Safety Lead added Kestrel to the portal',
    );
  });

  it('does not describe a record that arrived revoked as submitted', async () => {
    expect(await listSentences(quay, 'q=halden')).toContainEqual(
      expect.stringContaining('added and revoked Insurance for Halden'),
    );
  });
});

describe("the organization's activity log", () => {
  it('is refused to a manager', async () => {
    expect((await manager.request('GET', '/activity')).status).toBe(403);
  });

  it('has no entry of another organization', async () => {
    const outsider = await createAdmin(server);
    expect(await outsider.listAll('/activity?category=compliance')).toEqual([]);
  });
});
