import { FILE_REFUSALS, FILE_TYPES } from '@toeboard/contracts';
import { fileTypeFromFile } from 'file-type';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { InvalidFieldError } from '../common/errors';
import type { Upload } from './upload';

const MIME_TYPES_BY_EXTENSION = new Map<string | undefined, string>(Object.entries(FILE_TYPES));
/** Formats that have no signature. */
const TEXT_EXTENSIONS = ['csv', 'tsv', 'txt'];
/** Formats that share the Compound File Binary signature. */
const COMPOUND_FILE_EXTENSIONS = ['doc', 'xls', 'ppt'];
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

async function isTextFile(filePath: string): Promise<boolean> {
  const head = await buffer(createReadStream(filePath, { end: 4095 }));
  return !head.includes(0) || UTF16_BYTE_ORDER_MARKS.includes(head.toString('hex', 0, 2));
}

async function detectExtension(upload: Upload): Promise<string | undefined> {
  const declared = path.extname(upload.fileName).slice(1).toLowerCase();
  // Text is tested first, because a header row such as "BMI,Name" matches the bitmap signature.
  if (TEXT_EXTENSIONS.includes(declared) && (await isTextFile(upload.path))) return declared;
  const detected = (await fileTypeFromFile(upload.path))?.ext;
  return detected === 'cfb' && COMPOUND_FILE_EXTENSIONS.includes(declared) ? declared : detected;
}

/** Returns the MIME type of the upload's content. Throws 400 if that type is not allowed. */
export async function detectMimeType(upload: Upload): Promise<string> {
  const mimeType = MIME_TYPES_BY_EXTENSION.get(await detectExtension(upload));
  if (!mimeType) throw new InvalidFieldError('file', FILE_REFUSALS.notAllowed);
  return mimeType;
}
