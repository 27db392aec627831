import type { CalendarDate } from '@toeboard/contracts';
import { classifyHeader } from '../layout/header-words';
import type { Table } from '../layout/table';
import { memoizeParser, parseDate } from './cell-values';
import type { ResolvedMapping } from './mapping';

/** Fewer dates than this can all have expired by chance. */
const MIN_PAST_DATE_COUNT = 3;

/**
 * Returns the indexes of the expiry columns that probably hold the dates of courses: the header
 * names only a type, and every date is before `today`.
 */
export function findCompletionColumns(
  { headers, rows }: Table,
  { recordColumns, dateOrder }: ResolvedMapping,
  today: CalendarDate,
): number[] {
  const parseDateCell = memoizeParser((text) => parseDate(text, dateOrder));

  function hasOnlyPastDates(index: number): boolean {
    let dateCount = 0;
    for (const { cells } of rows) {
      const result = parseDateCell(cells[index] ?? '');
      if ('error' in result) continue;
      if (result.value >= today) return false;
      dateCount += 1;
    }
    return dateCount >= MIN_PAST_DATE_COUNT;
  }

  return recordColumns
    .flatMap(({ indexes }) => indexes.expiresOn ?? [])
    .filter((index) => classifyHeader(headers[index] ?? '').field !== 'expiresOn')
    .filter(hasOnlyPastDates);
}
