import type { CalendarDate } from '@toeboard/contracts';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { resolveTimeZone } from './time-zone';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const latestDatesByZone = new Map<string, { minute: number; today: CalendarDate }>();

/** The calendar date that an instant falls on in a time zone. */
export function dateIn(timeZone: string, instant: Date | string): CalendarDate {
  return formatInstant(timeZone, instant, 'yyyy-MM-dd');
}

/** `dateIn` for every request or render. A zone lookup is slow, and a date changes only on a whole minute. */
export function getToday(timeZone: string, now: Date): CalendarDate {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  const latest = latestDatesByZone.get(timeZone);
  if (latest?.minute === minute) return latest.today;
  const today = dateIn(timeZone, now);
  latestDatesByZone.set(timeZone, { minute, today });
  return today;
}

// A calendar date parses as midnight UTC, where every day has 24 hours. Local dates do not.
export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** `17 Jan 2027`, or another date-fns pattern. */
export function formatDate(date: CalendarDate, pattern: string = 'dd MMM yyyy'): string {
  // An offset avoids the slow `Intl` lookup that a zone name such as UTC needs.
  return formatInTimeZone(new Date(date), '+00:00', pattern);
}

/** `17 Jan` in the year of `today`, and `17 Jan 2026` in any other. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, 'dd MMM') : formatDate(date);
}

/** `Today`, `Yesterday` or `17 Jan 2027`. */
export function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date);
}

/** `17 Jan 2027, 09:30` on the organization's clock, or another date-fns pattern. */
export function formatInstant(
  timeZone: string,
  instant: Date | string,
  pattern: string = 'dd MMM yyyy, HH:mm',
): string {
  return formatInTimeZone(instant, resolveTimeZone(timeZone), pattern);
}
