import {
  createSubcontractorSchema,
  createWaiverSchema,
  knownCompanyQuerySchema,
  knownCompanySchema,
  pageSchema,
  reasonInputSchema,
  subcontractorQuerySchema,
  subcontractorSchema,
  updateSubcontractorSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class SubcontractorDto extends createZodDto(subcontractorSchema) {}
export class SubcontractorPageDto extends createZodDto(pageSchema(subcontractorSchema)) {}
export class SubcontractorQueryDto extends createZodDto(subcontractorQuerySchema) {}
export class CreateSubcontractorDto extends createZodDto(createSubcontractorSchema) {}
export class UpdateSubcontractorDto extends createZodDto(updateSubcontractorSchema) {}
export class KnownCompanyPageDto extends createZodDto(pageSchema(knownCompanySchema)) {}
export class KnownCompanyQueryDto extends createZodDto(knownCompanyQuerySchema) {}
export class CreateWaiverDto extends createZodDto(createWaiverSchema) {}
export class CreateSuspensionDto extends createZodDto(reasonInputSchema) {}
