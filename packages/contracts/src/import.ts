import { z } from 'zod';
import { idSchema } from './fields';
import { LIMITS } from './limits';
import { createQualificationTypeSchema } from './qualification-type';

/** The maximum length of each list in a preview or a summary. The counts are always complete. */
export const MAX_IMPORT_LIST_LENGTH = 1000;

const countSchema = z.number().int();

const importFieldSchema = z.enum([
  'companyName',
  'trade',
  'contactEmail',
  'phone',
  'custom',
  'workerName',
  'workerLastName',
  'workerTrade',
  'typeName',
  'number',
  'issuedOn',
  'expiresOn',
  'standing',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const dateOrderSchema = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

const columnMappingSchema = z.object({
  /** Zero-based. */
  index: z.int().min(0),
  /** Null ignores the column. */
  field: importFieldSchema.nullable(),
  /** The qualification type of a record's column. It takes precedence over `typeName`. */
  typeId: idSchema.nullish(),
  /** The same by name. An unknown name creates the type. */
  typeName: createQualificationTypeSchema.shape.name.nullish(),
  /** For `custom`. Defaults to the key of the field whose label is the header. */
  customKey: z.string().max(64).nullish(),
});
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

const importColumnSchema = columnMappingSchema.extend({
  header: z.string(),
  /** The first distinct values. */
  samples: z.array(z.string()),
  isMostlyDates: z.boolean(),
  /** Each order that is the only valid reading of some cell. */
  dateOrders: z.array(dateOrderSchema),
  /** The first cell that is a different date in each order, with both readings. */
  ambiguousDate: z.object({ text: z.string(), dmy: z.string(), mdy: z.string() }).nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

/** The body of a preview and of a commit. */
export const importMappingSchema = z.object({
  columns: z.array(columnMappingSchema).max(LIMITS.importColumns),
  dateOrder: dateOrderSchema.nullish(),
  /** The new types to create as optional. The others are required on the import's portal. */
  optionalTypeNames: z
    .array(createQualificationTypeSchema.shape.name)
    .max(LIMITS.importColumns)
    .optional(),
  /** The counts of the preview that the user saw. A commit that would exceed one fails. */
  confirmed: z.object({ known: countSchema, recordsRevoked: countSchema }).optional(),
});
export type ImportMapping = z.infer<typeof importMappingSchema>;

export const sheetSelectionSchema = z.object({
  sheetIndex: z.int().min(0),
  /** One-based; 0 means that the sheet has no header. Detected if omitted. */
  headerRow: z.int('Enter a row number').min(0, 'Enter a row number').optional(),
});
export type SheetSelection = z.infer<typeof sheetSelectionSchema>;

const importLayoutSchema = sheetSelectionSchema.required().extend({
  sheetNames: z.array(z.string()),
  /** The non-empty rows below the header. */
  rowCount: countSchema,
  /** For the guessed `columns`. */
  needsDateOrder: z.boolean(),
  columns: z.array(importColumnSchema),
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

const importProblemSchema = z.object({
  /** One-based, as a spreadsheet program numbers it. */
  row: countSchema,
  /** The column's header. */
  column: z.string(),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importSummarySchema = z.object({
  /** `created`, `updated` and `unchanged` count subcontractors. */
  created: countSchema,
  updated: countSchema,
  unchanged: countSchema,
  /** How many of `created` the organization already had as companies. */
  known: countSchema,
  rowsSkipped: countSchema,
  workersCreated: countSchema,
  recordsCreated: countSchema,
  /** Existing records that the file's standing revokes. */
  recordsRevoked: countSchema,
  newTypes: z.array(z.object({ name: z.string(), companyCount: countSchema })),
  problemCount: countSchema,
  problems: z.array(importProblemSchema),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

const previewCompanySchema = z.object({
  /** The first row that names the company. */
  row: countSchema,
  name: z.string(),
  outcome: z.enum(['new', 'known', 'changed', 'unchanged']),
  /** What the import writes, as phrases for display. */
  changes: z.array(z.string()),
});
export type PreviewCompany = z.infer<typeof previewCompanySchema>;

export const importPreviewSchema = importSummarySchema.extend({
  companies: z.array(previewCompanySchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importStateSchema = z.enum(['draft', 'running', 'done', 'failed']);

/** The summary's counts are 0 until `state` is `done`. */
export const importSchema = z.object({
  id: idSchema,
  portalId: idSchema,
  fileName: z.string(),
  state: importStateSchema,
  /** From 0 to 1. */
  progress: z.number(),
  failureReason: z.string().nullable(),
  ...importLayoutSchema.shape,
  ...importSummarySchema.shape,
});
export type Import = z.infer<typeof importSchema>;
