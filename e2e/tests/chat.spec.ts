import type { Locator, Page } from '@playwright/test';
import { buildJpeg, createPortal, createProject, type ServerEndpoint } from '@toeboard/api/testing';
import { expect, expectRowOrder, test } from '../support';

async function createChatProject(server: ServerEndpoint) {
  const project = await createProject(server);
  const [general, internal] = await project.admin.listAll('/channels');
  const path = `/channels/${general.id}`;
  return { ...project, internal, path, messagesRoute: `${path}/messages` };
}

function getMessage(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

async function sendMessage(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(getMessage(page, body)).toBeVisible();
}

test('acceptance check 9: a client sees only the client-visible channels of their portal', async ({
  server,
  openApp,
}) => {
  const { admin, client, internal } = await createChatProject(server);
  await createPortal(admin, { name: 'Mill Road Depot' });
  await admin.post(`/channels/${internal.id}/messages`, { body: 'Staff only' });

  const page = await openApp(client);
  await expect(page.getByText('Harbor Expansion')).toBeVisible();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByRole('button', { name: /^general/ })).toHaveCount(1);
  await expect(page.getByRole('button', { name: /^internal/ })).toHaveCount(0);
  await expect(page.getByText('Mill Road Depot')).toHaveCount(0);

  await page.goto(`${server.url}/channels/${internal.id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
});

test('acceptance check 10: offline messages are pending, then delivered live and in order', async ({
  server,
  openApp,
}) => {
  const { manager, member, path } = await createChatProject(server);
  const [sender, recipient] = await Promise.all([
    openApp(member, { path }),
    openApp(manager, { path }),
  ]);
  await expect(sender.getByText('Write the first one')).toBeVisible();
  await expect(recipient.getByText('Write the first one')).toBeVisible();

  await sender.context().setOffline(true);
  await expect(sender.getByRole('button', { name: /Offline – changes will sync/ })).toBeVisible();
  const bodies = ['Zone is set', 'Slings checked', 'Ready to lift'];
  for (const body of bodies) await sendMessage(sender, body);
  await expect(getMessage(sender, 'Pending')).toHaveCount(3);
  await expect(recipient.getByRole('article')).toHaveCount(0);

  await sender.context().setOffline(false);
  await expectRowOrder(recipient.getByRole('article'), bodies);
  await expect(getMessage(sender, 'Pending')).toHaveCount(0);
  await expectRowOrder(sender.getByRole('article'), bodies);
});

test('a long press starts a thread, and a mention in it opens the reply', async ({
  server,
  openApp,
}) => {
  const { manager, member, path, messagesRoute } = await createChatProject(server);
  await manager.post(messagesRoute, { body: 'Can we move the lift?' });
  const sender = await openApp(member, { path });
  await getMessage(sender, 'Can we move the lift?').hover();
  await sender.mouse.down();
  const replyButton = sender.getByRole('button', { name: 'Reply in thread' });
  await expect(replyButton).toBeVisible();
  await sender.mouse.up();
  await replyButton.click();
  await sender.getByRole('textbox', { name: 'Reply' }).fill('@Project Manager yes, to 10:00');
  await sender.getByRole('button', { name: 'Send reply' }).click();
  await sender.getByRole('button', { name: 'Back' }).click();
  await expect(sender.getByRole('button', { name: '1 reply' })).toBeVisible();

  const recipient = await openApp(manager, { path: '/notifications' });
  await recipient
    .getByRole('button', { name: /yes, to 10:00/ })
    .first()
    .click();
  await expect(recipient.getByRole('heading', { name: 'Thread' })).toBeVisible();
  await expect(getMessage(recipient, 'yes, to 10:00')).toBeVisible();
});

test('a channel opens at its first unread message, also beyond the latest page', async ({
  server,
  openApp,
}) => {
  const { manager, member, path, messagesRoute } = await createChatProject(server);
  for (let number = 1; number <= 150; number++)
    await manager.post(messagesRoute, { body: `Delivery ${number}.` });
  await member.put(`${path}/read-marker`, { lastReadPosition: 29 });

  const page = await openApp(member, { path });
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getMessage(page, 'Delivery 30.')).toBeInViewport();
  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(getMessage(page, 'Delivery 150.')).toBeInViewport();
});

test('a message with a photo fills in a new task', async ({ server, openApp }) => {
  const { member, path } = await createChatProject(server);
  const page = await openApp(member, { path });
  await page.getByRole('button', { name: 'Attach a photo or file' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from photos' }).click();
  const photo = { name: 'gate.jpg', mimeType: 'image/jpeg', buffer: await buildJpeg() };
  await (await fileChooser).setFiles(photo);
  await expect(page.getByRole('button', { name: 'Remove gate.jpg' })).toBeVisible();
  await sendMessage(page, 'North gate latch is broken');
  await expect(getMessage(page, 'North gate')).not.toContainText(/Pending|Uploading/);

  await page.getByRole('button', { name: /^Actions for the message/ }).click();
  await page.getByRole('button', { name: 'Create task' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'North gate latch is broken',
  );
  await expect(page.getByRole('button', { name: 'Open photo 1' })).toBeVisible();
});
