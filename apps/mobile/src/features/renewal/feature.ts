import type { Feature } from '../../shared/feature';

export const renewalFeature: Feature = {};
