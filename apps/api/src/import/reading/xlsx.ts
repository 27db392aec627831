import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import readXlsxFile from 'read-excel-file/node';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import {
  enforceColumnLimit,
  enforceRowLimit,
  enforceUnpackedLimit,
  getColumnCount,
  type Sheet,
} from './sheet';

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
/** Captures the column letters and the row number of a cell that has a value. */
const FILLED_CELL =
  /<c [^>]{0,80}?r="([A-Z]+)(\d+)"[^>/]{0,80}>(?:<f[^<]{0,2000}(?:<\/f>)?)?<(?:v>[^<]|is>)/g;

const openZip = promisify<Buffer, ZipFile>(yauzl.fromBuffer);

function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Its counts are lower bounds: it omits title rows, and a cell that spans two chunks. */
async function enforceWorksheetLimits(xml: Readable): Promise<void> {
  let previousRowNumber: string | undefined;
  let isBelowTitle = false;
  let rowCount = 0;
  for await (const chunk of xml) {
    for (const [, letters = '', rowNumber] of String(chunk).matchAll(FILLED_CELL)) {
      if (letters.length > 1) enforceColumnLimit(toColumnNumber(letters));
      if (rowNumber === previousRowNumber) isBelowTitle = true;
      else if (isBelowTitle) rowCount += 1;
      previousRowNumber = rowNumber;
    }
    enforceRowLimit(rowCount);
  }
}

/** `readXlsxFile` has no limits and parses everything in memory, so the archive is streamed first. */
async function enforceArchiveLimits(content: Buffer): Promise<void> {
  const zip = await openZip(content);
  const entries: Entry[] = [];
  zip.on('entry', (entry: Entry) => entries.push(entry));
  await once(zip, 'end');
  enforceUnpackedLimit(entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0));

  // yauzl fails the stream of an entry that exceeds its declared size.
  const openEntry = promisify<Entry, Readable>(zip.openReadStream.bind(zip));
  for (const entry of entries) {
    const stream = await openEntry(entry);
    if (WORKSHEET_PATH.test(entry.fileName)) await enforceWorksheetLimits(stream);
    else await finished(stream.resume());
  }
}

function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '').replaceAll('\0', '');
  // The library returns the sheet's wall-clock time as UTC. `toJSON` is null for an invalid date.
  return value.toJSON()?.slice(0, 10) ?? String(value);
}

/** Reads every sheet of a workbook. Throws 413 past a limit. */
export async function readXlsx(content: Buffer): Promise<Sheet[]> {
  await enforceArchiveLimits(content);
  const sheets = (await readXlsxFile(content)).map(({ sheet: name, data }) => ({
    name,
    rows: data
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
      .filter(({ cells }) => cells.some(Boolean)),
    hasDecimalPoint: true,
  }));

  const rows = sheets.flatMap((sheet) => sheet.rows);
  enforceColumnLimit(getColumnCount(rows));
  // Many cells can reference one shared string, so the text can be larger than the archive.
  enforceUnpackedLimit(
    rows.flatMap((row) => row.cells).reduce((sum, cell) => sum + cell.length, 0),
  );
  return sheets;
}
