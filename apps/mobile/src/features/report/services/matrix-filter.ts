import type { Matrix, MatrixRow } from '@toeboard/contracts';
import { createForecastMatcher, searchKey } from '@toeboard/shared';

export type MatrixFilter = 'all' | 'notCleared' | 'expiring' | 'forecast';

export function groupRowsByFilter({
  date,
  rows,
}: Pick<Matrix, 'date' | 'rows'>): Record<MatrixFilter, MatrixRow[]> {
  const isInForecast = createForecastMatcher(date);
  return {
    all: rows,
    notCleared: rows.filter(({ cleared }) => !cleared),
    expiring: rows.filter(({ status }) => status === 'expiring'),
    forecast: rows.filter(({ cells }) => cells.some(isInForecast)),
  };
}

/** Matches the names of companies and workers, and their trades. */
export function searchRows(rows: MatrixRow[], searchText: string): MatrixRow[] {
  if (!searchText) return rows;
  const key = searchKey(searchText);
  return rows.filter(({ workerName, companyName, trade }) =>
    searchKey([workerName, companyName, trade].join(' ')).includes(key),
  );
}
