import type { Message } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { Notice } from '../../../shared/ui';

interface UnreadRepliesNoticeProps {
  replies: readonly Message[];
  onOpenThread(parentId: string, messageId: string): void;
}

/** Leads to each thread with unread replies in turn, since its parent may be far up the channel. */
export function UnreadRepliesNotice({
  replies,
  onOpenThread,
}: UnreadRepliesNoticeProps): ReactNode {
  const [openedParentIds, setOpenedParentIds] = useState<Message['parentId'][]>([]);
  const unopenedReplies = replies.filter(({ parentId }) => !openedParentIds.includes(parentId));
  const [firstReply] = unopenedReplies;
  if (!firstReply?.parentId) return null;

  const { id, parentId, authorName } = firstReply;
  const threadCount = new Set(unopenedReplies.map((reply) => reply.parentId)).size;
  const openThread = (): void => {
    setOpenedParentIds([...openedParentIds, parentId]);
    onOpenThread(parentId, id);
  };

  return (
    <Notice
      tone="accent"
      icon="corner-down-right"
      message={
        threadCount > 1
          ? `New replies in ${threadCount} threads`
          : `${authorName} replied in a thread`
      }
      action={{ label: 'Read', onPress: openThread }}
    />
  );
}
