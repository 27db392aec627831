import { useEffect, useMemo } from 'react';
import { useRead } from '../../../shared/api';
import { useSession } from '../../../shared/session';
import { defineMessageLog } from '../services/chat-reads';
import { EMPTY_LOG } from '../services/message-log';
import type { Timeline } from './timeline';
import { MESSAGE_NOT_FOUND, useHistoryLoader } from './useHistoryLoader';
import { useQueueOverlay } from './useQueueOverlay';

/**
 * A message followed by all of its replies, opened at `messageId` if there is one. `query` has data
 * only once that first message has loaded.
 */
export function useThreadTimeline(
  channelId: string,
  parentId: string,
  messageId: string | undefined,
): Timeline {
  const { isOnline } = useSession();
  const log = useRead(defineMessageLog(channelId));
  const [loader, history] = useHistoryLoader(channelId);
  const { messages } = log.data ?? EMPTY_LOG;
  const thread = useMemo(
    () => messages.filter((message) => message.id === parentId || message.parentId === parentId),
    [messages, parentId],
  );
  const parent = thread.find(({ id }) => id === parentId);
  const isParentMissing = !parent;
  const areRepliesMissing = parent !== undefined && thread.length - 1 < parent.replyCount;

  const loadMissing = useMemo(() => {
    if (isParentMissing) return () => loader.loadAroundMessage(parentId);
    if (areRepliesMissing) return () => loader.loadReplies(parentId);
    return undefined;
  }, [isParentMissing, areRepliesMissing, loader, parentId]);

  const canLoad = isOnline && log.data !== undefined;
  useEffect(() => {
    if (canLoad) loadMissing?.();
  }, [canLoad, loadMissing]);

  const isFocusLoaded = !loadMissing && thread.some(({ id }) => id === messageId);
  // A reply has no thread of its own.
  const parentError = parent?.parentId ? MESSAGE_NOT_FOUND : history.error;
  return {
    query: {
      data: parent,
      error: parentError ?? log.error,
      isFetching: log.isFetching || history.isLoading,
      refetch: () => (log.data ? loadMissing?.() : log.refetch()),
    },
    history,
    messages: useQueueOverlay(thread, { log, channelId, parentId, includesLatest: true }),
    initialMessageId: isFocusLoaded ? messageId : undefined,
    loadOlder: log.data ? loadMissing : undefined,
  };
}
