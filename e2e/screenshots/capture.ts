import type { Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, 'catalog');
const SMALL_PHONE = { width: 320, height: 640 };
const VIEWPORTS = [{ width: 1280, height: 800 }, { width: 390, height: 844 }, SMALL_PHONE];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_FULL_HEIGHT = 2400;

/** Resolves after several frames without a DOM change or a scroll. */
export function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const REQUIRED_FRAME_COUNT = 4;
    let stableFrameCount = 0;
    const resetFrameCount = () => (stableFrameCount = 0);
    const observer = new MutationObserver(resetFrameCount);
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    addEventListener('scroll', resetFrameCount, { capture: true });
    while (stableFrameCount < REQUIRED_FRAME_COUNT) {
      await new Promise(requestAnimationFrame);
      stableFrameCount++;
    }
    observer.disconnect();
    removeEventListener('scroll', resetFrameCount, { capture: true });
  });
}

/** Returns the greatest height that a scroll view hides. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

async function saveScreenshot(page: Page, baseName: string): Promise<void> {
  await waitForStableLayout(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${baseName}.png`),
    scale: 'css',
    animations: 'disabled',
  });
}

/**
 * Writes `<name>.<width>.<colorScheme>.png` for each viewport and color scheme. Content that
 * scrolls on the small phone is also written whole, as `<name>.320.full.png`.
 */
export async function captureVariants(page: Page, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}.${viewport.width}.${colorScheme}`);
    }
  }

  const hiddenHeight = await measureHiddenHeight(page);
  if (hiddenHeight === 0) return;
  const height = Math.min(SMALL_PHONE.height + hiddenHeight, MAX_FULL_HEIGHT);
  await page.setViewportSize({ ...SMALL_PHONE, height });
  await saveScreenshot(page, `${name}.${SMALL_PHONE.width}.full`);
  await page.setViewportSize(SMALL_PHONE);
}
