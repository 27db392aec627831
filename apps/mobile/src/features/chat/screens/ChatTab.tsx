import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals, useRead } from '../../../shared/api';
import { AddButton, IconButton, QueryList, Screen, useDialog } from '../../../shared/ui';
import { usePortalChoice } from '../../portal/hooks/usePortalChoice';
import { ChannelRow } from '../components/ChannelRow';
import { ChannelSheet } from '../components/ChannelSheet';
import { channelList } from '../services/chat-reads';

function NewChannelButton(): ReactNode {
  const openDialog = useDialog();
  const choosePortal = usePortalChoice({
    title: 'New channel in…',
    isEligible: (portal) => portal.modules.includes('chat') && can(portal, 'channel.manage'),
    onChoose: (portalId) => openDialog((sheet) => <ChannelSheet {...sheet} portalId={portalId} />),
  });
  return choosePortal && <AddButton label="New channel" onPress={choosePortal} />;
}

export function ChatTab(): ReactNode {
  const navigation = useAppNavigation();
  const portals = usePortals();
  const channels = useRead(channelList);
  const items = portals.data?.flatMap((portal) =>
    (channels.data ?? [])
      .filter(({ portalId }) => portalId === portal.id)
      .map((channel) => ({ portal, channel })),
  );

  return (
    <Screen
      title="Chat"
      actions={
        <IconButton
          icon="search"
          label="Search messages"
          onPress={() => navigation.navigate('MessageSearch')}
        />
      }
    >
      <QueryList
        query={portals.data ? channels : portals}
        items={items}
        keyExtractor={({ channel }) => channel.id}
        getSectionTitle={({ portal }) => portal.name}
        renderItem={({ channel }) => <ChannelRow channel={channel} />}
        empty={{
          icon: 'message-circle',
          title: 'No channels yet',
          message: 'Channels appear here once you are in a portal that has Chat turned on.',
        }}
      />
      <NewChannelButton />
    </Screen>
  );
}
