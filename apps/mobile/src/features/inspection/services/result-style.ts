import type { CheckResult } from '@toeboard/contracts';
import { CHECK_RESULT_LABELS, CHECK_RESULT_TONES } from '@toeboard/shared';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';

const RESULT_ICONS: Record<CheckResult, IconName> = {
  pass: 'check',
  fail: 'x',
  not_applicable: 'minus',
};

export function getResultStyle(result: CheckResult): { label: string; tone: Tone; icon: IconName } {
  return {
    label: CHECK_RESULT_LABELS[result],
    tone: CHECK_RESULT_TONES[result],
    icon: RESULT_ICONS[result],
  };
}
