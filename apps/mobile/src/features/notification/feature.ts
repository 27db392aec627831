import type { Feature } from '../../shared/feature';
import { NotificationSettingsRow } from './components/NotificationSettingsRow';
import { PushListener } from './components/PushListener';
import { TrayCleanup } from './components/TrayCleanup';
import { useUnreadCount } from './hooks/useFeed';
import { FeedScreen } from './screens/FeedScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { recentNotifications } from './services/notification-api';

export const notificationFeature: Feature = {
  screens: { NotificationSettings: { component: NotificationSettingsScreen, withTabBar: true } },
  tabs: { Notifications: { component: FeedScreen, useBadge: useUnreadCount } },
  slots: { background: PushListener, signedOut: TrayCleanup, profileRows: NotificationSettingsRow },
  prefetch: async ({ prefetchRead }) => {
    await prefetchRead(recentNotifications);
  },
};
