import { can, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useCache, useWrite } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import {
  Column,
  Columns,
  IconButton,
  Screen,
  ScrollBody,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { useEvaluation } from '../../compliance/hooks/useEvaluation';
import { QualificationSection } from '../../qualification/components/QualificationSection';
import { CoverTimeline } from '../../report/components/CoverTimeline';
import { CardSection } from '../components/CardSection';
import { WorkerLoader, type WorkerProps } from '../components/WorkerLoader';
import { WorkerStatus } from '../components/WorkerStatus';
import { WORKER_RESOURCES } from '../services/worker-reads';
import { removeWorker } from '../services/worker-writes';

function WorkerDetail({
  route,
  navigation,
  ...props
}: ScreenProps<'WorkerDetail'> & WorkerProps): ReactNode {
  const { worker, portal } = props;
  const { subcontractorId, workerId } = route.params;
  const cache = useCache();
  const confirm = useConfirm();
  const toast = useToast();
  const evaluation = useEvaluation(worker);
  const removal = useWrite(removeWorker, WORKER_RESOURCES);
  const isRemoved = worker.removedAt !== null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${worker.name}?`,
      message: `They leave ${worker.companyName}, and their card stops working at every gate. Their qualifications are kept, and a manager can restore them.`,
      confirmLabel: 'Remove worker',
      destructive: true,
      needsConnection: true,
    });
    if (isConfirmed) removal.mutate(worker, { onError: toast.error });
  }

  return (
    <Screen
      title={worker.name}
      subtitle={joinDetails([worker.companyName, worker.trade])}
      actions={
        can(portal, 'worker.manage') &&
        !isRemoved && (
          <>
            <IconButton
              icon="edit-2"
              label="Edit worker"
              onPress={() => navigation.navigate('WorkerForm', { subcontractorId, workerId })}
            />
            <IconButton icon="user-x" label="Remove from company" onPress={confirmRemoval} />
          </>
        )
      }
    >
      <ScrollBody onRefresh={() => cache.invalidate()}>
        <Columns>
          <Column>
            <WorkerStatus {...props} evaluation={evaluation} />
            <QualificationSection
              // A removed worker's records are read-only, like those of an archived portal.
              portal={{ ...portal, archived: portal.archived || isRemoved }}
              holder={{ subcontractorId, workerId }}
              evaluation={evaluation}
              openRecordId={route.params.qualificationId}
              onOpenRecord={(qualificationId) => navigation.setParams({ qualificationId })}
            />
          </Column>
          <Column>
            {!isRemoved && <CardSection {...props} />}
            <CoverTimeline requirements={worker.requirements} />
          </Column>
        </Columns>
      </ScrollBody>
    </Screen>
  );
}

export function WorkerDetailScreen(screenProps: ScreenProps<'WorkerDetail'>): ReactNode {
  const { subcontractorId, workerId } = screenProps.route.params;
  return (
    <WorkerLoader subcontractorId={subcontractorId} workerId={workerId}>
      {(props) => <WorkerDetail {...screenProps} {...props} />}
    </WorkerLoader>
  );
}
