import type { CalendarDate } from '@toeboard/contracts';
import { addDays, dateIn } from '@toeboard/shared';

/** Read once, so that the dates of a test agree if it runs across midnight. */
export const today = dateIn('UTC', new Date());

export function getRelativeDate(dayOffset: number): CalendarDate {
  return addDays(today, dayOffset);
}
