import { activityEntrySchema, activityQuerySchema, pageSchema } from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class ActivityPageDto extends createZodDto(pageSchema(activityEntrySchema)) {}
export class ActivityQueryDto extends createZodDto(activityQuerySchema) {}
