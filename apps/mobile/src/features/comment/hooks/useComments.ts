import type { Comment } from '@toeboard/contracts';
import { useRead, type ReadResult } from '../../../shared/api';
import { useQueuedEntries, type QueueEntry } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import {
  addCommentWrite,
  defineCommentList,
  editCommentWrite,
  type CommentTarget,
} from '../services/comment-api';

export interface ThreadComment extends Omit<Comment, 'targetType' | 'targetId' | 'mentions'> {
  /** The earliest unsent write of this comment. Later ones wait for it. */
  unsentEntry?: QueueEntry;
}

interface Thread {
  query: ReadResult<Comment[]>;
  /** Oldest first, with queued comments and edits applied. */
  comments: ThreadComment[];
  /** The user's latest comment that is still in the queue. */
  lastQueued: { id: string; queuedAt: number } | undefined;
}

export function useComments(target: CommentTarget): Thread {
  const me = useMe();
  const query = useRead(target.isUnsent ? null : defineCommentList(target));
  const additions = useQueuedEntries(addCommentWrite, query).filter(
    ({ input }) => input.target.id === target.id,
  );
  const edits = useQueuedEntries(editCommentWrite, query);

  const commentsById = new Map<string, ThreadComment>();
  for (const comment of [...(query.data ?? [])].reverse()) commentsById.set(comment.id, comment);

  for (const entry of additions) {
    const { id, body, mentionedUsers } = entry.input;
    if (commentsById.has(id)) continue;
    commentsById.set(id, {
      id,
      body,
      mentionedUsers,
      authorId: me.id,
      authorName: me.displayName,
      createdAt: new Date(entry.queuedAt).toISOString(),
      editedAt: null,
      unsentEntry: entry.state === 'sent' ? undefined : entry,
    });
  }

  for (const entry of edits) {
    const { id, body, mentionedUsers } = entry.input;
    const comment = commentsById.get(id);
    if (!comment) continue;
    commentsById.set(id, {
      ...comment,
      body,
      mentionedUsers,
      editedAt: new Date(entry.queuedAt).toISOString(),
      unsentEntry: comment.unsentEntry ?? (entry.state === 'sent' ? undefined : entry),
    });
  }

  const lastAddition = additions.at(-1);
  return {
    query,
    comments: [...commentsById.values()],
    lastQueued: lastAddition && { id: lastAddition.input.id, queuedAt: lastAddition.queuedAt },
  };
}
