import type { CalendarDate } from '@toeboard/contracts';
import { daysBetween } from '../calendar';

export const FIRST_WARNING_DAYS = 30;

/** Days before expiry at which a warning is due, most urgent first. */
const THRESHOLDS = [0, 7, FIRST_WARNING_DAYS];

/** Returns the lowest threshold (30, 7 or 0) that `expiresOn` has reached on `today`, or null if none. */
export function getWarningThreshold(
  expiresOn: CalendarDate | null,
  today: CalendarDate,
): number | null {
  if (expiresOn === null) return null;
  const daysLeft = daysBetween(today, expiresOn);
  return THRESHOLDS.find((threshold) => daysLeft <= threshold) ?? null;
}
