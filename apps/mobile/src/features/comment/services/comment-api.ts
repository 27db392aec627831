import type { Comment, UpdateComment } from '@toeboard/contracts';
import { defineFullList, type Read } from '../../../shared/api';
import { defineQueuedWrite } from '../../../shared/offline';
import type { MentionDraft, MentionSource } from '../../mention';

/** The task or document that a thread belongs to. */
export interface CommentTarget {
  type: Comment['targetType'];
  id: string;
  portalId: string;
  title: string;
  /** True while the item exists only in the offline queue. */
  isUnsent?: boolean;
}

type TargetKey = Pick<CommentTarget, 'type' | 'id'>;

interface CommentInput extends MentionDraft {
  id: string;
  target: CommentTarget;
}

function getTargetRoute({ type, id }: TargetKey): string {
  return `/${type}s/${id}`;
}

function toRequestBody({ body, mentionedUsers }: MentionDraft): UpdateComment {
  return { body, mentions: mentionedUsers.map(({ userId }) => userId) };
}

/** Newest first, so that a thread longer than the row limit omits its oldest comments. */
export function defineCommentList(target: TargetKey): Read<Comment[]> {
  return defineFullList<Comment>(['comment', 'user'], `${getTargetRoute(target)}/comments`, {
    params: { order: 'desc' },
  });
}

export function getMentionSource(target: CommentTarget): MentionSource {
  const route = target.isUnsent ? null : `${getTargetRoute(target)}/mentionable`;
  return { resource: target.type, route, portalId: target.portalId };
}

export const addCommentWrite = defineQueuedWrite('comment.add', (input: CommentInput) => ({
  label: `Comment on "${input.target.title}"`,
  preview: input.body,
  method: 'post',
  route: `${getTargetRoute(input.target)}/comments`,
  body: { id: input.id, ...toRequestBody(input) },
  invalidates: ['comment'],
}));

export const editCommentWrite = defineQueuedWrite('comment.edit', (input: CommentInput) => ({
  label: `Edit a comment on "${input.target.title}"`,
  preview: input.body,
  method: 'patch',
  route: `/comments/${input.id}`,
  body: toRequestBody(input),
  invalidates: ['comment'],
}));
