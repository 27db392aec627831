import type { ReactNode } from 'react';
import type { TaskRoutes } from '../../../navigation/routes/task';
import { usePortal, usePortals } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/feature';
import { useDraft } from '../../../shared/offline';
import { NotAllowedScreen, QueryScreen } from '../../../shared/ui';
import { EditTaskForm } from '../components/EditTaskForm';
import { NewTaskForm } from '../components/NewTaskForm';
import { useTask } from '../hooks/useTasks';
import { canCreateTasks } from '../services/task-form';

function EditTaskScreen({ taskId }: { taskId: string }): ReactNode {
  const taskQuery = useTask(taskId);
  const portalQuery = usePortal(taskQuery.data?.portalId);
  return (
    <QueryScreen query={taskQuery} title="Edit task">
      {(task) => (
        <QueryScreen query={portalQuery} title="Edit task">
          {(portal) => <EditTaskForm key={task.id} task={task} portal={portal} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function NewTaskScreen({ params }: { params: TaskRoutes['TaskForm'] }): ReactNode {
  const query = usePortals();
  const [lastPortalId, setLastPortalId] = useDraft('task/portalId', '');
  return (
    <QueryScreen query={query} title="New task">
      {(allPortals) => {
        const portals = allPortals
          .filter(canCreateTasks)
          .filter(({ id }) => !params?.portalId || id === params.portalId);
        const portal = portals.find(({ id }) => id === lastPortalId) ?? portals[0];
        return portal ? (
          <NewTaskForm
            params={params}
            portal={portal}
            portals={portals}
            onPortalChange={setLastPortalId}
          />
        ) : (
          <NotAllowedScreen
            title="New task"
            heading="You can't create tasks here"
            message="Managers and members create tasks, in portals that have Tasks turned on."
          />
        );
      }}
    </QueryScreen>
  );
}

export function TaskFormScreen({ route: { params } }: ScreenProps<'TaskForm'>): ReactNode {
  return params?.taskId ? (
    <EditTaskScreen taskId={params.taskId} />
  ) : (
    <NewTaskScreen params={params} />
  );
}
