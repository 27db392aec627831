import { START_TIME } from '@toeboard/api/testing';
import type { CalendarDate } from '@toeboard/contracts';
import { addDays, dateIn } from '@toeboard/shared';

/** The date of the server and the browser, unless a test moves their clocks. */
export const today = dateIn('UTC', new Date(START_TIME));

export function getRelativeDate(dayOffset: number): CalendarDate {
  return addDays(today, dayOffset);
}
