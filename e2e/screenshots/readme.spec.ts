import type { Page } from '@playwright/test';
import { seedDemo } from '@toeboard/dev';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from '../support';
import { openPath, waitForContent } from '../support/navigation';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');
const WIDE_VIEWPORT = { width: 1440, height: 860 };

async function captureScreen(page: Page, expectedText: string): Promise<Buffer> {
  await waitForContent(page, expectedText);
  return page.screenshot();
}

async function saveImage(image: Sharp, fileName: string): Promise<void> {
  await image.png({ palette: true, dither: 0 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

test('writes the README screenshots from the demo organization', async ({ server, openApp }) => {
  const { users, portals, apex } = await seedDemo(server);
  await server.waitForJobs();
  const harborPath = `/portals/${portals.harbor.id}`;
  const page = await openApp(users.admin);

  const phoneScreens = [await captureScreen(page, 'To review')];
  await openPath(page, harborPath);
  phoneScreens.push(await captureScreen(page, 'Brightwater Civil'));
  await openPath(page, `/subcontractors/${apex.id}`);
  await page
    .getByRole('button', { name: /Apprentice Scaffolder/ })
    .first()
    .locator('img')
    .waitFor();
  phoneScreens.push(await captureScreen(page, 'Liability insurance'));
  await openPath(page, `/portals/${portals.audit.id}?tab=inspections`);
  phoneScreens.push(await captureScreen(page, 'Score by week'));
  await openPath(page, `${harborPath}/gate`);
  await page.getByRole('button', { name: /Crane Operator/ }).click();
  await waitForContent(page, 'Site induction');
  await expect(page.locator('img:visible')).toHaveCount(1);
  phoneScreens.push(await page.screenshot({ animations: 'disabled' }));
  const join = { across: phoneScreens.length, shim: 24, background: '#55555C' };
  await saveImage(sharp(phoneScreens, { join }), 'phone.png');

  const widePage = await openApp(users.admin, { path: harborPath, viewport: WIDE_VIEWPORT });
  await widePage.getByRole('button', { name: 'Matrix' }).click();
  await saveImage(sharp(await captureScreen(widePage, 'Not required')), 'wide.png');
});
