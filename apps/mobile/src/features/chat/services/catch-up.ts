import { LIMITS, type MessagePage, type MessageQuery } from '@toeboard/contracts';
import { EMPTY_LOG, mergeChanges, resetLog, type MessageLog } from './message-log';

/** A log that is further behind than this restarts from the latest page. */
const MAX_CATCH_UP_REVISIONS = 1000;

export type PageFetcher = (query: Partial<MessageQuery>) => Promise<MessagePage>;

/** Returns the cached log, brought up to the server's revision. */
export async function catchUpLog(
  fetchPage: PageFetcher,
  getCachedLog: () => Promise<MessageLog | undefined>,
): Promise<MessageLog> {
  // Socket events change the cached log during a request, so it is read again after each.
  async function restartFromLatestPage(): Promise<MessageLog> {
    const latestPage = await fetchPage({});
    return resetLog((await getCachedLog()) ?? EMPTY_LOG, latestPage);
  }

  const afterRevision = (await getCachedLog())?.revision;
  if (afterRevision === undefined) return restartFromLatestPage();

  const query = { afterRevision, limit: LIMITS.pageRows };
  let page = await fetchPage(query);
  // The count is negative after the server was restored from a backup.
  const missedCount = page.revision - afterRevision;
  if (missedCount < 0 || missedCount > MAX_CATCH_UP_REVISIONS) return restartFromLatestPage();

  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage({ ...query, cursor: page.nextCursor });
    items.push(...page.items);
  }
  const log = await getCachedLog();
  if (!log) return restartFromLatestPage();
  return mergeChanges(log, { afterRevision, revision: page.revision, items });
}
