import type { Feature } from '../../shared/feature';

export const gateFeature: Feature = {};
