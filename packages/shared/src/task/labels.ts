import type { TaskPriority, TaskRepeat, TaskStatus } from '@toeboard/contracts';

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  blocked: 'Blocked',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const PRIORITY_LABELS: Record<TaskPriority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

export const REPEAT_LABELS: Record<TaskRepeat, string> = { weekly: 'Weekly', monthly: 'Monthly' };
