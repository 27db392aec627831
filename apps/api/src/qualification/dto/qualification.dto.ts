import {
  createQualificationSchema,
  pageSchema,
  qualificationQuerySchema,
  qualificationSchema,
  updateQualificationSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class QualificationDto extends createZodDto(qualificationSchema) {}
export class QualificationPageDto extends createZodDto(pageSchema(qualificationSchema)) {}
export class QualificationQueryDto extends createZodDto(qualificationQuerySchema) {}
export class CreateQualificationDto extends createZodDto(createQualificationSchema) {}
export class UpdateQualificationDto extends createZodDto(updateQualificationSchema) {}
