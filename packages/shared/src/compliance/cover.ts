import type { CalendarDate, CoverSpan, Qualification } from '@toeboard/contracts';
import { daysBetween } from '../calendar';

export type DatedRecord = Pick<Qualification, 'state' | 'startsOn' | 'expiresOn'>;

/**
 * Returns the first date that a record covers. Without `issuedOn` that is the earlier of `enteredOn`
 * and `expiresOn`, so that a record entered after its expiry evaluates as expired, not as missing.
 */
export function getCoverStart(
  { issuedOn, expiresOn }: Pick<Qualification, 'issuedOn' | 'expiresOn'>,
  enteredOn: CalendarDate,
): CalendarDate {
  return issuedOn ?? (expiresOn !== null && expiresOn < enteredOn ? expiresOn : enteredOn);
}

/** Merges the overlapping and adjacent date ranges of the approved `records`, in ascending order. */
export function mergeCover(records: readonly DatedRecord[]): CoverSpan[] {
  const approved = records
    .filter(({ state }) => state === 'approved')
    .sort((a, b) => daysBetween(b.startsOn, a.startsOn));

  const cover: CoverSpan[] = [];
  for (const { startsOn, expiresOn } of approved) {
    const lastSpan = cover.at(-1);
    if (lastSpan?.[1] === null) break;
    if (!lastSpan || daysBetween(lastSpan[1], startsOn) > 1) cover.push([startsOn, expiresOn]);
    else if (expiresOn === null || expiresOn > lastSpan[1]) lastSpan[1] = expiresOn;
  }
  return cover;
}

/** Whether `cover` continues past `expiresOn` with no gap. */
export function isReplaced(expiresOn: CalendarDate, cover: readonly CoverSpan[]): boolean {
  return cover.some(([from, until]) => from <= expiresOn && (until === null || until > expiresOn));
}
