import type { Notification, PushToken } from '@toeboard/contracts';
import { AppState, Platform } from 'react-native';
import type { LiveSocket, PushGateway } from '../../../shared/device';
import { MAX_SEPARATE_PUSHES, PushPresenter, type PushPresenterOptions } from './push-presenter';

/** Notifications that arrive closer together than this are presented as one batch. */
const DEBOUNCE_MS = 300;

type Handler = (notification: Notification) => void;

interface SocketPushOptions extends PushPresenterOptions {
  socket: LiveSocket;
}

/** Delivery is best effort: the feed has every notification, and each reconnect syncs again. */
export function ignoreDeliveryError(): void {}

/** Android pauses JavaScript timers in the background, while the socket still delivers events. */
function areTimersPaused(): boolean {
  return Platform.OS === 'android' && AppState.currentState === 'background';
}

/** The shipped PushGateway: the app's own socket and the device's tray, with no push service. */
export class SocketPushGateway implements PushGateway {
  constructor(private readonly options: SocketPushOptions) {}

  register(token: string): Promise<void> {
    return this.options.api.post('/me/push-token', { token } satisfies PushToken);
  }

  onReceive(handler: Handler): () => void {
    return this.options.socket.on('notification:new', handler);
  }

  onOpen(handler: Handler): () => void {
    return this.options.device.tray.onTap(handler);
  }

  /** Presents notifications until the returned function is called. */
  startPresenting(): () => void {
    const { socket, api } = this.options;
    // Aborting keeps a response that arrives after sign-out from reaching the tray.
    const abortController = new AbortController();
    const presenter = new PushPresenter({
      ...this.options,
      api: api.withOptions({ signal: abortController.signal }),
    });
    const received: Notification[] = [];
    let debounceTimer: ReturnType<typeof setTimeout> | undefined;

    function syncWithServer(): void {
      presenter.syncWithServer().catch(ignoreDeliveryError);
    }

    function presentBatch(): void {
      const batch = received.splice(0);
      // The server caps the events of one change, so only it has the size of a large batch.
      if (batch.length > MAX_SEPARATE_PUSHES) syncWithServer();
      else presenter.presentNotifications(batch).catch(ignoreDeliveryError);
    }

    const unsubscribers = [
      this.onReceive((notification) => {
        if (areTimersPaused()) return syncWithServer();
        received.push(notification);
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(presentBatch, DEBOUNCE_MS);
      }),
      socket.onConnect(syncWithServer),
      socket.on('access:changed', syncWithServer),
      socket.on('changed', ({ resource }) => {
        if (resource === 'notification') syncWithServer();
      }),
    ];
    if (socket.isConnected()) syncWithServer();

    return () => {
      abortController.abort();
      clearTimeout(debounceTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }
}
