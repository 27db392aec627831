import { MAX_PENDING_PUSHES, type Notification, type Page } from '@toeboard/contracts';
import type { Api } from '../../../shared/api';
import type { Device } from '../../../shared/device';
import { trySetValue } from '../../../shared/device/store-helpers';
import { parseJson } from '../../../shared/parse-json';
import { getNotificationAppearance } from './notification-kinds';
import { EMPTY_PUSH_HISTORY, recordPushes, selectUnpushed, type PushHistory } from './push-history';

/** A larger batch is shown as one summary. */
export const MAX_SEPARATE_PUSHES = 3;
/** The id of every summary, so that a new one replaces the previous one in the tray. */
export const SUMMARY_ID = '00000000-0000-0000-0000-000000000000';

export interface Push {
  title: string;
  notification: Notification;
}

export interface PushPresenterOptions {
  device: Device;
  api: Api;
  userDirectory: string;
  /** Used when the tray is not permitted. */
  showBanner?(push: Push): void;
}

/** `notifications` is newest first. The result is oldest first, the order in which to show it. */
function buildPushes(notifications: readonly Notification[], maxCount: number): Push[] {
  const [newest] = notifications;
  if (newest && notifications.length > maxCount) {
    const { length } = notifications;
    const countText = length < MAX_PENDING_PUSHES ? length : `${MAX_PENDING_PUSHES - 1}+`;
    return [
      { title: `${countText} new notifications`, notification: { ...newest, id: SUMMARY_ID } },
    ];
  }
  return notifications
    .map((notification) => ({ title: getNotificationAppearance(notification).title, notification }))
    .reverse();
}

/** Shows each notification at most once on this device, from the app or the background poll. */
export class PushPresenter {
  constructor(private readonly options: PushPresenterOptions) {}

  async presentNotifications(notifications: readonly Notification[]): Promise<void> {
    const { device, showBanner } = this.options;
    const isTrayPermitted = (await device.tray.getPermission()) === 'granted';
    const unpushed = await this.claimUnpushed(notifications);
    for (const push of buildPushes(unpushed, isTrayPermitted ? MAX_SEPARATE_PUSHES : 1)) {
      if (isTrayPermitted) await device.tray.show(push.notification, push.title);
      else showBanner?.(push);
    }
  }

  /** Shows what the device missed, and dismisses what has been read, deleted or hidden since. */
  async syncWithServer(): Promise<void> {
    const { device, api } = this.options;
    // Listed before the request, so that a push shown while it is in flight is not dismissed.
    const shownIds = await device.tray.listShownIds();
    const { items } = await api.get<Page<Notification>>('/me/pushes');

    const pendingIds = new Set(items.map(({ id }) => id));
    if (items.length > 0) pendingIds.add(SUMMARY_ID);
    for (const id of shownIds) if (!pendingIds.has(id)) await device.tray.dismiss(id);
    await this.presentNotifications(items);
  }

  /** The lock keeps two browser tabs from claiming the same notification. */
  private claimUnpushed(notifications: readonly Notification[]): Promise<Notification[]> {
    const { device, userDirectory } = this.options;
    const key = `${userDirectory}/push-history`;
    return device.runExclusive(key, async () => {
      const history = parseJson<PushHistory>(device.store.get(key)) ?? EMPTY_PUSH_HISTORY;
      const unpushed = selectUnpushed(history, notifications);
      if (unpushed.length > 0) {
        trySetValue(device.store, key, JSON.stringify(recordPushes(history, unpushed)));
      }
      return unpushed;
    });
  }
}
