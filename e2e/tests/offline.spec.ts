import type { Page } from '@playwright/test';
import type { Comment, Task } from '@toeboard/contracts';
import { createProject, type TestServer } from '@toeboard/api/testing';
import { expect, expectAccessible, goOfflineWhenCached, test } from '../support';

const OFFLINE_MESSAGE = 'Offline – changes will sync';

/** Closes every tab of the page's context and opens `path` in a new one. */
async function restartApp(page: Page, path: string) {
  const context = page.context();
  for (const tab of context.pages()) await tab.close();
  const newPage = await context.newPage();
  await newPage.goto(path);
  return newPage;
}

async function createProjectWithTask(server: TestServer) {
  const project = await createProject(server);
  const task = await project.manager.post<Task>(`/portals/${project.portal.id}/tasks`, {
    title: 'Check spill kits',
    assigneeUserId: project.member.id,
  });
  const taskPath = `/tasks/${task.id}`;
  async function fetchCommentBodies() {
    const { items } = await project.manager.get<{ items: Comment[] }>(`${taskPath}/comments`);
    return items.map(({ body }) => body);
  }
  return { ...project, taskPath, fetchCommentBodies };
}

async function sendComment(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Comment' }).fill(body);
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('');
}

test('a cold start with no network shows a screen that was never opened', async ({
  server,
  openApp,
}) => {
  const { portal, manager, member } = await createProject(server);
  const firstPage = await openApp(member, { serviceWorkers: 'allow' });
  await goOfflineWhenCached(firstPage, /\/members#/);

  const page = await restartApp(firstPage, `/portals/${portal.id}/members`);

  await expect(page.getByRole('button', { name: OFFLINE_MESSAGE })).toBeVisible();
  await expect(page.getByText(manager.displayName)).toBeVisible();
});

test('comments queued offline in two tabs arrive once and in order', async ({
  server,
  openApp,
}) => {
  const { member, taskPath, fetchCommentBodies } = await createProjectWithTask(server);
  const firstTab = await openApp(member, { path: taskPath, serviceWorkers: 'allow' });
  await goOfflineWhenCached(firstTab, new RegExp(`${taskPath}#`));
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(taskPath);

  await sendComment(firstTab, 'First');
  await sendComment(secondTab, 'Second');
  await sendComment(firstTab, 'Third');
  await expect(secondTab.getByText('Pending')).toHaveCount(3);
  await firstTab.context().setOffline(false);

  await expect(firstTab.getByText('Pending')).toHaveCount(0);
  await expect(secondTab.getByText('Pending')).toHaveCount(0);
  expect(await fetchCommentBodies()).toEqual(['First', 'Second', 'Third']);
});

test('a comment whose response is lost is stored and notified once after a restart', async ({
  server,
  openApp,
}) => {
  const body = '@Safety Lead restocked';
  const { admin, member, taskPath, fetchCommentBodies } = await createProjectWithTask(server);
  const firstPage = await openApp(member, { path: taskPath });
  let attemptCount = 0;
  await firstPage.route(`**${taskPath}/comments`, async (route) => {
    attemptCount += 1;
    if (attemptCount === 1) await route.fetch();
    await route.abort();
  });
  await sendComment(firstPage, body);
  await expect(firstPage.getByRole('button', { name: 'Still trying to send' })).toBeVisible();
  expect(await fetchCommentBodies()).toHaveLength(1);

  const page = await restartApp(firstPage, '/unsent');

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await fetchCommentBodies()).toHaveLength(1);
  expect(await admin.listAll('/notifications')).toMatchObject([{ kind: 'mention' }]);
});

test('a comment queued before removal from the portal is "Not sent"', async ({
  server,
  openApp,
}) => {
  const { portal, manager, member, taskPath } = await createProjectWithTask(server);
  const page = await openApp(member, { path: taskPath });
  await expect(page.getByRole('textbox', { name: 'Comment' })).toBeVisible();
  await page.context().setOffline(true);
  await sendComment(page, 'Restocked');
  await manager.delete(`/portals/${portal.id}/members/${member.id}?reassignTo=${manager.id}`);

  await page.context().setOffline(false);
  await page.getByRole('button', { name: "1 change couldn't be sent" }).click();

  await expect(page.getByRole('main').getByText('Not sent')).toBeVisible();
  await expect(page.getByRole('main').getByText('Restocked')).toBeVisible();
  await expectAccessible(page);
});
