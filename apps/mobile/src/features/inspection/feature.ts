import type { Feature } from '../../shared/feature';

export const inspectionFeature: Feature = {};
