import {
  addMember,
  addQualification,
  addSubcontractor,
  buildPdf,
  createAdmin,
  createPortal,
  createQualificationType,
  generateEmail,
} from '@toeboard/api/testing';
import { expect, expectAccessible, getRelativeDate, test, today } from '../support';

test('renewal: a reminder leads to a signed-out upload, and its approval clears both portals', async ({
  server,
  openApp,
}) => {
  // Both times are after 06:00, when the daily run is due.
  server.clock.setTime(`${getRelativeDate(-2)}T09:00:00Z`);
  const admin = await createAdmin(server);
  const harbor = await createPortal(admin, { modules: ['subcontractors'] });
  const depot = await createPortal(admin, { name: 'Mill Road Depot', modules: ['subcontractors'] });
  const manager = await addMember(server, admin, harbor, { role: 'manager' });
  await addMember(server, admin, depot, { role: 'manager', email: manager.email });
  const contactEmail = generateEmail('office');
  const apex = await addSubcontractor(admin, harbor, { contactEmail });
  await addSubcontractor(admin, depot, { companyId: apex.companyId });
  const type = await createQualificationType(admin);
  await addQualification(admin, apex, type, { expiresOn: getRelativeDate(30) });
  await manager.put(`/portals/${harbor.id}/chasing`, { isEnabled: true });
  await server.runPeriodicJobs();
  expect(server.inbox.findMails(contactEmail)).toEqual([]);

  server.clock.setTime(`${today}T09:00:00Z`);
  await server.runPeriodicJobs();
  const mail = await server.inbox.waitForMail(contactEmail, /^Renewal reminder/);

  const visitor = await openApp(null, { path: new URL(mail.link).pathname });
  await visitor.getByRole('button', { name: /Working at Heights/ }).click();
  await visitor.getByRole('button', { name: 'Photo or PDF: Add file' }).click();
  const fileChooser = visitor.waitForEvent('filechooser');
  await visitor.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = await buildPdf('Working at Heights');
  await (await fileChooser).setFiles({ name: 'heights.pdf', mimeType: 'application/pdf', buffer });
  await visitor.getByLabel('Issue date').fill(getRelativeDate(0));
  await visitor.getByLabel('Expiry date').fill(getRelativeDate(365));
  await expectAccessible(visitor);
  await visitor.getByRole('button', { name: 'Send for review' }).click();
  await expect(visitor.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await expectAccessible(visitor);

  const page = await openApp(manager);
  await page.getByRole('button', { name: '1 To review' }).click();
  await page.getByRole('button', { name: /Working at Heights/ }).click();
  await expect(page.getByRole('img', { name: 'Page 1 of 1' }).locator('canvas')).toBeVisible();
  await expect(page.getByLabel('Expiry date')).toHaveValue(getRelativeDate(365));
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  for (const { name } of [harbor, depot]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('button', { name: /Apex Scaffold/ })).toContainText('Compliant');
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
