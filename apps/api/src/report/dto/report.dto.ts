import {
  asOfQuerySchema,
  exportQuerySchema,
  matrixExportQuerySchema,
  matrixQuerySchema,
  matrixSchema,
  qualificationExportQuerySchema,
} from '@toeboard/contracts';
import { createZodDto } from 'nestjs-zod';

export class MatrixDto extends createZodDto(matrixSchema) {}
export class MatrixQueryDto extends createZodDto(matrixQuerySchema) {}
export class MatrixExportQueryDto extends createZodDto(matrixExportQuerySchema) {}
export class QualificationExportQueryDto extends createZodDto(qualificationExportQuerySchema) {}
export class ExportQueryDto extends createZodDto(exportQuerySchema) {}
export class AsOfQueryDto extends createZodDto(asOfQuerySchema) {}
