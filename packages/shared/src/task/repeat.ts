import type { CalendarDate, TaskRepeat } from '@toeboard/contracts';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { addDays, daysBetween } from '../calendar';

function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

/**
 * Returns the first date after `afterDate` in the series that starts on `anchorDate`. Counting from
 * the anchor returns a monthly series to the 31st after a shorter month.
 */
export function getNextDueDate(
  repeat: TaskRepeat,
  anchorDate: CalendarDate,
  afterDate: CalendarDate,
): CalendarDate {
  if (repeat === 'weekly') {
    const weekCount = Math.floor(daysBetween(anchorDate, afterDate) / 7) + 1;
    return addDays(anchorDate, weekCount * 7);
  }
  const monthCount = differenceInCalendarMonths(parseISO(afterDate), parseISO(anchorDate));
  const dateInSameMonth = addCalendarMonths(anchorDate, monthCount);
  if (dateInSameMonth > afterDate) return dateInSameMonth;
  return addCalendarMonths(anchorDate, monthCount + 1);
}
