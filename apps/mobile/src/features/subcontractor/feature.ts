import type { Feature } from '../../shared/feature';

export const subcontractorFeature: Feature = {};
