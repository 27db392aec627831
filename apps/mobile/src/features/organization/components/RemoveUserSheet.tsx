import { handOverQuerySchema, type HandOverQuery } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { useRead } from '../../../shared/api';
import { useMe } from '../../../shared/session';
import {
  FormSheet,
  PickerField,
  QueryView,
  Text,
  useZodForm,
  type PickerSource,
  type SheetControl,
} from '../../../shared/ui';
import { defineWorkloadRead } from '../services/organization-api';

interface RemoveUserSheetProps extends SheetControl {
  userId: string;
  displayName: string;
  /** The portal to remove the user from. Undefined means the whole organization. */
  portalId?: string;
  message: string;
  /** The users to whom open tasks can be reassigned. */
  assignees: PickerSource;
  onRemove(reassignment: HandOverQuery): Promise<void>;
}

export function RemoveUserSheet({
  userId,
  displayName,
  portalId,
  message,
  assignees,
  onRemove,
  ...sheet
}: RemoveUserSheetProps): ReactNode {
  const me = useMe();
  const workload = useRead(defineWorkloadRead(userId, portalId));
  const schema = handOverQuerySchema.refine(
    ({ reassignTo }) => reassignTo || !workload.data?.openTasks,
    { path: ['reassignTo'], message: 'Choose who takes the open tasks' },
  );
  const form = useZodForm(schema, { reassignTo: userId === me.id ? undefined : me.id });

  return (
    <FormSheet
      {...sheet}
      destructive
      title={`Remove ${displayName}?`}
      form={form}
      submitLabel="Remove"
      onSubmit={onRemove}
    >
      <Text color="muted">{message}</Text>
      <QueryView inline query={workload}>
        {({ openTasks }) =>
          openTasks > 0 ? (
            <PickerField
              {...assignees}
              control={form.control}
              name="reassignTo"
              label={`Who takes their ${counted(openTasks, 'open task')}?`}
              avatars="people"
              options={assignees.options.filter(({ value }) => value !== userId)}
              initialOptions={[{ value: me.id, label: me.displayName }]}
            />
          ) : (
            <Text color="muted">They have no open tasks to hand over.</Text>
          )
        }
      </QueryView>
    </FormSheet>
  );
}
