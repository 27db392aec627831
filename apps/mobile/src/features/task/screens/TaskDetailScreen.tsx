import { getTaskPermissions, isStaff, isTaskOpen } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useCache, usePortal } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useMe } from '../../../shared/session';
import { Column, Columns, IconButton, QueryScreen, Screen, ScrollBody } from '../../../shared/ui';
import { CommentComposer, CommentThread, type CommentTarget } from '../../comment';
import { ActionProof } from '../components/ActionProof';
import { StatusButtons } from '../components/StatusButtons';
import { TaskFacts } from '../components/TaskFacts';
import { TaskHistory } from '../components/TaskHistory';
import { TaskPhotos } from '../components/TaskPhotos';
import { TaskSummary } from '../components/TaskSummary';
import { TeamAccessNotice } from '../components/TeamAccessNotice';
import { useAssignees } from '../hooks/useAssignees';
import { useTask } from '../hooks/useTasks';
import { describeAudience, findTaskAudience } from '../services/task-audience';
import type { LocalTask } from '../services/task-overlay';

interface TaskDetailProps extends ScreenProps<'TaskDetail'> {
  task: LocalTask;
  isUnsent: boolean;
}

function TaskDetail({ task, isUnsent, route, navigation }: TaskDetailProps): ReactNode {
  const { id, portalId, title, subcontractorId, correctiveAction } = task;
  const cache = useCache();
  const portal = usePortal(portalId).data;
  const permissions = getTaskPermissions(task, portal, useMe().id);
  const assignees = useAssignees(portalId);
  const audienceFields = {
    assigneeId: task.assigneeUserId ?? task.assigneeTeamId,
    subcontractorId,
  };
  const audience = findTaskAudience(audienceFields, assignees);
  const target: CommentTarget = { type: 'task', id, portalId, title, isUnsent };

  return (
    <Screen
      title="Task"
      subtitle={portal?.name}
      actions={
        permissions.canEdit && (
          <IconButton
            icon="edit-2"
            label="Edit task"
            onPress={() => navigation.navigate('TaskForm', { taskId: id })}
          />
        )
      }
      footer={
        !portal?.archived && (
          <CommentComposer
            target={target}
            audience={describeAudience(audience)}
            canOpen={(member) => audience.some(({ userId }) => userId === member.userId)}
          />
        )
      }
    >
      <ScrollBody onRefresh={() => cache.invalidate(['task', 'comment'])}>
        <Columns>
          <Column>
            <TaskSummary task={task} />
            {correctiveAction ? (
              <ActionProof task={task} action={correctiveAction} permissions={permissions} />
            ) : (
              <StatusButtons task={task} permissions={permissions} />
            )}
            <TaskFacts task={task} portal={portal} />
            {portal && isStaff(portal.role) && isTaskOpen(task) && (
              <TeamAccessNotice fields={audienceFields} assignees={assignees} />
            )}
            {!correctiveAction && <TaskPhotos task={task} permissions={permissions} />}
          </Column>
          <Column isDeferred>
            <TaskHistory task={task} isUnsent={isUnsent} />
            <CommentThread target={target} focusedCommentId={route.params.commentId} />
          </Column>
        </Columns>
      </ScrollBody>
    </Screen>
  );
}

export function TaskDetailScreen(props: ScreenProps<'TaskDetail'>): ReactNode {
  const query = useTask(props.route.params.taskId);
  return (
    <QueryScreen query={query} title="Task">
      {(task) => <TaskDetail key={task.id} {...props} task={task} isUnsent={query.isUnsent} />}
    </QueryScreen>
  );
}
