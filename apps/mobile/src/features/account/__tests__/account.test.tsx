import { fireEvent, screen } from '@testing-library/react-native';
import type { DeletionEffect } from '@toeboard/contracts';
import { advanceTime, MemoryServer, paginateRows, pressButton, renderApp } from '../../../../test';
import { addChatRoutes } from '../../../../test/routes/chat';

function setUpServer(outcome: DeletionEffect['outcome']) {
  const server = new MemoryServer();
  const effect = { orgId: server.me.orgId, organizationName: 'Northline Builds', outcome };
  server.addRoute('GET /me/deletion-effects', ({ query }) => paginateRows([effect], query));
  server.addRoute('DELETE /me', () => {
    server.sessions.clear();
    server.emit('session:ended', {});
  });
  return server;
}

async function submitDeletion(email: string) {
  await pressButton('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type your e-mail address to confirm'), email);
  await pressButton('Delete my account');
}

test('a wrong address deletes nothing', async () => {
  const server = setUpServer('leave');
  await renderApp(server, { path: 'profile' });
  await submitDeletion('other@toeboard.example');
  expect(screen.getByRole('alert')).toHaveTextContent(`Type ${server.me.email} to confirm`);
  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('drafts are wiped although the session ends before the response arrives', async () => {
  const server = setUpServer('leave');
  const channel = addChatRoutes(server, server.addPortal({ modules: ['chat'] }));
  const app = await renderApp(server, { path: `channels/${channel.id}` });
  const readStore = () => [...app.device.disk.store.values()].join();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Sling is frayed');
  await advanceTime();
  await app.restart('profile');
  expect(readStore()).toContain('Sling is frayed');

  await submitDeletion(server.me.email.toUpperCase());

  expect(readStore()).not.toContain('Sling is frayed');
});

test('a refusal is shown, and the session continues', async () => {
  const server = setUpServer('leave');
  server.failRequests('DELETE /me', 409, 'Make someone else an admin first.');
  await renderApp(server, { path: 'profile' });
  await submitDeletion(server.me.email);
  expect(screen.getByText('Make someone else an admin first.')).toBeOnTheScreen();
});

test('the last admin is led to People instead', async () => {
  await renderApp(setUpServer('blocked'), { path: 'profile' });
  await pressButton('Delete account');
  await pressButton('Open People');
  expect(await screen.findByRole('heading', { name: 'People' })).toBeOnTheScreen();
});
