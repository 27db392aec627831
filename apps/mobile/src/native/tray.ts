import { notificationSchema } from '@toeboard/contracts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationTray } from '../shared/device';
import { parseJson } from '../shared/parse-json';

const CHANNEL_ID = 'updates';

/** Android 13 shows the permission prompt only after a channel exists. Idempotent. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Mentions, tasks and expiry warnings',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Local notifications only: no push token is requested from Apple or Google. */
export function createTray(): NotificationTray {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no heads-up banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Android 13 reports `status: 'denied'` before the first request, so `status` is not used.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undecided' : 'denied';
    },

    async requestPermission() {
      await ensureChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    async show(notification, title) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        // iOS stores `data` as a property list, which cannot hold null.
        content: { title, body: notification.text, data: { json: JSON.stringify(notification) } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async listShownIds() {
      const presented = await Notifications.getPresentedNotificationsAsync();
      return presented.map(({ request }) => request.identifier);
    },

    dismiss: (notificationId) => Notifications.dismissNotificationAsync(notificationId),

    onTap(handler) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive the same tap as a cold-start tap.
        Notifications.clearLastNotificationResponse();
        const json = response.notification.request.content.data?.json;
        const { data: notification } = notificationSchema.safeParse(parseJson(String(json)));
        if (notification) handler(notification);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const coldStartResponse = Notifications.getLastNotificationResponse();
      if (coldStartResponse) handleResponse(coldStartResponse);
      return () => subscription.remove();
    },
  };
}
