import type { Notification } from '@toeboard/contracts';

type Handler = (notification: Notification) => void;

export interface PushGateway {
  register(token: string): Promise<void>;
  onReceive(handler: Handler): () => void;
  onOpen(handler: Handler): () => void;
}

/** The system's notification tray, which the shipped PushGateway shows things through. */
export interface NotificationTray {
  getPermission(): Promise<'granted' | 'denied' | 'undecided'>;
  requestPermission(): Promise<'granted' | 'denied'>;
  show(notification: Notification, title: string): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(handler: Handler): () => void;
}
