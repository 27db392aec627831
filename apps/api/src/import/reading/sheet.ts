import { LIMITS } from '@toeboard/contracts';
import { formatNumber } from '@toeboard/shared';
import { TooLargeError } from '../../common/errors';

export interface SheetRow {
  /** One-based, as a spreadsheet program numbers it. */
  rowNumber: number;
  /** Trimmed text. A typed date is `YYYY-MM-DD`. */
  cells: string[];
  /** The indexes of the cells that have strikethrough. XLSX only, as is `isHidden`. */
  struckIndexes?: number[];
  isHidden?: boolean;
}

export interface Sheet {
  name: string;
  /** Only the rows that have a non-empty cell. */
  rows: SheetRow[];
  /** Whether the format implies that numbers have a decimal point, and not a decimal comma. */
  hasDecimalPoint: boolean;
  isHidden?: boolean;
}

export function isCellStruck({ struckIndexes }: SheetRow, index: number): boolean {
  return struckIndexes?.includes(index) ?? false;
}

export function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

/** Returns the number of columns up to the last non-empty cell of any of `rows`. */
export function getColumnCount(rows: readonly SheetRow[]): number {
  return rows.reduce((count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1), 0);
}

export function enforceRowLimit(rowCount: number): void {
  if (rowCount <= LIMITS.importRows) return;
  throw new TooLargeError(
    `This file is over the limit of ${formatNumber(LIMITS.importRows)} rows. Split it into smaller files.`,
  );
}

export function enforceColumnLimit(columnCount: number): void {
  if (columnCount <= LIMITS.importColumns) return;
  throw new TooLargeError(
    `This file is over the limit of ${LIMITS.importColumns} columns. Delete those that you do not need.`,
  );
}

export function enforceUnpackedLimit(byteCount: number): void {
  if (byteCount <= LIMITS.importUnpackedBytes) return;
  throw new TooLargeError(
    `This workbook unpacks to over the ${LIMITS.importUnpackedBytes / 2 ** 20} MB limit. Save only the sheet that you need.`,
  );
}
