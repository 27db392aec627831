import type { Message } from '@toeboard/contracts';
import { useMemo } from 'react';
import type { ReadResult } from '../../../shared/api';
import { useQueuedEntries, type QueueEntry } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import { deleteMessageWrite, sendMessageWrite } from '../services/chat-writes';
import type { MessageLog } from '../services/message-log';

export interface DisplayedMessage extends Omit<
  Message,
  'position' | 'revision' | 'replyNumber' | 'mentions' | 'attachmentKey'
> {
  /** Undefined until the log holds the message. */
  position?: number;
  /** The queued send or deletion of this message. */
  entry?: QueueEntry;
}

interface OverlayOptions {
  log: ReadResult<MessageLog>;
  channelId: string;
  parentId: string | null;
  /** Queued messages are appended only to a range that ends at the latest message. */
  includesLatest: boolean;
}

/** Returns `messages` with queued deletions applied and queued messages appended. */
export function useQueueOverlay(
  messages: readonly Message[],
  { log, channelId, parentId, includesLatest }: OverlayOptions,
): DisplayedMessage[] {
  const { id: authorId, displayName: authorName } = useMe();
  const sends = useQueuedEntries(sendMessageWrite, log);
  const deletions = useQueuedEntries(deleteMessageWrite, log);

  return useMemo(() => {
    const storedMessages = messages.map((message): DisplayedMessage => {
      const entry = deletions.find(({ input }) => input.id === message.id);
      if (!entry) return message;
      if (entry.state === 'rejected') return { ...message, entry };
      const deletedAt = new Date(entry.queuedAt).toISOString();
      return { ...message, entry, deletedAt, body: '', attachment: null };
    });
    if (!includesLatest) return storedMessages;

    const storedIds = new Set(messages.map(({ id }) => id));
    const queuedMessages = sends
      .filter(({ input }) => input.channelId === channelId && input.parentId === parentId)
      .filter(({ input }) => !storedIds.has(input.id))
      .map((entry): DisplayedMessage => {
        const createdAt = new Date(entry.queuedAt).toISOString();
        return {
          ...entry.input,
          entry,
          authorId,
          authorName,
          createdAt,
          deletedAt: null,
          replyCount: 0,
        };
      });
    return [...storedMessages, ...queuedMessages];
  }, [messages, sends, deletions, channelId, parentId, includesLatest, authorId, authorName]);
}
