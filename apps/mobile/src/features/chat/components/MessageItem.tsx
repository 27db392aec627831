import { counted, formatInstant } from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../shared/device';
import { FileCard, FileImage, useOpenFile } from '../../../shared/files';
import { useOrganization } from '../../../shared/session';
import { SyncStatus } from '../../../shared/sync';
import { makeStyles } from '../../../shared/theme';
import { Avatar, Button, IconButton, Tappable, Text } from '../../../shared/ui';
import { MentionText } from '../../mention';
import type { DisplayedMessage } from '../hooks/useQueueOverlay';
import { DELETED_MESSAGE_TEXT, hasPhoto } from '../services/message-format';

const AVATAR_SIZE = 34;

function MessageAttachment({ message }: { message: DisplayedMessage }): ReactNode {
  const styles = useStyles();
  const openFile = useOpenFile();
  const { attachment } = message;
  if (!attachment) return null;
  if (!hasPhoto(message)) {
    return (
      <View style={styles.file}>
        <FileCard file={attachment} />
      </View>
    );
  }
  return (
    <Tappable
      aria-label={`Open photo ${attachment.fileName}`}
      style={styles.photoButton}
      onPress={() => void openFile(attachment)}
    >
      <FileImage source={attachment} style={styles.photo} />
    </Tappable>
  );
}

interface MessageItemProps {
  message: DisplayedMessage;
  isHighlighted: boolean;
  onShowActions(message: DisplayedMessage): void;
  /** Omitted inside a thread. */
  onOpenThread?(parentId: string): void;
}

export const MessageItem = memo(function MessageItem({
  message,
  isHighlighted,
  onShowActions,
  onOpenThread,
}: MessageItemProps): ReactNode {
  const styles = useStyles();
  const { LongPressView } = useDevice().views;
  const { timeZone } = useOrganization();
  const { id, authorName, body, replyCount, deletedAt, entry } = message;
  const time = formatInstant(timeZone, message.createdAt, 'HH:mm');

  function showActions(): void {
    if (!deletedAt) onShowActions(message);
  }

  return (
    <LongPressView
      style={[styles.message, isHighlighted && styles.highlighted]}
      onLongPress={showActions}
    >
      <Avatar round name={authorName} size={AVATAR_SIZE} />
      <View role="article" style={styles.content}>
        <View style={styles.header}>
          <Text variant="strong" numberOfLines={1} style={styles.author}>
            {authorName}
          </Text>
          <Text variant="mono" color="muted">
            {time}
          </Text>
        </View>
        {deletedAt ? <Text color="muted">{DELETED_MESSAGE_TEXT}</Text> : null}
        {body ? (
          <MentionText
            body={body}
            mentionedUsers={message.mentionedUsers}
            color={entry?.state === 'pending' ? 'muted' : undefined}
          />
        ) : null}
        <MessageAttachment message={message} />
        {replyCount > 0 && onOpenThread && (
          <Button
            variant="link"
            icon="corner-down-right"
            label={counted(replyCount, 'reply', 'replies')}
            style={styles.replies}
            onPress={() => onOpenThread(id)}
          />
        )}
        <SyncStatus entry={entry} />
      </View>
      {deletedAt ? null : (
        <IconButton
          variant="plain"
          color="muted"
          icon="more-horizontal"
          label={`Actions for the message from ${authorName} at ${time}`}
          style={styles.actionsButton}
          onPress={showActions}
        />
      )}
    </LongPressView>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  message: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  highlighted: { backgroundColor: colors.accentTint },
  content: { flex: 1, gap: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingRight: space.xxl,
  },
  author: { flexShrink: 1 },
  actionsButton: { position: 'absolute', top: 0, right: space.xs, paddingBottom: space.sm },
  // The margins absorb the padding that gives the link its 44 pt touch target.
  replies: { alignSelf: 'flex-start', marginVertical: -space.sm },
  file: { maxWidth: 420, marginVertical: space.xs },
  photoButton: { maxWidth: 260, marginVertical: space.xs },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.md },
}));
