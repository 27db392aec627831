import type { Feature } from '../../shared/feature';

export const portalFeature: Feature = {};
