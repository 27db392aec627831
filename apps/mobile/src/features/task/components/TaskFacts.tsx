import type { Portal, Task } from '@toeboard/contracts';
import { formatDate, PRIORITY_LABELS, REPEAT_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Badge, FactRow, Row, RowGroup } from '../../../shared/ui';
import { HIDDEN_NAME } from '../services/task-labels';

export function TaskFacts({ task, portal }: { task: Task; portal: Portal | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const { subcontractorId, documentId } = task;
  const { inspectionId, hazardId } = task.correctiveAction ?? {};
  const priorityLabel = PRIORITY_LABELS[task.priority];

  return (
    <RowGroup>
      <FactRow
        label={task.assigneeTeamId ? 'Assigned to team' : 'Assigned to'}
        value={task.assigneeName ?? HIDDEN_NAME}
      />
      {task.dueOn && <FactRow mono label="Due" value={formatDate(task.dueOn)} />}
      {task.repeat && <FactRow label="Repeats" value={REPEAT_LABELS[task.repeat]} />}
      <FactRow
        label="Priority"
        value={
          task.priority === 'high' ? (
            <Badge tone="danger" icon="flag" label={priorityLabel} />
          ) : (
            priorityLabel
          )
        }
      />
      {subcontractorId && portal?.modules.includes('subcontractors') && (
        <Row
          chevron
          icon="briefcase"
          title={task.companyName ?? 'Linked subcontractor'}
          onPress={() => navigation.navigate('SubcontractorDetail', { subcontractorId })}
        />
      )}
      {documentId && (
        <Row
          chevron
          icon="file-text"
          title={task.documentTitle ?? 'Linked document'}
          onPress={() => navigation.navigate('DocumentViewer', { documentId })}
        />
      )}
      {inspectionId && (
        <Row
          chevron
          icon="clipboard"
          title="Open the inspection"
          onPress={() => navigation.navigate('Inspection', { inspectionId })}
        />
      )}
      {hazardId && (
        <Row
          chevron
          icon="alert-triangle"
          title="Open the hazard report"
          onPress={() => navigation.navigate('HazardDetail', { hazardId })}
        />
      )}
    </RowGroup>
  );
}
