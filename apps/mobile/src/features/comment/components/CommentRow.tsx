import { dateIn, formatInstant } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOrganization, useToday } from '../../../shared/session';
import { SyncStatus } from '../../../shared/sync';
import { makeStyles } from '../../../shared/theme';
import { Avatar, IconButton, Text, useScrollTarget } from '../../../shared/ui';
import { MentionText } from '../../mention';
import type { ThreadComment } from '../hooks/useComments';

interface CommentRowProps {
  comment: ThreadComment;
  isHighlighted: boolean;
  isScrollTarget: boolean;
  onEdit?(): void;
}

export function CommentRow({
  comment,
  isHighlighted,
  isScrollTarget,
  onEdit,
}: CommentRowProps): ReactNode {
  const { authorName, body, mentionedUsers, createdAt, editedAt, unsentEntry } = comment;
  const styles = useStyles();
  const ref = useScrollTarget(isScrollTarget);
  const { timeZone } = useOrganization();
  const isToday = useToday() === dateIn(timeZone, createdAt);

  return (
    <View ref={ref} collapsable={false} style={[styles.row, isHighlighted && styles.highlighted]}>
      <Avatar round name={authorName} size={34} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="strong" numberOfLines={1} style={styles.author}>
            {authorName}
          </Text>
          <Text variant="mono" color="muted">
            {formatInstant(timeZone, createdAt, isToday ? 'HH:mm' : undefined)}
          </Text>
          {editedAt && (
            <Text variant="caption" color="muted">
              Edited
            </Text>
          )}
        </View>
        <MentionText
          selectable
          body={body}
          mentionedUsers={mentionedUsers}
          color={unsentEntry ? 'muted' : 'text'}
        />
        <SyncStatus entry={unsentEntry} />
      </View>
      {onEdit && (
        <IconButton
          variant="plain"
          color="muted"
          icon="edit-2"
          label="Edit comment"
          onPress={onEdit}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
  highlighted: { backgroundColor: colors.accentTint },
  content: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  author: { flexShrink: 1 },
}));
