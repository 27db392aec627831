import { sumBy } from '@toeboard/shared';
import { once } from 'node:events';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import readXlsxFile from 'read-excel-file/node';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import {
  fillMergedCells,
  findMergedRanges,
  toColumnNumber,
  type MergedRange,
} from './merged-cells';
import {
  enforceColumnLimit,
  enforceRowLimit,
  enforceUnpackedLimit,
  getColumnCount,
  type Sheet,
} from './sheet';

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
/** Captures the column letters and the row number of a cell that has a value. */
const FILLED_CELL =
  /<c [^>]{0,80}?r="([A-Z]+)(\d+)"[^>/]{0,80}>(?:<f[^<]{0,2000}(?:<\/f>)?)?<(?:v>[^<]|is>)/g;

/** Longer than a `mergeCell` tag, so that one which spans two chunks is found. */
const CHUNK_OVERLAP = 50;

/** What `readXlsxFile` does not return. */
interface ArchiveScan {
  workbookXml: string;
  relationshipsXml: string;
  mergedRangesByFileName: Map<string, MergedRange[]>;
}

const openZip = promisify<Buffer, ZipFile>(yauzl.fromBuffer);

/**
 * Enforces the limits, and returns the merged ranges. Its counts are lower bounds: it omits title
 * rows, and a cell that spans two chunks.
 */
async function scanWorksheet(xml: Readable): Promise<MergedRange[]> {
  const mergedRanges: MergedRange[] = [];
  let overlap = '';
  let previousRowNumber: string | undefined;
  let isBelowTitle = false;
  let rowCount = 0;
  for await (const chunk of xml) {
    const chunkText = String(chunk);
    mergedRanges.push(...findMergedRanges(overlap + chunkText));
    overlap = (overlap + chunkText).slice(-CHUNK_OVERLAP);
    for (const [, letters = '', rowNumber] of chunkText.matchAll(FILLED_CELL)) {
      if (letters.length > 1) enforceColumnLimit(toColumnNumber(letters));
      if (rowNumber === previousRowNumber) isBelowTitle = true;
      else if (isBelowTitle) rowCount += 1;
      previousRowNumber = rowNumber;
    }
    enforceRowLimit(rowCount);
  }
  return mergedRanges;
}

/** `readXlsxFile` has no limits and parses everything in memory, so the archive is streamed first. */
async function scanArchive(content: Buffer): Promise<ArchiveScan> {
  const zip = await openZip(content);
  const entries: Entry[] = [];
  zip.on('entry', (entry: Entry) => entries.push(entry));
  await once(zip, 'end');
  enforceUnpackedLimit(sumBy(entries, (entry) => entry.uncompressedSize));

  // yauzl fails the stream of an entry that exceeds its declared size.
  const openEntry = promisify<Entry, Readable>(zip.openReadStream.bind(zip));
  const scan: ArchiveScan = {
    workbookXml: '',
    relationshipsXml: '',
    mergedRangesByFileName: new Map(),
  };
  for (const entry of entries) {
    const { fileName } = entry;
    const stream = await openEntry(entry);
    if (WORKSHEET_PATH.test(fileName)) {
      scan.mergedRangesByFileName.set(path.basename(fileName), await scanWorksheet(stream));
    } else if (fileName === WORKBOOK_PATH) scan.workbookXml = await text(stream);
    else if (fileName === RELATIONSHIPS_PATH) scan.relationshipsXml = await text(stream);
    else await finished(stream.resume());
  }
  return scan;
}

function getAttribute(tag: string, name: string): string {
  return tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1] ?? '';
}

/** Returns the merged ranges of each sheet, in the workbook's order. */
function listMergedRanges(scan: ArchiveScan): MergedRange[][] {
  const relationshipTags = scan.relationshipsXml.match(/<Relationship\s[^<]*/g) ?? [];
  const fileNamesById = new Map(
    relationshipTags.map((tag) => [
      getAttribute(tag, 'Id'),
      path.basename(getAttribute(tag, 'Target')),
    ]),
  );
  const sheetTags = scan.workbookXml.match(/<sheet\s[^<]*/g) ?? [];
  return sheetTags.flatMap((tag) => {
    const ranges = scan.mergedRangesByFileName.get(
      fileNamesById.get(getAttribute(tag, 'r:id')) ?? '',
    );
    // A chart sheet has no worksheet.
    return ranges ? [ranges] : [];
  });
}

function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '').replaceAll('\0', '');
  // The library returns the sheet's wall-clock time as UTC. `toJSON` is null for an invalid date.
  return value.toJSON()?.slice(0, 10) ?? String(value);
}

/** Reads every sheet of a workbook. Throws 413 past a limit. */
export async function readXlsx(content: Buffer): Promise<Sheet[]> {
  const mergedRanges = listMergedRanges(await scanArchive(content));
  const sheets = (await readXlsxFile(content)).map(({ sheet: name, data }) => ({
    name,
    rows: data
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
      .filter(({ cells }) => cells.some(Boolean)),
    hasDecimalPoint: true,
  }));
  sheets.forEach((sheet, index) => fillMergedCells(sheet.rows, mergedRanges[index] ?? []));

  const rows = sheets.flatMap((sheet) => sheet.rows);
  enforceColumnLimit(getColumnCount(rows));
  // Many cells can reference one shared string, so the text can be larger than the archive.
  enforceUnpackedLimit(
    sumBy(
      rows.flatMap((row) => row.cells),
      (cell) => cell.length,
    ),
  );
  return sheets;
}
