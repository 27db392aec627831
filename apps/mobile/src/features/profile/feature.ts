import type { Feature } from '../../shared/feature';

export const profileFeature: Feature = {};
