import { act, screen } from '@testing-library/react-native';
import type { Notification } from '@toeboard/contracts';
import { AppState, Platform } from 'react-native';
import {
  advanceTime,
  buildMembership,
  createMemoryDevice,
  generateId,
  MemoryServer,
  pressButton,
  renderApp,
} from '../../../../test';
import { addNotificationRoutes } from '../../../../test/routes/notification';
import { createSession } from '../../../shared/session';
import { pollNotifications } from '../services/poll-notifications';

function setUpServer(server = new MemoryServer()) {
  server.addPortal({ modules: [] });
  return { server, ...addNotificationRoutes(server) };
}

async function emitNotifications(server: MemoryServer, ...notifications: Notification[]) {
  await act(async () => notifications.forEach((item) => server.emit('notification:new', item)));
  await advanceTime();
}

describe('feed', () => {
  test('a push adds its notification to the open feed', async () => {
    const { server, addNotification } = setUpServer();
    const app = await renderApp(server, { path: 'notifications' });

    await act(async () =>
      app.push.emitReceive(addNotification({ text: 'Insurance expires today' })),
    );

    expect(await screen.findByText('Insurance expires today')).toBeOnTheScreen();
  });

  test('a feed that was never opened is readable after a cold start offline', async () => {
    const { server, addNotification } = setUpServer();
    const { text } = addNotification();
    const app = await renderApp(server);

    await app.setOnline(false);
    await app.restart('notifications');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('marking an item as read offline lowers the badge', async () => {
    const { server, addNotification } = setUpServer();
    addNotification();
    const app = await renderApp(server, { path: 'notifications' });
    await app.setOnline(false);
    expect(screen.getByRole('tab', { name: /Notifications.*1/ })).toBeOnTheScreen();

    await app.user.press(screen.getByRole('button', { name: 'Mark as read' }));

    expect(screen.getByRole('tab', { name: 'Notifications' })).not.toHaveTextContent(/1/);
  });

  test('with notifications denied, a feed item still opens its target', async () => {
    const { server, addNotification } = setUpServer();
    const { text } = addNotification();
    const device = createMemoryDevice(server);
    device.system.trayPermission = 'denied';
    const app = await renderApp(server, { device, path: 'notifications', hasFakePush: false });
    await app.user.press(screen.getByRole('button', { name: 'Dismiss' }));

    await app.user.press(screen.getByText(text));

    expect(await screen.findByRole('heading', { name: 'Harbor Expansion' })).toBeOnTheScreen();
  });

  test('a toggle changes one kind for one delivery method', async () => {
    const { server, settings } = setUpServer();
    const app = await renderApp(server, { path: 'profile/notifications' });

    await app.user.press(screen.getAllByRole('switch', { name: 'Mentions' })[0]!);
    await advanceTime();

    expect(settings).toMatchObject({
      push: { mention: false, status: true },
      email: { mention: true },
    });
  });
});

if (Platform.OS === 'android') {
  afterEach(() => {
    AppState.currentState = 'active';
  });

  test('a push in the background reaches the tray while timers are paused', async () => {
    const { server, addNotification } = setUpServer();
    const app = await renderApp(server, { hasFakePush: false });
    const notification = addNotification();
    AppState.currentState = 'background';

    server.emit('notification:new', notification);
    await advanceTime(0);

    expect(app.device.system.trayNotifications).toEqual([notification]);
  });

  test('a tap closes the sheet of the screen that its target covers', async () => {
    const { server, addNotification } = setUpServer();
    const portal = server.addPortal({ name: 'Mill Road Depot', modules: [] });
    const app = await renderApp(server, { path: `portals/${portal.id}` });
    await pressButton('Portal menu');
    expect(screen.getByText('See members')).toBeOnTheScreen();

    await act(async () => app.push.emitOpen(addNotification()));
    await advanceTime();

    expect(screen.queryByText('See members', { includeHiddenElements: true })).toBeNull();
  });
}

describe('shipped push gateway', () => {
  test('registers the same device id after a restart', async () => {
    const { server } = setUpServer();
    const app = await renderApp(server, { hasFakePush: false });

    await app.restart();

    const requests = server.getRequests<{ token: string }>('POST /me/push-token');
    expect(new Set(requests.map(({ body }) => body.token)).size).toBe(1);
  });

  test('shows a notification once across the socket, a restart and the background poll', async () => {
    const { server, addNotification } = setUpServer();
    const app = await renderApp(server, { hasFakePush: false });
    const notification = addNotification();

    await emitNotifications(server, notification);
    await app.restart();
    await pollNotifications(app.device);

    expect(app.device.system.trayNotifications).toEqual([notification]);
  });

  test('shows what was missed offline after reconnecting', async () => {
    const { server, addNotification } = setUpServer();
    const app = await renderApp(server, { hasFakePush: false });
    await app.setOnline(false);
    const notification = addNotification();

    await app.setOnline(true);

    expect(app.device.system.trayNotifications).toEqual([notification]);
  });

  test('collapses a burst into one tray entry', async () => {
    const { server, addNotification } = setUpServer();
    const app = await renderApp(server, { hasFakePush: false });

    await emitNotifications(server, ...Array.from({ length: 12 }, () => addNotification()));

    expect(app.device.system.trayNotifications).toHaveLength(1);
  });

  test('dismisses a tray entry that was read on another device', async () => {
    const { server, addNotification } = setUpServer();
    const notification = addNotification();
    const app = await renderApp(server, { hasFakePush: false });
    expect(app.device.system.trayNotifications).toHaveLength(1);

    notification.readAt = new Date().toISOString();
    server.emit('changed', { resource: 'notification' });
    await advanceTime();

    expect(app.device.system.trayNotifications).toEqual([]);
  });

  test('clears the tray when the session ends', async () => {
    const { server, addNotification } = setUpServer();
    addNotification();
    const app = await renderApp(server, { hasFakePush: false });
    expect(app.device.system.trayNotifications).toHaveLength(1);

    await act(async () => server.emit('session:ended', {}));
    await advanceTime();

    expect(app.device.system.trayNotifications).toEqual([]);
  });

  test('a cold-start tap opens a target in another organization', async () => {
    const other = buildMembership({ id: generateId(), name: 'Southbank Civils' });
    const { server, addNotification } = setUpServer(
      new MemoryServer({ organizations: [buildMembership(), other] }),
    );
    const portal = server.addPortal({ orgId: other.id, name: 'Mill Road Depot', modules: [] });
    const device = createMemoryDevice(server);
    device.system.coldStartTap = addNotification({
      orgId: other.id,
      userId: other.userId,
      targetId: portal.id,
    });

    await renderApp(server, { device, hasFakePush: false });

    expect(screen.getByRole('heading', { name: 'Mill Road Depot' })).toBeOnTheScreen();
    expect(server.getRequests('GET /portals/:id').at(-1)?.me.orgId).toBe(other.id);
  });

  test('the background poll shows a notification with no app mounted', async () => {
    const { server, addNotification } = setUpServer();
    const device = createMemoryDevice(server);
    await createSession(device).actions.signIn(server.createSession());
    const notification = addNotification();

    await pollNotifications(device);

    expect(device.system.trayNotifications).toEqual([notification]);
  });
});
