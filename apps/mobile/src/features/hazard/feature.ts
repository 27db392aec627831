import type { Feature } from '../../shared/feature';

export const hazardFeature: Feature = {};
