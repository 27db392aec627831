import type { ChannelSummary, Message, MessagePage, MessageQuery } from '@toeboard/contracts';
import { generateId } from '../factories';
import { requireRow } from '../server/responses';

/** One channel with the server's counters and paging. It imports no React Native. */
export class MemoryChannel {
  readonly id = generateId();
  fields = { name: 'site-team', isClientVisible: false, isSubcontractorVisible: false };
  messages: Message[] = [];
  revision = 0;
  lastReadPosition = 0;
  /** Removes the channel from the channel list. */
  isHidden = false;

  constructor(readonly portalId: string) {}

  addMessage(overrides: Partial<Message> = {}): Message {
    const parent = this.messages.find(({ id }) => id === overrides.parentId);
    const position = this.messages.length + 1;
    const message: Message = {
      id: generateId(),
      channelId: this.id,
      parentId: null,
      authorId: 'other-user',
      authorName: 'Lift Supervisor',
      body: `Message ${position}`,
      attachmentKey: null,
      attachment: null,
      mentions: [],
      mentionedUsers: [],
      createdAt: new Date().toISOString(),
      deletedAt: null,
      ...overrides,
      position,
      revision: ++this.revision,
      replyCount: 0,
      replyNumber: parent ? parent.replyCount + 1 : null,
    };
    if (parent) this.updateMessage(parent.id, { replyCount: parent.replyCount + 1 });
    this.messages.push(message);
    return message;
  }

  deleteMessage(messageId: string): Message {
    const content = { body: '', attachmentKey: null, attachment: null };
    const deletedAt = new Date().toISOString();
    return this.updateMessage(messageId, { ...content, deletedAt, revision: ++this.revision });
  }

  getMessage(messageId: string | undefined): Message {
    return requireRow(this.messages.find(({ id }) => id === messageId));
  }

  getPage(query: Partial<MessageQuery>): MessagePage {
    const { afterRevision, beforePosition = Infinity, parentId, cursor, limit = 50 } = query;
    const sortKey = afterRevision === undefined ? 'position' : 'revision';
    const rows =
      sortKey === 'position'
        ? this.messages
            .filter(({ position }) => position < Number(cursor ?? beforePosition))
            .filter((message) => !parentId || message.parentId === parentId)
            .reverse()
        : this.messages
            .filter(({ revision }) => revision > Number(cursor ?? afterRevision))
            .sort((a, b) => a.revision - b.revision);
    const items = rows.slice(0, limit);
    const nextCursor = rows.length > limit ? String(items.at(-1)?.[sortKey]) : null;
    return { items, nextCursor, revision: this.revision };
  }

  getSummary(userId: string | null): ChannelSummary {
    const { id, portalId, fields, messages, revision, lastReadPosition } = this;
    const unreadCount = messages
      .slice(lastReadPosition)
      .filter(({ authorId, deletedAt }) => authorId !== userId && !deletedAt).length;
    const lastMessage = messages.at(-1) ?? null;
    return { ...fields, id, portalId, revision, lastReadPosition, unreadCount, lastMessage };
  }

  /** Replaces the object, so that earlier responses and events stay unchanged. */
  private updateMessage(messageId: string, fields: Partial<Message>): Message {
    const message = { ...this.getMessage(messageId), ...fields };
    this.messages[message.position - 1] = message;
    return message;
  }
}
