import { expect, type Page } from '@playwright/test';

/** Opens a deep link as the browser's Back button does, which is much faster than a page load. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, path);
}

/** Waits until `text` is visible, and no skeleton or spinner is. */
export async function waitForContent(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect(page.locator('[role=progressbar][aria-label^=Loading]:visible')).toHaveCount(0);
}
