import type { TaskStatus } from '@toeboard/contracts';
import { TASK_TRANSITIONS, type TaskPermissions } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { Button, Stack, useConfirm, type IconName } from '../../../shared/ui';
import { useTaskUpdates } from '../hooks/useTaskUpdates';
import type { LocalTask } from '../services/task-overlay';

const STATUS_ACTIONS: Record<TaskStatus, { label: string; icon: IconName }> = {
  open: { label: 'Reopen', icon: 'rotate-ccw' },
  in_progress: { label: 'Start', icon: 'play' },
  blocked: { label: 'Block', icon: 'pause' },
  done: { label: 'Mark done', icon: 'check' },
  cancelled: { label: 'Cancel task', icon: 'x' },
};

interface StatusButtonsProps {
  task: LocalTask;
  permissions: TaskPermissions;
  /** Replaces "Mark done" with the step that must come before it. */
  prerequisite?: ReactNode;
}

export function StatusButtons({ task, permissions, prerequisite }: StatusButtonsProps): ReactNode {
  const confirm = useConfirm();
  const { setStatus } = useTaskUpdates(task);
  const nextStatuses = TASK_TRANSITIONS[task.status].filter(
    (status) => status !== 'cancelled' || permissions.canCancel,
  );
  const isPermitted = task.status === 'done' ? permissions.canReopen : permissions.canSetStatus;
  if (!isPermitted || nextStatuses.length === 0) return null;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this task?',
      message: task.repeat
        ? 'It cannot be reopened, and it will stop repeating.'
        : 'A cancelled task cannot be reopened.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep task',
      destructive: true,
    });
    if (isConfirmed) setStatus('cancelled');
  }

  return (
    <Stack gap="sm">
      {nextStatuses.includes('done') &&
        (prerequisite ?? <Button {...STATUS_ACTIONS.done} onPress={() => setStatus('done')} />)}
      <Stack row wrap gap="sm">
        {nextStatuses
          .filter((status) => status !== 'done')
          .map((status) => (
            <Button
              key={status}
              {...STATUS_ACTIONS[status]}
              compact
              grow
              haptic
              variant="secondary"
              onPress={() =>
                status === 'cancelled' ? void confirmCancellation() : setStatus(status)
              }
            />
          ))}
      </Stack>
    </Stack>
  );
}
