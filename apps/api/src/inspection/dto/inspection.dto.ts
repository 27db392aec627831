import {
  createInspectionSchema,
  createItemActionSchema,
  createTemplateSchema,
  fileReportSchema,
  inspectionDetailSchema,
  inspectionQuerySchema,
  inspectionSchema,
  inspectionTrendsSchema,
  pageSchema,
  templateSchema,
  updateTemplateSchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class TemplateDto extends createZodDto(templateSchema) {}
export class TemplatePageDto extends createZodDto(pageSchema(templateSchema)) {}
export class CreateTemplateDto extends createZodDto(createTemplateSchema) {}
export class UpdateTemplateDto extends createZodDto(updateTemplateSchema) {}
export class InspectionDetailDto extends createZodDto(inspectionDetailSchema) {}
export class InspectionPageDto extends createZodDto(pageSchema(inspectionSchema)) {}
export class InspectionQueryDto extends createZodDto(inspectionQuerySchema) {}
export class InspectionTrendsDto extends createZodDto(inspectionTrendsSchema) {}
export class CreateInspectionDto extends createZodDto(createInspectionSchema) {}
export class CreateItemActionDto extends createZodDto(createItemActionSchema) {}
export class FileReportDto extends createZodDto(fileReportSchema) {}
