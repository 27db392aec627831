import type { Page } from '@playwright/test';
import { buildPdf, createProject, uploadDocument } from '@toeboard/api/testing';
import { expect, expectAccessible, test } from '../support';

/** Counts the dark, opaque pixels of the first PDF page. A blank canvas has none. */
function countDarkPixels(page: Page) {
  const canvas = page.getByRole('img', { name: /^Page 1 of/ }).locator('canvas');
  return canvas.evaluate((element: HTMLCanvasElement) => {
    const { width, height } = element;
    const pixels = element.getContext('2d')?.getImageData(0, 0, width, height).data ?? [];
    let darkPixelCount = 0;
    for (let index = 0; index < pixels.length; index += 4) {
      if (Number(pixels[index]) < 128 && pixels[index + 3] === 255) darkPixelCount++;
    }
    return darkPixelCount;
  });
}

test('acceptance check 7: a PDF is found by search, downloaded and drawn offline', async ({
  server,
  openApp,
}) => {
  const { portal, manager } = await createProject(server, { modules: ['documents'] });
  await uploadDocument(manager, portal, { title: 'Noise Survey' });
  const page = await openApp(manager, { path: `/portals/${portal.id}`, serviceWorkers: 'allow' });

  await page.getByRole('button', { name: 'Upload documents' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose (a file|files)/ }).click();
  const buffer = await buildPdf('Bay 4 girders\nWorking radius: 18 m.');
  await (await fileChooser).setFiles({ name: 'scan.pdf', mimeType: 'application/pdf', buffer });
  await page.getByRole('textbox', { name: 'Title' }).fill('Crane Lift Plan');
  await page.getByRole('textbox', { name: 'Tags' }).fill('lifting');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Upload', exact: true }).click();

  await page.getByLabel('Search documents').fill('lift');
  await expect(page.getByText('Noise Survey')).toBeHidden();
  await page.getByRole('button', { name: /^Crane Lift Plan/ }).click();
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Downloaded', exact: true })).toBeVisible();

  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Offline/ })).toBeVisible();
  await expect.poll(() => countDarkPixels(page)).toBeGreaterThan(100);
  await expectAccessible(page);
});

test('acceptance check 8: a tap on a mention lands on the comment', async ({ server, openApp }) => {
  const { portal, manager, member } = await createProject(server, { modules: ['documents'] });
  const { id } = await uploadDocument(manager, portal);
  // Enough comments to put the next one below the fold.
  for (let number = 1; number <= 8; number++) {
    await member.post(`/documents/${id}/comments`, { body: `Earlier note ${number}` });
  }
  const recipientPage = await openApp(member);
  await expect(recipientPage.getByText(portal.name)).toBeVisible();
  const authorPage = await openApp(manager, { path: `/documents/${id}` });

  const commentBox = authorPage.getByRole('textbox', { name: 'Comment' });
  await commentBox.pressSequentially('@Site');
  await authorPage.getByRole('button', { name: `Mention ${member.displayName}` }).click();
  await commentBox.pressSequentially('check page 3');
  await authorPage.getByRole('button', { name: 'Send comment' }).click();

  await recipientPage.getByRole('alert').filter({ hasText: 'check page 3' }).click();
  await expect(recipientPage.getByRole('heading', { name: 'Crane Lift Plan' })).toBeVisible();
  const comment = recipientPage.getByText(`@${member.displayName} check page 3`, { exact: true });
  await expect(comment).toBeInViewport();
});
