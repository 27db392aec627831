import { MAX_PENDING_PUSHES, type Notification } from '@toeboard/contracts';

/**
 * Below MAX_PENDING_PUSHES, so that a full response always raises `watermark` above the
 * notifications that the server left out of it.
 */
const MAX_ENTRIES = MAX_PENDING_PUSHES - 1;

type HistoryEntry = Pick<Notification, 'id' | 'createdAt'>;

/**
 * What this device has already pushed. It lists ids because transactions commit out of `createdAt`
 * order, so a timestamp alone would skip some.
 */
export interface PushHistory {
  /** Newest first. */
  entries: HistoryEntry[];
  /** The `createdAt` of the newest evicted entry. Everything up to it counts as pushed. */
  watermark: string;
}

export const EMPTY_PUSH_HISTORY: PushHistory = { entries: [], watermark: '' };

function compareNewestFirst(first: HistoryEntry, second: HistoryEntry): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Returns the distinct `notifications` that are not in `history`, newest first. */
export function selectUnpushed(
  history: PushHistory,
  notifications: readonly Notification[],
): Notification[] {
  const notificationsById = new Map(notifications.map((item) => [item.id, item]));
  for (const { id } of history.entries) notificationsById.delete(id);
  return [...notificationsById.values()]
    .filter(({ createdAt }) => createdAt > history.watermark)
    .sort(compareNewestFirst);
}

export function recordPushes(
  history: PushHistory,
  notifications: readonly Notification[],
): PushHistory {
  const newEntries = notifications.map(({ id, createdAt }) => ({ id, createdAt }));
  const entries = [...newEntries, ...history.entries].sort(compareNewestFirst);
  return {
    entries: entries.slice(0, MAX_ENTRIES),
    watermark: entries[MAX_ENTRIES]?.createdAt ?? history.watermark,
  };
}
