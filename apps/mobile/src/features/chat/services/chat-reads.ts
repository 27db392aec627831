import type { ChannelSummary, MessageSearchQuery, MessageSearchResult } from '@toeboard/contracts';
import { getMessageSearchText, searchKey } from '@toeboard/shared';
import {
  defineFullList,
  definePagedList,
  defineRead,
  type Api,
  type CacheReader,
  type PagedList,
  type Read,
} from '../../../shared/api';
import { catchUpLog, type PageFetcher } from './catch-up';
import type { MessageLog } from './message-log';

/** The channels of every portal that is not archived. */
export const channelList = defineFullList<ChannelSummary>('channel', '/channels');

export function definePortalChannels(portalId: string): Read<ChannelSummary[]> {
  return defineFullList('channel', `/portals/${portalId}/channels`);
}

/** Omits `lastMessage`: socket events do not update this read, so a deletion would not reach it. */
export function defineChannelRead(channelId: string): Read<ChannelSummary> {
  const route = `/channels/${channelId}`;
  return defineRead<ChannelSummary>('channel', route, {
    load: async (api) => ({ ...(await api.get<ChannelSummary>(route)), lastMessage: null }),
  });
}

export function createPageFetcher(api: Api, channelId: string): PageFetcher {
  return (query) => api.get(`/channels/${channelId}/messages`, query);
}

export function defineMessageLog(channelId: string): Read<MessageLog> {
  return defineRead<MessageLog>('message', `/channels/${channelId}/messages`, {
    load: (api, getPrevious) => catchUpLog(createPageFetcher(api, channelId), getPrevious),
  });
}

type MessageFilter = Pick<MessageSearchQuery, 'q' | 'channelId'>;

/** Searches the cached logs, newest first. */
async function searchCachedMessages(
  cache: CacheReader,
  { q, channelId }: MessageFilter,
): Promise<MessageSearchResult[]> {
  const searchText = searchKey(q);
  const results: MessageSearchResult[] = [];
  for (const { id, portalId, name } of (await cache.get(channelList)) ?? []) {
    if (channelId && id !== channelId) continue;
    const log = await cache.get(defineMessageLog(id));
    for (const message of log?.messages ?? []) {
      if (getMessageSearchText(message).includes(searchText)) {
        results.push({ ...message, portalId, channelName: name });
      }
    }
  }
  return results.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function defineMessageSearch(params: MessageFilter): PagedList<MessageSearchResult> {
  return definePagedList('message', '/messages', {
    params,
    fallback: (cache) => searchCachedMessages(cache, params),
  });
}
