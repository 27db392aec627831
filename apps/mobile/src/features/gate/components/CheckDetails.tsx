import {
  formatDate,
  joinDetails,
  RECORD_STATUS_LABELS,
  type EvaluatedEntry,
  type RequirementResult,
} from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Badge, Card, Icon, Row, RowGroup, Stack, Text } from '../../../shared/ui';
import { ComplianceBadge, STATUS_BADGES } from '../../compliance/components/ComplianceBadge';
import { WorkerPhoto } from '../../worker/components/WorkerPhoto';

function RequirementRow({ name, status, endsOn }: RequirementResult): ReactNode {
  const badge = STATUS_BADGES[status];
  const undatedText = status === 'missing' ? 'Required' : 'No expiry';
  return (
    <Row
      title={name}
      subtitle={
        <Text variant="mono" color="muted">
          {endsOn ? formatDate(endsOn) : undatedText}
        </Text>
      }
      trailing={
        <Badge
          {...badge}
          label={status === 'compliant' ? RECORD_STATUS_LABELS.valid : badge.label}
        />
      }
    />
  );
}

/** Who was checked, and the status of each of their requirements and of their company. */
export function CheckDetails({
  worker,
  company,
  workerEvaluation,
  companyEvaluation,
}: EvaluatedEntry): ReactNode {
  const navigation = useAppNavigation();
  const params = { subcontractorId: company.subcontractorId, workerId: worker.id };
  return (
    <>
      <Card onPress={() => navigation.navigate('WorkerDetail', params)}>
        <Stack row>
          <WorkerPhoto size={worker.photoKey ? 104 : 56} photoKey={worker.photoKey} />
          <Stack fill gap="xs">
            <Text variant="heading">{worker.name}</Text>
            <Text variant="detail" color="muted">
              {joinDetails([company.name, worker.trade])}
            </Text>
          </Stack>
          <Icon name="chevron-right" size={18} color="muted" />
        </Stack>
      </Card>
      <RowGroup>
        {workerEvaluation.results.map((result) => (
          <RequirementRow key={result.typeId} {...result} />
        ))}
        <Row
          title="Company"
          subtitle={company.name}
          trailing={<ComplianceBadge evaluation={companyEvaluation} />}
        />
      </RowGroup>
    </>
  );
}
