import { expect, type Page } from '@playwright/test';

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

/** Goes offline once the service worker is active and each of `routePatterns` matches a cached route. */
export async function goOfflineWhenCached(page: Page, ...routePatterns: RegExp[]) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  for (const pattern of routePatterns) {
    await expect.poll(() => readCacheKeys(page)).toMatch(pattern);
  }
  await page.context().setOffline(true);
}
