import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePortal } from '../../../shared/api';
import { useMe } from '../../../shared/session';
import { Button, QueryFallback, Section, Text, useDialog } from '../../../shared/ui';
import { useComments, type ThreadComment } from '../hooks/useComments';
import type { CommentTarget } from '../services/comment-api';
import { CommentRow } from './CommentRow';
import { EditCommentSheet } from './EditCommentSheet';

/** The thread is not virtualized, so it renders this many comments at a time. */
const PAGE_SIZE = 30;

interface CommentThreadProps {
  target: CommentTarget;
  /** The comment to highlight and scroll to. */
  focusedCommentId?: string;
}

/** The "Comments" section of a task or a document. It must be inside a `ScrollBody`. */
export function CommentThread({ target, focusedCommentId }: CommentThreadProps): ReactNode {
  const me = useMe();
  const openDialog = useDialog();
  const isArchived = usePortal(target.portalId).data?.archived;
  const { query, comments, lastQueued } = useComments(target);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [mountedAt] = useState(Date.now);

  const hasJustCommented = lastQueued !== undefined && lastQueued.queuedAt >= mountedAt;
  const scrollTargetId = hasJustCommented ? lastQueued.id : focusedCommentId;
  const focusedIndex = comments.findIndex(({ id }) => id === focusedCommentId);
  const pageStartIndex = Math.max(0, comments.length - visibleCount);
  const startIndex = focusedIndex < 0 ? pageStartIndex : Math.min(pageStartIndex, focusedIndex);

  function editComment(comment: ThreadComment): void {
    void openDialog((sheet) => <EditCommentSheet {...sheet} target={target} comment={comment} />);
  }

  return (
    <Section title="Comments">
      {!query.data && !target.isUnsent && <QueryFallback inline query={query} />}
      {(query.data || target.isUnsent) && comments.length === 0 && (
        <Text variant="detail" color="muted">
          No comments yet. Type @ to bring someone in.
        </Text>
      )}
      {startIndex > 0 && (
        <Button
          variant="link"
          label="Show earlier comments"
          onPress={() => setVisibleCount(comments.length - startIndex + PAGE_SIZE)}
        />
      )}
      <View>
        {comments.slice(startIndex).map((comment) => (
          <CommentRow
            key={comment.id}
            comment={comment}
            isHighlighted={comment.id === focusedCommentId}
            isScrollTarget={comment.id === scrollTargetId}
            onEdit={
              comment.authorId === me.id && !isArchived ? () => editComment(comment) : undefined
            }
          />
        ))}
      </View>
    </Section>
  );
}
