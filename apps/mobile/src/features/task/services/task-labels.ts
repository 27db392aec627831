import type { CalendarDate, Task, TaskStatus } from '@toeboard/contracts';
import {
  daysBetween,
  getTaskStatusLabel,
  isAwaitingVerification,
  isTaskOpen,
} from '@toeboard/shared';
import type { ColorName, Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';

interface StatusStyle {
  icon: IconName;
  tone: Tone;
}

const UNVERIFIED_STYLE: StatusStyle = { icon: 'eye', tone: 'info' };

const STATUS_STYLES: Record<TaskStatus, StatusStyle> = {
  open: { icon: 'circle', tone: 'neutral' },
  in_progress: { icon: 'play-circle', tone: 'info' },
  blocked: { icon: 'pause-circle', tone: 'warning' },
  done: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'x-circle', tone: 'neutral' },
};

export function getStatusBadge(task: Task): StatusStyle & { label: string } {
  const style = isAwaitingVerification(task) ? UNVERIFIED_STYLE : STATUS_STYLES[task.status];
  return { ...style, label: getTaskStatusLabel(task) };
}

/** Shown to a guest instead of a name that they may not see. */
export const HIDDEN_NAME = 'Someone';

export function getSectionTitle(task: Task, today: CalendarDate): string {
  if (!isTaskOpen(task)) return 'Done or cancelled';
  if (!task.dueOn) return 'No due date';
  const dayCount = daysBetween(today, task.dueOn);
  if (dayCount < 0) return 'Overdue';
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : 'Later';
}

export function getDueColor(task: Task, today: CalendarDate): ColorName {
  if (!isTaskOpen(task)) return 'muted';
  if (!task.dueOn || task.dueOn > today) return 'text';
  return task.dueOn === today ? 'warning' : 'danger';
}
