import {
  commentQuerySchema,
  commentSchema,
  createCommentSchema,
  pageSchema,
  updateCommentSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class CommentDto extends createZodDto(commentSchema) {}
export class CommentPageDto extends createZodDto(pageSchema(commentSchema)) {}
export class CommentQueryDto extends createZodDto(commentQuerySchema) {}
export class CreateCommentDto extends createZodDto(createCommentSchema) {}
export class UpdateCommentDto extends createZodDto(updateCommentSchema) {}
