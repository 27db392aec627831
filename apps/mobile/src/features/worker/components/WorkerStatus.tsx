import { can, formatInstant, type Evaluation } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useWrite } from '../../../shared/api';
import { useOrganization } from '../../../shared/session';
import { Notice, useToast } from '../../../shared/ui';
import { ComplianceCard } from '../../compliance/components/ComplianceCard';
import { useEvaluation } from '../../compliance/hooks/useEvaluation';
import { WORKER_RESOURCES } from '../services/worker-reads';
import { restoreWorker } from '../services/worker-writes';
import type { WorkerProps } from './WorkerLoader';

function RemovalNotice({
  worker,
  portal,
  removedAt,
}: WorkerProps & { removedAt: string }): ReactNode {
  const { timeZone } = useOrganization();
  const toast = useToast();
  const restoration = useWrite(restoreWorker, WORKER_RESOURCES);
  const restoreAction = {
    label: 'Restore',
    onPress: (): void => restoration.mutate(worker, { onError: toast.error }),
  };
  return (
    <Notice
      tone="danger"
      icon="user-x"
      title={`Removed on ${formatInstant(timeZone, removedAt, 'dd MMM yyyy')}`}
      message="Not cleared at any gate until a manager restores them."
      action={can(portal, 'subcontractor.manage') ? restoreAction : undefined}
    />
  );
}

/** The worker's own status. As at the gate, the worker is cleared only if the company is too. */
export function WorkerStatus({
  evaluation,
  ...props
}: WorkerProps & { evaluation: Evaluation }): ReactNode {
  const { subcontractorId, companyName, removedAt } = props.worker;
  const navigation = useAppNavigation();
  const company = useEvaluation(props.subcontractor);
  if (removedAt) return <RemovalNotice {...props} removedAt={removedAt} />;

  return (
    <ComplianceCard evaluation={{ ...evaluation, cleared: evaluation.cleared && company.cleared }}>
      {!company.cleared && (
        <Notice
          tone="danger"
          message={`${companyName} is ${company.suspended ? 'suspended' : 'not cleared'} on this portal.`}
          action={{
            label: 'See why',
            onPress: () =>
              navigation.navigate('SubcontractorDetail', { subcontractorId }, { pop: true }),
          }}
        />
      )}
    </ComplianceCard>
  );
}
