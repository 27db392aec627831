import { LIMITS } from '@toeboard/contracts';
import { parseDateReadings } from '../parsing/dates';
import { countFilledCells, type SheetRow } from '../reading/sheet';
import { classifyHeader } from './header-words';

/** The highest index, among the non-empty rows, at which a header is detected. */
const MAX_HEADER_INDEX = 50;
/** A row with this fraction of the fullest row's cells belongs to the table, not to its title. */
const TABLE_ROW_FILL_RATIO = 0.75;

function hasDataValue({ cells }: SheetRow): boolean {
  return cells.some((cell) => /\w@\w/.test(cell) || parseDateReadings(cell) !== null);
}

/** Returns the number of distinct fields that the cells of `row` name; 0 for a row of data. */
export function countRecognizedFields(row: SheetRow): number {
  const cells = row.cells.slice(0, LIMITS.importColumns);
  if (hasDataValue({ ...row, cells })) return 0;
  return new Set(cells.map((cell) => classifyHeader(cell).field).filter(Boolean)).size;
}

/** Returns the header among the non-empty `rows`, or undefined if the table starts with data. */
export function findHeaderRow(rows: readonly SheetRow[]): SheetRow | undefined {
  const leadingRows = rows.slice(0, MAX_HEADER_INDEX + 1);
  const minCellCount = Math.max(...leadingRows.map(countFilledCells)) * TABLE_ROW_FILL_RATIO;
  const [firstFullRow, secondFullRow] = leadingRows.filter(
    (row) => countFilledCells(row) >= minCellCount,
  );
  // In a table of three or more columns, a lower row is data even if one cell reads like a header.
  const lastRowNumber = minCellCount > 2 && secondFullRow ? secondFullRow.rowNumber : Infinity;

  const [best] = leadingRows
    .map((row) => ({ row, fieldCount: countRecognizedFields(row) }))
    .filter(({ row, fieldCount }) => fieldCount > (row.rowNumber > lastRowNumber ? 1 : 0))
    .sort(
      (a, b) => b.fieldCount - a.fieldCount || countFilledCells(b.row) - countFilledCells(a.row),
    );
  if (best) return best.row;
  return firstFullRow && !hasDataValue(firstFullRow) ? firstFullRow : undefined;
}
