import type { CorrectiveAction } from '@toeboard/contracts';
import { findProofPhotos, isTaskOpen, type TaskPermissions } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { usePickFiles } from '../../../shared/files';
import { useMe } from '../../../shared/session';
import { Button, Notice, Stack, Text, useToast } from '../../../shared/ui';
import { useTaskUpdates } from '../hooks/useTaskUpdates';
import type { LocalTask } from '../services/task-overlay';
import { StatusButtons } from './StatusButtons';
import { TaskPhotos } from './TaskPhotos';
import { Verification } from './Verification';

function AddProofButton({ task }: { task: LocalTask }): ReactNode {
  const toast = useToast();
  const pickFiles = usePickFiles();
  const { addPhotos } = useTaskUpdates(task);

  async function addProof(): Promise<void> {
    const photos = await pickFiles({ title: 'Add proof', photosOnly: true });
    if (photos.length > 0) await addPhotos(photos);
  }

  return (
    <Stack gap="sm">
      <Text variant="detail" color="muted">
        To mark this done, first add a photo of the fix.
      </Text>
      <Button icon="camera" label="Add proof" onPress={() => void addProof().catch(toast.error)} />
    </Stack>
  );
}

interface ActionProofProps {
  task: LocalTask;
  action: CorrectiveAction;
  permissions: TaskPermissions;
}

/** A corrective action's photos before and after the fix, followed by its next step. */
export function ActionProof({ task, action, permissions }: ActionProofProps): ReactNode {
  const me = useMe();
  const isOpen = isTaskOpen(task);
  const proofPhotos = findProofPhotos(task, action.completedBy ?? me.id);
  const otherPhotos = task.photos.filter((photo) => !proofPhotos.includes(photo));
  const hasProof = proofPhotos.length > 0;

  return (
    <>
      {isOpen && action.reopenReason && (
        <Notice tone="warning" icon="rotate-ccw" title="Reopened" message={action.reopenReason} />
      )}
      <TaskPhotos task={task} permissions={permissions} photos={otherPhotos} canAdd={false} />
      {hasProof && (
        <TaskPhotos title="Proof" task={task} permissions={permissions} photos={proofPhotos} />
      )}
      {task.status === 'done' ? (
        <Verification task={task} action={action} canVerify={permissions.canReopen} />
      ) : (
        <StatusButtons
          task={task}
          permissions={permissions}
          prerequisite={hasProof ? undefined : <AddProofButton task={task} />}
        />
      )}
    </>
  );
}
