import type { Portal } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import type { TaskView } from '../hooks/useTaskView';
import { TaskList } from './TaskList';

export function PortalTasks({ portal }: { portal: Portal }): ReactNode {
  const [view, setView] = useState<TaskView>('all');
  const [searchText, setSearchText] = useState('');
  return (
    <TaskList
      portals={[portal]}
      portalId={portal.id}
      searchText={searchText}
      view={view}
      onViewChange={setView}
      onSearch={setSearchText}
    />
  );
}
