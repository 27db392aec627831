import { expect, test } from 'vitest';
import {
  addMember,
  addQualification,
  addSubcontractor,
  addWorker,
  createAdmin,
  createChannel,
  createPortal,
  createQualificationType,
  createTask,
  sendMessage,
  uploadDocument,
  uploadPhoto,
  uploadVersion,
  type TestUser,
} from './support';
import { extractZip, parseCsv, parseXlsx } from './support/output-parsers';
import { setUpServer } from './support/source-server';
import { listTableNames } from './support/table-names';

/** A new table goes here with its reason, or else in src/account/export/exported-tables.ts. */
const EXCLUDED_TABLES = {
  identities: 'belongs to a person, not to an organization',
  notification_opt_outs: 'belongs to a person, not to an organization',
  notifications: "one person's feed of events that are exported",
  read_markers: "one person's position in a channel",
  sessions: 'secret',
  sign_in_challenges: 'secret',
  document_pages: 'derived from files',
  subcontractor_tallies: 'derived from subcontractors',
  task_scopes: 'derived from tasks',
  daily_runs: 'server state',
  idempotency_receipts: 'server state',
  imports: 'server state',
  job_leases: 'server state',
  pending_contents: 'server state',
  rate_limit_counters: 'server state',
  socket_io_attachments: 'server state',
};

const server = await setUpServer();

async function exportOrganization(admin: TestUser) {
  const entries = await extractZip(await admin.get('/exports/organization'));
  const tableNames = Object.keys(entries).flatMap(
    (path) => /^data\/(\w+)\.csv$/.exec(path)?.[1] ?? [],
  );
  const readTable = (name: string) => parseCsv(entries[`data/${name}.csv`]);
  return { entries, tableNames, readTable };
}

const admin = await createAdmin(server);
const portal = await createPortal(admin);
const manager = await addMember(server, admin, portal, { role: 'manager' });
const company = await addSubcontractor(admin, portal);
const worker = await addWorker(admin, company);
await addQualification(admin, company, await createQualificationType(admin));
await createTask(admin, portal, { title: '=1+1', photoKeys: [await uploadPhoto(admin)] });
const channel = await createChannel({ manager, portal });
await sendMessage(manager, channel, 'Line one, "quoted"\nLine two');
const unattachedKey = await uploadPhoto(manager);

const archivedPortal = await createPortal(admin, { name: 'Old Depot' });
const document = await uploadDocument(admin, archivedPortal, { tags: ['lift', 'crane'] });
const secondVersion = await uploadVersion(admin, document, {
  name: 'notes.txt',
  content: 'Revised',
});
await admin.patch(`/portals/${archivedPortal.id}`, { archived: true });

const { entries, tableNames, readTable } = await exportOrganization(admin);

test('every table is either exported or listed as excluded', async () => {
  expect([...tableNames, ...Object.keys(EXCLUDED_TABLES)].sort()).toEqual(
    await listTableNames(server),
  );
});

test("another organization's export has none of these rows or files", async () => {
  const other = await exportOrganization(await createAdmin(server));
  const rowCounts = other.tableNames
    .map((name) => [name, other.readTable(name).length])
    .filter(([, rowCount]) => rowCount);
  expect(Object.fromEntries(rowCounts)).toEqual({ organizations: 1, users: 1, audit_entries: 2 });
  expect(Object.keys(other.entries).filter((path) => path.startsWith('files/'))).toEqual([]);
});

test('it holds no token, identity, card id or storage key', async () => {
  const storedSecrets = await server.runQuery(`
    select token_hash as secret from sessions
    union all select id::text from identities
    union all select storage_key::text from files`);
  const secrets = [admin.token, worker.cardId, ...storedSecrets.map(({ secret }) => secret)];
  const text = Object.entries(entries).join();
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test('it holds every version of a document in an archived portal', () => {
  const contents = [document.latestVersion, secondVersion].map(({ fileKey }) =>
    String(entries[`files/${fileKey}/notes.txt`]),
  );
  expect(contents).toEqual(['Keep clear of the load.', 'Revised']);
});

test('it omits an upload that no record uses', () => {
  expect(Object.keys(entries).join()).not.toContain(unattachedKey);
});

test('text keeps its commas, quotes and line breaks', () => {
  expect(readTable('messages')).toMatchObject([{ body: 'Line one, "quoted"\nLine two' }]);
});

test('a list is written as JSON', () => {
  expect(JSON.parse(readTable('documents')[0].tags)).toEqual(document.tags);
});

test('a formula is written as text', () => {
  expect(readTable('tasks')).toMatchObject([{ title: "'=1+1" }]);
});

test('it holds readable spreadsheets', async () => {
  const [row] = await parseXlsx(entries['spreadsheets/Subcontractors.xlsx']);
  expect(Object.values(row)).toContain('Apex Scaffold');
});

test('a table that spans several batches is complete and ordered', async () => {
  await server.runQuery(
    `insert into messages (channel_id, position, revision, author_id, body, search_text, created_at)
     select $1, n, n, $2, 'Message', 'message', now() from generate_series(2, 2500) as n`,
    [channel.id, admin.id],
  );
  const rows = (await exportOrganization(admin)).readTable('messages');
  expect(rows.map(({ position }) => Number(position))).toEqual(
    Array.from({ length: 2500 }, (_, index) => index + 1),
  );
});

test('a manager cannot export the organization', async () => {
  expect((await manager.request('GET', '/exports/organization')).status).toBe(403);
});
