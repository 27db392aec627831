import type { Task, TaskPriority, TaskRepeat, TaskStatus } from '@toeboard/contracts';

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  blocked: 'Blocked',
  done: 'Done',
  cancelled: 'Cancelled',
};

/** A corrective action that is done is labelled by its verification. */
export function getTaskStatusLabel({ status, correctiveAction }: Task): string {
  if (status !== 'done' || !correctiveAction) return TASK_STATUS_LABELS[status];
  return correctiveAction.verifiedAt ? 'Verified' : 'To verify';
}

export const PRIORITY_LABELS: Record<TaskPriority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

export const REPEAT_LABELS: Record<TaskRepeat, string> = { weekly: 'Weekly', monthly: 'Monthly' };
