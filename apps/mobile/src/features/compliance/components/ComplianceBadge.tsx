import type { ComplianceStatus } from '@toeboard/contracts';
import { COMPLIANCE_LABELS, getExceptionKind, type Evaluation } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../../shared/ui';

export const STATUS_BADGES: Record<ComplianceStatus, BadgeProps> = {
  missing: { label: COMPLIANCE_LABELS.missing, tone: 'danger', icon: 'slash', outlined: true },
  expired: { label: COMPLIANCE_LABELS.expired, tone: 'danger', icon: 'x-circle' },
  expiring: { label: COMPLIANCE_LABELS.expiring, tone: 'warning', icon: 'clock' },
  compliant: { label: COMPLIANCE_LABELS.compliant, tone: 'success', icon: 'check-circle' },
};

const EXCEPTION_BADGES: Record<'suspended' | 'waived', BadgeProps> = {
  suspended: { label: 'Suspended', tone: 'danger', icon: 'pause-circle' },
  waived: { label: 'Waived', tone: 'info', icon: 'unlock' },
};

/** The status badge, followed by a second one when a waiver or a suspension overrides it. */
export function ComplianceBadge({
  evaluation,
}: {
  evaluation: Omit<Evaluation, 'results'>;
}): ReactNode {
  const exceptionKind = getExceptionKind(evaluation);
  return (
    <>
      <Badge {...STATUS_BADGES[evaluation.status]} />
      {exceptionKind && <Badge {...EXCEPTION_BADGES[exceptionKind]} />}
    </>
  );
}
