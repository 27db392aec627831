import type { Feature } from '../../shared/feature';

export const qualificationFeature: Feature = {};
