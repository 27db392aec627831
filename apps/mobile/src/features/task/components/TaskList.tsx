import type { Portal, Task } from '@toeboard/contracts';
import { joinDetails } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useToday } from '../../../shared/session';
import {
  AddButton,
  Chip,
  ChipRow,
  createOptions,
  FilterBar,
  QueryList,
  Stack,
  type EmptyStateProps,
} from '../../../shared/ui';
import { useTaskView, type TaskView } from '../hooks/useTaskView';
import { canCreateTasks } from '../services/task-form';
import { getSectionTitle } from '../services/task-labels';
import { TaskRow } from './TaskRow';

const VIEW_OPTIONS = createOptions<TaskView>({
  mine: 'Mine',
  teams: 'My teams',
  all: 'All',
  overdue: 'Overdue',
  closed: 'Closed',
});

const EMPTY_STATES: Record<TaskView | 'search', EmptyStateProps> = {
  mine: {
    icon: 'check-circle',
    title: 'Nothing assigned to you',
    message: 'Tasks for your teams and for other people are under All.',
  },
  teams: {
    icon: 'users',
    title: 'No team tasks',
    message: 'Tasks assigned to a team that you are in appear here.',
  },
  all: {
    icon: 'check-square',
    title: 'No open tasks',
    message: 'New tasks appear here, most urgent first.',
  },
  overdue: {
    icon: 'check-circle',
    title: 'Nothing overdue',
    message: 'Every open task is still on time.',
  },
  closed: {
    icon: 'archive',
    title: 'No closed tasks',
    message: 'Done and cancelled tasks are kept here.',
  },
  search: {
    icon: 'search',
    title: 'No matching tasks',
    message: 'Try fewer letters, or another filter.',
  },
};

interface TaskListProps {
  /** The portals whose tasks may be listed. */
  portals: readonly Portal[];
  /** Restricts the list to one of `portals`. */
  portalId?: string;
  searchText: string;
  view: TaskView;
  onViewChange(view: TaskView): void;
  /** Adds a search box beside the views. */
  onSearch?(searchText: string): void;
}

export function TaskList({
  portals,
  portalId,
  searchText,
  view,
  onViewChange,
  onSearch,
}: TaskListProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const tasks = useTaskView(view, { portalId, q: searchText });
  const overdue = useTaskView('overdue', { portalId });
  const overdueCount = `${overdue.items.length}${overdue.hasNextPage ? '+' : ''}`;

  function renderTask(task: Task): ReactNode {
    const portal = portals.find(({ id }) => id === task.portalId);
    const context = portalId
      ? [task.assigneeName, task.companyName]
      : [portal?.name, view === 'mine' ? task.companyName : task.assigneeName];
    return <TaskRow task={task} portal={portal} today={today} subtitle={joinDetails(context)} />;
  }

  const viewChips = VIEW_OPTIONS.map(({ value, label }) => (
    <Chip
      key={value}
      label={value === 'overdue' && overdue.items.length > 0 ? `${label} ${overdueCount}` : label}
      selected={value === view}
      onPress={() => onViewChange(value)}
    />
  ));

  return (
    <Stack fill>
      <Stack gutter>
        {onSearch ? (
          <FilterBar placeholder="Search tasks" onSearch={onSearch}>
            {viewChips}
          </FilterBar>
        ) : (
          <ChipRow>{viewChips}</ChipRow>
        )}
      </Stack>
      <QueryList
        key={view}
        query={tasks}
        items={tasks.items}
        keyExtractor={(task) => task.id}
        getSectionTitle={(task) => getSectionTitle(task, today)}
        empty={{
          ...EMPTY_STATES[searchText ? 'search' : view],
          action: (view === 'mine' || view === 'teams') && {
            label: 'Show all tasks',
            onPress: () => onViewChange('all'),
          },
        }}
        renderItem={renderTask}
      />
      {portals.some(canCreateTasks) && (
        <AddButton label="New task" onPress={() => navigation.navigate('TaskForm', { portalId })} />
      )}
    </Stack>
  );
}
