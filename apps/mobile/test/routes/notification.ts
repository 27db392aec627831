import {
  updateNotificationSettingSchema,
  type Notification,
  type NotificationSettings,
} from '@toeboard/contracts';
import { generateId } from '../factories';
import type { MemoryServer } from '../server/memory-server';
import { paginateRows, requireRow } from '../server/responses';

const ALL_ENABLED = { mention: true, assignment: true, status: true, expiry: true };

/** Serves the feed, missed pushes and the delivery settings. */
export function addNotificationRoutes(server: MemoryServer) {
  /** Newest first. */
  const notifications: Notification[] = [];
  const settings: NotificationSettings = { push: { ...ALL_ENABLED }, email: { ...ALL_ENABLED } };
  const listUnread = () => notifications.filter(({ readAt }) => !readAt);

  server.addRoute('GET /notifications', ({ query }) =>
    paginateRows(query.filter === 'unread' ? listUnread() : notifications, query),
  );
  server.addRoute('GET /notifications/unread-count', () => ({ unreadCount: listUnread().length }));
  server.addRoute('POST /notifications/read-all', () => {
    for (const notification of listUnread()) notification.readAt = new Date().toISOString();
  });
  server.addRoute('POST /notifications/:id/read', ({ params }) => {
    requireRow(notifications.find(({ id }) => id === params.id)).readAt = new Date().toISOString();
  });
  server.addRoute('POST /me/push-token', () => undefined);
  server.addRoute('GET /me/pushes', () => ({ items: listUnread(), nextCursor: null }));
  server.addRoute('GET /me/notification-settings', () => settings);
  server.addRoute('PATCH /me/notification-settings', ({ body }) => {
    const { method, kind, isEnabled } = updateNotificationSettingSchema.parse(body);
    settings[method][kind] = isEnabled;
    return settings;
  });

  /** Stores a notification, by default about the first portal. It emits no socket event. */
  function addNotification(overrides: Partial<Notification> = {}): Notification {
    const portal = requireRow(server.portals[0]);
    const notification: Notification = {
      id: generateId(),
      userId: String(server.me.id),
      orgId: portal.orgId,
      portalId: portal.id,
      kind: 'status',
      targetType: 'portal',
      targetId: portal.id,
      focus: {},
      text: 'The import has finished',
      createdAt: new Date().toISOString(),
      readAt: null,
      ...overrides,
    };
    notifications.unshift(notification);
    return notification;
  }

  return { settings, addNotification };
}
