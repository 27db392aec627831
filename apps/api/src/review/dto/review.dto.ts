import {
  expiringSubcontractorSchema,
  followUpSchema,
  homeCountsSchema,
  pageSchema,
  reviewItemSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class ReviewQueuePageDto extends createZodDto(pageSchema(reviewItemSchema)) {}
export class ExpiringPageDto extends createZodDto(pageSchema(expiringSubcontractorSchema)) {}
export class HomeCountsDto extends createZodDto(homeCountsSchema) {}
export class FollowUpPageDto extends createZodDto(pageSchema(followUpSchema)) {}
