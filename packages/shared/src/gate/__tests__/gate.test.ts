import type { CoverSpan, Requirement, RosterCompany, RosterWorker } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import { createRosterSearch, decideGateCheck, formatCardCode, type GateContext } from '..';

const CARD_ID = '3f9a01c7-0000-4000-8000-00000000000a';
const OTHER_CARD_ID = '3f9a01c7-0000-4000-8000-00000000000b';
const GENERATED_AT = '2027-01-07T06:00:00.000Z';
const VALID: CoverSpan[] = [['2026-01-01', '2027-12-31']];
const EXPIRED: CoverSpan[] = [['2026-01-01', '2027-01-02']];
const ENDS_TODAY: CoverSpan[] = [['2026-01-01', '2027-01-07']];
const INSURANCE: Requirement = {
  typeId: 'insurance',
  name: 'Insurance',
  warnDays: 30,
  cover: VALID,
};

interface Scenario extends Partial<Omit<GateContext, 'now'>> {
  worker?: Partial<RosterWorker>;
  company?: Partial<RosterCompany>;
  now?: string;
}

function buildWorker(fields: Partial<RosterWorker> = {}): RosterWorker {
  return {
    id: 'rigger',
    name: 'Lead Rigger',
    trade: null,
    photoKey: null,
    cardId: CARD_ID,
    withdrawnCardIds: [],
    removedAt: null,
    covers: [VALID],
    ...fields,
  };
}

function buildContext({
  worker,
  company,
  now = GENERATED_AT,
  ...fields
}: Scenario = {}): GateContext {
  const roster = {
    types: [{ typeId: 'confined', name: 'Confined Space', warnDays: 30 }],
    companies: [
      {
        subcontractorId: 'delta',
        name: 'Delta Cranes',
        requirements: [INSURANCE],
        suspension: null,
        workers: [buildWorker(worker)],
        ...company,
      },
    ],
  };
  return {
    roster,
    generatedAt: GENERATED_AT,
    timeZone: 'UTC',
    now: Date.parse(now),
    hasClockRolledBack: false,
    ...fields,
  };
}

function scanCard(scenario?: Scenario, code = formatCardCode(CARD_ID)) {
  const { outcome, reasons } = decideGateCheck({ method: 'card', code }, buildContext(scenario));
  return { outcome, reasons };
}

describe('the gate rule', () => {
  it.each<[string, Scenario, string]>([
    ['everything is valid', {}, 'Every required qualification is valid.'],
    [
      'a type is not required of the worker',
      { worker: { covers: [null] } },
      'Every required qualification is valid.',
    ],
    [
      'a record is on its last day',
      { worker: { covers: [ENDS_TODAY] } },
      'Confined Space expires on 07 Jan 2027.',
    ],
    [
      "the company's lapse is waived",
      { company: { requirements: [{ ...INSURANCE, cover: [], waivedUntil: '2027-01-07' }] } },
      'Delta Cranes: Insurance has no approved record. Waived until 07 Jan 2027.',
    ],
    [
      'nothing is required',
      { worker: { covers: [null] }, company: { requirements: [] } },
      'No requirements set.',
    ],
    [
      'the copy is exactly 24 hours old',
      { now: '2027-01-08T06:00:00.000Z' },
      'Every required qualification is valid.',
    ],
  ])('is Cleared when %s', (_, scenario, reason) => {
    expect(scanCard(scenario)).toEqual({ outcome: 'cleared', reasons: [reason] });
  });

  it.each<[string, Scenario, string]>([
    [
      "the worker's record expired",
      { worker: { covers: [EXPIRED] } },
      'Confined Space expired on 02 Jan 2027.',
    ],
    [
      "the worker's record is missing",
      { worker: { covers: [[]] } },
      'Confined Space has no approved record.',
    ],
    [
      '`covers` is shorter than `types`',
      { worker: { covers: [] } },
      'Confined Space has no approved record.',
    ],
    [
      "the company's record expired",
      { company: { requirements: [{ ...INSURANCE, cover: EXPIRED }] } },
      'Delta Cranes: Insurance expired on 02 Jan 2027.',
    ],
    [
      'the company is suspended',
      { company: { suspension: { reason: 'Unsafe lift.', since: GENERATED_AT } } },
      'Delta Cranes is suspended: Unsafe lift.',
    ],
    [
      'the card was replaced',
      { worker: { cardId: OTHER_CARD_ID, withdrawnCardIds: [CARD_ID] } },
      'This card was withdrawn.',
    ],
    [
      'the card is not on the roster',
      { worker: { cardId: OTHER_CARD_ID } },
      'This card is not known on this portal.',
    ],
    [
      'the worker was removed',
      { worker: { removedAt: GENERATED_AT } },
      'This worker was removed from Delta Cranes.',
    ],
    [
      "midnight has passed in the organization's zone",
      {
        worker: { covers: [ENDS_TODAY] },
        timeZone: 'Pacific/Auckland',
        now: '2027-01-07T11:00:00Z',
      },
      'Confined Space expired on 07 Jan 2027.',
    ],
    [
      "the device's clock lags across midnight",
      {
        worker: { covers: [ENDS_TODAY] },
        generatedAt: '2027-01-08T00:01:00Z',
        now: '2027-01-07T23:59:00Z',
      },
      'Confined Space expired on 07 Jan 2027.',
    ],
    [
      'a stale copy shows a lapse',
      { worker: { covers: [EXPIRED] }, now: '2027-01-20T06:00:00Z' },
      'Confined Space expired on 02 Jan 2027.',
    ],
  ])('is Not cleared when %s', (_, scenario, reason) => {
    expect(scanCard(scenario)).toEqual({ outcome: 'not_cleared', reasons: [reason] });
  });

  it.each<[string, Scenario]>([
    ['the copy is over 24 hours old', { now: '2027-01-08T06:00:00.001Z' }],
    ["the device's clock is behind the server's", { now: '2027-01-07T05:54:00Z' }],
    ["the device's clock was set back", { hasClockRolledBack: true }],
  ])('is Cannot confirm when %s', (_, scenario) => {
    expect(scanCard(scenario).outcome).toBe('cannot_confirm');
  });

  it.each(['', 'TOEBOARD:', 'TOEBOARD:NULL', 'https://menu.example'])(
    'does not match the code "%s" to a worker with no card',
    (code) => {
      expect(scanCard({ worker: { cardId: null } }, code).outcome).toBe('not_cleared');
    },
  );

  it('clears by name a worker whose card was withdrawn', () => {
    const context = buildContext({ worker: { cardId: null, withdrawnCardIds: [CARD_ID] } });
    expect(decideGateCheck({ method: 'name', workerId: 'rigger' }, context).outcome).toBe(
      'cleared',
    );
  });
});

describe('the roster search', () => {
  const workers = ['Second Rigger', 'Façade Fitter', 'Lead Rigger'].map((name) =>
    buildWorker({ name }),
  );
  const searchRoster = createRosterSearch(buildContext({ company: { workers } }).roster);

  it.each([
    ['rig', ['Lead Rigger', 'Second Rigger']],
    ['FACADE', ['Façade Fitter']],
    ['rigger delta lead', ['Lead Rigger']],
    ['welder', []],
  ])('finds "%s"', (query, expectedNames) => {
    expect(searchRoster(query).map(({ worker }) => worker.name)).toEqual(expectedNames);
  });
});
