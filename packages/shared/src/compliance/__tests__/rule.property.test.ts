import fc from 'fast-check';
import { expect, it } from 'vitest';
import { daysBetween } from '../../calendar';
import {
  mergeCover,
  isReplaced,
  evaluateCompliance,
  evaluateRequirement,
  getNextChangeDate,
  buildRequirements,
} from '..';
import { buildRecord, buildType, getDate, TODAY } from './factories';

fc.configureGlobal({ seed: 20270107, numRuns: 500 });

const TYPE_IDS = ['a', 'b', 'c'];
const typeId = fc.constantFrom(...TYPE_IDS);
const offset = fc.integer({ min: -15, max: 15 });

const scenarioArbitrary = fc.record({
  warnDays: fc.array(fc.nat(8), { maxLength: TYPE_IDS.length }),
  records: fc.array(
    fc
      .record({
        typeId,
        from: offset,
        length: fc.option(fc.nat(14), { freq: 12 }),
        state: fc.constantFrom('approved', 'approved', 'approved', 'pending', 'revoked'),
      })
      .map((each) => ({ ...each, until: each.length === null ? null : each.from + each.length })),
    { maxLength: 16, size: 'max' },
  ),
  waivers: fc.uniqueArray(fc.record({ typeId, until: offset }), { selector: (w) => w.typeId }),
  suspended: fc.boolean(),
  today: offset,
});

const toRecord = ({ from, until, typeId, state }) => buildRecord(from, until, { typeId, state });

const buildScenarioRequirements = ({ warnDays, records, waivers }) =>
  buildRequirements(
    warnDays.map((days, index) => buildType({ id: TYPE_IDS[index], warnDays: days })),
    records.map(toRecord),
    waivers.map((waiver) => ({ ...waiver, until: getDate(waiver.until) })),
  );

const filterApproved = (records, id) =>
  records.filter((record) => record.typeId === id && record.state === 'approved');

const coversDate = (records, date) =>
  records.some(({ from, until }) => from <= date && (until === null || date <= until));

/** Reference implementation: checks one date at a time and merges no ranges. */
function getReferenceStatus(records, warnDays, today) {
  if (!records.some(({ from }) => from <= today)) return 'missing';
  if (!coversDate(records, today)) return 'expired';
  for (let last = today; last <= today + warnDays; last++) {
    if (!coversDate(records, last + 1)) return 'expiring';
  }
  return 'compliant';
}

it('agrees with a day-by-day check', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { warnDays, records, waivers, suspended, today } = scenario;
      const statuses = warnDays.map((days, index) =>
        getReferenceStatus(filterApproved(records, TYPE_IDS[index]), days, today),
      );
      const isCoveredOrWaived = (id) =>
        coversDate(filterApproved(records, id), today) ||
        waivers.some((waiver) => waiver.typeId === id && today <= waiver.until);

      const suspension = suspended ? {} : null;
      const evaluation = evaluateCompliance(
        { requirements: buildScenarioRequirements(scenario), suspension },
        getDate(today),
      );

      const byType = evaluation.results.toSorted((a, b) => a.typeId.localeCompare(b.typeId));
      expect(byType.map(({ status }) => status)).toEqual(statuses);
      expect(evaluation.status).toBe(
        ['missing', 'expired', 'expiring'].find((each) => statuses.includes(each)) ?? 'compliant',
      );
      expect(evaluation.cleared).toBe(
        !suspended && TYPE_IDS.slice(0, warnDays.length).every(isCoveredOrWaived),
      );
    }),
  );
});

it('calls a record replaced exactly when the day after it is covered', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ records }) => {
      const holderRecords = filterApproved(records, 'a');
      const cover = mergeCover(holderRecords.map(toRecord));
      for (const { until } of holderRecords.filter((record) => record.until !== null)) {
        expect(isReplaced(getDate(until), cover)).toBe(coversDate(holderRecords, until + 1));
      }
    }),
  );
});

it('changes nothing before the day that it names as the next change', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const requirements = buildScenarioRequirements(scenario);
      const serializeResults = (date) =>
        requirements
          .map((each) => evaluateRequirement(each, getDate(date)))
          .map(({ status, waivedUntil }) => `${status} ${waivedUntil}`)
          .join();
      const next = getNextChangeDate(requirements, getDate(scenario.today));
      const end = next === null ? 40 : daysBetween(TODAY, next);

      const distinctResults = new Set();
      for (let date = scenario.today; date < end; date++)
        distinctResults.add(serializeResults(date));
      expect(distinctResults.size).toBe(1);
    }),
  );
});
