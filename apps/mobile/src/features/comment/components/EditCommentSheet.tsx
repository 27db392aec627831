import { useState, type ReactNode } from 'react';
import { useQueue } from '../../../shared/offline';
import { Sheet, useGuardedClose, type SheetControl } from '../../../shared/ui';
import { MentionComposer, type MentionDraft } from '../../mention';
import type { ThreadComment } from '../hooks/useComments';
import { editCommentWrite, getMentionSource, type CommentTarget } from '../services/comment-api';

interface EditCommentSheetProps extends SheetControl {
  target: CommentTarget;
  comment: ThreadComment;
}

export function EditCommentSheet({ target, comment, ...sheet }: EditCommentSheetProps): ReactNode {
  const { id, body, mentionedUsers } = comment;
  const queue = useQueue();
  const [draft, setDraft] = useState<MentionDraft>({ body, mentionedUsers });
  const requestClose = useGuardedClose(sheet, draft.body !== body);

  function saveEdit(edit: MentionDraft): void {
    queue.enqueue(editCommentWrite, { ...edit, id, target });
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} title="Edit comment" onClose={requestClose}>
      <MentionComposer
        autoFocus
        label="Your comment"
        sendLabel="Save comment"
        source={getMentionSource(target)}
        draft={draft}
        onChange={setDraft}
        onSend={saveEdit}
      />
    </Sheet>
  );
}
