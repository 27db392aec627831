import type { Portal } from '@toeboard/contracts';
import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import { AddButton, QueryList, useDialog } from '../../../shared/ui';
import { formatAudience } from '../services/channel-audience';
import { channelList, definePortalChannels } from '../services/chat-reads';
import { ChannelRow } from './ChannelRow';
import { ChannelSheet } from './ChannelSheet';

/** A portal's channels, grouped by who can read them. */
export function PortalChannels({ portal }: { portal: Portal }): ReactNode {
  const openDialog = useDialog();
  const query = useRead(portal.archived ? definePortalChannels(portal.id) : channelList);
  const channels = query.data
    ?.filter(({ portalId }) => portalId === portal.id)
    .sort((a, b) => formatAudience(a).localeCompare(formatAudience(b)));

  return (
    <>
      <QueryList
        query={query}
        items={channels}
        keyExtractor={({ id }) => id}
        getSectionTitle={(channel) => formatAudience(channel)}
        renderItem={(channel) => <ChannelRow channel={channel} />}
        empty={{
          icon: 'message-circle',
          title: 'No channels for you yet',
          message: "Ask this portal's manager to share a channel with you.",
        }}
      />
      {can(portal, 'channel.manage') && (
        <AddButton
          label="New channel"
          onPress={() =>
            void openDialog((sheet) => <ChannelSheet {...sheet} portalId={portal.id} />)
          }
        />
      )}
    </>
  );
}
