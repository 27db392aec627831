import { createAdmin } from '@toeboard/api/testing';
import { expect, expectAccessible, test } from '../support';

test('the checklist leads a new admin to a green badge, and then goes away', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createAdmin(server));
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();

  await pressButton('Choose requirements');
  await page.getByRole('checkbox', { name: 'Liability insurance' }).click();
  await expectAccessible(page);
  await pressButton('Save requirements');
  await expect(page.getByLabel('Choose requirements: done')).toBeVisible();

  await pressButton('Create your first portal');
  await page.getByLabel('Portal name').fill('Harbor Expansion');
  await pressButton('Save portal');

  await pressButton(/^Add a company$/);
  await page.getByLabel('Company name').fill('Apex Scaffold');
  await pressButton('Save subcontractor');

  await pressButton(/Liability insurance.*Tap to add it/);
  await page.getByLabel('Issue date').fill('2020-01-01');
  await page.getByLabel('Expiry date').fill('2099-12-31');
  await pressButton('Save qualification');
  await expect(
    page.getByText('Compliant', { exact: true }).filter({ visible: true }),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Portals' }).click();
  await expect(page.getByRole('heading', { name: 'Your portals' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your first green badge' })).toBeHidden();
});
