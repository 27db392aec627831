import {
  addQualification,
  addSubcontractor,
  createAdmin,
  createPortal,
  createQualificationType,
  importFile,
} from '@toeboard/api/testing';
import { addDays, dateIn } from '@toeboard/shared';
import { expect, expectAccessible, test } from '../support';

test('a manager shows an auditor who was cleared on a past date', async ({ server, openApp }) => {
  server.clock.advanceTime({ days: -10 });
  const admin = await createAdmin(server);
  const portal = await createPortal(admin, { modules: ['subcontractors'] });
  const type = await createQualificationType(admin);
  const apex = await addSubcontractor(admin, portal);
  const record = await addQualification(admin, apex, type, { number: 'WH-20417' });
  const auditDate = addDays(dateIn('UTC', server.clock.now()), 5);
  server.clock.resetTime();
  await admin.patch(`/qualifications/${record.id}`, { state: 'revoked', reason: 'Withdrawn' });
  const page = await openApp(admin, { path: `/portals/${portal.id}` });

  await test.step('the matrix shows that the company is not cleared today', async () => {
    await page.getByRole('button', { name: 'Matrix' }).click();
    await expect(page.getByRole('button', { name: 'Working at Heights: Missing' })).toBeVisible();
  });

  await test.step('the past date shows the record that cleared it', async () => {
    await page.getByRole('button', { name: 'As of today' }).click();
    await page.getByLabel('Date').fill(auditDate);
    await page.getByRole('button', { name: 'Show that day' }).click();
    await page.getByRole('button', { name: 'Working at Heights: Compliant' }).click();
    await expect(page.getByRole('dialog').getByText('WH-20417')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  });

  await test.step('the audit pack downloads for that date', async () => {
    await page.getByRole('button', { name: 'Export', exact: true }).click();
    await page.getByRole('radio', { name: 'Audit pack' }).click();
    await expectAccessible(page);
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export file' }).click();
    expect((await download).suggestedFilename()).toBe(
      `Harbor Expansion - Audit pack - ${auditDate}.zip`,
    );
  });
});

test('the matrix keeps its headers in view while it scrolls', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin, { modules: ['subcontractors'] });
  for (const letter of 'ABCDEF') await createQualificationType(admin, { name: `Permit ${letter}` });
  const names = Array.from({ length: 30 }, (_, index) => `Builder ${index + 10} Ltd`);
  await importFile(admin, portal, {
    name: 'register.csv',
    content: ['Company', ...names].join('\n'),
  });
  const page = await openApp(admin, { path: `/portals/${portal.id}/matrix` });
  await page
    .getByRole('button', { name: /Permit A: Missing/ })
    .first()
    .hover();

  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Builder 39 Ltd')).toBeInViewport();
  await page.mouse.wheel(5000, 0);

  await expect(page.getByText('Permit F', { exact: true })).toBeInViewport();
  await expect(page.getByText('Builder 39 Ltd')).toBeInViewport();
});
