import { hasExtraCells, type Table } from '../layout/table';
import { countFilledCells, type SheetRow } from '../reading/sheet';
import { abbreviateText, isBlank } from './cell-values';

const SUMMARY_LABEL =
  /^(?:(?:grand |sub ?)?totals?(?: (?:rows|records|companies|vendors))?[\s:(\d,)]*|[\d,]+ (?:found|rows|records|companies)|page \d+(?: of \d+)?|end of report|(?:generated|printed|exported) (?:on|by|at|from) .*|(?:notes?|source): .*)$/i;

/** Returns the rows that follow the table after an empty row and have a single cell each. */
function findFootnotes({ headers, rows }: Table): SheetRow[] {
  const lastDataIndex = rows.findLastIndex((row) => countFilledCells(row) > 1);
  if (headers.length === 1 || lastDataIndex === -1) return [];
  const firstIndex = rows.findIndex(
    (row, index) => index > lastDataIndex && row.rowNumber - 1 !== rows[index - 1]?.rowNumber,
  );
  return firstIndex === -1 ? [] : rows.slice(firstIndex);
}

/** Returns a function that gives the reason why a whole row must be skipped, if there is one. */
export function createRowValidator(
  table: Table,
  nameIndex: number,
): (row: SheetRow) => string | undefined {
  const footnotes = new Set(findFootnotes(table));
  const nameHeader = table.headers[nameIndex]?.toLowerCase();

  return (row) => {
    const name = row.cells[nameIndex] ?? '';
    if (isBlank(name) || !/[\p{L}\p{N}]/u.test(name))
      return 'This row has no company name, so it is skipped.';
    if (name.toLowerCase() === nameHeader)
      return 'This row repeats the headings, so it is skipped.';
    if (footnotes.has(row) || SUMMARY_LABEL.test(name)) {
      return `“${abbreviateText(name)}” looks like a total or a note, so this row is skipped.`;
    }
    if (hasExtraCells(table, row)) {
      return 'This row has more cells than there are headings, so it is skipped. Put quotation marks around any cell that contains the separator.';
    }
    return undefined;
  };
}
