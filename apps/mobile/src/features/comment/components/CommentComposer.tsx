import type { ReactNode } from 'react';
import { useDraft, useQueue } from '../../../shared/offline';
import { EMPTY_MENTION_DRAFT, MentionComposer, type MentionSource } from '../../mention';
import { addCommentWrite, getMentionSource, type CommentTarget } from '../services/comment-api';

interface CommentComposerProps extends Pick<MentionSource, 'canOpen'> {
  target: CommentTarget;
  /** Completes "Visible to …", such as `staff and clients`. */
  audience: string;
}

/** The comment box, for a screen's `footer`. */
export function CommentComposer({ target, audience, canOpen }: CommentComposerProps): ReactNode {
  const queue = useQueue();
  const [draft, setDraft] = useDraft(`comment/${target.id}`, EMPTY_MENTION_DRAFT);
  return (
    <MentionComposer
      label="Comment"
      sendLabel="Send comment"
      hint={`Visible to ${audience}`}
      source={{ ...getMentionSource(target), canOpen }}
      draft={draft}
      onChange={setDraft}
      onSend={(comment) =>
        queue.enqueue(addCommentWrite, { ...comment, id: queue.newId(), target })
      }
    />
  );
}
