import { can } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePortals, useRead } from '../../../shared/api';
import {
  AddButton,
  IconButton,
  QueryList,
  Screen,
  useActionSheet,
  useDialog,
} from '../../../shared/ui';
import { ChannelRow } from '../components/ChannelRow';
import { ChannelSheet } from '../components/ChannelSheet';
import { channelList } from '../services/chat-reads';

function NewChannelButton(): ReactNode {
  const openDialog = useDialog();
  const showActionSheet = useActionSheet();
  const managedPortals = (usePortals().data ?? []).filter(
    (portal) => portal.modules.includes('chat') && can(portal, 'channel.manage'),
  );
  const [firstPortal] = managedPortals;
  if (!firstPortal) return null;

  function openForm(portalId: string): Promise<void> {
    return openDialog((sheet) => <ChannelSheet {...sheet} portalId={portalId} />);
  }

  function choosePortal(): Promise<void> {
    return showActionSheet({
      title: 'New channel in…',
      actions: managedPortals.map(({ id, name }) => ({ label: name, onPress: () => openForm(id) })),
    });
  }

  return (
    <AddButton
      label="New channel"
      onPress={() => void (managedPortals.length > 1 ? choosePortal() : openForm(firstPortal.id))}
    />
  );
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
