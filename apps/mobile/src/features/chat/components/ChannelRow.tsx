import type { ChannelSummary } from '@toeboard/contracts';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useMe } from '../../../shared/session';
import { Avatar, CountBadge, Row, Stack, Text } from '../../../shared/ui';
import { formatAudience, isInternalChannel } from '../services/channel-audience';
import { formatPreview } from '../services/message-format';
import { SentAt } from './SentAt';

const MAX_PREVIEW_LENGTH = 200;

export const ChannelRow = memo(function ChannelRow({
  channel,
}: {
  channel: ChannelSummary;
}): ReactNode {
  const me = useMe();
  const navigation = useAppNavigation();
  const { id, name, lastMessage, unreadCount } = channel;
  const hasUnread = unreadCount > 0;
  const authorName = lastMessage?.authorId === me.id ? 'You' : lastMessage?.authorName;
  const preview = lastMessage
    ? `${authorName}: ${formatPreview(lastMessage).slice(0, MAX_PREVIEW_LENGTH)}`
    : 'No messages yet';
  const labelParts = [name, formatAudience(channel), hasUnread && `${unreadCount} unread`, preview];

  return (
    <Row
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={name}
      leading={<Avatar icon={isInternalChannel(channel) ? 'lock' : 'hash'} />}
      subtitle={
        <Text variant="caption" color={hasUnread ? 'text' : 'muted'} numberOfLines={1}>
          {preview}
        </Text>
      }
      indicator={
        lastMessage && (
          <Stack align="flex-end" gap="none">
            <SentAt instant={lastMessage.createdAt} color={hasUnread ? 'accent' : 'muted'} />
            <Stack row>
              <CountBadge count={unreadCount} />
            </Stack>
          </Stack>
        )
      }
      onPress={() => navigation.navigate('Channel', { channelId: id })}
    />
  );
});
