import { describe, expect, it } from 'vitest';
import { dateIn } from '../../calendar';
import {
  formatBadgeReason,
  getCoverStart,
  getExceptionKind,
  formatFullReason,
  evaluateCompliance,
  getRecordStatus,
  getWarningThreshold,
  createRequiredTypeSelector,
} from '..';
import { buildRecord, buildType, getDate, TODAY, evaluateRecords } from './factories';

const insurance = buildType({ id: 'insurance', name: 'Insurance' });

describe('the status of one required type', () => {
  it.each([
    ['no record', [], 'missing'],
    ['a pending record', [buildRecord(-9, 99, { state: 'pending' })], 'missing'],
    ['a revoked record', [buildRecord(-9, 99, { state: 'revoked' })], 'missing'],
    ['a future start', [buildRecord(1, 99)], 'missing'],
    ['the day of issue', [buildRecord(0, 99)], 'compliant'],
    ['the day before the warning period', [buildRecord(-9, 31)], 'compliant'],
    ['the first day of the warning period', [buildRecord(-9, 30)], 'expiring'],
    ['the expiry day', [buildRecord(-9, 0)], 'expiring'],
    ['the day after expiry', [buildRecord(-9, -1)], 'expired'],
    ['no expiry date', [buildRecord(-9, null)], 'compliant'],
    ['a back-to-back renewal', [buildRecord(11, 375), buildRecord(-9, 10)], 'compliant'],
    [
      'a renewal that leaves a day uncovered',
      [buildRecord(-9, 10), buildRecord(12, 375)],
      'expiring',
    ],
    ['a day inside a gap', [buildRecord(-9, -1), buildRecord(1, 375)], 'expired'],
    [
      'an old record beside a current one',
      [buildRecord(-800, -400), buildRecord(-9, 99)],
      'compliant',
    ],
    ['a short record inside a long one', [buildRecord(-99, 99), buildRecord(-9, 3)], 'compliant'],
  ])('with %s', (_, records, status) => {
    expect(evaluateRecords(records).status).toBe(status);
  });
});

describe('the evaluation date', () => {
  it.each([
    ['Pacific/Auckland', '2027-01-17', '2027-01-17T11:00:00Z'],
    ['America/Los_Angeles', '2027-01-17', '2027-01-18T08:00:00Z'],
    // The clocks change on these days, which have 23 and 25 hours.
    ['America/Los_Angeles', '2027-03-14', '2027-03-15T07:00:00Z'],
    ['Pacific/Auckland', '2027-04-04', '2027-04-04T12:00:00Z'],
  ])('in %s, cover through %s ends at %s', (zone, expiresOn, midnight) => {
    const getStatusAt = (time) =>
      evaluateRecords([buildRecord(-9, 0, { expiresOn })], { on: dateIn(zone, new Date(time)) })
        .status;

    expect(getStatusAt(Date.parse(midnight) - 1)).toBe('expiring');
    expect(getStatusAt(Date.parse(midnight))).toBe('expired');
  });
});

describe('required type selection', () => {
  const selectRequiredTypes = createRequiredTypeSelector({
    trades: [
      { id: 'scaffolding', name: 'Scaffolding' },
      { id: 'electrical', name: 'Electrical' },
    ],
    types: [
      buildType({ id: 'all' }),
      buildType({ id: 'optional', required: false }),
      buildType({ id: 'trade', tradeIds: ['electrical'] }),
      buildType({ id: 'portal', portalIds: ['depot'] }),
      buildType({ id: 'both', tradeIds: ['electrical'], portalIds: ['depot'] }),
      buildType({ id: 'personal', heldBy: 'worker' }),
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
    expect(selectRequiredTypes({ heldBy, portalId, trade }).map(({ id }) => id)).toEqual(ids);
  });
});

describe('being cleared', () => {
  const waivers = [{ typeId: 'heights', until: getDate(3) }];

  it('holds through the last day of a waiver, and leaves the status alone', () => {
    const waived = evaluateRecords([], { waivers, on: getDate(3) });

    expect(waived).toMatchObject({ status: 'missing', cleared: true });
    expect(getExceptionKind(waived)).toBe('waived');
    expect(formatFullReason(waived.results[0])).toContain('Waived until 10 Jan 2027.');
    expect(evaluateRecords([], { waivers, on: getDate(4) }).cleared).toBe(false);
  });

  it('names what still blocks, before a worse result that is waived', () => {
    const records = [buildRecord(-9, -3, { typeId: 'insurance' })];
    const evaluation = evaluateRecords(records, { waivers, types: [buildType(), insurance] });

    expect(evaluation).toMatchObject({ status: 'missing', cleared: false });
    expect(formatBadgeReason(evaluation)).toBe('Insurance expired 3 days ago, and 1 more');
  });

  it('ends with a suspension, whatever the status', () => {
    const evaluation = evaluateCompliance(
      { requirements: [], suspension: { reason: 'Unsafe lift' } },
      TODAY,
    );

    expect(evaluation).toMatchObject({ status: 'compliant', cleared: false });
    expect(getExceptionKind(evaluation)).toBe('suspended');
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
  ])('for cover %j', (spans, expectedShort, expectedFull) => {
    const records = spans.map(([from, until]) => buildRecord(from, until, { typeId: 'insurance' }));
    const evaluation = evaluateRecords(records, { types: [insurance] });

    expect([formatBadgeReason(evaluation), formatFullReason(evaluation.results[0])]).toEqual([
      expectedShort,
      expectedFull,
    ]);
  });

  it('explain why a renewal did not help', () => {
    expect(
      formatFullReason(evaluateRecords([buildRecord(-9, 1), buildRecord(5, 99)]).results[0]),
    ).toBe('Working at Heights expires on 08 Jan 2027. Its renewal starts only on 12 Jan 2027.');
  });

  it('say when nothing is required', () => {
    expect(formatBadgeReason(evaluateRecords([], { types: [] }))).toBe('No requirements set');
  });
});

describe('a single record', () => {
  it.each([
    ['upcoming', buildRecord(1, 99), []],
    ['valid', buildRecord(-9, 99), []],
    ['expiring', buildRecord(-9, 5), [buildRecord(6, 99, { state: 'pending' })]],
    ['expiring', buildRecord(-9, 5), [buildRecord(6, 99, { typeId: 'insurance' })]],
    ['valid', buildRecord(-9, 5), [buildRecord(6, 99)]],
    ['replaced', buildRecord(-9, -5), [buildRecord(-4, 99)]],
    ['expired', buildRecord(-9, -5), [buildRecord(-3, 99)]],
    ['revoked', buildRecord(-9, 99, { state: 'revoked' }), []],
  ])('reads as %s', (status, record, others) => {
    expect(getRecordStatus(record, [record, ...others], TODAY)).toBe(status);
  });

  it('counts from the day of entry when its issue date is unknown', () => {
    expect(getCoverStart({ issuedOn: getDate(-9), expiresOn: getDate(9) }, TODAY)).toBe(
      getDate(-9),
    );
    expect(getCoverStart({ issuedOn: null, expiresOn: getDate(9) }, TODAY)).toBe(TODAY);
    expect(getCoverStart({ issuedOn: null, expiresOn: getDate(-9) }, TODAY)).toBe(getDate(-9));
  });

  it('is at its most urgent threshold, also after missed daily runs', () => {
    const thresholds = [31, 30, 8, 7, 1, 0, -4].map((daysLeft) =>
      getWarningThreshold(getDate(daysLeft), TODAY),
    );

    expect(thresholds).toEqual([null, 30, 30, 7, 7, 0, 0]);
  });
});
