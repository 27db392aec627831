import { formatBadgeReason } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Badge, Row } from '../../../shared/ui';
import { ComplianceBadge } from '../../compliance/components/ComplianceBadge';
import { useEvaluation } from '../../compliance/hooks/useEvaluation';
import type { LocalWorker } from '../services/roster-workers';
import { WorkerPhoto } from './WorkerPhoto';

interface WorkerRowProps {
  worker: LocalWorker;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export function WorkerRow({ worker, children }: WorkerRowProps): ReactNode {
  const { id: workerId, subcontractorId, name, trade, photo, removedAt } = worker;
  const navigation = useAppNavigation();
  const evaluation = useEvaluation(worker);
  return (
    <Row
      title={name}
      subtitle={removedAt ? trade : (formatBadgeReason(evaluation) ?? trade)}
      leading={<WorkerPhoto photoKey={photo?.fileKey} />}
      trailing={removedAt ? <Badge label="Removed" /> : <ComplianceBadge evaluation={evaluation} />}
      onPress={() => navigation.navigate('WorkerDetail', { subcontractorId, workerId })}
    >
      {children}
    </Row>
  );
}
