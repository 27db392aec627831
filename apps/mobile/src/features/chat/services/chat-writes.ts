import type { Channel, CreateChannel, Message } from '@toeboard/contracts';
import type { Api } from '../../../shared/api';
import { defineQueuedWrite } from '../../../shared/offline';

interface OutgoingMessage extends Pick<
  Message,
  'id' | 'channelId' | 'parentId' | 'body' | 'mentionedUsers' | 'attachment'
> {
  channelName: string;
}

// Both writes invalidate only the channel list. `ChatSync` then fetches what the socket missed.
export const sendMessageWrite = defineQueuedWrite('message.send', (input: OutgoingMessage) => {
  const { id, channelId, parentId, body, mentionedUsers, attachment } = input;
  const mentions = mentionedUsers.map(({ userId }) => userId);
  const fields = { id, parentId, body, mentions, attachmentKey: attachment?.fileKey };
  return {
    label: `Message in #${input.channelName}`,
    preview: body,
    method: 'post',
    route: `/channels/${channelId}/messages`,
    body: fields,
    message: { ...fields, channelId },
    invalidates: ['channel'],
  };
});

export const deleteMessageWrite = defineQueuedWrite(
  'message.delete',
  ({ id, channelName }: Pick<OutgoingMessage, 'id' | 'channelName'>) => ({
    label: `Delete a message in #${channelName}`,
    method: 'delete',
    route: `/messages/${id}`,
    invalidates: ['channel'],
  }),
);

interface ChannelSave {
  portalId: string;
  /** Omitted for a new channel. */
  channelId?: string;
  fields: CreateChannel;
}

export function saveChannel(api: Api, save: ChannelSave): Promise<Channel> {
  const { portalId, channelId, fields } = save;
  if (channelId) return api.patch(`/channels/${channelId}`, fields);
  return api.post(`/portals/${portalId}/channels`, { ...fields, id: api.newId() });
}
