import type { ComplianceStatus } from '@toeboard/contracts';
import { formatDate } from '../calendar';
import { counted } from '../text';
import { isBlocking, isUncovered, type RequirementResult, type Evaluation } from './evaluation';

export const COMPLIANCE_LABELS: Record<ComplianceStatus, string> = {
  missing: 'Missing',
  expired: 'Expired',
  expiring: 'Expiring',
  compliant: 'Compliant',
};

export const NO_REQUIREMENTS = 'No requirements set';

/** `expires in 10 days`, `expires today`, `expired yesterday`. */
function formatDaysLeft(daysLeft: number): string {
  if (daysLeft < -1) return `expired ${counted(-daysLeft, 'day')} ago`;
  if (daysLeft === -1) return 'expired yesterday';
  if (daysLeft === 0) return 'expires today';
  return daysLeft === 1 ? 'expires tomorrow' : `expires in ${counted(daysLeft, 'day')}`;
}

/** A few words for a list row: `Trade licence expired 3 days ago`. */
function formatShortReason({ name, status, daysLeft, resumesOn }: RequirementResult): string {
  if (status === 'missing') {
    return resumesOn ? `${name} starts on ${formatDate(resumesOn)}` : `No ${name}`;
  }
  return daysLeft === null ? `${name} does not expire` : `${name} ${formatDaysLeft(daysLeft)}`;
}

function formatCover({ name, status, endsOn, resumesOn }: RequirementResult): string {
  if (status === 'missing') {
    return resumesOn
      ? `${name} does not start until ${formatDate(resumesOn)}.`
      : `${name} has no approved record.`;
  }
  if (endsOn === null) return `${name} does not expire.`;
  if (status === 'compliant') return `${name} is valid until ${formatDate(endsOn)}.`;
  const gap = resumesOn ? ` Its renewal starts only on ${formatDate(resumesOn)}.` : '';
  return `${name} ${status === 'expired' ? 'expired' : 'expires'} on ${formatDate(endsOn)}.${gap}`;
}

/** Whole sentences with dates, which stay true in a mail or a report. */
export function formatFullReason(result: RequirementResult): string {
  const waiver = result.waivedUntil ? ` Waived until ${formatDate(result.waivedUntil)}.` : '';
  return formatCover(result) + waiver;
}

/** Returns the first blocking result, or else the one with the worst status. */
export function getPrimaryResult({ results }: Evaluation): RequirementResult | undefined {
  return results.find(isBlocking) ?? results[0];
}

/** Returns the text beside a status badge, or null if every requirement is met. */
export function formatBadgeReason(evaluation: Evaluation): string | null {
  const primary = getPrimaryResult(evaluation);
  if (!primary) return NO_REQUIREMENTS;
  if (primary.status === 'compliant') return null;
  const otherCount = evaluation.results.filter(({ status }) => status !== 'compliant').length - 1;
  return formatShortReason(primary) + (otherCount > 0 ? `, and ${otherCount} more` : '');
}

/** Returns the exception that overrides `status` in `cleared`, if any. */
export function getExceptionKind(
  evaluation: Omit<Evaluation, 'results'>,
): 'suspended' | 'waived' | null {
  if (evaluation.suspended) return 'suspended';
  return evaluation.cleared && isUncovered(evaluation.status) ? 'waived' : null;
}
