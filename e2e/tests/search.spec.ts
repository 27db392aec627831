import {
  addSubcontractor,
  addWorker,
  createAdmin,
  createPortal,
  uploadDocument,
} from '@toeboard/api/testing';
import { expect, expectAccessible, expectRowOrder, test } from '../support';

test('one search from the home tab finds several kinds, and opens a result', async ({
  server,
  openApp,
}) => {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin);
  const company = await addSubcontractor(admin, portal, { companyName: 'Delta Cranes' });
  const worker = await addWorker(admin, company, { name: 'Crane Operator' });
  await uploadDocument(admin, portal, { title: 'Crane Lift Plan' });
  const page = await openApp(admin);

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByLabel('Search all your portals').fill('crane');
  await expectRowOrder(page.getByRole('heading', { level: 2 }), [
    'Subcontractors',
    'Workers',
    'Documents',
  ]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Crane Operator' }).click();
  await expect(page).toHaveURL(new RegExp(worker.id));
});
