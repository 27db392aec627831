import { FILE_REFUSALS } from '@toeboard/contracts';
import path from 'node:path';
import { ApiError, InvalidFieldError } from '../../common/errors';
import { readDelimitedText } from './delimited-text';
import type { Sheet } from './sheet';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
/** Shared by .xls files and password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const TEXT_EXTENSIONS = ['', '.csv', '.tsv', '.tab', '.txt'];
const UNREADABLE_MESSAGE =
  'This file cannot be read as a spreadsheet. Open it in your spreadsheet program and save it as .xlsx or as CSV.';

async function readSheets(content: Buffer, fileName: string): Promise<Sheet[]> {
  const signature = content.toString('hex', 0, 4);
  const extension = path.extname(fileName).toLowerCase();
  if (signature === ZIP_SIGNATURE) return readXlsx(content);
  if (signature === COMPOUND_FILE_SIGNATURE || extension === '.xls') {
    throw new InvalidFieldError(
      'file',
      'This is an old .xls workbook, or one with a password. Open it and save it as .xlsx, with no password.',
    );
  }
  if (!TEXT_EXTENSIONS.includes(extension)) throw new InvalidFieldError('file', UNREADABLE_MESSAGE);
  return [readDelimitedText(content, fileName)];
}

/** Returns the non-empty sheets of a CSV, TSV or XLSX file. Every failure is an `ApiError`. */
export async function readWorkbook(content: Buffer, fileName: string): Promise<Sheet[]> {
  const sheets = await readSheets(content, fileName).catch((error: unknown) => {
    throw error instanceof ApiError ? error : new InvalidFieldError('file', UNREADABLE_MESSAGE);
  });
  const nonEmptySheets = sheets.filter(({ rows }) => rows.length > 0);
  if (nonEmptySheets.length === 0) throw new InvalidFieldError('file', FILE_REFUSALS.empty);
  return nonEmptySheets;
}
