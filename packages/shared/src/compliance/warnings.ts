import type { CalendarDate } from '@toeboard/contracts';
import { addDays, dateIn, daysBetween, formatInstant } from '../calendar';

/** Days before expiry at which a warning is due, in ascending order. */
export const WARNING_THRESHOLDS: readonly number[] = [0, 7, 30];

const DAILY_RUN_HOUR = 6;

/** Returns the lowest threshold that `expiresOn` has reached on `today`, or null if none. */
export function getWarningThreshold(
  expiresOn: CalendarDate | null,
  today: CalendarDate,
): number | null {
  if (expiresOn === null) return null;
  const daysLeft = daysBetween(today, expiresOn);
  return WARNING_THRESHOLDS.find((threshold) => daysLeft <= threshold) ?? null;
}

/** Returns the date of the latest daily run that is due at `now`: the previous date until 06:00 in `timeZone`. */
export function getDailyRunDate(timeZone: string, now: Date): CalendarDate {
  const today = dateIn(timeZone, now);
  const hour = Number(formatInstant(timeZone, now, 'H'));
  return hour < DAILY_RUN_HOUR ? addDays(today, -1) : today;
}
