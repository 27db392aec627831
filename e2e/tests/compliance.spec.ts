import type { Page } from '@playwright/test';
import {
  addCompanyWithContact,
  addQualification,
  addSubcontractor,
  buildPdf,
  createAdmin,
  createPortal,
  createQualificationType,
  type ServerEndpoint,
} from '@toeboard/api/testing';
import { formatDate } from '@toeboard/shared';
import { expect, getRelativeDate, test } from '../support';

async function createTrackingPortal(server: ServerEndpoint) {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin, { modules: ['subcontractors', 'tasks'] });
  return { admin, portal };
}

async function fillDates(page: Page, issueOffset: number, expiryOffset: number): Promise<void> {
  await page.getByRole('button', { name: 'Add qualification' }).click();
  await page.getByLabel('Issue date').fill(getRelativeDate(issueOffset));
  await page.getByLabel('Expiry date').fill(getRelativeDate(expiryOffset));
}

test('acceptance check 3: a company without a required qualification is missing', async ({
  server,
  openApp,
}) => {
  const { admin, portal } = await createTrackingPortal(server);
  const page = await openApp(admin, { path: `/portals/${portal.id}` });
  await page.getByRole('button', { name: 'Set up' }).click();
  await page.getByRole('button', { name: 'Add Working at Heights' }).click();
  await page.getByRole('button', { name: 'Save type' }).click();
  await expect(page.getByRole('heading', { name: 'Required' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Add subcontractor' }).click();
  await page.getByLabel('Company name').fill('Apex Scaffold');
  await page.getByRole('button', { name: 'Save subcontractor' }).click();
  await expect(page.getByText('Working at Heights has no approved record.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Apex Scaffold/ })).toContainText('Missing');
});

test('acceptance check 4: a record that expires in 10 days is expiring and raises a warning', async ({
  server,
  openApp,
}) => {
  const { admin, portal } = await createTrackingPortal(server);
  await createQualificationType(admin);
  const apex = await addSubcontractor(admin, portal);
  const page = await openApp(admin, { path: `/subcontractors/${apex.id}` });
  await fillDates(page, -355, 10);
  await page.getByRole('button', { name: 'Save qualification' }).click();

  await expect(page.getByText('days left')).toBeVisible();
  await expect(page.getByText('Expiring', { exact: true }).filter({ visible: true })).toHaveCount(
    2,
  );
  await page.getByRole('tab', { name: /Notifications/ }).click();
  const expectedText = `Working at Heights for Apex Scaffold expires on ${formatDate(getRelativeDate(10))}.`;
  await expect(page.getByRole('button', { name: expectedText }).first()).toBeVisible();
});

test('acceptance check 5: an expiry date before the issue date blocks saving', async ({
  server,
  openApp,
}) => {
  const { admin, portal } = await createTrackingPortal(server);
  await createQualificationType(admin);
  const apex = await addSubcontractor(admin, portal);
  const page = await openApp(admin, { path: `/subcontractors/${apex.id}` });
  await fillDates(page, 0, -1);
  await page.getByRole('button', { name: 'Save qualification' }).click();

  await expect(page.getByRole('alert')).toContainText(
    'The expiry date cannot be before the issue date',
  );
  expect(await admin.listAll(`/subcontractors/${apex.id}/qualifications`)).toEqual([]);
});

test("acceptance check 11: a contact sees only their company's qualifications", async ({
  server,
  openApp,
}) => {
  const { admin, portal } = await createTrackingPortal(server);
  const heights = await createQualificationType(admin);
  const { subcontractor, contact } = await addCompanyWithContact(server, admin, portal);
  const rival = await addSubcontractor(admin, portal, { companyName: 'Rival Roofing' });
  await addQualification(admin, subcontractor, heights, { number: 'APEX-1' });
  await addQualification(admin, rival, heights, { number: 'RIVAL-1' });

  const page = await openApp(contact, { path: `/portals/${portal.id}` });
  await expect(page.getByText('APEX-1')).toBeVisible();
  await expect(page.getByText(/rival/i)).toHaveCount(0);
  await page.goto(`${server.url}/subcontractors/${rival.id}`);
  await expect(page.getByText(/do not have access|no longer/).first()).toBeVisible();
});

test("a manager approves a contact's evidence, and the contact is cleared without reloading", async ({
  server,
  openApp,
}) => {
  const { admin, portal } = await createTrackingPortal(server);
  await createQualificationType(admin);
  const { subcontractor, contact } = await addCompanyWithContact(server, admin, portal);
  const path = `/subcontractors/${subcontractor.id}`;

  const contactPage = await openApp(contact, { path });
  await fillDates(contactPage, -5, 360);
  await contactPage.getByRole('button', { name: 'Evidence: Add file' }).click();
  const fileChooser = contactPage.waitForEvent('filechooser');
  await contactPage.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = await buildPdf('Working at Heights');
  await (await fileChooser).setFiles({ name: 'heights.pdf', mimeType: 'application/pdf', buffer });
  await contactPage.getByRole('button', { name: 'Send for review' }).click();

  const adminPage = await openApp(admin, { path });
  await adminPage.getByRole('button', { name: /In review/ }).click();
  await expect(adminPage.getByRole('img', { name: 'Page 1 of 1' }).locator('canvas')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Approve' }).click();
  await expect(contactPage.getByText('Cleared to work')).toBeVisible();
});
