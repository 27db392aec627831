import {
  cardSheetQuerySchema,
  createWorkerSchema,
  pageSchema,
  updateWorkerSchema,
  workerQuerySchema,
  workerSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class WorkerDto extends createZodDto(workerSchema) {}
export class WorkerPageDto extends createZodDto(pageSchema(workerSchema)) {}
export class WorkerQueryDto extends createZodDto(workerQuerySchema) {}
export class CreateWorkerDto extends createZodDto(createWorkerSchema) {}
export class UpdateWorkerDto extends createZodDto(updateWorkerSchema) {}
export class CardSheetQueryDto extends createZodDto(cardSheetQuerySchema) {}
