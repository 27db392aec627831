import type { ChannelSummary } from '@toeboard/contracts';
import type { ReadCache } from '../../../shared/api';
import type { KeyValueStore } from '../../../shared/device';
import { listKeySuffixes } from '../../../shared/device/store-helpers';
import { defineMessageLog } from './chat-reads';
import { listAttachmentKeys, truncateLog, type MessageLog } from './message-log';

const OFFLINE_MESSAGE_COUNT = 300;

interface SynchronizerOptions {
  cache: ReadCache;
  store: KeyValueStore;
  dataDirectory: string;
  removeFile(fileKey: string): Promise<void>;
}

/** Makes the cached message logs match a channel list. */
export class LogSynchronizer {
  /** Saves reading an unchanged log from disk. */
  private readonly syncedRevisions = new Map<string, number>();
  /** One key per cached channel, which shows after a restart that access to it was lost. */
  private readonly channelKeyPrefix: string;
  private lastRun: Promise<void> = Promise.resolve();

  constructor(private readonly options: SynchronizerOptions) {
    this.channelKeyPrefix = `${options.dataDirectory}/chat/channels/`;
  }

  /** Runs after the previous call has settled. Rejects if a log could not be fetched. */
  syncLogs(channels: readonly ChannelSummary[], signal: AbortSignal): Promise<void> {
    const run = this.lastRun.then(async () => {
      if (!signal.aborted) await this.evictUnlistedChannels(channels);
      for (const channel of channels) {
        if (!signal.aborted) await this.syncLog(channel);
      }
    });
    this.lastRun = run.catch(() => undefined);
    return run;
  }

  /** Call it when the cache may have been purged. */
  clearSyncedRevisions(): void {
    this.syncedRevisions.clear();
  }

  private async syncLog({ id, revision }: ChannelSummary): Promise<void> {
    if (this.syncedRevisions.get(id) === revision) return;
    const { cache, store } = this.options;
    store.set(this.channelKeyPrefix + id, '');
    const read = defineMessageLog(id);
    const cachedLog = await cache.peek(read);
    const isCurrent = cachedLog !== undefined && cachedLog.revision >= revision;
    await this.compactLog(id, isCurrent ? cachedLog : await cache.refetch(read));
    this.syncedRevisions.set(id, revision);
  }

  /** Drops old messages unless a screen shows them, and the files that no message references. */
  private async compactLog(channelId: string, log: MessageLog): Promise<void> {
    const { cache, removeFile } = this.options;
    const read = defineMessageLog(channelId);
    const maxCount = cache.isActive(read) ? Infinity : OFFLINE_MESSAGE_COUNT;
    const usedKeys = new Set(listAttachmentKeys(truncateLog(log, maxCount).messages));
    const unusedKeys = log.attachmentKeys.filter((key) => !usedKeys.has(key));
    if (log.messages.length <= maxCount && unusedKeys.length === 0) return;

    cache.update(read, (current) => ({
      ...truncateLog(current, maxCount),
      attachmentKeys: current.attachmentKeys.filter((key) => !unusedKeys.includes(key)),
    }));
    for (const key of unusedKeys) await removeFile(key);
  }

  private async evictUnlistedChannels(channels: readonly ChannelSummary[]): Promise<void> {
    const { cache, store, removeFile } = this.options;
    const listedIds = new Set(channels.map(({ id }) => id));
    const unlistedIds = listKeySuffixes(store, this.channelKeyPrefix).filter(
      (id) => !listedIds.has(id),
    );

    for (const id of unlistedIds) {
      const log = await cache.peek(defineMessageLog(id));
      for (const key of log?.attachmentKeys ?? []) await removeFile(key);
      await cache.evictRoute(`/channels/${id}`);
      store.remove(this.channelKeyPrefix + id);
    }
  }
}
