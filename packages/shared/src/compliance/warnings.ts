import type { CalendarDate } from '@toeboard/contracts';
import { daysBetween } from '../calendar';

export const FIRST_WARNING_DAYS = 30;

/** Days before expiry at which a warning is due, most urgent first. */
const THRESHOLDS = [0, 7, FIRST_WARNING_DAYS];

/** The most urgent threshold that a record has reached: 30, 7 or 0. Null before the first. */
export function thresholdPassed(
  expiresOn: CalendarDate | null,
  today: CalendarDate,
): number | null {
  if (expiresOn === null) return null;
  const daysLeft = daysBetween(today, expiresOn);
  return THRESHOLDS.find((threshold) => daysLeft <= threshold) ?? null;
}
