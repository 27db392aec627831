import type { MatrixCell, MatrixColumn, MatrixRow, Qualification } from '@toeboard/contracts';
import { isUncovered } from '@toeboard/shared';

export interface CellSelection {
  row: MatrixRow;
  column: MatrixColumn;
  cell: MatrixCell;
}

/** Returns the record behind a cell, among the current `records` of its holder. */
export function findCellRecord(
  records: readonly Qualification[],
  { column, cell }: Omit<CellSelection, 'row'>,
  isPast: boolean,
): Qualification | undefined {
  const typeRecords = records.filter(({ typeId }) => typeId === column.typeId);
  const pendingRecord = typeRecords.find(({ state }) => state === 'pending');
  // Reviewing it is what would fill the cell.
  if (pendingRecord && !isPast && isUncovered(cell.status)) return pendingRecord;
  if (cell.status === 'missing') return undefined;

  const sources = typeRecords.filter(({ expiresOn }) => expiresOn === cell.endsOn);
  return (
    sources.find(({ state }) => state === 'approved') ??
    sources.find(({ state }) => state === 'revoked')
  );
}
