import { addDays } from '../../calendar';
import { evaluateCompliance, buildRequirements } from '..';

export const TODAY = '2027-01-07';
export const getDate = (offset: number) => addDays(TODAY, offset);

export const buildType = (overrides = {}) => ({
  id: 'heights',
  name: 'Working at Heights',
  required: true,
  warnDays: 30,
  heldBy: 'company' as const,
  tradeIds: [],
  portalIds: [],
  ...overrides,
});

/** `from` and `until` are day offsets from `TODAY`. */
export const buildRecord = (from: number, until: number | null, overrides = {}) => ({
  typeId: 'heights',
  warnDays: 30,
  state: 'approved' as const,
  startsOn: getDate(from),
  expiresOn: until === null ? null : getDate(until),
  ...overrides,
});

export const evaluateRecords = (
  records,
  { types = [buildType()], waivers = [], on = TODAY } = {},
) => evaluateCompliance({ requirements: buildRequirements(types, records, waivers) }, on);
