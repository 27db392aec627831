import type { Portal } from '@toeboard/contracts';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FormScreen, useZodForm } from '../../../shared/ui';
import { useAssignees } from '../hooks/useAssignees';
import { useDerivedFields } from '../hooks/useDerivedFields';
import { useTaskUpdates } from '../hooks/useTaskUpdates';
import {
  buildTaskPatch,
  createTaskFormSchema,
  toFormValues,
  type TaskFormValues,
} from '../services/task-form';
import type { LocalTask } from '../services/task-overlay';
import { TaskFormFields } from './TaskFormFields';

export function EditTaskForm({ task, portal }: { task: LocalTask; portal: Portal }): ReactNode {
  const navigation = useAppNavigation();
  const assignees = useAssignees(portal.id);
  const deriveFields = useDerivedFields(portal.id);
  const { enqueueUpdate } = useTaskUpdates(task);
  // `task` follows other users' edits, which must not count as changes made in this form.
  const [initialValues] = useState(() => toFormValues(task));
  const isCorrectiveAction = Boolean(task.correctiveAction);
  const form = useZodForm(createTaskFormSchema(assignees, { isCorrectiveAction }), initialValues);

  async function saveTask(values: TaskFormValues): Promise<void> {
    const patch = buildTaskPatch(initialValues, values, assignees);
    if (Object.keys(patch).length > 0) enqueueUpdate({ patch, derived: await deriveFields(patch) });
    navigation.goBack();
  }

  return (
    <FormScreen
      worksOffline
      title="Edit task"
      subtitle={portal.name}
      form={form}
      submitLabel="Save task"
      onSubmit={saveTask}
    >
      <TaskFormFields form={form} portal={portal} task={task} />
    </FormScreen>
  );
}
