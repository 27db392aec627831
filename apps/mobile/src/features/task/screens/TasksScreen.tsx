import { useState, type ReactNode } from 'react';
import { usePortals } from '../../../shared/api';
import { IconButton, Screen, SearchBox, Stack } from '../../../shared/ui';
import { TaskList } from '../components/TaskList';
import type { TaskView } from '../hooks/useTaskView';

export function TasksScreen(): ReactNode {
  const portals = usePortals().data ?? [];
  const [view, setView] = useState<TaskView>('mine');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  function openSearch(): void {
    setSearchText('');
    setView('all');
    setIsSearchOpen(true);
  }

  return (
    <Screen
      title="Tasks"
      actions={
        isSearchOpen ? (
          <IconButton icon="x" label="Close search" onPress={() => setIsSearchOpen(false)} />
        ) : (
          <IconButton icon="search" label="Search" onPress={openSearch} />
        )
      }
    >
      <Stack fill>
        {isSearchOpen && (
          <Stack gutter>
            <SearchBox autoFocus placeholder="Search tasks" onSearch={setSearchText} />
          </Stack>
        )}
        <TaskList
          portals={portals}
          searchText={isSearchOpen ? searchText : ''}
          view={view}
          onViewChange={setView}
        />
      </Stack>
    </Screen>
  );
}
