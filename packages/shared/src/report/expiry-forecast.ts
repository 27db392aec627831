import type { CalendarDate, Matrix, MatrixCell } from '@toeboard/contracts';
import { addDays, daysBetween } from '../calendar';

export const FORECAST_WEEK_COUNT = 12;
const DAYS_PER_WEEK = 7;

interface ForecastWeek {
  startsOn: CalendarDate;
  expiryCount: number;
}

/** Returns a predicate for cover that ends in the forecast that starts on `date`. */
export function createForecastMatcher(
  date: CalendarDate,
): (cell: MatrixCell | null) => cell is MatrixCell & { endsOn: CalendarDate } {
  const lastDate = addDays(date, FORECAST_WEEK_COUNT * DAYS_PER_WEEK - 1);
  return (cell): cell is MatrixCell & { endsOn: CalendarDate } =>
    cell !== null && cell.endsOn !== null && cell.endsOn >= date && cell.endsOn <= lastDate;
}

/** Counts the cover that ends in each week from `date`. A holder on several portals counts once. */
export function countExpiriesByWeek({ date, rows }: Pick<Matrix, 'date' | 'rows'>): ForecastWeek[] {
  const weeks = Array.from({ length: FORECAST_WEEK_COUNT }, () => new Set<string>());
  const isInForecast = createForecastMatcher(date);
  for (const { workerId, companyName, cells } of rows) {
    cells.forEach((cell, columnIndex) => {
      if (!isInForecast(cell)) return;
      const weekIndex = Math.floor(daysBetween(date, cell.endsOn) / DAYS_PER_WEEK);
      weeks[weekIndex]?.add(`${columnIndex}/${workerId ?? companyName}`);
    });
  }
  return weeks.map((expiries, index) => ({
    startsOn: addDays(date, index * DAYS_PER_WEEK),
    expiryCount: expiries.size,
  }));
}
