import type { Page, Request } from '@playwright/test';
import { createAdmin, generateEmail, waitUntil } from '@toeboard/api/testing';
import { API_PREFIX } from '@toeboard/contracts';
import { seedDemo, type Demo } from '@toeboard/dev';
import { test as base, expect, goOfflineWhenCached } from '../support';
import { openPath, waitForContent } from '../support/navigation';
import { createScreenRecords } from '../support/screen-records';
import { buildScreenPath, SCREEN_NAMES, type PathParams } from '../support/screens';
import { captureVariants, waitForStableLayout } from './capture';
import { createDemoParams, createEmptyParams } from './path-params';

/** Deep links by screen name. */
type ScreenPaths = Map<string, string>;

const SCREEN_FILTER = new RegExp(process.env.SCREENS ?? '');
/** In the demo, only the audit portal has inspections and hazards. */
const AUDIT_PORTAL_SCREENS = /inspection|hazard|CorrectiveActions/i;
const ANY_TEXT = /\w/;
const SERVER_ERROR = {
  statusCode: 500,
  code: 'internal',
  message: 'Something went wrong on the server.',
};
/** The session, the portal list, and a single record such as `/tasks/:id`. */
const PARENT_RECORD_URL = new RegExp(`${API_PREFIX}/(me|portals|\\w+/[\\da-f-]{36})(\\?|$)`);

/** The requests that stall or fail. With `lists`, a screen has its record but not its sections. */
const FAULT_SCOPES: Record<string, (request: Request) => boolean> = {
  all: () => true,
  lists: (request) => !PARENT_RECORD_URL.test(request.url()),
};

/** Omits the screens that SCREENS excludes, and those with a parameter that `pathParams` lacks. */
function buildScreenPaths(pathParams: PathParams, names: string[] = SCREEN_NAMES): ScreenPaths {
  const paths: ScreenPaths = new Map();
  for (const name of names.filter((candidate) => SCREEN_FILTER.test(candidate))) {
    const path = buildScreenPath(name, pathParams);
    if (!path.includes(':')) paths.set(name, path);
  }
  return paths;
}

async function captureScreens(page: Page, paths: ScreenPaths, state: string): Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => {
    if (request.url().includes(API_PREFIX)) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  const waitForRequests = () =>
    waitUntil('the API requests to finish', () => pendingRequests.size === 0);

  for (const [name, path] of paths) {
    await test.step(name, async () => {
      await openPath(page, path);
      await waitForContent(page, ANY_TEXT);
      await waitForRequests();
      // Rows request their images once they have rendered.
      await waitForStableLayout(page);
      await waitForRequests();
      await captureVariants(page, `${name}.${state}`);
    });
  }
}

const test = base.extend<object, { demo: Demo; demoPaths: ScreenPaths }>({
  demo: [
    async ({ server }, provide) => {
      const demo = await seedDemo(server);
      await server.waitForJobs();
      await provide(demo);
    },
    { scope: 'worker' },
  ],
  demoPaths: [
    async ({ demo }, provide) => {
      const pathParams = await createDemoParams(demo);
      const auditPaths = buildScreenPaths(
        { ...pathParams, portalId: demo.portals.audit.id },
        SCREEN_NAMES.filter((name) => AUDIT_PORTAL_SCREENS.test(name)),
      );
      await provide(new Map([...buildScreenPaths(pathParams), ...auditPaths]));
    },
    { scope: 'worker' },
  ],
});

for (const role of ['admin', 'manager', 'member', 'client', 'contact'] as const) {
  test(`demo-${role}`, async ({ demo, demoPaths, openApp }) => {
    await captureScreens(await openApp(demo.users[role]), demoPaths, `demo-${role}`);
  });
}

test('long-names', async ({ server, openApp }) => {
  const { admin, pathParams } = await createScreenRecords(server);
  await captureScreens(await openApp(admin), buildScreenPaths(pathParams), 'long-names');
});

test('empty', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  const page = await openApp(admin);
  const organizationPaths = buildScreenPaths({});
  await captureScreens(page, organizationPaths, 'empty');

  const remainingNames = SCREEN_NAMES.filter((name) => !organizationPaths.has(name));
  const portalPaths = buildScreenPaths(await createEmptyParams(admin), remainingNames);
  await captureScreens(page, portalPaths, 'empty');
});

for (const [scope, isAffected] of Object.entries(FAULT_SCOPES)) {
  test(`loading-${scope}`, async ({ demo, demoPaths, openApp }) => {
    const page = await openApp(demo.users.admin, {
      handleApiRequest: (route) => (isAffected(route.request()) ? undefined : route.continue()),
    });
    for (const [name, path] of demoPaths) {
      // A page load restarts the timeouts of the stalled requests.
      await page.goto(path);
      await expect(page.getByText(ANY_TEXT).filter({ visible: true }).first()).toBeVisible();
      await captureVariants(page, `${name}.loading-${scope}`);
    }
  });

  test(`error-${scope}`, async ({ demo, demoPaths, openApp }) => {
    const page = await openApp(demo.users.admin, {
      handleApiRequest: (route) =>
        isAffected(route.request())
          ? route.fulfill({ status: 500, json: SERVER_ERROR })
          : route.continue(),
    });
    await captureScreens(page, demoPaths, `error-${scope}`);
  });
}

test('offline-cached', async ({ demo, demoPaths, openApp }) => {
  const page = await openApp(demo.users.admin, { serviceWorkers: 'allow' });
  const lastPortalRoute = `/portals/${demo.portals.audit.id}`;
  await goOfflineWhenCached(
    page,
    new RegExp(`${lastPortalRoute}/qualifications`),
    new RegExp(`${lastPortalRoute}/documents`),
    /\/inspection-templates#/,
    /\/messages/,
  );
  await captureScreens(page, demoPaths, 'offline-cached');
});

test('offline-uncached', async ({ demo, demoPaths, openApp }) => {
  const page = await openApp(demo.users.admin, { handleApiRequest: (route) => route.abort() });
  await page.route('**/health/**', (route) => route.abort());
  await page.reload();
  await waitForContent(page, 'Offline');
  await captureScreens(page, demoPaths, 'offline-uncached');
});

test('signed-out', async ({ server, openApp }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await waitForContent(page, 'Send code');
  await captureVariants(page, 'Email.signed-out');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
  await captureVariants(page, 'Code.signed-out');

  const { subject } = await server.inbox.waitForMail(email);
  await page.getByRole('textbox', { name: 'Code' }).fill(subject.slice(0, 6));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).waitFor();
  await captureVariants(page, 'Name.signed-out');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Safety Lead');
  await page.getByRole('button', { name: 'Continue' }).click();
  await waitForContent(page, 'Organization name');
  await captureVariants(page, 'CreateOrganization.signed-out');
});

test('in-progress', async ({ demo, openApp }) => {
  const path = buildScreenPath('StartInspection', { portalId: demo.portals.audit.id });
  const page = await openApp(demo.users.member, { path });
  await page.getByRole('radio').first().click();
  await page.getByRole('textbox', { name: 'Location' }).fill('North quay');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page
    .getByRole('radio', { name: /^Pass: / })
    .first()
    .click();
  await page
    .getByRole('radio', { name: /^Fail: / })
    .nth(1)
    .click();
  await captureVariants(page, 'Inspection.in-progress');
});
