import {
  actionQuerySchema,
  createTaskSchema,
  pageSchema,
  taskDetailSchema,
  taskEventSchema,
  taskQuerySchema,
  taskSchema,
  updateTaskSchema,
  verifyActionSchema,
  workloadQuerySchema,
  workloadSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class TaskDetailDto extends createZodDto(taskDetailSchema) {}
export class TaskPageDto extends createZodDto(pageSchema(taskSchema)) {}
export class TaskQueryDto extends createZodDto(taskQuerySchema) {}
export class CreateTaskDto extends createZodDto(createTaskSchema) {}
export class UpdateTaskDto extends createZodDto(updateTaskSchema) {}
export class TaskEventPageDto extends createZodDto(pageSchema(taskEventSchema)) {}
export class WorkloadDto extends createZodDto(workloadSchema) {}
export class WorkloadQueryDto extends createZodDto(workloadQuerySchema) {}
export class ActionQueryDto extends createZodDto(actionQuerySchema) {}
export class VerifyActionDto extends createZodDto(verifyActionSchema) {}
