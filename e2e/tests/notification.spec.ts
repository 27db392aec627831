import { addMember, createAdmin, createPortal, type TestServer } from '@toeboard/api/testing';
import { expect, test } from '../support';

/** Creates a task that its admin author is assigned to, so that the member's feed starts empty. */
async function setUpTask(server: TestServer) {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin);
  const member = await addMember(server, admin, portal, { role: 'member' });
  const task = await admin.post(`/portals/${portal.id}/tasks`, {
    title: 'Replace damaged sling',
    assigneeUserId: admin.id,
  });
  const addComment = (body: string) => admin.post(`/tasks/${task.id}/comments`, { body });
  return { admin, member, task, addComment };
}

test('a suggested mention is pushed, and a tap opens its comment', async ({ server, openApp }) => {
  const { admin, member, task, addComment } = await setUpTask(server);
  for (let index = 1; index <= 12; index++) await addComment(`Sling ${index} inspected`);
  const [authorPage, recipientPage] = await Promise.all([
    openApp(admin, { path: `/tasks/${task.id}` }),
    openApp(member),
  ]);

  await authorPage.getByRole('textbox', { name: 'Comment' }).pressSequentially('@sup');
  await authorPage.getByRole('button', { name: 'Mention Site Supervisor' }).click();
  await authorPage.keyboard.type('tag it out');
  await authorPage.getByRole('button', { name: 'Send comment' }).click();
  await recipientPage.getByRole('alert').filter({ hasText: 'Safety Lead mentioned you' }).click();

  await expect(
    recipientPage.getByText('@Site Supervisor tag it out', { exact: true }),
  ).toBeInViewport();
});

test('the open feed fills live, and "Mark all read" clears the badge', async ({
  server,
  openApp,
}) => {
  const { member, addComment } = await setUpTask(server);
  await member.patch('/me/notification-settings', {
    method: 'push',
    kind: 'mention',
    isEnabled: false,
  });
  const page = await openApp(member, { path: '/notifications' });
  const tab = page.getByRole('tab', { name: /Notifications/ });
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await addComment('@Site Supervisor quarantine the sling');
  await addComment('@Site Supervisor order a new one');
  await expect(page.getByRole('button', { name: /mentioned you/ })).toHaveCount(2);
  await expect(tab).toContainText('2');
  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expect(tab).not.toContainText('2');
  await expect.poll(() => member.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });
});

test("the e-mail's link opens the feed of its organization", async ({ server, openApp }) => {
  const recipient = await createAdmin(server, {
    displayName: 'Lift Planner',
    organizationName: 'Delta Cranes',
  });
  const { admin, task, addComment } = await setUpTask(server);
  await admin.post(`/portals/${task.portalId}/invites`, { email: recipient.email, role: 'member' });
  await recipient.post('/me/invites/accept');
  await addComment('@Lift Planner confirm the radius');
  server.clock.advanceTime({ minutes: 10 });
  await server.runPeriodicJobs();
  const { link } = await server.inbox.waitForMail(recipient.email, /1 unread notification/);

  const page = await openApp(recipient, { path: link });

  await expect(page.getByRole('button', { name: /confirm the radius/ })).toBeVisible();
});
