import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import { QueryScreen } from '../../../shared/ui';
import {
  SubcontractorLoader,
  type SubcontractorProps,
} from '../../subcontractor/components/SubcontractorLoader';
import type { LocalWorker } from '../services/roster-workers';
import { defineWorkerRead } from '../services/worker-reads';

export interface WorkerProps extends SubcontractorProps {
  worker: LocalWorker;
}

interface WorkerLoaderProps {
  subcontractorId: string;
  workerId: string;
  children(props: WorkerProps): ReactNode;
}

/** Renders a screen once the worker, its subcontractor and its portal have loaded. */
export function WorkerLoader({
  subcontractorId,
  workerId,
  children,
}: WorkerLoaderProps): ReactNode {
  const query = useRead(defineWorkerRead({ id: workerId, subcontractorId }));
  return (
    <SubcontractorLoader subcontractorId={subcontractorId} title="Worker">
      {(props) => (
        <QueryScreen key={workerId} query={query} title="Worker">
          {(worker) => children({ ...props, worker })}
        </QueryScreen>
      )}
    </SubcontractorLoader>
  );
}
