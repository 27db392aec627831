import type { CalendarDate, Portal } from '@toeboard/contracts';
import { can, compareStatuses, evaluateCompliance, formatNumber } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useRead } from '../../../shared/api';
import { useToday } from '../../../shared/session';
import { Row, RowGroup, Section, Text } from '../../../shared/ui';
import { defineSubcontractorRead } from '../../subcontractor/services/subcontractor-reads';
import type { LocalWorker } from '../services/roster-workers';
import { defineCompanyWorkers } from '../services/worker-reads';
import { WorkerRow } from './WorkerRow';

const PREVIEW_COUNT = 4;

function sortWorstFirst(workers: readonly LocalWorker[], today: CalendarDate): LocalWorker[] {
  return workers
    .map((worker) => ({ worker, status: evaluateCompliance(worker, today).status }))
    .sort((a, b) => compareStatuses(a.status, b.status))
    .map(({ worker }) => worker);
}

interface WorkerSectionProps {
  portal: Portal;
  subcontractorId: string;
}

/** A preview of a company's workers, with a link to all of them. */
export function WorkerSection({ portal, subcontractorId }: WorkerSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const workerCount = useRead(defineSubcontractorRead(subcontractorId)).data?.workerCount;
  const workers = useRead(workerCount ? defineCompanyWorkers(subcontractorId) : null).data ?? [];
  if (portal.role === 'client') return null;

  return (
    <Section
      title="Workers"
      action={
        can(portal, 'worker.manage') && {
          label: 'Add worker',
          onPress: () => navigation.navigate('WorkerForm', { subcontractorId }),
        }
      }
    >
      <RowGroup>
        {sortWorstFirst(workers, today)
          .slice(0, PREVIEW_COUNT)
          .map((worker) => (
            <WorkerRow key={worker.id} worker={worker} />
          ))}
        <Row
          chevron
          icon="users"
          title={workerCount ? 'All workers and cards' : 'No workers yet'}
          indicator={
            workerCount ? (
              <Text variant="mono" color="muted">
                {formatNumber(workerCount)}
              </Text>
            ) : null
          }
          onPress={() => navigation.navigate('Workers', { subcontractorId })}
        />
      </RowGroup>
    </Section>
  );
}
