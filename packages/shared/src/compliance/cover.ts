import type { CalendarDate, CoverSpan, Qualification } from '@toeboard/contracts';
import { daysBetween } from '../calendar';

export type DatedRecord = Pick<Qualification, 'state' | 'startsOn' | 'expiresOn'>;

/**
 * The first day a record counts. With no issue date that is the day it was entered or, if it had
 * lapsed by then, its last day: it then reads as expired, not as missing.
 */
export function coverStart(
  { issuedOn, expiresOn }: Pick<Qualification, 'issuedOn' | 'expiresOn'>,
  enteredOn: CalendarDate,
): CalendarDate {
  return issuedOn ?? (expiresOn !== null && expiresOn < enteredOn ? expiresOn : enteredOn);
}

/** The unbroken stretches that the approved ones of these records cover, earliest first. */
export function coverOf(records: readonly DatedRecord[]): CoverSpan[] {
  const approved = records
    .filter(({ state }) => state === 'approved')
    .sort((a, b) => daysBetween(b.startsOn, a.startsOn));

  const cover: CoverSpan[] = [];
  for (const { startsOn, expiresOn } of approved) {
    const last = cover.at(-1);
    if (last?.[1] === null) break;
    if (!last || daysBetween(last[1], startsOn) > 1) cover.push([startsOn, expiresOn]);
    else if (expiresOn === null || expiresOn > last[1]) last[1] = expiresOn;
  }
  return cover;
}

/** Whether cover carries on, with no gap, past the day that a record expires. */
export function isReplaced(expiresOn: CalendarDate, cover: readonly CoverSpan[]): boolean {
  return cover.some(([from, until]) => from <= expiresOn && (until === null || until > expiresOn));
}
