import type { Portal, Task } from '@toeboard/contracts';
import { addDays, PRIORITY_LABELS, REPEAT_LABELS } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../../shared/session';
import {
  Chip,
  ChipRow,
  createOptions,
  DateField,
  SegmentedField,
  Stack,
  TextField,
  type Form,
  type Option,
} from '../../../shared/ui';
import { DocumentPickerField } from '../../document/components/DocumentPickerField';
import { useMembers } from '../../portal/hooks/useMembers';
import { SubcontractorPickerField } from '../../subcontractor/components/SubcontractorPickerField';
import type { TaskFormValues } from '../services/task-form';
import { AssigneeField } from './AssigneeField';

const PRIORITY_OPTIONS = createOptions(PRIORITY_LABELS);
const REPEAT_OPTIONS = [{ value: null, label: 'Never' }, ...createOptions(REPEAT_LABELS)];
const DUE_DATE_SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];

function toOptions(value: string | null | undefined, label: string | null | undefined): Option[] {
  return value && label ? [{ value, label }] : [];
}

function DueDateField({ form }: { form: Form<TaskFormValues> }): ReactNode {
  const today = useToday();
  const dueOn = useWatch({ control: form.control, name: 'dueOn' });
  return (
    <Stack gap="sm">
      <DateField clearable control={form.control} name="dueOn" label="Due date" />
      <ChipRow>
        {DUE_DATE_SHORTCUTS.map(({ label, dayOffset }) => {
          const date = addDays(today, dayOffset);
          const selectDate = (): void =>
            form.setValue('dueOn', date, { shouldDirty: true, shouldValidate: true });
          return <Chip key={label} label={label} selected={date === dueOn} onPress={selectDate} />;
        })}
      </ChipRow>
    </Stack>
  );
}

interface TaskFormFieldsProps {
  form: Form<TaskFormValues>;
  portal: Portal;
  /** What is already known of the task, which names the initial choices. */
  task?: Partial<Task>;
}

export function TaskFormFields({ form, portal, task }: TaskFormFieldsProps): ReactNode {
  const { control } = form;
  const members = useMembers(portal.id).data ?? [];
  const repeat = useWatch({ control, name: 'repeat' });
  return (
    <>
      <TextField control={control} name="title" label="Title" placeholder="What needs doing?" />
      <TextField multiline control={control} name="description" label="Description" />
      <AssigneeField
        form={form}
        portal={portal}
        initialOptions={toOptions(task?.assigneeUserId ?? task?.assigneeTeamId, task?.assigneeName)}
      />
      <DueDateField form={form} />
      <SegmentedField
        control={control}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      {!task?.correctiveAction && (
        <SegmentedField
          control={control}
          name="repeat"
          label="Repeat"
          hint={repeat ? 'The next one is created when this one is done.' : undefined}
          options={REPEAT_OPTIONS}
        />
      )}
      {portal.modules.includes('subcontractors') && (
        <SubcontractorPickerField
          control={control}
          name="subcontractorId"
          label="Subcontractor"
          portalId={portal.id}
          initialOptions={[task, ...members].flatMap((source) =>
            toOptions(source?.subcontractorId, source?.companyName),
          )}
        />
      )}
      {portal.modules.includes('documents') && (
        <DocumentPickerField
          control={control}
          name="documentId"
          label="Document"
          portalId={portal.id}
          initialOptions={toOptions(task?.documentId, task?.documentTitle)}
        />
      )}
    </>
  );
}
