import type { Channel, CreateChannel, Message, UpdateChannel } from '@toeboard/contracts';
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

export function createChannel(
  api: Api,
  { portalId, ...input }: CreateChannel & { portalId: string },
): Promise<Channel> {
  return api.post(`/portals/${portalId}/channels`, { ...input, id: api.newId() });
}

export function updateChannel(
  api: Api,
  { channelId, ...patch }: UpdateChannel & { channelId: string },
): Promise<Channel> {
  return api.patch(`/channels/${channelId}`, patch);
}
