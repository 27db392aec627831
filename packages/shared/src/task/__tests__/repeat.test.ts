import { describe, expect, it } from 'vitest';
import { getNextDueDate } from '../repeat';

describe('getNextDueDate', () => {
  it.each([
    ['adds a week', 'weekly', '2027-01-04', '2027-01-04', '2027-01-11'],
    [
      'skips missed weeks and keeps the weekday',
      'weekly',
      '2027-01-04',
      '2027-01-27',
      '2027-02-01',
    ],
    ['never returns afterDate itself', 'weekly', '2027-01-04', '2027-01-11', '2027-01-18'],
    ['crosses a year end', 'monthly', '2026-12-15', '2026-12-15', '2027-01-15'],
    ['clamps to the end of a leap February', 'monthly', '2028-01-31', '2028-01-31', '2028-02-29'],
    ['returns to the anchor day', 'monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
    ['uses the rest of the current month', 'monthly', '2027-01-20', '2027-04-05', '2027-04-20'],
  ] as const)('%s', (_, repeat, anchorDate, afterDate, expectedDate) => {
    expect(getNextDueDate(repeat, anchorDate, afterDate)).toBe(expectedDate);
  });
});
