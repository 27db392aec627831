import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Message, SendMessage } from '@toeboard/contracts';
import { formatMentionText, isWithinDeletionWindow, getMessageSearchText } from '@toeboard/shared';
import { and, eq, sql } from 'drizzle-orm';
import { matchVisibleMessages } from '../access/chat.access';
import type { UserChange } from '../change/change';
import {
  ConflictError,
  ForbiddenError,
  InvalidFieldError,
  NotVisibleError,
} from '../common/errors';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { channels, messages } from '../database/schema';
import { MentionService } from '../mention/mention.service';
import { NotificationTargets } from '../notification/notification-targets';
import { NotificationService } from '../notification/notification.service';
import { FileCleanupService } from '../storage/file-cleanup.service';
import { FileService } from '../storage/file.service';
import { appendMessage, type AppendResult } from './append-message';
import { findChannelViewerIds, getChannelTarget, lockChannel } from './channel-queries';
import { messageColumns } from './message-columns';
import { generateMessageId } from './message-id';
import { MessageQueryService } from './message-query.service';

const CLEARED_CONTENT = {
  body: '',
  searchText: '',
  attachmentKey: null,
  mentions: [],
  mentionedUsers: [],
};

/** A deleted message has no content left to compare. */
function isSameMessage(stored: Message, input: SendMessage, authorId: string): boolean {
  const hasSameContent =
    stored.body === input.body && stored.attachmentKey === (input.attachmentKey ?? null);
  return (
    stored.authorId === authorId &&
    stored.channelId === input.channelId &&
    stored.parentId === (input.parentId ?? null) &&
    (stored.deletedAt !== null || hasSameContent)
  );
}

@Injectable()
export class MessageService implements OnModuleInit {
  constructor(
    private readonly messageQueries: MessageQueryService,
    private readonly fileService: FileService,
    private readonly fileCleanup: FileCleanupService,
    private readonly mentionService: MentionService,
    private readonly notifications: NotificationService,
    private readonly notificationTargets: NotificationTargets,
  ) {}

  onModuleInit(): void {
    this.notificationTargets.registerTarget('message', {
      table: messages,
      rule: matchVisibleMessages,
    });
    this.fileService.registerReference({
      column: messages.attachmentKey,
      matchVisible: matchVisibleMessages,
    });
  }

  /** Serves REST and Socket.IO. A repeat returns the stored message and has no second effect. */
  async sendMessage(
    change: UserChange,
    input: SendMessage,
    idempotencyKey?: string,
  ): Promise<Message> {
    const { tx, grant, timestamp: createdAt } = change;
    const { channelId, body, parentId = null, attachmentKey = null } = input;
    const id = input.id ?? generateMessageId(grant.userId, idempotencyKey);
    // The parent is looked up after the insert, where the message would find itself.
    if (parentId === id) throw new NotVisibleError();
    const row = { id, channelId, authorId: grant.userId, body, createdAt };
    const appended = await appendMessage(tx, {
      ...row,
      searchText: getMessageSearchText({ body }),
    });
    if (!appended) return this.requireRepeatedMessage(change, id, input);

    // A message with no parent, attachment or mention needs no further query.
    const { portalId, viewerIds, position, revision } = appended;
    const replyNumber = parentId
      ? await this.incrementReplyCount(change, channelId, parentId)
      : null;
    const [attachment = null] = await this.fileService.attachFiles(
      change,
      attachmentKey ? [attachmentKey] : [],
    );
    const target = getChannelTarget(portalId, channelId);
    const mentionedUsers = await this.mentionService.resolveMentions(change, target, input);
    const mentions = mentionedUsers.map(({ userId }) => userId);
    const references = { parentId, replyNumber, attachmentKey, mentions, mentionedUsers };
    if (parentId || attachment || mentions.length > 0) {
      const searchText = getMessageSearchText({ body, attachment });
      await tx
        .update(messages)
        .set({ ...references, searchText })
        .where(eq(messages.id, id));
    }

    const message: Message = {
      ...row,
      ...references,
      authorName: grant.displayName,
      attachment,
      position,
      revision,
      replyCount: 0,
      deletedAt: null,
    };
    change.publishEvent({ portalId, userIds: viewerIds }, 'message:new', message);
    if (mentions.length > 0) await this.notifyMentionedUsers(change, message, appended);
    return message;
  }

  /** Clears the text, the attachment and the notifications. Replies remain. */
  async deleteMessage(change: UserChange, messageId: string): Promise<Message> {
    const { tx, grant } = change;
    const { channelId } = await this.messageQueries.getMessage(grant, messageId, tx);
    const channel = await lockChannel(change, channelId);
    // Read again under the lock, which a concurrent deletion may have held.
    const before = await this.messageQueries.getMessage(grant, messageId, tx);
    if (before.authorId !== grant.userId) {
      throw new ForbiddenError('You can delete only your own messages.');
    }
    if (before.deletedAt) return before;
    const { portalId } = grant.requireWritablePortal(channel.portalId);
    if (!isWithinDeletionWindow(before, change.now)) {
      throw new ConflictError('A message can be deleted only within 24 hours of sending it.');
    }

    const revision = channel.revision + 1;
    await tx.update(channels).set({ revision }).where(eq(channels.id, channelId));
    const after = getSingleRow(
      await tx
        .update(messages)
        .set({ ...CLEARED_CONTENT, revision, deletedAt: change.timestamp })
        .where(eq(messages.id, messageId))
        .returning(messageColumns),
    );
    if (before.attachmentKey) await this.fileCleanup.releaseFiles(change, [before.attachmentKey]);
    await this.notifications.deleteNotifications(change, 'message', [messageId]);

    // The audit log is append-only, so the entry must not hold the message's content.
    change.recordAudit({
      resource: 'message',
      resourceId: messageId,
      portalId,
      label: `#${channel.name}`,
      before: { channelId, createdAt: before.createdAt },
    });
    const userIds = await findChannelViewerIds(tx, channel);
    change.publishEvent({ portalId, userIds }, 'message:deleted', after);
    return after;
  }

  /** Handles a send that inserted nothing: returns the message if it is a repeat, or throws. */
  private async requireRepeatedMessage(
    change: UserChange,
    id: string,
    input: SendMessage,
  ): Promise<Message> {
    const { tx, grant } = change;
    const [stored] = await tx.select(messageColumns).from(messages).where(eq(messages.id, id));
    if (stored && isSameMessage(stored, input, grant.userId)) return stored;

    const { portalId } = await lockChannel(change, input.channelId);
    grant.requireWritablePortal(portalId);
    if (!stored) throw new NotVisibleError();
    throw new ConflictError(
      `Message id ${id} was already used for a different message`,
      'idempotency_key_reused',
    );
  }

  private async notifyMentionedUsers(
    change: UserChange,
    { id, channelId, parentId, authorName, body, mentions }: Message,
    { portalId, channelName }: AppendResult,
  ): Promise<void> {
    await this.notifications.createNotifications(change, change.grant, [
      {
        kind: 'mention',
        userIds: mentions,
        portalId,
        targetType: 'message',
        targetId: id,
        focus: { channelId, parentId: parentId ?? undefined },
        text: formatMentionText({ authorName, location: `#${channelName}`, body }),
      },
    ]);
  }

  /** Returns the new count. */
  private async incrementReplyCount(
    { tx }: UserChange,
    channelId: string,
    parentId: string,
  ): Promise<number> {
    const parent = requireVisibleRow(
      await tx
        .update(messages)
        .set({ replyCount: sql`${messages.replyCount} + 1` })
        .where(and(eq(messages.id, parentId), eq(messages.channelId, channelId)))
        .returning({ parentId: messages.parentId, replyCount: messages.replyCount }),
    );
    if (parent.parentId) {
      throw new InvalidFieldError('parentId', 'Reply to the first message of the thread');
    }
    return parent.replyCount;
  }
}
