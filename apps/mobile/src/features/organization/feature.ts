import type { Feature } from '../../shared/feature';

export const organizationFeature: Feature = {};
