import type { Page } from '@playwright/test';
import {
  addCompanyWithContact,
  addQualification,
  addSubcontractor,
  addWorker,
  buildJpeg,
  createProject,
  createQualificationType,
} from '@toeboard/api/testing';
import type { Worker } from '@toeboard/contracts';
import { addDays, formatCardCode, formatDate } from '@toeboard/shared';
import QRCode from 'qrcode';
import { expect, expectAccessible, getRelativeDate, test } from '../support';

/** Replaces the camera with a video of the worker's QR code. */
async function showCardToCamera(page: Page, { cardId }: Worker) {
  const imageUrl = await QRCode.toDataURL(formatCardCode(cardId ?? ''), { width: 300 });
  await page.evaluate(async (source) => {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    setInterval(() => canvas.getContext('2d')?.drawImage(image, 170, 90), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, imageUrl);
}

async function checkByName(page: Page, name: string) {
  await page.getByLabel('Worker or company name').fill(name);
  await page.getByRole('button', { name }).click();
}

test("gate check: offline, past a worker's expiry date, is Not cleared with the reason", async ({
  server,
  openApp,
}) => {
  const { admin, portal, manager, member } = await createProject(server);
  const lastDay = getRelativeDate(1);
  const type = await createQualificationType(admin, { name: 'Confined Space', heldBy: 'worker' });
  const company = await addSubcontractor(manager, portal, { companyName: 'Delta Cranes' });
  const rigger = await addWorker(manager, company, { name: 'Lead Rigger' });
  const operator = await addWorker(manager, company, { name: 'Crane Operator' });
  await addQualification(manager, company, type, { workerId: rigger.id, expiresOn: lastDay });
  await addQualification(manager, company, type, { workerId: operator.id });

  const evening = `${lastDay}T18:00:00Z`;
  server.clock.setTime(evening);
  const page = await openApp(member, { startTime: evening });
  const result = page.getByRole('alert');

  await showCardToCamera(page, rigger);
  await page.getByRole('button', { name: 'Gate check' }).click();
  await expect(result.getByText('Cleared', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Search by name' }).click();

  await page.context().setOffline(true);
  await page.clock.setSystemTime(`${addDays(lastDay, 1)}T06:30:00Z`);
  await expect(page.getByText(/Offline · data from 18:0\d yesterday/)).toBeVisible();
  await page.getByRole('button', { name: 'Scan a card' }).click();
  await expect(result).toContainText('Not cleared');
  await expectAccessible(page);
  await expect(result).toContainText(`Confined Space expired on ${formatDate(lastDay)}.`);

  await page.getByRole('button', { name: 'Search by name' }).click();
  await checkByName(page, 'Crane Operator');
  await expect(result.getByText('Cleared', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Search next' }).click();

  const nextEvening = `${addDays(lastDay, 1)}T19:00:00Z`;
  await page.clock.setSystemTime(nextEvening);
  await checkByName(page, 'Crane Operator');
  await expect(result).toContainText('Cannot confirm');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Search next' }).click();

  server.clock.setTime(nextEvening);
  await page.context().setOffline(false);
  await expect
    .poll(() => manager.listAll(`/portals/${portal.id}/gate-checks`))
    .toMatchObject([
      { workerName: 'Crane Operator', outcome: 'cannot_confirm', wasOffline: true },
      { workerName: 'Crane Operator', outcome: 'cleared', wasOffline: true },
      { workerName: 'Lead Rigger', outcome: 'not_cleared', wasOffline: true },
      { workerName: 'Lead Rigger', outcome: 'cleared', wasOffline: false },
    ]);
});

test('a contact adds a worker with a photo, prints the card and withdraws it', async ({
  server,
  openApp,
}) => {
  const { portal, manager } = await createProject(server);
  const { subcontractor, contact } = await addCompanyWithContact(server, manager, portal);
  const listWorkers = () => manager.listAll(`/subcontractors/${subcontractor.id}/workers`);
  const page = await openApp(contact, { path: `/subcontractors/${subcontractor.id}` });

  await page.getByRole('button', { name: 'Add worker' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Lead Scaffolder');
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from photos' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'face.jpg', mimeType: 'image/jpeg', buffer: await buildJpeg() });
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save worker' }).click();
  await expect
    .poll(listWorkers)
    .toMatchObject([{ name: 'Lead Scaffolder', photo: { mimeType: 'image/jpeg' } }]);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Print card' }).click();
  expect((await download).suggestedFilename()).toBe('Card for Lead Scaffolder.pdf');

  await page.getByRole('button', { name: 'Card actions' }).click();
  await page.getByRole('button', { name: /^Withdraw/ }).click();
  await page.getByRole('button', { name: 'Withdraw card' }).click();
  await expect(page.getByRole('button', { name: 'Issue new card' })).toBeVisible();
  expect(await listWorkers()).toMatchObject([{ cardId: null }]);
});
