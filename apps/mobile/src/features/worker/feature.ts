import type { Feature } from '../../shared/feature';

export const workerFeature: Feature = {};
