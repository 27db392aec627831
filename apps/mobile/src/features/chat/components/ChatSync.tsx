import type { Message } from '@toeboard/contracts';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useCache, useRead } from '../../../shared/api';
import { useDevice } from '../../../shared/device';
import { useFileStore } from '../../../shared/files';
import { useDataDirectory, useQueue, useQueuedEntries } from '../../../shared/offline';
import { useOnAccessCheck, useOnConnect, useSocketEvent } from '../../../shared/realtime';
import { useMe } from '../../../shared/session';
import { useFlushReadMarkers } from '../hooks/useReadMarkers';
import { applyMessageEvent } from '../services/channel-summary';
import { channelList, defineMessageLog } from '../services/chat-reads';
import { sendMessageWrite } from '../services/chat-writes';
import { LogSynchronizer } from '../services/log-synchronizer';
import { mergeEvent } from '../services/message-log';

/** Selects the acknowledged queue entries of any age. */
const SINCE_EPOCH = { fetchedAt: 1 };

function useLogSynchronizer(): LogSynchronizer {
  const cache = useCache();
  const { store } = useDevice();
  const { removeFile } = useFileStore();
  const dataDirectory = useDataDirectory();
  return useMemo(
    () => new LogSynchronizer({ cache, store, dataDirectory, removeFile }),
    [cache, store, dataDirectory, removeFile],
  );
}

/**
 * Applies socket events to the cache. A reconnect or a missed event refetches the channel list, and
 * each log that is behind its channel's revision then catches up over REST.
 */
export function ChatSync(): null {
  const me = useMe();
  const cache = useCache();
  const queue = useQueue();
  const synchronizer = useLogSynchronizer();
  const flushReadMarkers = useFlushReadMarkers();
  const { data: channels, fetchedAt, isFetching } = useRead(channelList, { tracksRefetch: true });
  const entries = useQueuedEntries(sendMessageWrite, SINCE_EPOCH);

  async function handleMessageEvent(message: Message): Promise<void> {
    const logRead = defineMessageLog(message.channelId);
    // `peek` loads the log from disk, because `update` changes only what is in memory.
    await cache.peek(logRead);
    cache.update(logRead, (log) => mergeEvent(log, message));
    cache.update(channelList, (list) =>
      list.map((item) => applyMessageEvent(item, message, me.id)),
    );

    const channel = (await cache.peek(channelList))?.find(({ id }) => id === message.channelId);
    const hasMissedEvent = !channel || channel.revision < message.revision;
    // A response in flight may predate this event, and would overwrite it.
    if (hasMissedEvent || isFetching) await cache.invalidate(['channel']);
    // Search results may hold the deleted text.
    if (message.deletedAt) await cache.invalidate(['message']);
  }

  useSocketEvent('message:new', (message) => void handleMessageEvent(message));
  useSocketEvent('message:deleted', (message) => void handleMessageEvent(message));
  useSocketEvent('read:update', ({ channelId, lastReadPosition }) => {
    const channel = channels?.find(({ id }) => id === channelId);
    const isBehind = channel !== undefined && channel.lastReadPosition < lastReadPosition;
    if (isBehind || isFetching) void cache.invalidate(['channel']);
  });
  useOnConnect(() => void flushReadMarkers());
  useOnAccessCheck(() => synchronizer.clearSyncedRevisions());

  // An entry holds a copy of the text, which a later deletion would not reach.
  const discardSyncedEntries = useEffectEvent((syncedAt: number) => {
    for (const { id, sentAt } of entries) {
      if (sentAt !== undefined && sentAt <= syncedAt) queue.discard(id);
    }
  });

  useEffect(() => {
    if (!channels) return undefined;
    const controller = new AbortController();
    synchronizer.syncLogs(channels, controller.signal).then(
      () => {
        if (!controller.signal.aborted) discardSyncedEntries(fetchedAt);
      },
      // The next fetch of the list, as on a reconnect, runs this effect again.
      () => undefined,
    );
    return () => controller.abort();
  }, [synchronizer, channels, fetchedAt]);

  return null;
}
