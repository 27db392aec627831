import type { Feature } from '../../shared/feature';

export const searchFeature: Feature = {};
