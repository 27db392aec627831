import type { ChannelSummary, Message } from '@toeboard/contracts';
import { useEffect, useMemo, useState } from 'react';
import { useRead } from '../../../shared/api';
import { useMe, useSession } from '../../../shared/session';
import { defineMessageLog } from '../services/chat-reads';
import { EMPTY_LOG, selectRange } from '../services/message-log';
import type { Timeline } from './timeline';
import { useHistoryLoader } from './useHistoryLoader';
import { useQueueOverlay } from './useQueueOverlay';
import { useMarkRead } from './useReadMarkers';

/** A channel with a longer history opens at its end on a person's first visit. */
const MAX_FIRST_VISIT_UNREAD_COUNT = 50;

interface ChannelTimeline extends Timeline {
  /** The replies that were unread when the screen opened. */
  unreadReplies: Message[];
}

function getUnreadRange(channel: ChannelSummary): { from: number; to: number } | undefined {
  const { unreadCount, lastReadPosition, lastMessage } = channel;
  if (unreadCount === 0 || !lastMessage) return undefined;
  if (lastReadPosition === 0 && unreadCount > MAX_FIRST_VISIT_UNREAD_COUNT) return undefined;
  return { from: lastReadPosition + 1, to: lastMessage.position };
}

/** The channel's messages around `messageId`, the first unread message, or the latest one. */
export function useChannelTimeline(
  channel: ChannelSummary,
  messageId: string | undefined,
): ChannelTimeline {
  const me = useMe();
  const { isOnline } = useSession();
  const log = useRead(defineMessageLog(channel.id));
  const [loader, history] = useHistoryLoader(channel.id);
  // Captured on opening, because the marker then moves.
  const [unreadRange] = useState(() => getUnreadRange(channel));
  const [isAnchored, setIsAnchored] = useState(true);
  const { messages } = log.data ?? EMPTY_LOG;

  const anchor = messages.find(({ id, position }) =>
    messageId ? id === messageId : position === unreadRange?.from,
  );
  const needsAnchor = isAnchored && !anchor && log.data !== undefined && isOnline;
  useEffect(() => {
    if (!needsAnchor) return;
    if (messageId) loader.loadAroundMessage(messageId);
    else if (unreadRange) loader.loadAround(unreadRange.from);
  }, [needsAnchor, loader, messageId, unreadRange]);

  const anchorPosition = isAnchored ? anchor?.position : undefined;
  const range = useMemo(() => selectRange(messages, anchorPosition), [messages, anchorPosition]);
  const topLevelMessages = useMemo(() => range.filter(({ parentId }) => !parentId), [range]);
  const firstPosition = range[0]?.position ?? 1;
  const lastPosition = range.at(-1)?.position ?? 0;
  const includesLatest = range.at(-1) === messages.at(-1);
  // While the anchor loads, `range` is the latest one, which the user is about to leave.
  useMarkRead(channel, needsAnchor && !history.error ? 0 : lastPosition);

  function isUnread({ position, authorId, deletedAt }: Message): boolean {
    if (!unreadRange || deletedAt || authorId === me.id) return false;
    return position >= unreadRange.from && position <= unreadRange.to;
  }
  const firstUnreadId = messages.find((message) => !message.parentId && isUnread(message))?.id;

  return {
    query: log,
    history,
    messages: useQueueOverlay(topLevelMessages, {
      log,
      channelId: channel.id,
      parentId: null,
      includesLatest,
    }),
    initialMessageId: anchorPosition ? (messageId ?? firstUnreadId) : undefined,
    firstUnreadId,
    unreadReplies: messages.filter((message) => message.parentId && isUnread(message)),
    loadOlder: firstPosition > 1 ? () => loader.loadBefore(firstPosition) : undefined,
    loadNewer: includesLatest ? undefined : () => loader.loadAfter(lastPosition),
    showLatest: includesLatest ? undefined : () => setIsAnchored(false),
  };
}
