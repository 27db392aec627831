import { pageQuerySchema, searchPageQuerySchema } from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class PageQueryDto extends createZodDto(pageQuerySchema) {}
export class SearchPageQueryDto extends createZodDto(searchPageQuerySchema) {}
