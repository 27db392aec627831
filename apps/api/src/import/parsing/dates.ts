import type { CalendarDate, DateOrder } from '@toeboard/contracts';

/** The date that a text denotes in each order, or null where that date does not exist. */
type DateReadings = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** Excel shows a day count such as 30 or 365 as a date in the 1900s if the cell has a date format. */
const MIN_YEAR = 1911;
const MAX_YEAR = 2199;
/** A two-digit year from this one upwards is in the 1900s. */
const CENTURY_PIVOT = 70;
const MAX_DATE_LENGTH = 60;

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME_SUFFIX =
  /(?:t|,?\s+)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.?m\.?)?\s*(?:z|utc|gmt)?\s*(?:[+-]\d\d(?::?\d\d)?)?$/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b(?: of)?/;
const COMPACT_DATE = /^((?:19|20)\d\d)([01]\d)([0-3]\d)$/;

const YEAR_FIRST = /^(\d{4}) (\d\d?|[a-z]+) (\d\d?)$/;
const YEAR_LAST = /^(\d\d?|\p{L}+) (\d\d?|\p{L}+) (\d{4}|\d\d)$/u;

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  if (text.length <= 2) return Number(text);
  return MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function buildDate(yearText: string, monthText: string, dayText: string): CalendarDate | null {
  const year = parseYear(yearText);
  const monthIndex = parseMonth(monthText) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  // A day or a month that is out of range overflows into another month.
  const isValid = date.getUTCMonth() === monthIndex && year >= MIN_YEAR && year <= MAX_YEAR;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

/** Reduces `text` to its date parts, separated by spaces. The time is dropped, so no zone shifts the day. */
function normalizeDate(text: string): string {
  return text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(COMPACT_DATE, '$1 $2 $3')
    .replace(/[\s,.'/–-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/g, ' ')
    .trim();
}

/** Returns null if `text` does not have the form of a date. */
export function parseDateReadings(text: string): DateReadings | null {
  if (text.length > MAX_DATE_LENGTH || !/\d\d/.test(text)) return null;
  const normalized = normalizeDate(text);
  const [first = '', second = '', third = ''] = normalized.split(' ');

  if (YEAR_FIRST.test(normalized)) {
    const date = buildDate(first, second, third);
    return { dmy: date, mdy: date };
  }
  if (!YEAR_LAST.test(normalized)) return null;
  const dmy = buildDate(third, second, first);
  const mdy = buildDate(third, first, second);
  if (/^\d+$/.test(first + second)) return { dmy, mdy };

  // A month name settles the order. An unknown word after a day may be a month in another language.
  const date = dmy ?? mdy;
  return date || /^\d/.test(first) ? { dmy: date, mdy: date } : null;
}
