import { afterEach, describe, expect, it, vi } from 'vitest';
import { formatInstant, getToday } from '../calendar';

/** Makes `Intl` throw for `rejectedZone`, as Hermes does for a name that the system does not list. */
function rejectTimeZone(rejectedZone: string): void {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locales, options) {
    if (options?.timeZone === rejectedZone) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locales, options);
  });
}

afterEach(() => vi.restoreAllMocks());

describe('formatInstant', () => {
  it.each([
    ['Asia/Kolkata', '17:30'],
    ['Asia/Calcutta', '17:30'],
    ['asia/kathmandu', '17:45'],
    ['Europe/Kyiv', '15:00'],
    ['US/Eastern', '08:00'],
    ['America/Buenos_Aires', '09:00'],
    ['Etc/UTC', '12:00'],
    ['Etc/GMT+5', '07:00'],
    ['Etc/GMT-10', '22:00'],
  ])('gives the summer time in %s when Intl rejects that name', (timeZone, expected) => {
    rejectTimeZone(timeZone);
    expect(formatInstant(timeZone, '2027-07-01T12:00:00Z', 'HH:mm')).toBe(expected);
  });

  it('uses the standard offset of a rejected zone that has no other name', () => {
    rejectTimeZone('America/Ciudad_Juarez');
    expect(formatInstant('America/Ciudad_Juarez', '2027-01-08T12:00:00Z', 'HH:mm')).toBe('05:00');
  });
});

describe('getToday', () => {
  it('changes at local midnight', () => {
    expect(getToday('Australia/Darwin', new Date('2027-01-08T14:29:59.999Z'))).toBe('2027-01-08');
    expect(getToday('Australia/Darwin', new Date('2027-01-08T14:30:00.000Z'))).toBe('2027-01-09');
  });

  it('gives each zone its own date within one minute', () => {
    const now = new Date('2027-01-08T20:00:00Z');
    expect(getToday('Asia/Tokyo', now)).toBe('2027-01-09');
    expect(getToday('Europe/London', now)).toBe('2027-01-08');
  });
});
