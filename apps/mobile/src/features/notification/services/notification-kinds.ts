import type { NotificationKind } from '@toeboard/contracts';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';

interface KindAppearance {
  /** The title of one push or feed row. */
  title: string;
  settingLabel: string;
  icon: IconName;
  tone: Tone;
}

export const KIND_APPEARANCE: Record<NotificationKind, KindAppearance> = {
  mention: { title: 'Mention', settingLabel: 'Mentions', icon: 'at-sign', tone: 'accent' },
  assignment: {
    title: 'Assignment',
    settingLabel: 'Assignments',
    icon: 'check-square',
    tone: 'info',
  },
  status: {
    title: 'Status change',
    settingLabel: 'Status changes',
    icon: 'refresh-cw',
    tone: 'info',
  },
  expiry: {
    title: 'Expiry warning',
    settingLabel: 'Expiry warnings',
    icon: 'clock',
    tone: 'warning',
  },
};
