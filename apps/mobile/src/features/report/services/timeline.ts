import type { CalendarDate } from '@toeboard/contracts';
import { addDays, daysBetween, type CoverGap } from '@toeboard/shared';

const DAYS_PER_YEAR = 365;
const MARGIN_DAYS = 30;

/** Today is always at the centre. */
export interface TimelineRange {
  from: CalendarDate;
  until: CalendarDate;
}

/** Returns a year either side of `today`, or as much more as it takes to show the earliest of `gaps`. */
export function getTimelineRange(gaps: readonly CoverGap[], today: CalendarDate): TimelineRange {
  const gapAges = gaps.map(({ from }) => daysBetween(from, today) + MARGIN_DAYS);
  const radiusDays = Math.max(DAYS_PER_YEAR, ...gapAges);
  return { from: addDays(today, -radiusDays), until: addDays(today, radiusDays) };
}

/** Returns the position of the days `from`…`until` as percentages of `range`, or null if outside it. */
export function getSegmentPosition(
  range: TimelineRange,
  from: CalendarDate,
  until: CalendarDate | null,
): { left: `${number}%`; width: `${number}%` } | null {
  const dayCount = daysBetween(range.from, range.until) + 1;
  const start = Math.max(0, daysBetween(range.from, from));
  const end = Math.min(dayCount, daysBetween(range.from, until ?? range.until) + 1);
  if (end <= start) return null;
  return { left: `${(100 * start) / dayCount}%`, width: `${(100 * (end - start)) / dayCount}%` };
}
