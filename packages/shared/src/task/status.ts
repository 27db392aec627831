import type { CalendarDate, Task, TaskStatus } from '@toeboard/contracts';

export const TASK_TRANSITIONS: Record<TaskStatus, readonly TaskStatus[]> = {
  open: ['in_progress', 'blocked', 'done', 'cancelled'],
  in_progress: ['blocked', 'done', 'cancelled'],
  blocked: ['in_progress', 'done', 'cancelled'],
  done: ['open'],
  cancelled: [],
};

export function isTaskOpen({ status }: Pick<Task, 'status'>): boolean {
  return status !== 'done' && status !== 'cancelled';
}

export function isTaskOverdue(task: Pick<Task, 'status' | 'dueOn'>, today: CalendarDate): boolean {
  return isTaskOpen(task) && task.dueOn !== null && task.dueOn < today;
}

/** Returns a sentence without its subject, such as `marked this task as done`. */
export function describeStatusChange(status: TaskStatus, taskName: string): string {
  const descriptions: Record<TaskStatus, string> = {
    open: `reopened ${taskName}`,
    in_progress: `started work on ${taskName}`,
    blocked: `marked ${taskName} as blocked`,
    done: `marked ${taskName} as done`,
    cancelled: `cancelled ${taskName}`,
  };
  return descriptions[status];
}
