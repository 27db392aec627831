import type { Message, MessagePage } from '@toeboard/contracts';

/** The messages of one channel that this device holds, replies included. */
export interface MessageLog {
  /** Every message reflects all changes up to this revision, and the latest one is present. */
  revision: number;
  /** Sorted by position. Opening an old message or thread leaves gaps between ranges. */
  messages: Message[];
  /** The attachments that may be in the file cache, including those of removed messages. */
  attachmentKeys: string[];
}

export const EMPTY_LOG: MessageLog = { revision: 0, messages: [], attachmentKeys: [] };

export function listAttachmentKeys(messages: readonly Message[]): string[] {
  return messages.flatMap(({ attachmentKey }) => attachmentKey ?? []);
}

/** The result does not depend on the order of `incoming`, or on repeats in it. */
function mergeMessages(current: readonly Message[], incoming: readonly Message[]): Message[] {
  const messagesById = new Map<string, Message>();
  const replyCountsById = new Map<string, number>();
  function raiseReplyCount(id: string, count: number): void {
    replyCountsById.set(id, Math.max(count, replyCountsById.get(id) ?? 0));
  }

  for (const message of [...current, ...incoming]) {
    const { id, revision, replyCount, parentId, replyNumber } = message;
    if (revision > (messagesById.get(id)?.revision ?? 0)) messagesById.set(id, message);
    // A reply does not raise its parent's revision. Its number is the parent's new count.
    raiseReplyCount(id, replyCount);
    if (parentId && replyNumber) raiseReplyCount(parentId, replyNumber);
  }
  return [...messagesById.values()]
    .map((message) => {
      const replyCount = replyCountsById.get(message.id) ?? 0;
      return replyCount === message.replyCount ? message : { ...message, replyCount };
    })
    .sort((a, b) => a.position - b.position);
}

/** Adds `incoming`, then advances `revision` over each following change that the log holds. */
function addMessages(log: MessageLog, incoming: readonly Message[], revision: number): MessageLog {
  const messages = mergeMessages(log.messages, incoming);
  const heldRevisions = new Set(messages.map((message) => message.revision));
  while (heldRevisions.has(revision + 1)) revision += 1;
  const attachmentKeys = [...new Set([...log.attachmentKeys, ...listAttachmentKeys(incoming)])];
  return { revision, messages, attachmentKeys };
}

/** Applies `message:new` or `message:deleted`. After a missed event, `revision` stays behind. */
export function mergeEvent(log: MessageLog, message: Message): MessageLog {
  // A message after a gap waits for the catch-up. Alone, it would replace the range that is on screen.
  const followsGap = message.position > (log.messages.at(-1)?.position ?? 0) + 1;
  if (followsGap || message.revision <= log.revision) return log;
  return addMessages(log, [message], log.revision);
}

/** Adds a page of history. If the page is older than the log, the log needs a catch-up again. */
export function mergePage(log: MessageLog, page: MessagePage): MessageLog {
  return addMessages(log, page.items, Math.min(log.revision, page.revision));
}

/** Adds all the changes from `afterRevision` up to `revision`. */
export function mergeChanges(
  log: MessageLog,
  changes: { afterRevision: number; revision: number; items: Message[] },
): MessageLog {
  // `mergePage` may have lowered the log's revision since the changes were requested.
  const isContiguous = log.revision >= changes.afterRevision;
  return addMessages(log, changes.items, isContiguous ? changes.revision : log.revision);
}

/** Replaces the messages with the channel's latest page. */
export function resetLog(log: MessageLog, latestPage: MessagePage): MessageLog {
  return addMessages({ ...log, messages: [] }, latestPage.items, latestPage.revision);
}

export function truncateLog(log: MessageLog, maxMessageCount: number): MessageLog {
  return { ...log, messages: log.messages.slice(-maxMessageCount) };
}

/** Returns the gapless range that contains `position`, or else the latest range. */
export function selectRange(messages: readonly Message[], position: number | undefined): Message[] {
  let range: Message[] = [];
  let containsPosition = false;
  for (const message of messages) {
    const followsGap = message.position - 1 !== range.at(-1)?.position;
    if (followsGap && containsPosition) break;
    if (followsGap) range = [];
    range.push(message);
    if (message.position === position) containsPosition = true;
  }
  return range;
}
