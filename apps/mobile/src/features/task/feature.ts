import type { Feature } from '../../shared/feature';
import { PortalTasks } from './components/PortalTasks';
import { SubcontractorTasks } from './components/SubcontractorTasks';
import { TaskDetailScreen } from './screens/TaskDetailScreen';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TasksScreen } from './screens/TasksScreen';
import { prefetchTasks } from './services/task-reads';

export const taskFeature: Feature = {
  screens: {
    TaskDetail: { component: TaskDetailScreen },
    TaskForm: { component: TaskFormScreen },
  },
  tabs: { Tasks: { component: TasksScreen } },
  portalTabs: { tasks: PortalTasks },
  slots: { subcontractorSections: SubcontractorTasks },
  prefetch: prefetchTasks,
};
