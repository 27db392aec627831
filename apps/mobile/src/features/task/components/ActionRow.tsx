import { formatDate, joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SyncBadge } from '../../../shared/sync';
import { Badge, Row } from '../../../shared/ui';
import { getStatusBadge } from '../services/task-labels';
import type { LocalTask } from '../services/task-overlay';

export function describeAssignment({ assigneeName, dueOn }: LocalTask): string {
  return joinDetails([assigneeName, dueOn && `due ${formatDate(dueOn)}`]);
}

/** A corrective action, listed under the finding that it was raised from. */
export function ActionRow({ task }: { task: LocalTask }): ReactNode {
  const navigation = useAppNavigation();
  const unsentEntry = task.unsentEntries?.[0];
  return (
    <Row
      title={task.title}
      subtitle={describeAssignment(task)}
      trailing={
        unsentEntry ? <SyncBadge entry={unsentEntry} /> : <Badge {...getStatusBadge(task)} />
      }
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}
