import { z } from 'zod';
import { idSchema, optionalText } from './fields';

export const storedFileSchema = z.object({
  fileKey: idSchema,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number().int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** The text fields beside `file` in every multipart upload. */
export const uploadFieldsSchema = z.object({
  /** Picked by the app, so that a queued write can name a file that is not uploaded yet. */
  fileKey: idSchema.optional(),
  fileName: optionalText(255).optional(),
});

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** What may be uploaded, by file extension. The server judges a file by its content. */
export const FILE_TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  heic: 'image/heic',
  heif: 'image/heif',
  avif: 'image/avif',
  tif: 'image/tiff',
  tiff: 'image/tiff',
  bmp: 'image/bmp',
  doc: 'application/msword',
  xls: 'application/vnd.ms-excel',
  ppt: 'application/vnd.ms-powerpoint',
  docx: `${OFFICE}.wordprocessingml.document`,
  xlsx: `${OFFICE}.spreadsheetml.sheet`,
  pptx: `${OFFICE}.presentationml.presentation`,
  odt: `${OPEN_DOCUMENT}.text`,
  ods: `${OPEN_DOCUMENT}.spreadsheet`,
  odp: `${OPEN_DOCUMENT}.presentation`,
  rtf: 'application/rtf',
  csv: 'text/csv',
  tsv: 'text/tab-separated-values',
  txt: 'text/plain',
} as const;

/** Said by the app before an upload where it can tell, and by the server otherwise. */
export const FILE_REFUSALS = {
  empty: 'This file is empty.',
  notAllowed: 'This kind of file is not allowed. Use a PDF, an image or an office file.',
  tooLarge: (maxBytes: number): string => `This file is over the ${maxBytes / 2 ** 20} MB limit.`,
} as const;
