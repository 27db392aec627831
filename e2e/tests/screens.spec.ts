import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../support';
import { openPath, waitForContent } from '../support/navigation';
import { findHorizontalOverflow } from '../support/overflow';
import { createScreenRecords } from '../support/screen-records';
import { buildScreenPath, EXPECTED_TEXTS, SCREEN_NAMES } from '../support/screens';
import { findSmallTouchTargets } from '../support/touch-targets';

const SMALL_PHONE = { width: 320, height: 640 };
const DESKTOP = { width: 1280, height: 800 };

async function expectUsableScreen(page: Page, screenName: string) {
  await expectAccessible(page);
  expect.soft(await findHorizontalOverflow(page), `overflow on ${screenName}`).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), `small targets on ${screenName}`).toEqual([]);
}

test('every screen, tab and portal tab has an expected text', () => {
  expect(Object.keys(EXPECTED_TEXTS).sort()).toEqual(SCREEN_NAMES.toSorted());
});

for (const [viewport, colorScheme] of [
  [SMALL_PHONE, 'dark'],
  [DESKTOP, 'light'],
] as const) {
  test(`every screen is accessible and fits ${viewport.width} px in the ${colorScheme} theme`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const { admin, pathParams } = await createScreenRecords(server);
    const page = await openApp(admin, { viewport, colorScheme });

    for (const [name, expectedText] of Object.entries(EXPECTED_TEXTS)) {
      await test.step(name, async () => {
        await openPath(page, buildScreenPath(name, pathParams));
        await waitForContent(page, expectedText);
        await expectUsableScreen(page, name);
      });
    }

    await test.step('gate result', async () => {
      await openPath(page, buildScreenPath('GateCheck', pathParams));
      await page.getByRole('button', { name: /^Worker Hoch/ }).click();
      await waitForContent(page, 'Search next');
      await expectUsableScreen(page, 'gate result');
    });
  });
}
