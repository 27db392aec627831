import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Portal } from '@toeboard/contracts';
import {
  advanceTime,
  buildPickedFile,
  generateId,
  MemoryServer,
  pressButton,
  renderApp,
  type MemoryDevice,
} from '../../../../test';
import { addChatRoutes } from '../../../../test/routes/chat';

function setUpChannel(portalFields: Partial<Portal> = { role: 'member' }) {
  const server = new MemoryServer({ orgRole: 'member' });
  const portal = server.addPortal({ modules: ['tasks', 'chat'], ...portalFields });
  const channel = addChatRoutes(server, portal);
  return { server, channel, path: `channels/${channel.id}` };
}

async function sendMessage(body: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Message'), body);
  await pressButton('Send message');
}

async function readAllStorage({ store, cache }: MemoryDevice): Promise<string> {
  const cachedValues = await Promise.all((await cache.keys()).map((key) => cache.get(key)));
  return [...cachedValues, ...store.keys().map((key) => store.get(key))].join('\n');
}

test('a live message updates the unread count and the preview without a request', async () => {
  const { server, channel } = setUpChannel();
  await renderApp(server, { path: 'chat' });
  const requestCount = server.getRequests('GET /channels').length;
  await act(async () => server.emit('message:new', channel.addMessage({ body: 'Crane is here' })));
  expect(await screen.findByRole('button', { name: /1 unread.*Crane is here/ })).toBeOnTheScreen();
  expect(server.getRequests('GET /channels')).toHaveLength(requestCount);
});

test('a gap in revisions fetches the missed message', async () => {
  const { server, channel, path } = setUpChannel();
  await renderApp(server, { path });
  channel.addMessage({ body: 'Missed' });
  await act(async () => server.emit('message:new', channel.addMessage()));
  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('a gap in revisions leaves the earlier messages in view until it is filled', async () => {
  const { server, channel, path } = setUpChannel();
  channel.lastReadPosition = channel.addMessage({ body: 'Earlier' }).position;
  await renderApp(server, { path });
  server.stallRequests('GET /channels/:id/messages');
  channel.addMessage({ body: 'Missed' });
  await act(async () => server.emit('message:new', channel.addMessage()));
  await advanceTime();
  expect(screen.getByText('Earlier')).toBeOnTheScreen();
});

test('a channel that was never opened is readable after a restart offline', async () => {
  const { server, channel, path } = setUpChannel();
  channel.addMessage({ body: 'Muster at gate 2' });
  const app = await renderApp(server);
  await app.setOnline(false);
  await app.restart(path);
  expect(screen.getByText('Muster at gate 2')).toBeOnTheScreen();
});

test('a channel read offline is marked read on reconnect', async () => {
  const { server, channel, path } = setUpChannel();
  channel.addMessage();
  const app = await renderApp(server);
  await app.setOnline(false);
  await app.restart(path);
  await app.restart('chat');
  await app.setOnline(true);
  expect(channel.lastReadPosition).toBe(1);
});

test('a message of over 4,000 characters is refused and stays in the box', async () => {
  const { server, channel, path } = setUpChannel();
  const body = 'x'.repeat(4001);
  await renderApp(server, { path });
  await sendMessage(body);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(body);
  expect(channel.messages).toEqual([]);
});

test('a draft survives a restart', async () => {
  const { server, path } = setUpChannel();
  const app = await renderApp(server, { path });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await app.restart();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('leaving with an unsent attachment asks first', async () => {
  const { server, path } = setUpChannel();
  const app = await renderApp(server, { path });
  app.device.system.pickResult = [buildPickedFile()];
  await pressButton('Attach a photo or file');
  await pressButton('Take a photo');
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a rejected message shows "Not sent" until Retry delivers it', async () => {
  const { server, channel, path } = setUpChannel();
  const restoreRoute = server.failRequests('SOCKET /message/send', 403);
  await renderApp(server, { path });
  await sendMessage('Gate is open');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  restoreRoute();
  await pressButton('Retry');
  expect(channel.messages).toMatchObject([{ body: 'Gate is open' }]);
});

test("deleting a message removes its text from the device's storage", async () => {
  const { server, path } = setUpChannel();
  const app = await renderApp(server, { path });
  await sendMessage('Gate code 4471');
  expect(await readAllStorage(app.device)).toContain('Gate code 4471');

  fireEvent(screen.getByText('Gate code 4471'), 'longPress');
  await advanceTime();
  await pressButton('Delete');
  await pressButton('Delete message');
  expect(screen.getByText('Message deleted')).toBeOnTheScreen();
  expect(await readAllStorage(app.device)).not.toContain('Gate code 4471');
});

test("a channel that was hidden while offline is removed from the device's storage", async () => {
  const { server, channel } = setUpChannel();
  channel.addMessage({ body: 'Contract terms' });
  const app = await renderApp(server);
  await app.setOnline(false);
  channel.isHidden = true;
  await app.setOnline(true);
  expect(await readAllStorage(app.device)).not.toContain('Contract terms');
});

test('a link to an old reply loads its thread', async () => {
  const { server, channel, path } = setUpChannel();
  const parent = channel.addMessage({ body: 'Old question' });
  for (let count = 0; count < 100; count++) channel.addMessage();
  const reply = channel.addMessage({ body: 'Old answer', parentId: parent.id });
  for (let count = 0; count < 100; count++) channel.addMessage();
  await renderApp(server, { path: `${path}/threads/${parent.id}?messageId=${reply.id}` });
  expect(screen.getByText('Old question')).toBeOnTheScreen();
  expect(screen.getByText('Old answer')).toBeOnTheScreen();
});

describe('a thread has no reply box', () => {
  test('if its first message does not exist', async () => {
    const { server, path } = setUpChannel();
    await renderApp(server, { path: `${path}/threads/${generateId()}` });
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Send/ })).toBeNull();
  });

  test('if its first message is a reply', async () => {
    const { server, channel, path } = setUpChannel();
    const reply = channel.addMessage({ parentId: channel.addMessage().id });
    await renderApp(server, { path: `${path}/threads/${reply.id}` });
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Send/ })).toBeNull();
  });
});

test('widening a channel warns that its history will show', async () => {
  const { server, channel, path } = setUpChannel({ role: 'manager' });
  const app = await renderApp(server, { path });
  await pressButton('Channel options');
  await pressButton(/Edit channel/);
  await app.user.press(screen.getByRole('switch', { name: 'Visible to clients' }));
  expect(screen.getByText('Earlier messages will show')).toBeOnTheScreen();
  await pressButton('Save and share history');
  expect(channel.fields.isClientVisible).toBe(true);
});

test('renaming a channel does not send its audience, which may have changed meanwhile', async () => {
  const { server, path } = setUpChannel({ role: 'manager' });
  await renderApp(server, { path });
  await pressButton('Channel options');
  await pressButton(/Edit channel/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'night-lifts');
  await pressButton('Save changes');
  expect(server.getRequests('PATCH /channels/:id')[0]?.body).toEqual({ name: 'night-lifts' });
});
