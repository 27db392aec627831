import {
  formatFullReason,
  formatNumber,
  getPrimaryResult,
  NO_REQUIREMENTS,
  type Evaluation,
  type RequirementResult,
} from '@toeboard/shared';
import type { ReactNode } from 'react';
import { Card, Icon, Stack, Text } from '../../../shared/ui';
import { ComplianceBadge, STATUS_BADGES } from './ComplianceBadge';

function Countdown({ status, daysLeft }: RequirementResult): ReactNode {
  if (status === 'compliant' || daysLeft === null) return null;
  const { tone } = STATUS_BADGES[status];
  if (daysLeft === 0)
    return (
      <Text variant="title" color={tone}>
        Expires today
      </Text>
    );
  const dayCount = Math.abs(daysLeft);
  return (
    <Stack accessible row wrap gap="sm" align="baseline">
      <Text variant="hero" color={tone}>
        {formatNumber(dayCount)}
      </Text>
      <Text variant="subheading">{`${dayCount === 1 ? 'day' : 'days'} ${daysLeft > 0 ? 'left' : 'overdue'}`}</Text>
    </Stack>
  );
}

function formatSummary({ status, results }: Evaluation): string {
  if (results.length === 0) return NO_REQUIREMENTS;
  if (status === 'compliant') return 'Every required qualification is valid.';
  return results
    .filter((result) => result.status !== 'compliant')
    .map(formatFullReason)
    .join('\n');
}

interface ComplianceCardProps {
  evaluation: Evaluation;
  /** The actions under the summary. */
  children?: ReactNode;
}

/** A holder's status, whether it is cleared, and the reasons. */
export function ComplianceCard({ evaluation, children }: ComplianceCardProps): ReactNode {
  const { cleared } = evaluation;
  const primaryResult = getPrimaryResult(evaluation);
  const clearanceTone = cleared ? 'success' : 'danger';
  return (
    <Card>
      <Stack row wrap gap="sm" justify="space-between">
        <Stack row wrap gap="sm">
          <ComplianceBadge evaluation={evaluation} />
        </Stack>
        <Stack row gap="xs">
          <Icon name={cleared ? 'shield' : 'shield-off'} size={15} color={clearanceTone} />
          <Text variant="label" color={clearanceTone}>
            {cleared ? 'Cleared to work' : 'Not cleared'}
          </Text>
        </Stack>
      </Stack>
      <Stack gap="none">
        {primaryResult && <Countdown {...primaryResult} />}
        <Text variant="detail" color="muted">
          {formatSummary(evaluation)}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
