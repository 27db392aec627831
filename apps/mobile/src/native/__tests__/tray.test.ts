import type { Notification } from '@toeboard/contracts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { generateId } from '../../../test/factories';
import { createTray } from '../tray';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notification: Notification = {
  id: generateId(),
  userId: generateId(),
  orgId: generateId(),
  portalId: generateId(),
  kind: 'mention',
  targetType: 'document',
  targetId: generateId(),
  focus: {},
  text: 'Check page 3',
  createdAt: '2027-01-17T09:30:00.000Z',
  readAt: null,
};

/** Shows `notification` and records a tap on it, which the native module retains until cleared. */
async function showAndTap() {
  await createTray().show(notification, 'Mention');
  const request = library.scheduleNotificationAsync.mock.lastCall?.[0];
  const response = { notification: { request } } as Notifications.NotificationResponse;
  library.getLastNotificationResponse.mockReturnValue(response);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undecided'],
  // Android 13 before the first request.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undecided'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  library.getPermissionsAsync.mockResolvedValue(permission as never);
  expect(await createTray().getPermission()).toBe(expected);
});

it('creates the Android channel before requesting permission', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => {
    const hasChannel = library.setNotificationChannelAsync.mock.calls.length > 0;
    return { granted: Platform.OS === 'ios' || hasChannel } as never;
  });
  expect(await createTray().requestPermission()).toBe('granted');
});

it('shows a banner while the app is in the foreground', async () => {
  createTray();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
});

it('reports a tap while the app is running', async () => {
  const handler = jest.fn();
  createTray().onTap(handler);
  await showAndTap();
  expect(handler.mock.calls).toEqual([[notification]]);
});

it('reports a cold-start tap only to the first subscriber', async () => {
  await showAndTap();
  const handler = jest.fn();
  createTray().onTap(handler);
  createTray().onTap(handler);
  expect(handler.mock.calls).toEqual([[notification]]);
});
