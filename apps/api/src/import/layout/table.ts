import { isRecordField } from '@toeboard/shared';
import { collapseWhitespace } from '../parsing/cell-values';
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

/** Whether `row` is the lower row of a header whose upper row names the types. */
function isSubheadingRow(row: SheetRow | undefined): row is SheetRow {
  const cells = row?.cells.filter(Boolean) ?? [];
  const subheadings = cells.filter(isSubheading);
  const hasExpiry = subheadings.some((cell) => classifyHeader(cell).field === 'expiresOn');
  const hasDuplicates = new Set(subheadings).size < subheadings.length;
  return hasExpiry && (hasDuplicates || subheadings.length === cells.length);
}

/** A merged cell has its text only in its first column, so a subheading takes the nearest on its left. */
function mergeHeaderCells(upperCells: string[], lowerCells: string[], index: number): string {
  const cell = lowerCells[index];
  if (!cell) return upperCells[index] ?? '';
  const typeName = upperCells.slice(0, index + 1).findLast(Boolean);
  return typeName && isSubheading(cell) ? `${typeName} ${cell}` : cell;
}

function formatColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : formatColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

function detectHeaderRowNumber(rows: readonly SheetRow[]): number {
  const header = findHeaderRow(rows);
  if (!header) return 0;
  const nextRow = rows[rows.indexOf(header) + 1];
  return isSubheadingRow(nextRow) ? nextRow.rowNumber : header.rowNumber;
}

export function buildTable(
  sheetRows: readonly SheetRow[],
  headerRow: number = detectHeaderRowNumber(sheetRows),
): Table {
  const header = sheetRows.find(({ rowNumber }) => rowNumber === headerRow);
  const upperRow = isSubheadingRow(header)
    ? sheetRows.find(({ rowNumber }) => rowNumber === headerRow - 1)
    : undefined;
  const rows = sheetRows.filter(({ rowNumber }) => rowNumber > headerRow);

  const columnCount = getColumnCount(header ? [header, ...rows] : rows);
  const headers = Array.from({ length: columnCount }, (_, index) => {
    const text = mergeHeaderCells(upperRow?.cells ?? [], header?.cells ?? [], index);
    return (
      collapseWhitespace(text).slice(0, MAX_HEADER_LENGTH) || `Column ${formatColumnLetters(index)}`
    );
  });
  return { headerRow, headers, maxCellCount: header?.cells.length ?? columnCount, rows };
}
