import type { Feature } from '../../shared/feature';

export const syncFeature: Feature = {};
