import { sql } from 'drizzle-orm';
import { existsSync } from 'node:fs';
import { symlink, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { Change } from '../src/change/change';
import { ChangeService } from '../src/change/change.service';
import { Database } from '../src/database/database';
import { renewJobLeases, unlockAbandonedJobs } from '../src/jobs/job-leases';
import { FileStore } from '../src/storage/file-store';
import { FileService } from '../src/storage/file.service';
import { TemporaryFiles } from '../src/storage/temporary-files';
import { ApiClient, buildUpload, createProject, generateEmail } from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

/** Every write to this Linux device fails with ENOSPC. */
const FULL_DEVICE = '/dev/full';

const server = await setUpServer({ FAILOVER_TIMEOUT_MS: '3600000' });
const { member, portal } = await createProject(server);
afterEach(() => void vi.restoreAllMocks());

/** Runs `work` in a change whose COMMIT fails, on a deferred constraint. */
async function runChangeWithFailedCommit(work: (change: Change) => unknown) {
  const change = server.app.get(ChangeService).runChange(async (change) => {
    await work(change);
    await change.tx.execute(sql`
      create temporary table duplicates (id int unique initially deferred);
      insert into duplicates values (1), (1)`);
  });
  await expect(change).rejects.toThrow('duplicate key');
}

describe('a full disk', () => {
  const upload = buildUpload({ name: 'log.txt', content: 'x'.repeat(2_000_000) });

  function fillDiskForNextUpload() {
    const temporaryFiles = server.app.get(TemporaryFiles);
    const usePath = temporaryFiles.usePath.bind(temporaryFiles);
    vi.spyOn(temporaryFiles, 'usePath').mockImplementationOnce((work) =>
      usePath((filePath) => symlink(FULL_DEVICE, filePath).then(() => work(filePath))),
    );
  }

  it.runIf(existsSync(FULL_DEVICE))('gives an upload a clear error', async () => {
    fillDiskForNextUpload();
    expect((await member.request('POST', '/files', upload)).body).toEqual({
      statusCode: 507,
      code: 'storage_full',
      message: 'The server has run out of storage. Nothing was saved.',
    });
  });

  it('leaves no row and no file when the store fails after its move', async () => {
    const initialRows = await server.runQuery('SELECT 1 FROM files');
    const initialPaths = await server.listFilePaths();
    const store = server.app.get(FileStore);
    const putFile = store.putFile.bind(store);
    vi.spyOn(store, 'putFile').mockImplementationOnce(async (key, sourcePath) => {
      await putFile(key, sourcePath);
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
    expect((await member.request('POST', '/files', upload)).status).toBe(507);
    expect(await server.runQuery('SELECT 1 FROM files')).toEqual(initialRows);
    expect(await server.listFilePaths()).toEqual(initialPaths);
  });
});

describe('stored content', () => {
  function storeFile(change: Change) {
    const uploader = { orgId: portal.orgId, userId: member.id };
    const content = Readable.from([Buffer.from('Keep clear')]);
    return server.app.get(FileService).storeStream(change, uploader, 'notes.txt', content);
  }

  async function countFilesAfterPurge(): Promise<number> {
    server.clock.advanceTime({ hours: 2 });
    await server.runPeriodicJobs();
    return (await server.listFilePaths()).length;
  }

  it('is deleted if its transaction never commits', async () => {
    await runChangeWithFailedCommit(storeFile);
    const fileCount = (await server.listFilePaths()).length;
    expect(await countFilesAfterPurge()).toBe(fileCount - 1);
  });

  it('is kept while its transaction is open', async () => {
    await server.app.get(ChangeService).runChange(async (change) => {
      await storeFile(change);
      const fileCount = (await server.listFilePaths()).length;
      expect(await countFilesAfterPurge()).toBe(fileCount);
    });
  });

  it('is kept once its transaction commits', async () => {
    await server.app.get(ChangeService).runChange(storeFile);
    const fileCount = (await server.listFilePaths()).length;
    expect(await countFilesAfterPurge()).toBe(fileCount);
  });
});

describe('a temporary file', () => {
  it.each([
    ['kept', 50, true],
    ['deleted', 70, false],
  ])('is %s %i minutes after its last write', async (_outcome, ageMinutes, expectedToExist) => {
    const filePath = path.join(server.environment.FILES_DIR, 'tmp', `age-${ageMinutes}`);
    const modifiedAt = new Date(Date.now() - ageMinutes * 60_000);
    await writeFile(filePath, 'partial upload');
    await utimes(filePath, modifiedAt, modifiedAt);
    await server.runPeriodicJobs();
    expect(existsSync(filePath)).toBe(expectedToExist);
  });
});

describe('a failed COMMIT', () => {
  it('closes the sockets of its recipients instead of sending its events', async () => {
    const { socket, getPayloads } = await connectSocket(member);
    const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));
    await runChangeWithFailedCommit((change) =>
      change.publishChanged({ userIds: [member.id] }, 'task'),
    );
    expect(await disconnectReason).toBe('transport close');
    expect(getPayloads('changed')).toEqual([]);
  });
});

describe('a job that was locked two minutes ago', () => {
  const { orm } = server.app.get(Database);

  async function addLockedJob(): Promise<string> {
    const [{ id }] = await server.runQuery("SELECT id FROM graphile_worker.add_job('unhandled')");
    await server.runQuery(
      `UPDATE graphile_worker._private_jobs
       SET locked_by = 'other-pool', locked_at = now() - interval '2 minutes' WHERE id = $1`,
      [id],
    );
    return id;
  }

  async function getLockOwner(id: string): Promise<string | null> {
    const [job] = await server.runQuery('SELECT * FROM graphile_worker.jobs WHERE id = $1', [id]);
    return job.locked_by;
  }

  afterEach(() => server.runQuery('DELETE FROM graphile_worker._private_jobs'));

  it('is unlocked if nobody renews its lease', async () => {
    const id = await addLockedJob();
    await unlockAbandonedJobs(orm, 60_000);
    expect(await getLockOwner(id)).toBeNull();
  });

  it('stays locked while its lease is renewed', async () => {
    const id = await addLockedJob();
    await renewJobLeases(orm, [id]);
    await unlockAbandonedJobs(orm, 60_000);
    expect(await getLockOwner(id)).toBe('other-pool');
  });
});

describe('a mail that the SMTP server rejects', () => {
  async function requestRejectedMail(responseCode: number): Promise<void> {
    const email = generateEmail();
    server.inbox.recipientHandlers.set(email, async () => {
      throw Object.assign(new Error('Mailbox unavailable'), { responseCode });
    });
    await new ApiClient(server.url).post('/auth/request', { email });
    await server.waitForJobs();
  }

  function listJobs() {
    return server.runQuery('SELECT last_error, max_attempts FROM graphile_worker.jobs');
  }

  it('is not retried after 550', async () => {
    await requestRejectedMail(550);
    expect(await listJobs()).toEqual([]);
  });

  it('stays queued after 451', async () => {
    await requestRejectedMail(451);
    expect(await listJobs()).toEqual([
      { last_error: expect.stringContaining('451'), max_attempts: 25 },
    ]);
  });
});
