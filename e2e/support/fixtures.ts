import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  type Route,
} from '@playwright/test';
import { createServer, parseSettings } from '@toeboard/api';
import { START_TIME, startTestServer, type TestServer } from '@toeboard/api/testing';
import { API_PREFIX } from '@toeboard/contracts';
import { shiftBrowserDate } from './browser-date';
import { createBrowserSession, waitForSocketConnection } from './session';

interface OpenAppOptions extends BrowserContextOptions {
  /** The deep link to open. */
  path?: string;
  /** Starts `page.clock` at this time, for a test that moves it. Otherwise the page has the server's time. */
  startTime?: Date | string;
  /** Intercepts every API request, from the first page load on. */
  handleApiRequest?(route: Route): unknown;
}

interface TestFixtures {
  /**
   * Opens the app in a new browser context, in a new session of `user` with its socket connected,
   * or signed out for null. Service workers are blocked unless `serviceWorkers` is `allow`.
   */
  openApp(user: { email: string } | null, options?: OpenAppOptions): Promise<Page>;
}

export interface WorkerOptions {
  /** The time that the server's clock starts from. */
  serverStartTime: string;
}

export const test = base.extend<TestFixtures, WorkerOptions & { server: TestServer }>({
  serverStartTime: [START_TIME, { scope: 'worker', option: true }],

  server: [
    async ({ serverStartTime }, provide) => {
      const server = await startTestServer({
        startTime: serverStartTime,
        createApp: (environment, clock) => createServer(parseSettings(environment), clock),
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async (user, { path = '/', startTime, handleApiRequest, ...options } = {}) => {
      const session = user && (await createBrowserSession(server, user.email));
      const context = await browser.newContext({
        baseURL: server.url,
        serviceWorkers: 'block',
        storageState: session?.storageState,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
      if (startTime) await context.clock.setSystemTime(startTime);
      else await shiftBrowserDate(context, server.clock.now());
      if (handleApiRequest) await context.route(`**${API_PREFIX}/**`, handleApiRequest);
      const page = await context.newPage();
      // The app opens no socket without an organization.
      await Promise.all([session?.me.orgId && waitForSocketConnection(page), page.goto(path)]);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await server.waitForJobs();
    server.clock.resetTime();
    expect(uncaughtErrors).toEqual([]);
  },
});
