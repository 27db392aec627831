import { z } from 'zod';
import { idSchema, instantSchema, requiredText } from './fields';
import { LIMITS } from './limits';
import { mentionedUserSchema, mentionsSchema } from './mention';
import { pageQuerySchema } from './page';

export const commentSchema = z.object({
  id: idSchema,
  targetType: z.enum(['document', 'task']),
  targetId: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  body: z.string(),
  mentions: z.array(idSchema),
  mentionedUsers: z.array(mentionedUserSchema),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

/** Without `mentions`, an edit keeps the comment's current mentions. */
export const updateCommentSchema = z.object({
  body: requiredText(LIMITS.messageLength, 'Write a comment'),
  mentions: mentionsSchema.optional(),
});
export type UpdateComment = z.infer<typeof updateCommentSchema>;

export const createCommentSchema = updateCommentSchema.extend({ id: idSchema.optional() });
export type CreateComment = z.infer<typeof createCommentSchema>;

export const commentQuerySchema = pageQuerySchema.extend({
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type CommentQuery = z.infer<typeof commentQuerySchema>;
