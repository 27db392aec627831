import type { Page } from '@playwright/test';
import { createProject } from '@toeboard/api/testing';
import { expect, test } from '../support';

const OFFLINE_MESSAGE = 'Offline – changes will sync';

/** Returns the keys of the disk cache, one per line. */
function readCacheKeys(page: Page) {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    // Opening a missing database would create it without the app's object store.
    const databases = await indexedDB.databases();
    if (!databases.some(({ name }) => name === 'toeboard-cache')) return '';
    const database = await getResult(indexedDB.open('toeboard-cache'));
    const keys = await getResult(
      database.transaction('entries').objectStore('entries').getAllKeys(),
    );
    database.close();
    return keys.join('\n');
  });
}

/** Goes offline once the service worker is active and a route matching `routePattern` is cached. */
async function goOfflineWhenCached(page: Page, routePattern: RegExp) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await expect.poll(() => readCacheKeys(page)).toMatch(routePattern);
  await page.context().setOffline(true);
}

/** Closes every tab of the page's context and opens `path` in a new one. */
async function restartApp(page: Page, path: string) {
  const context = page.context();
  for (const tab of context.pages()) await tab.close();
  const newPage = await context.newPage();
  await newPage.goto(path);
  return newPage;
}

test('a cold start with no network shows a screen that was never opened', async ({
  server,
  openApp,
}) => {
  const { portal, manager, member } = await createProject(server);
  const firstPage = await openApp(member, { serviceWorkers: 'allow' });
  await goOfflineWhenCached(firstPage, /\/members#/);

  const page = await restartApp(firstPage, `/portals/${portal.id}/members`);

  await expect(page.getByRole('button', { name: OFFLINE_MESSAGE })).toBeVisible();
  await expect(page.getByText(manager.displayName)).toBeVisible();
});
