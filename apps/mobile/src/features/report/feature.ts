import type { Feature } from '../../shared/feature';

export const reportFeature: Feature = {};
