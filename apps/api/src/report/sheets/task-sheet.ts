import type { Task } from '@toeboard/contracts';
import {
  isTaskOverdue,
  PRIORITY_LABELS,
  REPEAT_LABELS,
  TASK_STATUS_LABELS,
} from '@toeboard/shared';
import { toDateValue, type Sheet } from '../../output/sheet/sheet';
import type { ReportScope } from '../report-scope';
import { buildInstantColumn, buildPortalColumns, NAME_WIDTH, SHORT_WIDTH } from './columns';

const TEXT_WIDTH = 48;

export function buildTaskSheet(scope: ReportScope, batches: AsyncIterable<Task[]>): Sheet<Task> {
  const { timeZone, today } = scope.grant;
  return {
    name: 'Tasks',
    columns: [
      { header: 'Task', width: TEXT_WIDTH, getValue: (task) => task.title },
      ...buildPortalColumns(scope),
      { header: 'Status', width: SHORT_WIDTH, getValue: (task) => TASK_STATUS_LABELS[task.status] },
      {
        header: 'Priority',
        width: SHORT_WIDTH,
        getValue: (task) => PRIORITY_LABELS[task.priority],
      },
      { header: 'Assigned to', getValue: (task) => task.assigneeName },
      { header: 'Due on', width: SHORT_WIDTH, getValue: (task) => toDateValue(task.dueOn) },
      {
        header: 'Overdue',
        width: SHORT_WIDTH,
        getValue: (task) => isTaskOverdue(task, today),
        getTone: (task) => (isTaskOverdue(task, today) ? 'danger' : undefined),
      },
      {
        header: 'Repeats',
        width: SHORT_WIDTH,
        getValue: (task) => task.repeat && REPEAT_LABELS[task.repeat],
      },
      { header: 'Subcontractor', width: NAME_WIDTH, getValue: (task) => task.companyName },
      { header: 'Document', width: NAME_WIDTH, getValue: (task) => task.documentTitle },
      { header: 'Created by', getValue: (task) => task.creatorName },
      buildInstantColumn('Created on', timeZone, (task) => task.createdAt),
      buildInstantColumn('Completed on', timeZone, (task) => task.completedAt),
      { header: 'Description', width: TEXT_WIDTH, getValue: (task) => task.description },
    ],
    batches,
  };
}
