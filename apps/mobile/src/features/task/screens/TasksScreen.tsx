import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { taskQuerySchema } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import type { TabRoutes } from '../../../navigation/routes';
import { usePortals } from '../../../shared/api';
import { IconButton, Screen, SearchBox, Stack } from '../../../shared/ui';
import { TaskList } from '../components/TaskList';
import type { TaskView } from '../hooks/useTaskView';

export function TasksScreen(): ReactNode {
  const portals = usePortals().data ?? [];
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Tasks'>>();
  const linkedView = useRoute<RouteProp<TabRoutes, 'Tasks'>>().params?.filter;
  const [selectedView, setSelectedView] = useState<TaskView>('mine');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  // A link shows its whole list, until the user selects another view or searches.
  if (linkedView && isSearchOpen) setIsSearchOpen(false);
  const view = taskQuerySchema.shape.filter.unwrap().safeParse(linkedView).data ?? selectedView;

  function setView(nextView: TaskView): void {
    navigation.setParams({ filter: undefined });
    setSelectedView(nextView);
  }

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
