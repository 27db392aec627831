import type { Holder, QualificationType } from '@toeboard/contracts';
import { counted, joinDetails } from '@toeboard/shared';

export const HOLDER_LABELS: Record<Holder, string> = { company: 'Company', worker: 'Each worker' };

/** `Company · 2 trades · 30-day warning`. */
export function formatTypeSummary(type: QualificationType): string {
  const { required, heldBy, tradeIds, portalIds, expires, warnDays } = type;
  return joinDetails([
    HOLDER_LABELS[heldBy],
    required && tradeIds.length > 0 && counted(tradeIds.length, 'trade'),
    required && portalIds.length > 0 && counted(portalIds.length, 'portal'),
    expires ? `${warnDays}-day warning` : 'does not expire',
  ]);
}
