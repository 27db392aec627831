import type { Channel, CreateChannel, CreateMessage, Message, Portal } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './factories';

export function createChannel(
  { manager, portal }: { manager: TestUser; portal: Portal },
  fields: Partial<CreateChannel> = {},
): Promise<Channel> {
  return manager.post(`/portals/${portal.id}/channels`, { name: randomUUID(), ...fields });
}

export function getMessagesRoute(channel: Channel): string {
  return `/channels/${channel.id}/messages`;
}

export function sendMessage(
  author: TestUser,
  channel: Channel,
  body: string,
  fields: Partial<CreateMessage> = {},
): Promise<Message> {
  return author.post(getMessagesRoute(channel), { body, ...fields });
}
