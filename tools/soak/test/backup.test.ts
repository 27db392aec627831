import { ApiClient, createProject, uploadDocument, type TestServer } from '@toeboard/api/testing';
import { IDEMPOTENCY_HEADER } from '@toeboard/contracts';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { assertFilesIntact } from '../src/assertions';
import { createBackup } from './support/backup';
import { startBundledServer } from './support/bundled-server';

const FILE = { name: 'plan.txt', content: 'Keep clear of the load.' };
/** The server deletes rows of these tables on a timer. */
const TRANSIENT_TABLES = ['job_leases', 'socket_io_attachments'];

async function readAllRows({ runQuery }: TestServer): Promise<Record<string, unknown[]>> {
  const tables = await runQuery(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> all($1)",
    [TRANSIENT_TABLES],
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = await runQuery(
      `SELECT table_row::text FROM "${tablename}" table_row ORDER BY 1`,
    );
  }
  return rowsByTable;
}

const original = await startBundledServer();
afterAll(original.stop);
const { manager, member, portal } = await createProject(original);
const document = await uploadDocument(manager, portal, {}, FILE);

function postTask(client: ApiClient, idempotencyKey: string) {
  const task = { title: 'Check spill kits', assigneeUserId: member.id };
  const headers = { [IDEMPOTENCY_HEADER]: idempotencyKey };
  return client.request('POST', `/portals/${portal.id}/tasks`, task, headers);
}

const { body: originalTask } = await postTask(manager, 'before-backup');
await original.waitForJobs();

const backupDirectory = await mkdtemp(path.join(tmpdir(), 'toeboard-backup-'));
afterAll(() => rm(backupDirectory, { recursive: true }));
await createBackup(original.environment, backupDirectory);
const restored = await startBundledServer({ backupDirectory });
afterAll(restored.stop);
const restoredRows = await readAllRows(restored);
const restoredManager = new ApiClient(restored.url, manager.token, manager.orgId);

describe('a restored backup', () => {
  it('has every row of every table', async () => {
    expect(restoredRows).toEqual(await readAllRows(original));
  });

  it('has the content of every file', () => assertFilesIntact(restored));

  it('serves a file to a session from before the backup', async () => {
    const content = await restoredManager.get(`/files/${document.latestVersion.fileKey}`);
    expect(String(content)).toBe(FILE.content);
  });

  it('deduplicates the retry of a write from before the backup', async () => {
    expect((await postTask(restoredManager, 'before-backup')).body).toEqual(originalTask);
  });

  it('accepts a new write', async () => {
    expect((await postTask(restoredManager, 'after-restore')).status).toBe(201);
  });

  it('keeps the audit log append-only', async () => {
    await expect(restored.runQuery('DELETE FROM audit_entries')).rejects.toThrow('append-only');
  });
});
