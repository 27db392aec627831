import { createProject } from '@toeboard/api/testing';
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
