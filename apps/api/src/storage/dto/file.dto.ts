import { storedFileSchema } from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class StoredFileDto extends createZodDto(storedFileSchema) {}
