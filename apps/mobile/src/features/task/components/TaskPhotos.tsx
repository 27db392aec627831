import { MAX_TASK_PHOTOS, type TaskPhoto } from '@toeboard/contracts';
import type { TaskPermissions } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { PhotoStrip } from '../../../shared/files';
import { useMe } from '../../../shared/session';
import { Section, useConfirm, useToast } from '../../../shared/ui';
import { useTaskUpdates } from '../hooks/useTaskUpdates';
import type { LocalTask } from '../services/task-overlay';

interface TaskPhotosProps {
  task: LocalTask;
  permissions: TaskPermissions;
  title?: string;
  /** A subset of the task's photos. */
  photos?: readonly TaskPhoto[];
  canAdd?: boolean;
}

export function TaskPhotos({
  task,
  permissions,
  title = 'Photos',
  photos = task.photos,
  canAdd = true,
}: TaskPhotosProps): ReactNode {
  const me = useMe();
  const confirm = useConfirm();
  const toast = useToast();
  const { enqueueUpdate, addPhotos } = useTaskUpdates(task);
  const isLocked = Boolean(task.correctiveAction) && task.status === 'done';
  const isEditable = permissions.canSetStatus && !isLocked;
  if (photos.length === 0 && !(isEditable && canAdd)) return null;

  async function removePhoto({ fileKey }: TaskPhoto): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) enqueueUpdate({ patch: { removePhotoKeys: [fileKey] } });
  }

  return (
    <Section title={title}>
      {isEditable ? (
        <PhotoStrip
          photos={photos}
          maxCount={MAX_TASK_PHOTOS - (task.photos.length - photos.length)}
          canRemove={({ addedBy }) => permissions.canReopen || addedBy === me.id}
          onAdd={canAdd ? addPhotos : undefined}
          onRemove={(photo) => void removePhoto(photo).catch(toast.error)}
        />
      ) : (
        <PhotoStrip photos={photos} />
      )}
    </Section>
  );
}
