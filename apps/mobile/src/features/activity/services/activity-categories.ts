import {
  activityCategorySchema,
  type ActivityCategory,
  type Portal,
  type PortalModule,
} from '@toeboard/contracts';
import type { IconName } from '../../../shared/ui';

interface CategoryDefinition {
  label: string;
  icon: IconName;
  /** A portal has such entries only while one of these is enabled. */
  modules?: PortalModule[];
}

export const ACTIVITY_CATEGORIES: Record<ActivityCategory, CategoryDefinition> = {
  compliance: { label: 'Compliance', icon: 'shield', modules: ['subcontractors'] },
  documents: { label: 'Documents', icon: 'file-text', modules: ['documents'] },
  tasks: { label: 'Tasks', icon: 'check-square', modules: ['tasks'] },
  discussion: {
    label: 'Discussion',
    icon: 'message-circle',
    modules: ['chat', 'documents', 'tasks'],
  },
  inspections: { label: 'Inspections', icon: 'clipboard', modules: ['inspections'] },
  people: { label: 'People', icon: 'users' },
  settings: { label: 'Settings', icon: 'settings' },
};

/** Without `portal`, returns the organization's: all of them. */
export function listCategories(portal: Portal | undefined): ActivityCategory[] {
  return activityCategorySchema.options.filter((category) => {
    const { modules } = ACTIVITY_CATEGORIES[category];
    return !portal || !modules || modules.some((module) => portal.modules.includes(module));
  });
}
