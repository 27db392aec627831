import { deletionEffectSchema, pageSchema } from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class DeletionEffectPageDto extends createZodDto(pageSchema(deletionEffectSchema)) {}
