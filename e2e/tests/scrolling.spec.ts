import {
  addSubcontractor,
  createAdmin,
  createPortal,
  createProject,
  createQualificationType,
} from '@toeboard/api/testing';
import { expect, test } from '../support';

test('a list keeps its scroll position while a task covers it', async ({ server, openApp }) => {
  const { portal, manager } = await createProject(server);
  for (let number = 1; number <= 16; number++) {
    await manager.post(`/portals/${portal.id}/tasks`, {
      title: `Check bay ${number}`,
      assigneeUserId: manager.id,
      priority: number === 16 ? 'low' : 'normal',
    });
  }
  const page = await openApp(manager, { path: '/tasks' });
  const lastRow = page.getByRole('button', { name: /^Check bay 16/ });
  await lastRow.waitFor();
  await expect(lastRow).not.toBeInViewport();

  await lastRow.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(lastRow).toBeInViewport();
});

test("the matrix's cells scroll sideways past a fixed name", async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin, { modules: ['subcontractors'] });
  for (let number = 1; number <= 9; number++) {
    await createQualificationType(admin, { name: `Permit ${number}` });
  }
  const { companyName } = await addSubcontractor(admin, portal);
  const page = await openApp(admin, { path: `/portals/${portal.id}/matrix` });

  await page.getByRole('button', { name: 'Permit 1: Missing' }).hover();
  await page.mouse.wheel(2000, 0);

  await expect(page.getByRole('button', { name: 'Permit 9: Missing' })).toBeInViewport();
  await expect(page.getByText(companyName)).toBeInViewport();
});
