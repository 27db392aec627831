import {
  createPortalSchema,
  pageSchema,
  portalQuerySchema,
  portalSchema,
  updatePortalSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class PortalDto extends createZodDto(portalSchema) {}
export class PortalPageDto extends createZodDto(pageSchema(portalSchema)) {}
export class PortalQueryDto extends createZodDto(portalQuerySchema) {}
export class CreatePortalDto extends createZodDto(createPortalSchema) {}
export class UpdatePortalDto extends createZodDto(updatePortalSchema) {}
