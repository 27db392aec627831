import type { Feature } from '../../shared/feature';

export const importFeature: Feature = {};
