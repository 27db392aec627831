import type { Notification } from '@toeboard/contracts';
import { useMemo } from 'react';
import { usePagedList, useRead, type PagedResult } from '../../../shared/api';
import { useQueuedEntries, type QueueEntry } from '../../../shared/offline';
import {
  defineFeed,
  markAllReadWrite,
  markReadWrite,
  unreadCountRead,
  type FeedFilter,
} from '../services/notification-api';

function isApplied({ state }: QueueEntry): boolean {
  return state !== 'rejected';
}

/** The feed, with queued "mark as read" writes applied. */
export function useFeed(filter: FeedFilter): PagedResult<Notification> {
  const feed = usePagedList(defineFeed(filter), { keepPrevious: true });
  const readEntries = useQueuedEntries(markReadWrite, feed);
  const readAllEntries = useQueuedEntries(markAllReadWrite, feed);

  const items = useMemo(() => {
    function applyQueuedWrites(item: Notification): Notification {
      const entry = [
        ...readEntries.filter(({ input }) => input.id === item.id),
        ...readAllEntries.filter(({ input }) => input.createdUntil >= item.createdAt),
      ].find(isApplied);
      return entry ? { ...item, readAt: new Date(entry.queuedAt).toISOString() } : item;
    }
    return feed.items.map(applyQueuedWrites).filter(({ readAt }) => filter === 'all' || !readAt);
  }, [feed.items, readEntries, readAllEntries, filter]);

  return { ...feed, items };
}

export function useUnreadCount(): number {
  const result = useRead(unreadCountRead);
  const readEntries = useQueuedEntries(markReadWrite, result).filter(isApplied);
  const isAllRead = useQueuedEntries(markAllReadWrite, result).some(isApplied);
  if (!result.data || isAllRead) return 0;
  return Math.max(0, result.data.unreadCount - readEntries.length);
}
