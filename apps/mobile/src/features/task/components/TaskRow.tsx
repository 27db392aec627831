import type { CalendarDate, Portal, Task } from '@toeboard/contracts';
import {
  formatShortDate,
  getTaskPermissions,
  getTaskStatusLabel,
  isAwaitingVerification,
  isTaskOpen,
  joinDetails,
  PRIORITY_LABELS,
} from '@toeboard/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useMe } from '../../../shared/session';
import { SyncBadge } from '../../../shared/sync';
import { makeStyles } from '../../../shared/theme';
import { Icon, Row, Tappable, Text, useConfirm, useToast } from '../../../shared/ui';
import { useTaskUpdates } from '../hooks/useTaskUpdates';
import { getDueColor, getStatusBadge } from '../services/task-labels';
import type { LocalTask } from '../services/task-overlay';

const CONTROL_ICON_SIZE = 24;

interface TaskRowProps {
  task: LocalTask;
  portal: Portal | undefined;
  today: CalendarDate;
  /** Context for this list, such as the portal's name and the assignee. */
  subtitle: string;
}

/** Completes the task. A user who could not undo that by reopening it is asked first. */
function CompleteButton({ task, canReopen }: { task: LocalTask; canReopen: boolean }): ReactNode {
  const styles = useStyles();
  const confirm = useConfirm();
  const toast = useToast();
  const { setStatus } = useTaskUpdates(task);

  async function completeTask(): Promise<void> {
    const isConfirmed =
      canReopen ||
      (await confirm({
        title: `Mark "${task.title}" as done?`,
        message: 'Only its creator or a manager can reopen it.',
        confirmLabel: 'Mark done',
      }));
    if (!isConfirmed || !setStatus('done')) return;
    toast.show('Marked as done', { undo: canReopen ? () => setStatus('open') : undefined });
  }

  return (
    <Tappable
      haptic
      aria-label={`Mark done: ${task.title}`}
      style={styles.control}
      onPress={() => void completeTask()}
    >
      <Icon name="circle" size={CONTROL_ICON_SIZE} color="muted" />
    </Tappable>
  );
}

function StatusIcon({ task }: { task: Task }): ReactNode {
  const { icon, tone } = getStatusBadge(task);
  const assigneeIcon = task.assigneeTeamId ? 'users' : 'user';
  return (
    <View style={useStyles().control}>
      {isTaskOpen(task) ? (
        <Icon name={task.correctiveAction ? 'tool' : assigneeIcon} size={18} color="muted" />
      ) : (
        <Icon name={icon} size={CONTROL_ICON_SIZE} color={tone} />
      )}
    </View>
  );
}

function formatState(task: Task): string {
  const statusLabel = getTaskStatusLabel(task);
  if (task.priority !== 'high' || !isTaskOpen(task)) return statusLabel;
  return joinDetails([PRIORITY_LABELS.high, task.status !== 'open' && statusLabel]);
}

export const TaskRow = memo(function TaskRow({
  task,
  portal,
  today,
  subtitle,
}: TaskRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { canSetStatus, canReopen } = getTaskPermissions(task, portal, useMe().id);
  // A corrective action is completed on its own screen, where the proof is added.
  const canComplete = canSetStatus && isTaskOpen(task) && !task.correctiveAction;
  const { unsentEntries = [] } = task;
  const unsentEntry = unsentEntries.find(({ state }) => state === 'rejected') ?? unsentEntries[0];

  return (
    <Row
      title={task.title}
      subtitle={
        subtitle && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )
      }
      color={isTaskOpen(task) || isAwaitingVerification(task) ? undefined : 'muted'}
      startControl={
        canComplete ? (
          <CompleteButton task={task} canReopen={canReopen} />
        ) : (
          <StatusIcon task={task} />
        )
      }
      trailing={
        <>
          {task.dueOn && (
            <Text variant="mono" color={getDueColor(task, today)}>
              {formatShortDate(task.dueOn, today)}
            </Text>
          )}
          {unsentEntry ? (
            <SyncBadge entry={unsentEntry} />
          ) : (
            <Text variant="caption" color="muted">
              {formatState(task)}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
});

const useStyles = makeStyles(({ size }) => ({
  control: { width: size.tap, height: size.button, alignItems: 'center', justifyContent: 'center' },
}));
