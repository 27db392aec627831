import type { SceneName } from './inspection-photos';

interface Finding {
  /** The start of the failed item's label in a starter template. */
  labelPrefix: string;
  note: string;
  actionTitle: string;
  scene: SceneName;
}

const WALKWAY: Finding = {
  labelPrefix: 'Walkways',
  note: 'Timber offcuts across the route to the welfare cabins.',
  actionTitle: 'Clear timber from the walkway',
  scene: 'walkway',
};
const STACKING: Finding = {
  labelPrefix: 'Materials',
  note: 'Shutter boards leaning loose against the hoarding.',
  actionTitle: 'Restack the shutter boards',
  scene: 'walkway',
};
const OPEN_EDGE: Finding = {
  labelPrefix: 'Open edges',
  note: 'Edge protection removed for a delivery and not put back.',
  actionTitle: 'Put back the edge protection',
  scene: 'scaffold',
};
const TOEBOARD: Finding = {
  labelPrefix: 'Guardrails',
  note: 'Toeboard missing on the second lift, above the walkway.',
  actionTitle: 'Refit the missing toeboard',
  scene: 'scaffold',
};
const DRUMS: Finding = {
  labelPrefix: 'Containers',
  note: 'Two oil drums standing on bare ground.',
  actionTitle: 'Move the oil drums into a bund',
  scene: 'drums',
};

const WALK = 'Site safety walk';
export const SCAFFOLD = 'Scaffold inspection';
const ENVIRONMENT = 'Environmental check';

export type ActionOutcome = 'open' | 'done' | 'verified';

type InspectionSeed = [
  daysAgo: number,
  templateName: string,
  location: string,
  findings: Finding[],
  /** Of the first finding's action. Every other action is verified. */
  outcome?: ActionOutcome,
];

export const INSPECTION_HISTORY: InspectionSeed[] = [
  [80, WALK, 'North quay', [WALKWAY, STACKING, OPEN_EDGE]],
  [73, WALK, 'Yard', [WALKWAY, STACKING, OPEN_EDGE]],
  [66, WALK, 'South quay', [WALKWAY, STACKING]],
  [59, ENVIRONMENT, 'Fuel store', [DRUMS]],
  [52, WALK, 'North quay', [WALKWAY, OPEN_EDGE]],
  [45, SCAFFOLD, 'Bay 4', [TOEBOARD]],
  [38, ENVIRONMENT, 'Fuel store', [DRUMS], 'open'],
  [33, SCAFFOLD, 'Stair tower', []],
  [30, WALK, 'Yard', [WALKWAY]],
  [24, WALK, 'South quay', []],
  [19, ENVIRONMENT, 'Yard', []],
  [17, WALK, 'Rail shed', [WALKWAY], 'open'],
  [12, WALK, 'North quay', []],
  [10, SCAFFOLD, 'Stair tower', [TOEBOARD], 'open'],
  [4, SCAFFOLD, 'Bay 4', [TOEBOARD], 'done'],
  [2, ENVIRONMENT, 'South quay', []],
  [1, WALK, 'Yard', [STACKING], 'open'],
];
