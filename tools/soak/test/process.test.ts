import {
  ApiClient,
  createAdmin,
  createPortal,
  createTestEnvironment,
  generateEmail,
  requestSignIn,
  waitUntil,
} from '@toeboard/api/testing';
import { API_PREFIX } from '@toeboard/contracts';
import { EventEmitter, once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { Manager } from 'socket.io-client';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { ApiProcess } from '../src/api-process';
import { socketTransport } from '../src/app-modules';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../../../apps/api/migrations');

const { environment, inbox, runQuery, listFilePaths, destroyEnvironment } =
  await createTestEnvironment();
afterAll(destroyEnvironment);

async function startProcess(settings: Record<string, string> = {}): Promise<ApiProcess> {
  const apiProcess = new ApiProcess({ ...environment, FAILOVER_TIMEOUT_MS: '1000', ...settings });
  onTestFinished(() => apiProcess.stop('SIGKILL'));
  await apiProcess.start();
  return apiProcess;
}

/** Starts a mail job that stays blocked in its SMTP command until `unblockJob` is called. */
async function startBlockedJob({ url }: ApiProcess) {
  const email = generateEmail();
  const events = new EventEmitter();
  inbox.recipientHandlers.set(email, () => {
    inbox.recipientHandlers.delete(email);
    events.emit('blocked');
    return once(events, 'unblocked');
  });
  await Promise.all([once(events, 'blocked'), new ApiClient(url).post('/auth/request', { email })]);
  return { email, unblockJob: () => events.emit('unblocked') };
}

function waitForClosedPort({ url }: ApiProcess) {
  return waitUntil(`${url} to refuse connections`, () =>
    fetch(`${url}/health/live`).then(
      () => false,
      () => true,
    ),
  );
}

describe('simultaneous starts', () => {
  it('apply each migration once', async () => {
    const empty = await createTestEnvironment();
    onTestFinished(empty.destroyEnvironment);
    await Promise.all([startProcess(empty.environment), startProcess(empty.environment)]);
    const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql'));
    expect(await empty.runQuery('SELECT 1 FROM drizzle.__drizzle_migrations')).toHaveLength(
      fileNames.length,
    );
  });
});

describe('SIGTERM', () => {
  it('lets an upload in flight finish', async () => {
    const apiProcess = await startProcess();
    const admin = await createAdmin({ url: apiProcess.url, inbox });
    await createPortal(admin);
    const upload = request(`${apiProcess.url}${API_PREFIX}/files`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${admin.token}`,
        'content-type': 'multipart/form-data; boundary=b',
      },
    });
    upload.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="log.txt"\r\n\r\nKeep',
    );
    await waitUntil('the upload to start', async () => (await listFilePaths()).length > 0);

    const exitCode = apiProcess.stop('SIGTERM');
    await waitForClosedPort(apiProcess);
    const [response] = await once(upload.end(' clear\r\n--b--\r\n'), 'response');
    expect([response.statusCode, await exitCode]).toEqual([201, 0]);
  });

  it('closes a socket whose handshake ends after the signal', async () => {
    const apiProcess = await startProcess();
    const { token, orgId } = await createAdmin({ url: apiProcess.url, inbox });
    const options = { transports: ['websocket'], reconnection: false, autoConnect: false };
    const manager = new Manager(apiProcess.url, options);
    await new Promise((resolve) => manager.open(resolve));

    const exitCode = apiProcess.stop('SIGTERM');
    await waitForClosedPort(apiProcess);
    manager.socket('/', { auth: { token, organizationId: orgId } }).connect();
    expect(await exitCode).toBe(0);
  });

  it('lets a running job finish', async () => {
    const apiProcess = await startProcess();
    const { email, unblockJob } = await startBlockedJob(apiProcess);
    const exitCode = apiProcess.stop('SIGTERM');
    await waitForClosedPort(apiProcess);
    unblockJob();
    expect(await exitCode).toBe(0);
    expect(inbox.findMails(email)).toHaveLength(1);
    expect(await runQuery('SELECT 1 FROM graphile_worker.jobs')).toEqual([]);
  });
});

describe('jobs', () => {
  it('of a killed process are run by another', async () => {
    const killedProcess = await startProcess();
    const { email } = await startBlockedJob(killedProcess);
    await killedProcess.stop('SIGKILL');
    await startProcess();
    expect((await inbox.waitForMail(email)).subject).toContain('sign-in code');
  });

  it("continue after a connection is lost while a job's outcome is recorded", async () => {
    const apiProcess = await startProcess();
    await runQuery(`
      CREATE FUNCTION terminate_own_connection() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NULL; END';
      CREATE TRIGGER terminate_on_completion BEFORE DELETE ON graphile_worker._private_jobs
        EXECUTE FUNCTION terminate_own_connection()`);
    await requestSignIn({ url: apiProcess.url, inbox }, generateEmail());
    await waitUntil('the failure to be logged', () =>
      apiProcess.output.includes('Failed to complete'),
    );
    await runQuery('DROP FUNCTION terminate_own_connection CASCADE');

    const { code } = await requestSignIn({ url: apiProcess.url, inbox }, generateEmail());
    expect(code).toMatch(/^\d{6}$/);
  });
});

describe('the log at the default level', () => {
  it('holds no token, code, link or secret', async () => {
    const SMTP_URL = environment.SMTP_URL.replace('//', '//mailer:smtp-password@');
    const apiProcess = await startProcess({ SMTP_URL });
    const server = { url: apiProcess.url, inbox };
    const anonymous = new ApiClient(server.url);
    const email = generateEmail();

    const { code, link } = await requestSignIn(server, email);
    const { pathname, search, searchParams } = new URL(link);
    const linkToken = searchParams.get('token');
    await fetch(server.url + pathname + search);
    await anonymous.request('GET', `/unknown/${linkToken}${search}`, undefined, { referer: link });
    const { token } = await anonymous.post('/auth/verify-link', { token: linkToken });
    await anonymous.request('POST', '/auth/verify', { email, code });
    const socket = socketTransport(server.url, { token });
    await waitUntil('the socket to connect', socket.isConnected);
    socket.close();

    // Server faults log the most detail.
    await runQuery('ALTER TABLE sign_in_challenges RENAME TO renamed_challenges');
    const failure = await new ApiClient(server.url, token).request('POST', '/auth/verify', {
      email,
      code,
    });
    await runQuery('ALTER TABLE renamed_challenges RENAME TO sign_in_challenges');
    await apiProcess.stop('SIGTERM');

    expect(failure.status).toBe(500);
    expect(apiProcess.output).toContain('/auth/verify');
    expect(apiProcess.output).not.toMatch(new RegExp(`(?<![\\d.])${code}(?!\\d)`));
    const { APP_SECRET, DATABASE_URL } = environment;
    for (const secret of [token, linkToken, APP_SECRET, DATABASE_URL, 'smtp-password']) {
      expect(apiProcess.output).not.toContain(secret);
    }
  });
});
