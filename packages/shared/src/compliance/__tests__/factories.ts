import { addDays } from '../../calendar';
import { judge, requirementsOf } from '..';

export const TODAY = '2027-01-07';
export const day = (offset: number) => addDays(TODAY, offset);

export const aType = (overrides = {}) => ({
  id: 'heights',
  name: 'Working at Heights',
  required: true,
  warnDays: 30,
  heldBy: 'company' as const,
  tradeIds: [],
  portalIds: [],
  ...overrides,
});

/** A record that runs between two days, counted from today. */
export const aRecord = (from: number, until: number | null, overrides = {}) => ({
  typeId: 'heights',
  warnDays: 30,
  state: 'approved' as const,
  startsOn: day(from),
  expiresOn: until === null ? null : day(until),
  ...overrides,
});

export const verdictOf = (records, { types = [aType()], waivers = [], on = TODAY } = {}) =>
  judge({ requirements: requirementsOf(types, records, waivers) }, on);
