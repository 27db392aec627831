import { sumBy } from '@toeboard/shared';
import { millisecondsInDay } from 'date-fns/constants';
import readXlsxFile from 'read-excel-file/node';
import {
  enforceColumnLimit,
  enforceUnpackedLimit,
  getColumnCount,
  isCellStruck,
  type Sheet,
  type SheetRow,
} from './sheet';
import { XlsxArchive } from './xlsx-archive';
import { readWorkbookFormat, type SheetFormat } from './xlsx-format';

/** The distance between the epochs of the 1900 and the 1904 date systems. */
const EPOCH_1904_OFFSET_MS = 1462 * millisecondsInDay;

function formatCell(value: unknown, dateOffsetMs: number): string {
  if (!(value instanceof Date)) return String(value ?? '').replaceAll('\0', '');
  // The library returns the sheet's wall-clock time as UTC. `toJSON` is null for an invalid date.
  return new Date(value.getTime() + dateOffsetMs).toJSON()?.slice(0, 10) ?? String(value);
}

function markCellStruck(row: SheetRow, columnIndex: number): void {
  (row.struckIndexes ??= []).push(columnIndex);
}

/** A merged cell has its value only in its first row. Copies it to the other rows of its range. */
function fillMergedRange(
  rowsByNumber: ReadonlyMap<number, SheetRow>,
  { start, end }: SheetFormat['mergedRanges'][number],
): void {
  const { columnIndex } = start;
  const firstRow = rowsByNumber.get(start.rowNumber);
  const text = firstRow?.cells[columnIndex];
  if (!text) return;
  for (let rowNumber = start.rowNumber + 1; rowNumber <= end.rowNumber; rowNumber += 1) {
    const row = rowsByNumber.get(rowNumber);
    if (!row || row.cells[columnIndex]) return;
    row.cells[columnIndex] = text;
    if (isCellStruck(firstRow, columnIndex)) markCellStruck(row, columnIndex);
  }
}

function applyFormat(sheet: Sheet, format: SheetFormat): void {
  const rowsByNumber = new Map(sheet.rows.map((row) => [row.rowNumber, row]));
  sheet.isHidden = format.isHidden;
  for (const rowNumber of format.hiddenRowNumbers) {
    const row = rowsByNumber.get(rowNumber);
    if (row) row.isHidden = true;
  }
  for (const { rowNumber, columnIndex, text } of format.literalCells) {
    const row = rowsByNumber.get(rowNumber);
    if (row && columnIndex < row.cells.length) row.cells[columnIndex] = text;
  }
  for (const { rowNumber, columnIndex } of format.struckCells) {
    const row = rowsByNumber.get(rowNumber);
    if (row?.cells[columnIndex]) markCellStruck(row, columnIndex);
  }
  for (const range of format.mergedRanges) fillMergedRange(rowsByNumber, range);
}

/** Reads every sheet of a workbook. Throws 413 past a limit. */
export async function readXlsx(content: Buffer): Promise<Sheet[]> {
  const archive = await XlsxArchive.open(content);
  // `readXlsxFile` has no limits, and parses everything in memory.
  await archive.enforceLimits();
  const format = await readWorkbookFormat(archive);
  // `readXlsxFile` applies `date1904="1"`, but ignores LibreOffice's `date1904="true"`.
  const dateOffsetMs = format.date1904 === 'true' ? EPOCH_1904_OFFSET_MS : 0;

  // A chart sheet has no `data`.
  const sheets = (await readXlsxFile(content)).map(({ sheet: name, data = [] }, sheetIndex) => {
    const rows = data
      .map((values, index) => ({
        rowNumber: index + 1,
        cells: values.map((value) => formatCell(value, dateOffsetMs)),
      }))
      .filter(({ cells }) => cells.some(Boolean));
    const sheet: Sheet = { name, rows, hasDecimalPoint: true };
    const sheetFormat = format.sheets[sheetIndex];
    if (sheetFormat) applyFormat(sheet, sheetFormat);
    return sheet;
  });

  const rows = sheets.flatMap((sheet) => sheet.rows);
  enforceColumnLimit(getColumnCount(rows));
  // Many cells can reference one shared string, so the text can be larger than the archive.
  enforceUnpackedLimit(sumBy(rows, ({ cells }) => sumBy(cells, (cell) => cell.length)));
  return sheets;
}
