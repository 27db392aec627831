import { notificationSchema, type Notification as FeedItem } from '@toeboard/contracts';
import type { NotificationTray } from '@toeboard/mobile';

export function createTray(): NotificationTray {
  // Safari on iOS has notifications only once the app is on the home screen.
  const isSupported = 'Notification' in window;
  const handlers = new Set<(item: FeedItem) => void>();
  /** Notifications created without a service worker, which the browser cannot list. */
  const pageNotifications = new Set<Notification>();
  /** A tap that arrived before any handler was registered. */
  let pendingTap: FeedItem | undefined;

  function reportTap(item: FeedItem): void {
    pendingTap = handlers.size === 0 ? item : undefined;
    handlers.forEach((handler) => handler(item));
  }

  async function listNotifications(): Promise<Notification[]> {
    if (!isSupported) return [];
    const registration = await navigator.serviceWorker?.getRegistration();
    return [...pageNotifications, ...((await registration?.getNotifications()) ?? [])];
  }

  navigator.serviceWorker?.addEventListener('message', (event) => {
    const { data: item } = notificationSchema.safeParse(event.data);
    if (item) reportTap(item);
  });

  return {
    async getPermission() {
      if (!isSupported) return 'denied';
      return Notification.permission === 'default' ? 'undecided' : Notification.permission;
    },

    async requestPermission() {
      const isGranted = isSupported && (await Notification.requestPermission()) === 'granted';
      return isGranted ? 'granted' : 'denied';
    },

    async show(item, title) {
      const options = { body: item.text, tag: item.id, icon: '/icons/icon-192.png', data: item };
      // Mobile browsers show only a service worker's notifications, and those outlive the tab.
      const registration = await navigator.serviceWorker?.getRegistration();
      if (registration?.active) return registration.showNotification(title, options);

      const notification = new Notification(title, options);
      pageNotifications.add(notification);
      notification.onclose = () => pageNotifications.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        reportTap(item);
      };
    },

    listShownIds: async () => (await listNotifications()).map(({ tag }) => tag),

    async dismiss(notificationId) {
      for (const notification of await listNotifications()) {
        if (notification.tag === notificationId) notification.close();
      }
    },

    onTap(handler) {
      handlers.add(handler);
      if (pendingTap) reportTap(pendingTap);
      return () => void handlers.delete(handler);
    },
  };
}
