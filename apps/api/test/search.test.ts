import type { Page, SearchResult } from '@toeboard/contracts';
import { describe, expect, test } from 'vitest';
import {
  addCompanyWithContact,
  addSubcontractor,
  addWorker,
  createAdmin,
  createChannel,
  createPortal,
  createProject,
  createTask,
  sendMessage,
  uploadDocument,
  type TestUser,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const { admin, portal, member, client } = await createProject(server);

/** Adds one staff-only record of each kind whose text contains `word`. */
async function addRecords(targetPortal: typeof portal, word: string) {
  const company = await addSubcontractor(admin, targetPortal, { companyName: `${word} Hire` });
  const worker = await addWorker(admin, company, { name: `${word} Operator` });
  await uploadDocument(admin, targetPortal, { title: `${word} Plan`, audience: 'internal' });
  await createTask(admin, targetPortal, { title: `Inspect ${word}` });
  const channel = await createChannel({ manager: admin, portal: targetPortal });
  await sendMessage(admin, channel, `The ${word} is here`);
  return { company, worker };
}

async function searchKinds(user: TestUser, query: string) {
  return (await user.get<Page<SearchResult>>(`/search?${query}`)).items.map(({ kind }) => kind);
}

await addRecords(portal, 'Crâne');

describe('matching', () => {
  test('finds every kind, ignoring case and accents', async () => {
    expect(await searchKinds(member, 'q=CRANE')).toEqual([
      'subcontractor',
      'worker',
      'document',
      'task',
      'message',
    ]);
  });

  test('treats a wildcard as text', async () => {
    expect(await searchKinds(member, 'q=%25')).toEqual([]);
  });

  test('omits a removed worker', async () => {
    const { company, worker } = await addRecords(portal, 'Hoist');
    await admin.delete(`/subcontractors/${company.id}/workers/${worker.id}`);
    expect(await searchKinds(member, 'q=hoist&kind=worker')).toEqual([]);
  });

  test.each(['q=', 'q=a&kind=portal', 'q=a&cursor=abc'])('rejects ?%s', async (query) => {
    expect((await member.request('GET', `/search?${query}`)).status).toBe(400);
  });
});

describe('paging', async () => {
  await addRecords(portal, 'Pump 1');
  await addRecords(portal, 'Pump 2');

  test('applies the limit to each kind', async () => {
    expect(await searchKinds(member, 'q=pump&limit=1')).toHaveLength(5);
  });

  test.each(['subcontractor', 'worker', 'document', 'task', 'message'])(
    'pages through kind=%s',
    async (kind) => {
      const results = await member.listAll<SearchResult>(`/search?q=pump&limit=1&kind=${kind}`);
      expect(results.map((result) => result.kind)).toEqual([kind, kind]);
    },
  );
});

describe('access', () => {
  test('a client finds the company, but no worker or internal record', async () => {
    expect(await searchKinds(client, 'q=crane')).toEqual(['subcontractor']);
  });

  test('a contact finds nothing of another company', async () => {
    const { contact } = await addCompanyWithContact(server, admin, portal);
    expect(await searchKinds(contact, 'q=crane')).toEqual([]);
  });

  test('an admin finds nothing of another organization', async () => {
    expect(await searchKinds(await createAdmin(server), 'q=crane')).toEqual([]);
  });

  test('omits an archived portal', async () => {
    const oldPortal = await createPortal(admin);
    await addRecords(oldPortal, 'Barge');
    await admin.patch(`/portals/${oldPortal.id}`, { archived: true });
    expect(await searchKinds(admin, 'q=barge')).toEqual([]);
  });

  test('omits disabled modules', async () => {
    const taskPortal = await createPortal(admin);
    await addRecords(taskPortal, 'Winch');
    await admin.patch(`/portals/${taskPortal.id}`, { modules: ['tasks'] });
    expect(await searchKinds(admin, 'q=winch')).toEqual(['task']);
  });
});
