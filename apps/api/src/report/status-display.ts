import type { ComplianceStatus } from '@toeboard/contracts';
import {
  getExceptionKind,
  isBlockedByCompany,
  type Evaluation,
  type RecordStatus,
} from '@toeboard/shared';
import type { Tone } from '../output/colors';

export const STATUS_TONES: Record<ComplianceStatus | RecordStatus, Tone> = {
  compliant: 'success',
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  missing: 'danger',
  rejected: 'danger',
  revoked: 'danger',
  pending: 'info',
  upcoming: 'info',
  replaced: 'neutral',
};

export type Outcome = Omit<Evaluation, 'results'>;

/** `Yes` or `No`, with the cause where the status does not explain it: `Yes (waived)`. */
export function formatClearance(outcome: Outcome): string {
  if (isBlockedByCompany(outcome)) return 'No (company)';
  const answer = outcome.cleared ? 'Yes' : 'No';
  const exceptionKind = getExceptionKind(outcome);
  return exceptionKind ? `${answer} (${exceptionKind})` : answer;
}
