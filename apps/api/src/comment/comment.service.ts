import { Injectable } from '@nestjs/common';
import type {
  Comment,
  CommentQuery,
  CreateComment,
  MentionedUser,
  Page,
  PortalMember,
  SearchPageQuery,
  UpdateComment,
} from '@toeboard/contracts';
import { filterMentionedUsers, formatMentionText } from '@toeboard/shared';
import { and, eq, getTableColumns } from 'drizzle-orm';
import {
  matchVisibleComments,
  requireCommentTarget,
  restrictToComment,
  type CommentTarget,
  type CommentTargetKey,
} from '../access/comment.access';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { publishToPortal } from '../change/publish';
import { ForbiddenError } from '../common/errors';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { getSingleRow, pickChangedFields, requireVisibleRow } from '../database/rows';
import { comments, users, type CommentRow } from '../database/schema';
import { MentionService } from '../mention/mention.service';
import { NotificationService, type NotificationInput } from '../notification/notification.service';

const TARGET_ID_FIELDS = { task: 'taskId', document: 'documentId' } as const;

function getTargetKey({ id, taskId, documentId }: CommentRow): CommentTargetKey {
  if (taskId) return { targetType: 'task', targetId: taskId };
  if (documentId) return { targetType: 'document', targetId: documentId };
  throw new Error(`Comment ${id} has neither taskId nor documentId`);
}

function toComment(row: CommentRow, authorName: string): Comment {
  const { id, authorId, body, mentionedUsers, createdAt, editedAt } = row;
  const mentions = mentionedUsers.map(({ userId }) => userId);
  return {
    id,
    ...getTargetKey(row),
    authorId,
    authorName,
    body,
    mentions,
    mentionedUsers,
    createdAt,
    editedAt,
  };
}

/** `deduplicationKey` limits each user to one notification per comment, however often it is edited. */
function buildNotification(target: CommentTarget, comment: Comment): Required<NotificationInput> {
  const { id, targetType, targetId, authorName, body } = comment;
  return {
    kind: 'mention',
    portalId: target.portalId,
    targetType,
    targetId,
    focus: { commentId: id },
    userIds: comment.mentions,
    text: formatMentionText({ authorName, location: `"${target.title}"`, body }),
    deduplicationKey: `comment:${id}`,
  };
}

@Injectable()
export class CommentService {
  constructor(
    private readonly database: Database,
    private readonly mentions: MentionService,
    private readonly notifications: NotificationService,
  ) {}

  async listComments(
    grant: Grant,
    key: CommentTargetKey,
    query: CommentQuery,
  ): Promise<Page<Comment>> {
    await requireCommentTarget(this.database.orm, grant, key);
    const keyset = new Keyset({ sequence: comments.sequence }, query.order);
    const targetIdColumn = comments[TARGET_ID_FIELDS[key.targetType]];
    const rows = await this.database.orm
      .select({ ...getTableColumns(comments), authorName: users.displayName })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId))
      .where(
        and(
          eq(targetIdColumn, key.targetId),
          matchVisibleComments(grant),
          keyset.matchAfterCursor(query),
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(query.limit + 1);
    return mapPage(keyset.toPage(rows, query), (row) => toComment(row, row.authorName));
  }

  async listCandidates(
    grant: Grant,
    key: CommentTargetKey,
    query: SearchPageQuery,
  ): Promise<Page<PortalMember>> {
    const target = await requireCommentTarget(this.database.orm, grant, key);
    return this.mentions.listCandidates(grant, target, query);
  }

  async createComment(
    change: UserChange,
    key: CommentTargetKey,
    input: CreateComment,
  ): Promise<Comment> {
    const { grant, tx } = change;
    const target = await requireCommentTarget(tx, grant, key);
    grant.requireWritablePortal(target.portalId);
    const mentionedUsers = await this.mentions.resolveMentions(change, target, input);
    const rows = await tx
      .insert(comments)
      .values({
        id: input.id,
        orgId: grant.orgId,
        portalId: target.portalId,
        [TARGET_ID_FIELDS[key.targetType]]: key.targetId,
        subcontractorId: target.subcontractorId,
        authorId: grant.userId,
        body: input.body,
        mentionedUsers,
        createdAt: change.timestamp,
      })
      .returning();
    const comment = toComment(getSingleRow(rows), grant.displayName);
    await this.completeChange(change, target, comment);
    return comment;
  }

  async updateComment(
    change: UserChange,
    commentId: string,
    input: UpdateComment,
  ): Promise<Comment> {
    const { grant, tx } = change;
    const isComment = and(eq(comments.id, commentId), matchVisibleComments(grant));
    const previous = requireVisibleRow(
      await tx.select().from(comments).where(isComment).for('update'),
    );
    const thread = await requireCommentTarget(tx, grant, getTargetKey(previous));
    const target = restrictToComment(thread, commentId);
    if (previous.authorId !== grant.userId) {
      throw new ForbiddenError('You can only edit your own comments.');
    }
    grant.requireWritablePortal(target.portalId);

    const mentionedUsers = await this.resolveEditedMentions(change, target, previous, input);
    const changedFields = pickChangedFields(previous, { body: input.body, mentionedUsers });
    if (Object.keys(changedFields).length === 0) return toComment(previous, grant.displayName);

    const rows = await tx
      .update(comments)
      .set({ ...changedFields, editedAt: change.timestamp })
      .where(isComment)
      .returning();
    const comment = toComment(getSingleRow(rows), grant.displayName);
    await this.notifications.replaceText(change, buildNotification(target, comment));
    await this.completeChange(change, target, comment, previous);
    return comment;
  }

  /** A mention that is still in the text keeps its stored name, which may predate a rename. */
  private async resolveEditedMentions(
    change: UserChange,
    target: CommentTarget,
    previous: CommentRow,
    input: UpdateComment,
  ): Promise<MentionedUser[]> {
    const retainedUsers = filterMentionedUsers(input.body, previous.mentionedUsers);
    const mentions = input.mentions ?? retainedUsers.map(({ userId }) => userId);
    const resolvedUsers = await this.mentions.resolveMentions(change, target, {
      ...input,
      mentions,
    });
    return resolvedUsers.map(
      (user) => retainedUsers.find(({ userId }) => userId === user.userId) ?? user,
    );
  }

  /** Audits, notifies and publishes a saved comment. `previous` is undefined for a new one. */
  private async completeChange(
    change: UserChange,
    target: CommentTarget,
    comment: Comment,
    previous?: CommentRow,
  ): Promise<void> {
    const { portalId, targetType, targetId, title, row } = target;
    // The audit log is append-only, so it omits the text that an edit may have to remove.
    change.recordAudit({
      resource: 'comment',
      resourceId: comment.id,
      portalId,
      label: title,
      before: previous && { targetType, targetId, editedAt: previous.editedAt },
      after: { targetType, targetId, editedAt: comment.editedAt },
    });
    // `deduplicationKey` is not enough: the earlier notification may have been purged.
    const addedUserIds = comment.mentions.filter(
      (id) => !previous?.mentionedUsers.some(({ userId }) => userId === id),
    );
    await this.notifications.createNotifications(change, change.grant, [
      { ...buildNotification(target, comment), userIds: addedUserIds },
    ]);
    await publishToPortal(change, { portalId, row }, 'comment', comment.id);
  }
}
