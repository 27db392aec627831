import type { Feature } from '../../shared/feature';

export const documentFeature: Feature = {};
