import type { CorrectiveAction, Portal, Task } from '@toeboard/contracts';
import { addDays } from '@toeboard/shared';
import { useEffect, type ReactNode } from 'react';
import { useToday } from '../../../shared/session';
import { FormSheet, useZodForm, type SheetControl } from '../../../shared/ui';
import { useAssignees } from '../hooks/useAssignees';
import { useBuildTask } from '../hooks/useBuildTask';
import { createTaskFormSchema, EMPTY_TASK_FORM, type TaskFormValues } from '../services/task-form';
import { TaskFormFields } from './TaskFormFields';

const NEW_ACTION: CorrectiveAction = {
  inspectionId: null,
  itemKey: null,
  hazardId: null,
  priorPhotoKeys: [],
  completedBy: null,
  verifiedAt: null,
  verifierName: null,
  reopenReason: null,
};

interface CorrectiveActionSheetProps extends SheetControl {
  portal: Portal;
  source: { inspectionId: string; itemKey: string } | { hazardId: string };
  initialValues: Partial<TaskFormValues>;
  /** Labels `initialValues.subcontractorId`. */
  companyName?: string | null;
  footer?: ReactNode;
  /** Receives a task that is not enqueued yet. */
  onSave(task: Task): void;
}

export function CorrectiveActionSheet({
  portal,
  source,
  initialValues,
  companyName,
  onSave,
  ...sheet
}: CorrectiveActionSheetProps): ReactNode {
  const { subcontractorId } = initialValues;
  const today = useToday();
  const assignees = useAssignees(portal.id);
  const buildTask = useBuildTask(portal.id);
  const form = useZodForm(createTaskFormSchema(assignees, { isCorrectiveAction: true }), {
    ...EMPTY_TASK_FORM,
    dueOn: addDays(today, 1),
    ...initialValues,
  });
  const correctiveAction = { ...NEW_ACTION, ...source };

  // The company's contact is the default assignee. The members may load after the form is created.
  const contactId = assignees.members.find(
    (member) => subcontractorId && member.subcontractorId === subcontractorId,
  )?.userId;
  useEffect(() => {
    if (contactId && !form.getValues('assigneeId')) {
      form.resetField('assigneeId', { defaultValue: contactId });
    }
  }, [form, contactId]);

  return (
    <FormSheet
      {...sheet}
      worksOffline
      title="Corrective action"
      form={form}
      submitLabel="Save action"
      onSubmit={async (values) => onSave({ ...(await buildTask(values)), correctiveAction })}
    >
      <TaskFormFields
        form={form}
        portal={portal}
        task={{ subcontractorId, companyName, correctiveAction }}
      />
    </FormSheet>
  );
}
