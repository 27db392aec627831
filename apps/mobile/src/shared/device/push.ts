import type { Notification } from '@toeboard/contracts';

type Handler = (notification: Notification) => void;

export interface PushGateway {
  register(token: string): Promise<void>;
  onReceive(handler: Handler): () => void;
  onOpen(handler: Handler): () => void;
}

/** The system's notification tray, in which the shipped PushGateway presents notifications. */
export interface NotificationTray {
  getPermission(): Promise<'granted' | 'denied' | 'undecided'>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Replaces an entry that has the same `notification.id`. */
  show(notification: Notification, title: string): Promise<void>;
  /** Returns the ids of this app's entries that are still in the tray. */
  listShownIds(): Promise<string[]>;
  dismiss(notificationId: string): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(handler: Handler): () => void;
}
