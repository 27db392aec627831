import type { ImportField } from '@toeboard/contracts';
import { collapseWhitespace, isRecordField } from '@toeboard/shared';
import { toColumnLetters } from '../../common/column-letters';
import { getColumnCount, type SheetRow } from '../reading/sheet';
import { findHeaderRow } from './header-row';
import { classifyHeader, extractTypeName, MAX_HEADER_LENGTH } from './header-words';

/** The part of a sheet from its header downwards. */
export interface Table {
  /** The row number of the header's last row, or 0 if there is no header. */
  headerRow: number;
  /** One per column. A column without a header is named by its letter. */
  headers: string[];
  /** The header's cell count, including empty cells. */
  maxCellCount: number;
  rows: SheetRow[];
}

/** Whether `row` is longer than the header, as when an unquoted delimiter shifts its cells. */
export function hasExtraCells(table: Table, row: SheetRow): boolean {
  return row.cells.findLastIndex(Boolean) >= table.maxCellCount;
}

/** `From`, `Expiry date`: a record's field that does not name its type. */
function isSubheading(cell: string): boolean {
  return isRecordField(classifyHeader(cell).field) && extractTypeName(cell) === '';
}

function isRepeated(text: string, cells: readonly string[]): boolean {
  return cells.indexOf(text) !== cells.lastIndexOf(text);
}

function findFieldIndex(cells: readonly string[], field: ImportField): number {
  return cells.findIndex((cell) => classifyHeader(cell).field === field);
}

/** Whether the company heading spans both rows. Its lower cell is empty in CSV, and a copy in XLSX. */
function hasSpanningCompanyHeading(upperCells: string[], lowerCells: string[]): boolean {
  const upperIndex = findFieldIndex(upperCells, 'companyName');
  const lowerIndex = findFieldIndex(lowerCells, 'companyName');
  if (upperIndex === -1) return false;
  return lowerIndex === -1 || lowerCells[upperIndex] === upperCells[upperIndex];
}

/** Whether `upperCells` name the types, and `lowerCells` their fields. */
function isTwoRowHeader(upperCells: string[], lowerCells: string[]): boolean {
  const subheadings = lowerCells.filter(isSubheading);
  if (findFieldIndex(subheadings, 'expiresOn') === -1) return false;
  return (
    subheadings.some((cell) => isRepeated(cell, subheadings)) ||
    subheadings.length === lowerCells.filter(Boolean).length ||
    hasSpanningCompanyHeading(upperCells, lowerCells)
  );
}

/** A merged heading has its text only in its first column, so a subheading takes the nearest on its left. */
function mergeHeaderCells(upperCells: string[], lowerCells: string[], index: number): string {
  const cell = lowerCells[index];
  if (!cell || cell === upperCells[index]) return upperCells[index] ?? '';
  // The only `Status`, after the last type, describes the whole row.
  const isRowStanding =
    classifyHeader(cell).field === 'standing' &&
    !isRepeated(cell, lowerCells) &&
    index > upperCells.findLastIndex(Boolean);
  const typeName = upperCells.slice(0, index + 1).findLast(Boolean);
  return typeName && isSubheading(cell) && !isRowStanding ? `${typeName} ${cell}` : cell;
}

/** In `GL policy no, Expiry, WC policy no, Expiry`, each `Expiry` takes the type that is named on its left. */
function qualifyRepeatedHeaders(headers: string[], lowerCells: string[]): string[] {
  return headers.map((header, index) => {
    const cell = lowerCells[index] ?? '';
    if (!isRepeated(header, headers) || !isSubheading(cell)) return header;
    const typeHeader = headers
      .slice(0, index)
      .findLast((text) => text !== '' && !isRepeated(text, headers));
    return `${extractTypeName(typeHeader ?? '')} ${cell}`.trim();
  });
}

function detectHeaderRowNumber(rows: readonly SheetRow[]): number {
  const header = findHeaderRow(rows);
  if (!header) return 0;
  const nextRow = rows[rows.indexOf(header) + 1];
  return nextRow && isTwoRowHeader(header.cells, nextRow.cells)
    ? nextRow.rowNumber
    : header.rowNumber;
}

export function buildTable(
  sheetRows: readonly SheetRow[],
  headerRow: number = detectHeaderRowNumber(sheetRows),
): Table {
  const header = sheetRows.find(({ rowNumber }) => rowNumber === headerRow);
  const lowerCells = header?.cells ?? [];
  const cellsAbove = sheetRows.find(({ rowNumber }) => rowNumber === headerRow - 1)?.cells ?? [];
  const upperCells = isTwoRowHeader(cellsAbove, lowerCells) ? cellsAbove : [];
  const rows = sheetRows.filter(({ rowNumber }) => rowNumber > headerRow);

  const columnCount = getColumnCount(header ? [header, ...rows] : rows);
  const mergedCells = Array.from({ length: columnCount }, (_, index) =>
    mergeHeaderCells(upperCells, lowerCells, index),
  );
  const headers = qualifyRepeatedHeaders(mergedCells, lowerCells).map(
    (text, index) =>
      collapseWhitespace(text).slice(0, MAX_HEADER_LENGTH) || `Column ${toColumnLetters(index)}`,
  );
  return { headerRow, headers, maxCellCount: header?.cells.length ?? columnCount, rows };
}
