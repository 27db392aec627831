import type {
  MarkAllRead,
  Notification,
  NotificationQuery,
  NotificationSettings,
  UnreadCount,
  UpdateNotificationSetting,
} from '@toeboard/contracts';
import { defineFullList, definePagedList, defineRead, type PagedList } from '../../../shared/api';
import { defineQueuedWrite } from '../../../shared/offline';

const MAX_OFFLINE_ROWS = 100;

export type FeedFilter = NotificationQuery['filter'];

export const recentNotifications = defineFullList<Notification>('notification', '/notifications', {
  maxRows: MAX_OFFLINE_ROWS,
});

export const unreadCountRead = defineRead<UnreadCount>(
  'notification',
  '/notifications/unread-count',
);

export const settingsRead = defineRead<NotificationSettings>(
  'notification',
  '/me/notification-settings',
);

/** The fallback is unfiltered: `useFeed` applies `filter` after the queued writes. */
export function defineFeed(filter: FeedFilter): PagedList<Notification> {
  return definePagedList<Notification>('notification', '/notifications', {
    params: { filter },
    fallback: (cache) => cache.get(recentNotifications),
  });
}

export const markReadWrite = defineQueuedWrite('notification.read', ({ id }: { id: string }) => ({
  label: 'Mark a notification as read',
  method: 'post',
  route: `/notifications/${id}/read`,
  invalidates: ['notification'],
}));

export const markAllReadWrite = defineQueuedWrite(
  'notification.readAll',
  (body: Required<MarkAllRead>) => ({
    label: 'Mark all notifications as read',
    method: 'post',
    route: '/notifications/read-all',
    body,
    invalidates: ['notification'],
  }),
);

export const updateSettingWrite = defineQueuedWrite(
  'notification.setting',
  (body: UpdateNotificationSetting) => ({
    label: 'Change a notification setting',
    method: 'patch',
    route: '/me/notification-settings',
    body,
    invalidates: ['notification'],
  }),
);
