import { nameKey } from '@toeboard/shared';
import type { Table } from '../layout/table';
import type { SheetRow } from '../reading/sheet';
import type { ResolvedMapping } from './mapping';
import { hasLegalForm, isHeadingText } from './row-labels';

/** A `label` is a section heading or a note. An `ambiguous` row can be a label or a company. */
export type NameOnlyKind = 'label' | 'ambiguous';

/** Includes what a filled-down formula such as `Days left` or `Status` gives for a row with no date. */
const EMPTY_CELL = /^(?:|0|-[\d,]+|#VALUE!|expired|overdue)$/i;

/**
 * Classifies the rows in which only the company cell is filled. A row that is plainly a company
 * has no entry.
 */
export function classifyNameOnlyRows(
  { headers, rows }: Table,
  { companyName, trade }: ResolvedMapping['indexes'],
): Map<SheetRow, NameOnlyKind> {
  const isFull = ({ cells }: SheetRow): boolean =>
    cells.some((text, index) => index !== companyName && !EMPTY_CELL.test(text));
  const fullRows = rows.filter(isFull);
  const kinds = new Map<SheetRow, NameOnlyKind>();
  if (fullRows.length === rows.length) return kinds;

  const collectKeys = (index: number): Set<string> =>
    new Set(fullRows.map(({ cells }) => nameKey(cells[index] ?? '')));
  const companyKeys = collectKeys(companyName);
  const tradeKeys = trade === undefined ? new Set() : collectKeys(trade);
  const lastFullIndex = rows.findLastIndex(isFull);
  const isMostlyFull = fullRows.length >= rows.length / 2;

  let isBelowTable = false;
  for (const [index, row] of rows.entries()) {
    if (isFull(row)) continue;
    const name = row.cells[companyName] ?? '';
    const startsBlock = rows[index - 1]?.rowNumber !== row.rowNumber - 1;
    isBelowTable ||= fullRows.length > 0 && index > lastFullIndex && startsBlock;

    if (isBelowTable) kinds.set(row, 'label');
    else if (hasLegalForm(name) || companyKeys.has(nameKey(name))) continue;
    else if (tradeKeys.has(nameKey(name)) || isHeadingText(name)) kinds.set(row, 'label');
    // In a table of two columns, one empty cell is too common to report.
    else if (isMostlyFull && (headers.length > 2 || startsBlock)) kinds.set(row, 'ambiguous');
  }
  return kinds;
}
