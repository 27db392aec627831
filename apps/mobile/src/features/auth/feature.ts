import type { Feature } from '../../shared/feature';

export const authFeature: Feature = {};
