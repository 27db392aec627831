import fc from 'fast-check';
import { expect, it } from 'vitest';
import { daysBetween } from '../../calendar';
import { coverOf, isReplaced, judge, judgeRequirement, nextChangeOn, requirementsOf } from '..';
import { aRecord, aType, day, TODAY } from './factories';

fc.configureGlobal({ seed: 20270107, numRuns: 500 });

const TYPE_IDS = ['a', 'b', 'c'];
const typeId = fc.constantFrom(...TYPE_IDS);
const offset = fc.integer({ min: -15, max: 15 });

const world = fc.record({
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

const dated = ({ from, until, typeId, state }) => aRecord(from, until, { typeId, state });

const requirementsIn = ({ warnDays, records, waivers }) =>
  requirementsOf(
    warnDays.map((days, index) => aType({ id: TYPE_IDS[index], warnDays: days })),
    records.map(dated),
    waivers.map((waiver) => ({ ...waiver, until: day(waiver.until) })),
  );

const approvedOf = (records, id) =>
  records.filter((record) => record.typeId === id && record.state === 'approved');

const covers = (records, date) =>
  records.some(({ from, until }) => from <= date && (until === null || date <= until));

/** The rule as a person with a calendar would apply it: one day at a time, merging nothing. */
function dayByDay(records, warnDays, today) {
  if (!records.some(({ from }) => from <= today)) return 'missing';
  if (!covers(records, today)) return 'expired';
  for (let last = today; last <= today + warnDays; last++) {
    if (!covers(records, last + 1)) return 'expiring';
  }
  return 'compliant';
}

it('agrees with a day-by-day check', () => {
  fc.assert(
    fc.property(world, (given) => {
      const { warnDays, records, waivers, suspended, today } = given;
      const statuses = warnDays.map((days, index) =>
        dayByDay(approvedOf(records, TYPE_IDS[index]), days, today),
      );
      const mayWork = (id) =>
        covers(approvedOf(records, id), today) ||
        waivers.some((waiver) => waiver.typeId === id && today <= waiver.until);

      const suspension = suspended ? {} : null;
      const verdict = judge({ requirements: requirementsIn(given), suspension }, day(today));

      const byType = verdict.findings.toSorted((a, b) => a.typeId.localeCompare(b.typeId));
      expect(byType.map(({ status }) => status)).toEqual(statuses);
      expect(verdict.status).toBe(
        ['missing', 'expired', 'expiring'].find((each) => statuses.includes(each)) ?? 'compliant',
      );
      expect(verdict.cleared).toBe(!suspended && TYPE_IDS.slice(0, warnDays.length).every(mayWork));
    }),
  );
});

it('calls a record replaced exactly when the day after it is covered', () => {
  fc.assert(
    fc.property(world, ({ records }) => {
      const held = approvedOf(records, 'a');
      const cover = coverOf(held.map(dated));
      for (const { until } of held.filter((record) => record.until !== null)) {
        expect(isReplaced(day(until), cover)).toBe(covers(held, until + 1));
      }
    }),
  );
});

it('changes nothing before the day that it names as the next change', () => {
  fc.assert(
    fc.property(world, (given) => {
      const requirements = requirementsIn(given);
      const standingOn = (date) =>
        requirements
          .map((each) => judgeRequirement(each, day(date)))
          .map(({ status, waivedUntil }) => `${status} ${waivedUntil}`)
          .join();
      const next = nextChangeOn(requirements, day(given.today));
      const end = next === null ? 40 : daysBetween(TODAY, next);

      const seen = new Set();
      for (let date = given.today; date < end; date++) seen.add(standingOn(date));
      expect(seen.size).toBe(1);
    }),
  );
});
