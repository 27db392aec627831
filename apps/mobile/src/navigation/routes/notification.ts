export type NotificationRoutes = {
  NotificationSettings: undefined;
};

export const notificationPaths: Record<keyof NotificationRoutes, string> = {
  NotificationSettings: 'profile/notifications',
};
