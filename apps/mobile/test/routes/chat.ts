import {
  createMessageSchema,
  messageQuerySchema,
  updateChannelSchema,
  updateReadMarkerSchema,
  type Message,
  type Portal,
} from '@toeboard/contracts';
import type { MemoryServer } from '../server/memory-server';
import { paginateRows } from '../server/responses';
import { MemoryChannel } from './chat-channel';

/** Serves one channel in `portal`, and returns it. */
export function addChatRoutes(server: MemoryServer, portal: Portal): MemoryChannel {
  const channel = new MemoryChannel(portal.id);

  function sendMessage({ body }: { body: unknown }): Message {
    const input = createMessageSchema.parse(body);
    const repeated = channel.messages.find(({ id }) => id === input.id);
    if (repeated) return repeated;
    const attachment = server.files.find(({ fileKey }) => fileKey === input.attachmentKey) ?? null;
    const author = { authorId: String(server.me.id), authorName: server.me.displayName };
    const message = channel.addMessage({ ...input, ...author, attachment });
    server.emit('message:new', message);
    return message;
  }

  server.addRoute('GET /channels', ({ query, me }) =>
    paginateRows(channel.isHidden ? [] : [channel.getSummary(me.id)], query),
  );
  server.addRoute('PATCH /channels/:id', ({ body }) =>
    Object.assign(channel.fields, updateChannelSchema.parse(body)),
  );
  server.addRoute('PUT /channels/:id/read-marker', ({ body }) => {
    channel.lastReadPosition = updateReadMarkerSchema.parse(body).lastReadPosition;
  });
  server.addRoute('GET /channels/:id/messages', ({ query }) =>
    channel.getPage(messageQuerySchema.parse(query)),
  );
  server.addRoute('POST /channels/:id/messages', sendMessage);
  server.addRoute('SOCKET /message/send', sendMessage);
  server.addRoute('GET /messages/:id', ({ params }) => channel.getMessage(params.id));
  server.addRoute('DELETE /messages/:id', ({ params }) => {
    const message = channel.deleteMessage(String(params.id));
    server.emit('message:deleted', message);
    return message;
  });
  return channel;
}
