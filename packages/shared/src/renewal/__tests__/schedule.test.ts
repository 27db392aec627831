import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar';
import { isReminderDue, type ItemHistory } from '../schedule';

const DAY_ZERO = '2027-03-01';
const EVERY_DAY = Array.from({ length: 200 }, (_, index) => index - 100);
const ITEM = { status: 'expiring', required: true, endsOn: DAY_ZERO } as const;

/** Simulates a daily run on each of `runOffsets`, and returns those that send a reminder. */
function listReminderOffsets(item: Parameters<typeof isReminderDue>[0], runOffsets: number[]) {
  let history: ItemHistory | undefined;
  return runOffsets.filter((offset) => {
    const today = addDays(DAY_ZERO, offset);
    if (!isReminderDue(item, history, today)) return false;
    history = { firstRequestedOn: history?.firstRequestedOn ?? today, lastRequestedOn: today };
    return true;
  });
}

describe('isReminderDue', () => {
  it('reminds at each threshold, then weekly for 60 days', () => {
    expect(listReminderOffsets(ITEM, EVERY_DAY)).toEqual([
      -30, -7, 0, 7, 14, 21, 28, 35, 42, 49, 56,
    ]);
  });

  it('makes up for missed runs with one reminder', () => {
    expect(listReminderOffsets(ITEM, [-31, 3, 4, 5, 7])).toEqual([3, 7]);
  });

  it('chases a missing item weekly for 60 days from its first request', () => {
    const item = { ...ITEM, status: 'missing', endsOn: null } as const;
    const runOffsets = EVERY_DAY.filter((offset) => offset >= 0);
    expect(listReminderOffsets(item, runOffsets)).toEqual([0, 7, 14, 21, 28, 35, 42, 49, 56]);
  });

  it('is never due while a submission waits', () => {
    expect(listReminderOffsets({ ...ITEM, status: 'pending' }, EVERY_DAY)).toEqual([]);
  });

  it('is never due for an optional type', () => {
    expect(listReminderOffsets({ ...ITEM, required: false }, EVERY_DAY)).toEqual([]);
  });
});
