import type { Notification, NotificationKind } from '@toeboard/contracts';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';

interface Appearance {
  /** The title of a push. */
  title: string;
  icon: IconName;
  tone: Tone;
}

interface KindAppearance extends Appearance {
  settingLabel: string;
}

const HAZARD_APPEARANCE: Appearance = {
  title: 'Hazard report',
  icon: 'alert-triangle',
  tone: 'warning',
};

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

/** A hazard report is sent as an assignment or a status change, but must not look like a task. */
export function getNotificationAppearance({
  kind,
  targetType,
}: Pick<Notification, 'kind' | 'targetType'>): Appearance {
  return targetType === 'hazard' ? HAZARD_APPEARANCE : KIND_APPEARANCE[kind];
}
