import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createServer, parseSettings } from '@toeboard/api';
import { requestSignIn, startTestServer, type TestServer } from '@toeboard/api/testing';

interface OpenAppOptions extends BrowserContextOptions {
  /** The deep link to open. */
  path?: string;
}

interface TestFixtures {
  /**
   * Opens the app in a new browser context, signed in as `user` through the mailed link, or signed out
   * for null. Service workers are blocked unless `serviceWorkers` is `allow`.
   */
  openApp(user: { email: string } | null, options?: OpenAppOptions): Promise<Page>;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({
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

    await provide(async (user, { path, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
      const page = await context.newPage();
      if (user) await signInWithLink(page, server, user.email);
      if (path || !user) await page.goto(path ?? '/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await server.waitForJobs();
    server.clock.resetTime();
    expect(uncaughtErrors).toEqual([]);
  },
});

async function signInWithLink(page: Page, server: TestServer, email: string): Promise<void> {
  const { link } = await requestSignIn(server, email);
  await page.goto(link);
  await page.getByRole('button', { name: /Continue in (this|the) browser/ }).click();
  await page.waitForURL((url) => !url.pathname.startsWith('/sign-in'));
}
