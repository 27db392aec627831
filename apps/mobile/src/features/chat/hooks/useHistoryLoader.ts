import { LIMITS, type Message, type MessagePage, type MessageQuery } from '@toeboard/contracts';
import { useMemo, useState } from 'react';
import { ApiError, useApi, useCache } from '../../../shared/api';
import { createPageFetcher, defineMessageLog } from '../services/chat-reads';
import { mergePage } from '../services/message-log';

const PAGE_SIZE = 50;

export const MESSAGE_NOT_FOUND = new ApiError({
  statusCode: 404,
  code: 'not_found',
  message: 'This message is no longer available.',
});

/** Each method adds messages to the channel's log, which must already be loaded. */
interface HistoryLoader {
  loadBefore(position: number): void;
  loadAfter(position: number): void;
  loadAround(position: number): void;
  loadAroundMessage(messageId: string): void;
  loadReplies(parentId: string): void;
}

export interface HistoryState {
  isLoading: boolean;
  error: unknown;
}

export function useHistoryLoader(channelId: string): [HistoryLoader, HistoryState] {
  const api = useApi();
  const cache = useCache();
  const [requestCount, setRequestCount] = useState(0);
  const [error, setError] = useState<unknown>(null);

  const loader = useMemo((): HistoryLoader => {
    const read = defineMessageLog(channelId);
    const fetchPage = createPageFetcher(api, channelId);

    async function addPage(query: Partial<MessageQuery>): Promise<MessagePage> {
      const page = await fetchPage({ limit: PAGE_SIZE, ...query });
      const logRevision = (await cache.peek(read))?.revision ?? 0;
      cache.update(read, (log) => mergePage(log, page));
      if (page.revision < logRevision) await cache.refetch(read);
      return page;
    }

    function addPageAround(position: number): Promise<MessagePage> {
      return addPage({ beforePosition: position + PAGE_SIZE, limit: 2 * PAGE_SIZE });
    }

    async function addPageAroundMessage(messageId: string): Promise<MessagePage> {
      const message = await api.get<Message>(`/messages/${messageId}`);
      if (message.channelId !== channelId) throw MESSAGE_NOT_FOUND;
      return addPageAround(message.position);
    }

    async function addReplies(parentId: string, cursor?: string): Promise<void> {
      const { nextCursor } = await addPage({ parentId, cursor, limit: LIMITS.pageRows });
      if (nextCursor) await addReplies(parentId, nextCursor);
    }

    function trackRequest(request: Promise<unknown>): void {
      setError(null);
      setRequestCount((count) => count + 1);
      void request.catch(setError).finally(() => setRequestCount((count) => count - 1));
    }

    return {
      loadBefore: (position) => trackRequest(addPage({ beforePosition: position })),
      // Positions have no gaps, so the following page is the one that ends PAGE_SIZE later.
      loadAfter: (position) => trackRequest(addPage({ beforePosition: position + PAGE_SIZE + 1 })),
      loadAround: (position) => trackRequest(addPageAround(position)),
      loadAroundMessage: (messageId) => trackRequest(addPageAroundMessage(messageId)),
      loadReplies: (parentId) => trackRequest(addReplies(parentId)),
    };
  }, [api, cache, channelId]);

  return [loader, { isLoading: requestCount > 0, error }];
}
