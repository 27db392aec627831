import getPort from 'get-port';
import { randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { createScratchDatabase } from './databases';
import { MailInbox } from './mail-inbox';
import { TestClock } from './test-clock';
import { waitUntil } from './wait-until';

type Environment = Record<string, string>;

interface Application {
  listen(port: number, host: string): Promise<unknown>;
  close(): Promise<void>;
}

interface TestServerOptions<App> {
  /** Builds the application, from source or from the bundle. */
  createApp(environment: Environment, clock: TestClock): Promise<App>;
  templateDatabase?: string;
  /** Overrides settings. */
  environment?: Environment;
}

/** Starts the server in this process, on its own database, files directory, inbox and clock. */
export async function startTestServer<App extends Application>(options: TestServerOptions<App>) {
  const database = await createScratchDatabase(options.templateDatabase);
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'toeboard-files-'));
  const inbox = new MailInbox();
  const clock = new TestClock();
  const port = await getPort({ port: generatePorts() });
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    APP_SECRET: 'test-secret-of-at-least-32-characters',
    SMTP_URL: await inbox.start(),
    MAIL_FROM: 'Toeboard <no-reply@toeboard.example>',
    FILES_DIR: filesDirectory,
    PORT: String(port),
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    DATABASE_POOL_SIZE: '4',
    ...options.environment,
  };
  const app = await options.createApp(environment, clock);
  await app.listen(port, environment.HOST);
  const pool = new pg.Pool({ connectionString: database.url, max: 1 });
  // Dropping the database terminates a connection that is still closing.
  pool.on('error', () => undefined);

  async function runQuery(text: string, values?: unknown[]) {
    return (await pool.query(text, values)).rows;
  }

  /** Resolves once no job is running or due. Jobs that wait for a retry do not count. */
  async function waitForJobs(): Promise<void> {
    await waitUntil('the job queue to empty', async () => {
      const activeJobs = await runQuery(`
        SELECT 1 FROM graphile_worker.jobs
        WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`);
      return activeJobs.length === 0;
    });
  }

  async function runPeriodicJobs(): Promise<void> {
    await clock.emitMinute();
    await waitForJobs();
  }

  async function stop(): Promise<void> {
    await app.close();
    await Promise.all([pool.end(), inbox.stop()]);
    await Promise.all([database.drop(), rm(filesDirectory, { recursive: true, force: true })]);
  }

  return { url, app, environment, inbox, clock, runQuery, waitForJobs, runPeriodicJobs, stop };
}
export type TestServer<App extends Application = Application> = Awaited<
  ReturnType<typeof startTestServer<App>>
>;

/** Yields random ports below the ephemeral range, where outgoing connections cannot take them first. */
function* generatePorts(): Generator<number> {
  while (true) yield randomInt(10_000, 32_000);
}
