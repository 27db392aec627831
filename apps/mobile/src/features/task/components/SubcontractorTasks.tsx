import type { Portal } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useToday } from '../../../shared/session';
import { Button, QueryView, Row, RowGroup, Section } from '../../../shared/ui';
import { useTaskList } from '../hooks/useTasks';
import { canCreateTasks } from '../services/task-form';
import { TaskRow } from './TaskRow';

const COLLAPSED_ROW_COUNT = 5;

interface SubcontractorTasksProps {
  portal: Portal;
  subcontractorId: string;
}

function OpenTasks({ portal, subcontractorId }: SubcontractorTasksProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const scope = { portalId: portal.id, subcontractorId };
  const tasks = useTaskList({ ...scope, filter: 'all', state: 'open' });
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTasks = isExpanded ? tasks.items : tasks.items.slice(0, COLLAPSED_ROW_COUNT);
  const emptyTitle = portal.role === 'client' ? 'No open tasks for you' : 'No open tasks';

  return (
    <Section
      title="Open tasks"
      action={
        canCreateTasks(portal) && {
          label: 'Add task',
          onPress: () => navigation.navigate('TaskForm', scope),
        }
      }
    >
      <QueryView inline query={tasks}>
        {() => (
          <RowGroup>
            {visibleTasks.map((task) => (
              <TaskRow
                key={task.id}
                task={task}
                portal={portal}
                today={today}
                subtitle={task.assigneeName ?? ''}
              />
            ))}
            {visibleTasks.length === 0 && <Row icon="check-square" title={emptyTitle} />}
          </RowGroup>
        )}
      </QueryView>
      {(visibleTasks.length < tasks.items.length || tasks.hasNextPage) && (
        <Button
          variant="link"
          label="Show more tasks"
          busy={tasks.isFetchingNextPage}
          onPress={() => (isExpanded ? void tasks.fetchNextPage() : setIsExpanded(true))}
        />
      )}
    </Section>
  );
}

export function SubcontractorTasks(props: SubcontractorTasksProps): ReactNode {
  return props.portal.modules.includes('tasks') && <OpenTasks {...props} />;
}
