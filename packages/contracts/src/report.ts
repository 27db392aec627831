import { z } from 'zod';
import { complianceStatusSchema } from './compliance';
import { calendarDateSchema, idSchema } from './fields';
import { holderSchema } from './qualification-type';

export const FUTURE_DATE_ERROR = 'Choose today or an earlier day';

export const asOfQuerySchema = z.object({
  /** Reports the state at the end of this date, in the organization's time zone. Defaults to now. */
  asOf: calendarDateSchema.optional(),
});
export type AsOfQuery = z.infer<typeof asOfQuerySchema>;

export const matrixQuerySchema = asOfQuerySchema.extend({
  /** An admin may omit it, to cover every active portal. */
  portalId: idSchema.optional(),
  holder: holderSchema.default('company'),
});
export type MatrixQuery = z.infer<typeof matrixQuerySchema>;

const matrixCellSchema = z.object({
  status: complianceStatusSchema,
  /** The last day of the latest cover that has started. Null if none has, or if it never expires. */
  endsOn: calendarDateSchema.nullable(),
  waivedUntil: calendarDateSchema.optional(),
});
export type MatrixCell = z.infer<typeof matrixCellSchema>;

/** A company on one portal or, with `workerId`, one of its workers. */
const matrixRowSchema = z.object({
  subcontractorId: idSchema,
  portalId: idSchema,
  companyName: z.string(),
  workerId: idSchema.nullable(),
  workerName: z.string().nullable(),
  /** The holder's own trade. */
  trade: z.string().nullable(),
  status: complianceStatusSchema,
  cleared: z.boolean(),
  suspended: z.boolean(),
  /** One for each column. Null where the type is not required of this holder. */
  cells: z.array(matrixCellSchema.nullable()),
});
export type MatrixRow = z.infer<typeof matrixRowSchema>;

const matrixColumnSchema = z.object({ typeId: idSchema, name: z.string() });
export type MatrixColumn = z.infer<typeof matrixColumnSchema>;

export const matrixSchema = z.object({
  date: calendarDateSchema,
  holder: holderSchema,
  /** The types that are required of at least one row: the most widely required first, then by name. */
  columns: z.array(matrixColumnSchema),
  /** Those not cleared first, then by status and name. */
  rows: z.array(matrixRowSchema),
});
export type Matrix = z.infer<typeof matrixSchema>;

export const REPORT_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  zip: 'application/zip',
} as const;

const sheetFormatSchema = z.enum(['xlsx', 'csv']);
export type SheetFormat = z.infer<typeof sheetFormatSchema>;

export const matrixExportQuerySchema = matrixQuerySchema.extend({
  format: sheetFormatSchema.default('xlsx'),
});
export type MatrixExportQuery = z.infer<typeof matrixExportQuerySchema>;

export const qualificationExportQuerySchema = matrixExportQuerySchema.omit({ holder: true });
export type QualificationExportQuery = z.infer<typeof qualificationExportQuerySchema>;

export const exportQuerySchema = matrixExportQuerySchema.pick({ portalId: true, format: true });
export type ExportQuery = z.infer<typeof exportQuerySchema>;
