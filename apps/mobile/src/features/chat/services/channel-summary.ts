import type { ChannelSummary, Message } from '@toeboard/contracts';

/** Applies a message event that directly follows the summary's revision, and ignores any other. */
export function applyMessageEvent(
  channel: ChannelSummary,
  message: Message,
  userId: string,
): ChannelSummary {
  if (message.channelId !== channel.id || message.revision !== channel.revision + 1) return channel;
  const isLast = message.position >= (channel.lastMessage?.position ?? 0);
  const isUnread = message.position > channel.lastReadPosition && message.authorId !== userId;
  const unreadChange = message.deletedAt ? -1 : 1;
  return {
    ...channel,
    revision: message.revision,
    lastMessage: isLast ? message : channel.lastMessage,
    unreadCount: channel.unreadCount + (isUnread ? unreadChange : 0),
  };
}

/** Clears the unread count if `position` reaches the last message. Other counts need the server. */
export function applyReadPosition(channel: ChannelSummary, position: number): ChannelSummary {
  if (position < (channel.lastMessage?.position ?? 0)) return channel;
  return { ...channel, lastReadPosition: position, unreadCount: 0 };
}
