import type { GateOutcome } from '@toeboard/contracts';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';

/** Each outcome has its own shape, so that none depends on colour. */
export const OUTCOME_STYLES: Record<GateOutcome, { tone: Tone; icon: IconName }> = {
  cleared: { tone: 'success', icon: 'check-circle' },
  not_cleared: { tone: 'danger', icon: 'x-octagon' },
  cannot_confirm: { tone: 'warning', icon: 'alert-triangle' },
};
