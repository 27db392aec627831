import type { Page } from '@playwright/test';
import {
  addCompanyWithContact,
  buildJpeg,
  createProject,
  createTemplate,
} from '@toeboard/api/testing';
import type { Inspection, InspectionDetail, Task } from '@toeboard/contracts';
import { expect, expectAccessible, goOfflineWhenCached, test } from '../support';

const FAILED_ITEMS = [4, 22];
const PHOTOGRAPHED_ITEMS = [4, 9, 22];

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function pickPhoto(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  const file = { name: 'site.jpg', mimeType: 'image/jpeg', buffer: await buildJpeg() };
  await (await fileChooser).setFiles(file);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function answerItems(page: Page, firstNumber: number, lastNumber: number) {
  for (let number = firstNumber; number <= lastNumber; number++) {
    const isFailed = FAILED_ITEMS.includes(number);
    const name = `${isFailed ? 'Fail' : 'Pass'}: Check ${number}`;
    const answerButton = page.getByRole('radio', { name, exact: true });
    await answerButton.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await answerButton.click();
    if (PHOTOGRAPHED_ITEMS.includes(number)) await pickPhoto(page, `Add photo: Check ${number}`);
    if (isFailed) {
      await getButton(page, 'Raise action').click();
      await getButton(page, 'Save action').click();
    }
  }
}

test('inspection: 30 items run offline arrive once, then an action is proved and verified', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { admin, portal, manager, member } = await createProject(server);
  const { contact } = await addCompanyWithContact(server, manager, portal);
  await createTemplate(admin, 30, 'Quay walk');
  const path = `/portals/${portal.id}?tab=inspections`;

  await test.step('a member inspects offline, reloading halfway', async () => {
    const page = await openApp(member, { path, serviceWorkers: 'allow' });
    await goOfflineWhenCached(page, /\/inspection-templates#/, /\/members#/, /\/subcontractors#/);
    await getButton(page, 'Start inspection').click();
    await page.getByRole('radio', { name: /Quay walk/ }).click();
    await page.getByRole('textbox', { name: 'Location' }).fill('North quay');
    await page.getByRole('button', { name: /^Subcontractor:/ }).click();
    await page.getByRole('radio', { name: /Apex Scaffold/ }).click();
    await getButton(page, 'Start').click();
    await answerItems(page, 1, 15);

    await page.reload();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
    await answerItems(page, 16, 30);
    await expectAccessible(page);
    await getButton(page, 'Finish').click();
    await getButton(page, 'Finish and lock').click();
    await expect(page.getByText('28 of 30 passed')).toBeVisible();

    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: /^Fix: Check.*Open/ })).toHaveCount(2);
  });

  await test.step('the inspection, each photo and each action arrive once', async () => {
    const inspections = await manager.listAll<Inspection>(`/portals/${portal.id}/inspections`);
    expect(inspections).toMatchObject([{ score: 93, companyName: 'Apex Scaffold' }]);
    const { answers } = await manager.get<InspectionDetail>(`/inspections/${inspections[0].id}`);
    const photos = PHOTOGRAPHED_ITEMS.map((number) => answers[`item-${number}`].photos);
    expect(photos.map(({ length }) => length)).toEqual([1, 1, 1]);
    const uploads = await server.runQuery('select 1 from files where uploaded_by = $1', [
      member.id,
    ]);
    expect(uploads).toHaveLength(3);
    expect(await manager.listAll<Task>(`/portals/${portal.id}/corrective-actions`)).toMatchObject([
      { title: 'Fix: Check 4', assigneeUserId: contact.id, photos: photos[0] },
      { title: 'Fix: Check 22', assigneeUserId: contact.id, photos: photos[2] },
    ]);
  });

  await test.step('the contact completes an action, and the manager verifies it', async () => {
    const contactPage = await openApp(contact, { path: '/tasks' });
    await contactPage.getByText('Fix: Check 4').click();
    await pickPhoto(contactPage, 'Add proof');
    await getButton(contactPage, 'Mark done').click();
    await expect(contactPage.getByText('marked this task as done')).toBeVisible();
    await expectAccessible(contactPage);

    const managerPage = await openApp(manager, { path });
    await getButton(managerPage, '1 To verify').click();
    await managerPage.getByRole('button', { name: /^Fix: Check 4/ }).click();
    await getButton(managerPage, 'Verify').click();
    await expect(contactPage.getByText('Verified by Project Manager')).toBeVisible();
  });
});
