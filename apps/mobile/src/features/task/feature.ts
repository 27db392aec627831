import type { Feature } from '../../shared/feature';

export const taskFeature: Feature = {};
