import { pageSchema, searchQuerySchema, searchResultSchema } from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class SearchQueryDto extends createZodDto(searchQuerySchema) {}
export class SearchResultPageDto extends createZodDto(pageSchema(searchResultSchema)) {}
