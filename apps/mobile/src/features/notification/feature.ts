import type { Feature } from '../../shared/feature';

export const notificationFeature: Feature = {};
