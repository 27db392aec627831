import type { Feature } from '../../shared/feature';

export const teamFeature: Feature = {};
