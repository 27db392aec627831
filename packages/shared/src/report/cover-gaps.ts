import type { CalendarDate, CoverSpan } from '@toeboard/contracts';
import { addDays, daysBetween, formatDate } from '../calendar';
import { counted } from '../text';

/** Days without cover, both included. `until` is null while nothing ends the gap. */
export interface CoverGap {
  from: CalendarDate;
  until: CalendarDate | null;
}

/** Returns the gaps between the spans of `cover`, and the one after it if it ended before `today`. */
export function findCoverGaps(cover: readonly CoverSpan[], today: CalendarDate): CoverGap[] {
  return cover.flatMap(([, endsOn], index): CoverGap[] => {
    if (endsOn === null) return [];
    const from = addDays(endsOn, 1);
    const resumesOn = cover[index + 1]?.[0];
    if (resumesOn) return [{ from, until: addDays(resumesOn, -1) }];
    return endsOn < today ? [{ from, until: null }] : [];
  });
}

export function formatCoverGap({ from, until }: CoverGap): string {
  if (until === null) return `No cover since ${formatDate(from)}`;
  if (until === from) return `No cover on ${formatDate(from)}`;
  const duration = counted(daysBetween(from, until) + 1, 'day');
  return `No cover from ${formatDate(from)} to ${formatDate(until)} (${duration})`;
}
