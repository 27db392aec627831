import { TestClock } from './test-clock';
import { createTestEnvironment } from './test-environment';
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
  /** The time that the clock starts from. Defaults to the real time. */
  startTime?: string;
  /** Overrides settings. */
  environment?: Environment;
}

/** Starts the server in this process, on its own database, files directory, inbox and clock. */
export async function startTestServer<App extends Application>(options: TestServerOptions<App>) {
  const { destroyEnvironment, ...resources } = await createTestEnvironment(
    options.templateDatabase,
  );
  const environment = { ...resources.environment, LOG_LEVEL: 'error', ...options.environment };
  const clock = new TestClock(options.startTime);
  const app = await options.createApp(environment, clock);
  await app.listen(Number(environment.PORT), environment.HOST);

  /** Resolves once no job is running or due. Jobs that wait for a retry do not count. */
  async function waitForJobs(): Promise<void> {
    await waitUntil('the job queue to empty', async () => {
      const activeJobs = await resources.runQuery(`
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
    await destroyEnvironment();
  }

  return { ...resources, app, environment, clock, waitForJobs, runPeriodicJobs, stop };
}
export type TestServer<App extends Application = Application> = Awaited<
  ReturnType<typeof startTestServer<App>>
>;
