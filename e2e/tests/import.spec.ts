import { createProject } from '@toeboard/api/testing';
import path from 'node:path';
import { expect, expectAccessible, test } from '../support';

const SAMPLE_PATH = path.join(
  __dirname,
  '../../apps/api/test/import/fixtures/row-per-certificate.csv',
);

test('a manager imports a spreadsheet and sees who is cleared', async ({ server, openApp }) => {
  const { portal, manager } = await createProject(server);
  const page = await openApp(manager, { path: `/portals/${portal.id}` });

  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(SAMPLE_PATH);

  await page.getByRole('radio', { name: /Day first/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Preview import' }).click();
  await expect(page.getByText('Liability insurance to 01 Jul 2028')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 2 companies' }).click();
  const resultButton = page.getByRole('button', { name: 'See who is cleared' });
  await resultButton.waitFor();
  await expectAccessible(page);
  await resultButton.click();

  await expect(page.getByRole('button', { name: /Kestrel Electrical/ })).toContainText('Compliant');
  await expect(page.getByRole('button', { name: /Fenwick Roofing/ })).toContainText('Missing');
});
