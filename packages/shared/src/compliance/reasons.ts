import type { ComplianceStatus } from '@toeboard/contracts';
import { formatDate } from '../calendar';
import { counted } from '../text';
import { blocks, isUncovered, type Finding, type Verdict } from './judge';

export const COMPLIANCE_LABELS: Record<ComplianceStatus, string> = {
  missing: 'Missing',
  expired: 'Expired',
  expiring: 'Expiring',
  compliant: 'Compliant',
};

export const NO_REQUIREMENTS = 'No requirements set';

/** `expires in 10 days`, `expires today`, `expired yesterday`. */
export function expiryPhrase(daysLeft: number): string {
  if (daysLeft < -1) return `expired ${counted(-daysLeft, 'day')} ago`;
  if (daysLeft === -1) return 'expired yesterday';
  if (daysLeft === 0) return 'expires today';
  return daysLeft === 1 ? 'expires tomorrow' : `expires in ${counted(daysLeft, 'day')}`;
}

/** A few words for a list row: `Trade licence expired 3 days ago`. */
export function briefReason({ name, status, daysLeft, resumesOn }: Finding): string {
  if (status === 'missing') {
    return resumesOn ? `${name} starts on ${formatDate(resumesOn)}` : `No ${name}`;
  }
  return daysLeft === null ? `${name} does not expire` : `${name} ${expiryPhrase(daysLeft)}`;
}

function coverSentence({ name, status, endsOn, resumesOn }: Finding): string {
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
export function fullReason(finding: Finding): string {
  const waiver = finding.waivedUntil ? ` Waived until ${formatDate(finding.waivedUntil)}.` : '';
  return coverSentence(finding) + waiver;
}

/** The finding to show first: what keeps the holder off site, or else the worst. */
export function leadingFinding({ findings }: Verdict): Finding | undefined {
  return findings.find(blocks) ?? findings[0];
}

/** What goes beside a badge. Null when all is well. */
export function badgeReason(verdict: Verdict): string | null {
  const leading = leadingFinding(verdict);
  if (!leading) return NO_REQUIREMENTS;
  if (leading.status === 'compliant') return null;
  const others = verdict.findings.filter(({ status }) => status !== 'compliant').length - 1;
  return briefReason(leading) + (others > 0 ? `, and ${others} more` : '');
}

/** Why "cleared" may differ from what the status alone says. */
export function exceptionOf(verdict: Verdict): 'suspended' | 'waived' | null {
  if (verdict.suspended) return 'suspended';
  return verdict.cleared && isUncovered(verdict.status) ? 'waived' : null;
}
