import type { TypeInput } from './qualification-type-writes';

/** Common types. Each prefills the form, because saving a required type changes every status at once. */
export const STARTER_TYPES: readonly TypeInput[] = [
  { name: 'Liability insurance', required: true },
  { name: "Workers' compensation", required: true },
  { name: 'Working at Heights', required: true },
  { name: 'Trade licence', required: true, warnDays: 60 },
  { name: 'Safety policy', required: false, expires: false },
  { name: 'Site induction', required: true, heldBy: 'worker' },
  { name: 'First aid', required: false, heldBy: 'worker' },
];
