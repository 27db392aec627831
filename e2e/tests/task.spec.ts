import { addCompanyWithContact, buildJpeg, createProject } from '@toeboard/api/testing';
import type { Task } from '@toeboard/contracts';
import { expect, expectAccessible, test } from '../support';

test('acceptance check 6: a team task notifies both members, and records who completed it', async ({
  server,
  openApp,
}) => {
  const { admin, manager, member } = await createProject(server);
  const [adminPage, managerPage, memberPage] = await Promise.all([
    openApp(admin, { path: '/teams' }),
    openApp(manager),
    openApp(member),
  ]);

  await adminPage.getByRole('button', { name: 'New team' }).click();
  await adminPage.getByRole('textbox', { name: 'Name' }).fill('Site A');
  await adminPage.getByRole('button', { name: /^Members/ }).click();
  await adminPage.getByRole('checkbox', { name: manager.displayName }).click();
  await adminPage.getByRole('checkbox', { name: member.displayName }).click();
  await expectAccessible(adminPage);
  await adminPage.getByRole('button', { name: 'Done' }).click();
  await adminPage.getByRole('button', { name: 'Create team' }).click();

  await adminPage.getByRole('tab', { name: 'Tasks' }).click();
  await adminPage.getByRole('button', { name: 'New task' }).click();
  await adminPage.getByRole('textbox', { name: 'Title' }).fill('Check spill kits');
  await adminPage.getByRole('button', { name: /^Assign to/ }).click();
  await adminPage.getByRole('radio', { name: 'Site A' }).click();
  await adminPage.getByRole('button', { name: 'Create task' }).click();

  const pushText = { hasText: 'assigned "Check spill kits" to your team' };
  await expect(managerPage.getByRole('alert').filter(pushText)).toBeVisible();
  await memberPage.getByRole('alert').filter(pushText).click();
  await memberPage.getByRole('button', { name: 'Mark done', exact: true }).click();

  await expect(memberPage.getByText('Site Supervisor marked this task as done')).toBeVisible();
  expect(await admin.listAll('/tasks')).toMatchObject([{ completedAt: expect.any(String) }]);
});

test('acceptance check 11: a contact sees only the tasks linked to their company', async ({
  server,
  openApp,
}) => {
  const { portal, manager } = await createProject(server);
  const { subcontractor, contact } = await addCompanyWithContact(server, manager, portal);
  const other = await manager.post(`/portals/${portal.id}/subcontractors`, {
    companyName: 'Delta Cranes',
  });
  const createTask = (title: string, subcontractorId?: string) =>
    manager.post<Task>(`/portals/${portal.id}/tasks`, {
      title,
      subcontractorId,
      assigneeUserId: manager.id,
    });
  await createTask('Review budget');
  const hiddenTask = await createTask('Replace sling', other.id);
  await createTask('Refit toeboards', subcontractor.id);

  const page = await openApp(contact, { path: `/portals/${portal.id}?tab=tasks` });
  await expect(page.getByText('Refit toeboards')).toBeVisible();
  await expect(page.getByText(/Review budget|Replace sling/)).toHaveCount(0);
  expect((await contact.request('GET', `/tasks/${hiddenTask.id}`)).status).toBe(404);
});

test('offline work arrives, but a "done" on a task cancelled meanwhile is not sent', async ({
  server,
  openApp,
}) => {
  const { portal, manager, member } = await createProject(server);
  const createTask = (title: string) =>
    manager.post<Task>(`/portals/${portal.id}/tasks`, { title, assigneeUserId: member.id });
  const completedTask = await createTask('Replace sling');
  const cancelledTask = await createTask('Check spill kits');
  const page = await openApp(member);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByText('Replace sling').click();
  await page.getByRole('button', { name: 'Add photo' }).click();

  await page.context().setOffline(true);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from photos' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'sling.jpg', mimeType: 'image/jpeg', buffer: await buildJpeg() });
  await expect(page.getByRole('button', { name: 'Open photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Mark done', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Mark done: Check spill kits' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark done' }).click();
  await expect(page.getByText('Nothing assigned to you')).toBeVisible();

  await manager.patch(`/tasks/${cancelledTask.id}`, { status: 'cancelled' });
  await page.context().setOffline(false);

  await page.getByRole('button', { name: /Check spill kits.*Not sent/ }).click();
  await expect(
    page.getByText('This task was cancelled, so its status cannot change.'),
  ).toBeVisible();
  await expectAccessible(page);
  expect(await manager.listAll(`/tasks/${completedTask.id}/events`)).toMatchObject([
    { field: 'photo' },
    { field: 'status', newValue: 'done' },
  ]);
});
