import {
  importMappingSchema,
  importPreviewSchema,
  importSchema,
  sheetSelectionSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class ImportDto extends createZodDto(importSchema) {}
export class ImportMappingDto extends createZodDto(importMappingSchema) {}
export class ImportPreviewDto extends createZodDto(importPreviewSchema) {}
export class SheetSelectionDto extends createZodDto(sheetSelectionSchema) {}
