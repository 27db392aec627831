import type { ChannelSummary } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortal } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { IconButton, QueryScreen, useActionSheet, useDialog } from '../../../shared/ui';
import { ChannelSheet } from '../components/ChannelSheet';
import { Conversation } from '../components/Conversation';
import { UnreadRepliesNotice } from '../components/UnreadRepliesNotice';
import { useChannel } from '../hooks/useChannels';
import { useChannelTimeline } from '../hooks/useChannelTimeline';
import { formatAudience } from '../services/channel-audience';

function ChannelMenuButton({ channel }: { channel: ChannelSummary }): ReactNode {
  const { id: channelId, portalId } = channel;
  const navigation = useAppNavigation();
  const portal = usePortal(portalId).data;
  const openDialog = useDialog();
  const showActionSheet = useActionSheet();

  function showMenu(): void {
    void showActionSheet({
      title: `# ${channel.name}`,
      subtitle: formatAudience(channel),
      actions: [
        {
          label: 'Search this channel',
          icon: 'search',
          onPress: () => navigation.navigate('MessageSearch', { channelId }),
        },
        {
          label: 'Open portal',
          detail: portal?.name,
          icon: 'grid',
          onPress: () => navigation.navigate('PortalHome', { portalId }),
        },
        portal &&
          can(portal, 'channel.manage') && {
            label: 'Edit channel',
            detail: 'Its name and who can read it',
            icon: 'edit-2',
            onPress: () =>
              openDialog((sheet) => (
                <ChannelSheet {...sheet} portalId={portalId} channel={channel} />
              )),
          },
      ],
    });
  }

  return <IconButton icon="more-horizontal" label="Channel options" onPress={showMenu} />;
}

interface ChannelViewProps {
  channel: ChannelSummary;
  messageId: string | undefined;
}

function ChannelView({ channel, messageId }: ChannelViewProps): ReactNode {
  const navigation = useAppNavigation();
  const timeline = useChannelTimeline(channel, messageId);

  const openThread = useLatestCallback((parentId: string, replyId?: string) => {
    const focus = replyId ? { messageId: replyId } : {};
    navigation.navigate('Thread', { channelId: channel.id, parentId, ...focus });
  });

  return (
    <Conversation
      channel={channel}
      parentId={null}
      timeline={timeline}
      highlightedId={messageId}
      onOpenThread={openThread}
      actions={<ChannelMenuButton channel={channel} />}
      notice={<UnreadRepliesNotice replies={timeline.unreadReplies} onOpenThread={openThread} />}
    />
  );
}

export function ChannelScreen({ route }: ScreenProps<'Channel'>): ReactNode {
  const { channelId, messageId } = route.params;
  return (
    <QueryScreen query={useChannel(channelId)} title="Channel">
      {(channel) => (
        <ChannelView key={`${channelId}/${messageId}`} channel={channel} messageId={messageId} />
      )}
    </QueryScreen>
  );
}
