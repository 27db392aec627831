import { notificationSchema, type Notification as FeedItem } from '@toeboard/contracts';
import type { NotificationTray } from '@toeboard/mobile';

export function createTray(): NotificationTray {
  // Safari on iOS has notifications only once the app is on the home screen.
  const isOffered = 'Notification' in window;
  const handlers = new Set<(item: FeedItem) => void>();
  let unheardTap: FeedItem | undefined;

  function reportTap(item: FeedItem): void {
    unheardTap = handlers.size === 0 ? item : undefined;
    handlers.forEach((handler) => handler(item));
  }

  navigator.serviceWorker?.addEventListener('message', (event) => {
    const { data: item } = notificationSchema.safeParse(event.data);
    if (item) reportTap(item);
  });

  return {
    async getPermission() {
      if (!isOffered) return 'denied';
      return Notification.permission === 'default' ? 'undecided' : Notification.permission;
    },

    async requestPermission() {
      const isGranted = isOffered && (await Notification.requestPermission()) === 'granted';
      return isGranted ? 'granted' : 'denied';
    },

    async show(item, title) {
      // The tag makes several open tabs show one notification between them.
      const options = { body: item.text, tag: item.id, icon: '/icons/icon-192.png', data: item };
      // Phones show only the service worker's notifications, and those outlive the tab.
      const registration = await navigator.serviceWorker?.getRegistration();
      if (registration?.active) return registration.showNotification(title, options);
      const shown = new Notification(title, options);
      shown.onclick = () => {
        window.focus();
        shown.close();
        reportTap(item);
      };
    },

    onTap(handler) {
      handlers.add(handler);
      if (unheardTap) reportTap(unheardTap);
      return () => void handlers.delete(handler);
    },
  };
}
