import {
  createQualificationTypeSchema,
  createTradeSchema,
  pageSchema,
  qualificationTypeSchema,
  tradeSchema,
  updateQualificationTypeSchema,
  updateTradeSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class QualificationTypeDto extends createZodDto(qualificationTypeSchema) {}
export class QualificationTypePageDto extends createZodDto(pageSchema(qualificationTypeSchema)) {}
export class CreateQualificationTypeDto extends createZodDto(createQualificationTypeSchema) {}
export class UpdateQualificationTypeDto extends createZodDto(updateQualificationTypeSchema) {}
export class TradeDto extends createZodDto(tradeSchema) {}
export class TradePageDto extends createZodDto(pageSchema(tradeSchema)) {}
export class CreateTradeDto extends createZodDto(createTradeSchema) {}
export class UpdateTradeDto extends createZodDto(updateTradeSchema) {}
