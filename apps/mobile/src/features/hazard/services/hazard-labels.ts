import type { HazardKind, HazardState } from '@toeboard/contracts';
import type { BadgeProps, IconName } from '../../../shared/ui';

export const HAZARD_ICONS: Record<HazardKind, IconName> = {
  hazard: 'alert-triangle',
  near_miss: 'zap',
  spill: 'droplet',
};

export const HAZARD_STATE_BADGES: Record<HazardState, BadgeProps> = {
  new: { label: 'New', tone: 'warning', icon: 'clock' },
  actioned: { label: 'Action raised', tone: 'info', icon: 'tool' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'check-circle' },
};
