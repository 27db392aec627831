import { describe, expect, it } from 'vitest';
import { dateIn } from '../../calendar';
import {
  badgeReason,
  coverStart,
  exceptionOf,
  fullReason,
  judge,
  recordStatus,
  thresholdPassed,
  typesOwedUnder,
} from '..';
import { aRecord, aType, day, TODAY, verdictOf } from './factories';

const insurance = aType({ id: 'insurance', name: 'Insurance' });

describe('the status of one required type', () => {
  it.each([
    ['no record', [], 'missing'],
    ['a pending record', [aRecord(-9, 99, { state: 'pending' })], 'missing'],
    ['a revoked record', [aRecord(-9, 99, { state: 'revoked' })], 'missing'],
    ['a future start', [aRecord(1, 99)], 'missing'],
    ['the day of issue', [aRecord(0, 99)], 'compliant'],
    ['the day before the warning period', [aRecord(-9, 31)], 'compliant'],
    ['the first day of the warning period', [aRecord(-9, 30)], 'expiring'],
    ['the expiry day', [aRecord(-9, 0)], 'expiring'],
    ['the day after expiry', [aRecord(-9, -1)], 'expired'],
    ['no expiry date', [aRecord(-9, null)], 'compliant'],
    ['a back-to-back renewal', [aRecord(11, 375), aRecord(-9, 10)], 'compliant'],
    ['a renewal that leaves a day uncovered', [aRecord(-9, 10), aRecord(12, 375)], 'expiring'],
    ['a day inside a gap', [aRecord(-9, -1), aRecord(1, 375)], 'expired'],
    ['an old record beside a current one', [aRecord(-800, -400), aRecord(-9, 99)], 'compliant'],
    ['a short record inside a long one', [aRecord(-99, 99), aRecord(-9, 3)], 'compliant'],
  ])('with %s', (_, records, status) => {
    expect(verdictOf(records).status).toBe(status);
  });
});

describe('the day that a record is judged on', () => {
  it.each([
    ['Pacific/Auckland', '2027-01-17', '2027-01-17T11:00:00Z'],
    ['America/Los_Angeles', '2027-01-17', '2027-01-18T08:00:00Z'],
    // The clocks change on these days, which have 23 and 25 hours.
    ['America/Los_Angeles', '2027-03-14', '2027-03-15T07:00:00Z'],
    ['Pacific/Auckland', '2027-04-04', '2027-04-04T12:00:00Z'],
  ])('in %s, cover through %s ends at %s', (zone, expiresOn, midnight) => {
    const statusAt = (time) =>
      verdictOf([aRecord(-9, 0, { expiresOn })], { on: dateIn(zone, new Date(time)) }).status;

    expect(statusAt(Date.parse(midnight) - 1)).toBe('expiring');
    expect(statusAt(Date.parse(midnight))).toBe('expired');
  });
});

describe('the types that someone owes', () => {
  const owed = typesOwedUnder({
    trades: [
      { id: 'scaffolding', name: 'Scaffolding' },
      { id: 'electrical', name: 'Electrical' },
    ],
    types: [
      aType({ id: 'all' }),
      aType({ id: 'optional', required: false }),
      aType({ id: 'trade', tradeIds: ['electrical'] }),
      aType({ id: 'portal', portalIds: ['depot'] }),
      aType({ id: 'both', tradeIds: ['electrical'], portalIds: ['depot'] }),
      aType({ id: 'personal', heldBy: 'worker' }),
    ],
  });

  it.each([
    ['company', 'harbor', ' SCAFFOLDING ', ['all']],
    ['company', 'harbor', 'Electrical', ['all', 'trade']],
    ['company', 'depot', 'Scaffolding', ['all', 'portal']],
    ['company', 'depot', 'Electrical', ['all', 'trade', 'portal', 'both']],
    ['company', 'harbor', null, ['all', 'trade']],
    ['company', 'harbor', 'Scafolding', ['all', 'trade']],
    ['worker', 'harbor', 'Scaffolding', ['personal']],
  ])('a %s on %s with the trade "%s"', (heldBy, portalId, trade, ids) => {
    expect(owed({ heldBy, portalId, trade }).map(({ id }) => id)).toEqual(ids);
  });
});

describe('being cleared', () => {
  const waivers = [{ typeId: 'heights', until: day(3) }];

  it('holds through the last day of a waiver, and leaves the status alone', () => {
    const waived = verdictOf([], { waivers, on: day(3) });

    expect(waived).toMatchObject({ status: 'missing', cleared: true });
    expect(exceptionOf(waived)).toBe('waived');
    expect(fullReason(waived.findings[0])).toContain('Waived until 10 Jan 2027.');
    expect(verdictOf([], { waivers, on: day(4) }).cleared).toBe(false);
  });

  it('names what still blocks, before a worse finding that is waived', () => {
    const records = [aRecord(-9, -3, { typeId: 'insurance' })];
    const verdict = verdictOf(records, { waivers, types: [aType(), insurance] });

    expect(verdict).toMatchObject({ status: 'missing', cleared: false });
    expect(badgeReason(verdict)).toBe('Insurance expired 3 days ago, and 1 more');
  });

  it('ends with a suspension, whatever the status', () => {
    const verdict = judge({ requirements: [], suspension: { reason: 'Unsafe lift' } }, TODAY);

    expect(verdict).toMatchObject({ status: 'compliant', cleared: false });
    expect(exceptionOf(verdict)).toBe('suspended');
  });
});

describe('reasons', () => {
  it.each([
    [[], 'No Insurance', 'Insurance has no approved record.'],
    [[[2, 99]], 'Insurance starts on 09 Jan 2027', 'Insurance does not start until 09 Jan 2027.'],
    [[[-9, 10]], 'Insurance expires in 10 days', 'Insurance expires on 17 Jan 2027.'],
    [[[-9, 0]], 'Insurance expires today', 'Insurance expires on 07 Jan 2027.'],
    [[[-9, -1]], 'Insurance expired yesterday', 'Insurance expired on 06 Jan 2027.'],
    [[[-9, 31]], null, 'Insurance is valid until 07 Feb 2027.'],
    [[[-9, null]], null, 'Insurance does not expire.'],
  ])('for cover %j', (spans, brief, full) => {
    const records = spans.map(([from, until]) => aRecord(from, until, { typeId: 'insurance' }));
    const verdict = verdictOf(records, { types: [insurance] });

    expect([badgeReason(verdict), fullReason(verdict.findings[0])]).toEqual([brief, full]);
  });

  it('explain why a renewal did not help', () => {
    expect(fullReason(verdictOf([aRecord(-9, 1), aRecord(5, 99)]).findings[0])).toBe(
      'Working at Heights expires on 08 Jan 2027. Its renewal starts only on 12 Jan 2027.',
    );
  });

  it('say when nothing is required', () => {
    expect(badgeReason(verdictOf([], { types: [] }))).toBe('No requirements set');
  });
});

describe('a single record', () => {
  it.each([
    ['upcoming', aRecord(1, 99), []],
    ['valid', aRecord(-9, 99), []],
    ['expiring', aRecord(-9, 5), [aRecord(6, 99, { state: 'pending' })]],
    ['expiring', aRecord(-9, 5), [aRecord(6, 99, { typeId: 'insurance' })]],
    ['valid', aRecord(-9, 5), [aRecord(6, 99)]],
    ['replaced', aRecord(-9, -5), [aRecord(-4, 99)]],
    ['expired', aRecord(-9, -5), [aRecord(-3, 99)]],
    ['revoked', aRecord(-9, 99, { state: 'revoked' }), []],
  ])('reads as %s', (status, record, others) => {
    expect(recordStatus(record, [record, ...others], TODAY)).toBe(status);
  });

  it('counts from the day of entry when its issue date is unknown', () => {
    expect(coverStart({ issuedOn: day(-9), expiresOn: day(9) }, TODAY)).toBe(day(-9));
    expect(coverStart({ issuedOn: null, expiresOn: day(9) }, TODAY)).toBe(TODAY);
    expect(coverStart({ issuedOn: null, expiresOn: day(-9) }, TODAY)).toBe(day(-9));
  });

  it('is at its most urgent threshold, also after missed daily runs', () => {
    const passed = [31, 30, 8, 7, 1, 0, -4].map((left) => thresholdPassed(day(left), TODAY));

    expect(passed).toEqual([null, 30, 30, 7, 7, 0, 0]);
  });
});
