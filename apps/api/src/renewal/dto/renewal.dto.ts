import {
  chasingSettingSchema,
  outstandingItemsSchema,
  pageSchema,
  renewalLinkSchema,
  renewalRequestSchema,
  renewalSubmissionSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class OutstandingItemsDto extends createZodDto(outstandingItemsSchema) {}
export class RenewalRequestDto extends createZodDto(renewalRequestSchema) {}
export class RenewalRequestPageDto extends createZodDto(pageSchema(renewalRequestSchema)) {}
export class ChasingSettingDto extends createZodDto(chasingSettingSchema) {}
export class RenewalLinkDto extends createZodDto(renewalLinkSchema) {}
export class RenewalSubmissionDto extends createZodDto(renewalSubmissionSchema) {}
