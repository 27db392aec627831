import type { Feature } from '../../shared/feature';

export const chatFeature: Feature = {};
