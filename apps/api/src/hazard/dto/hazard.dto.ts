import {
  closeHazardSchema,
  createHazardSchema,
  hazardQuerySchema,
  hazardSchema,
  pageSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class HazardDto extends createZodDto(hazardSchema) {}
export class HazardPageDto extends createZodDto(pageSchema(hazardSchema)) {}
export class HazardQueryDto extends createZodDto(hazardQuerySchema) {}
export class CreateHazardDto extends createZodDto(createHazardSchema) {}
export class CloseHazardDto extends createZodDto(closeHazardSchema) {}
