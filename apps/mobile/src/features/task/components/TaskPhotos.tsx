import { MAX_TASK_PHOTOS, type TaskPhoto } from '@toeboard/contracts';
import type { TaskPermissions } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { PhotoStrip, useEnqueueAttachments, type Attachment } from '../../../shared/files';
import { useMe } from '../../../shared/session';
import { Section, useConfirm, useToast } from '../../../shared/ui';
import { useTaskUpdates } from '../hooks/useTaskUpdates';
import type { LocalTask } from '../services/task-overlay';

interface TaskPhotosProps {
  task: LocalTask;
  permissions: TaskPermissions;
}

export function TaskPhotos({ task, permissions }: TaskPhotosProps): ReactNode {
  const me = useMe();
  const confirm = useConfirm();
  const toast = useToast();
  const enqueueAttachments = useEnqueueAttachments();
  const { enqueueUpdate } = useTaskUpdates(task);
  if (task.photos.length === 0 && !permissions.canSetStatus) return null;

  async function addPhotos(files: Attachment[]): Promise<void> {
    const storedFiles = await enqueueAttachments(files);
    enqueueUpdate({
      patch: {},
      addedPhotos: storedFiles.map((file) => ({ ...file, addedBy: me.id })),
    });
  }

  async function removePhoto({ fileKey }: TaskPhoto): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) enqueueUpdate({ patch: { removePhotoKeys: [fileKey] } });
  }

  return (
    <Section title="Photos">
      {permissions.canSetStatus ? (
        <PhotoStrip
          photos={task.photos}
          maxCount={MAX_TASK_PHOTOS}
          canRemove={({ addedBy }) => permissions.canReopen || addedBy === me.id}
          onAdd={addPhotos}
          onRemove={(photo) => void removePhoto(photo).catch(toast.error)}
        />
      ) : (
        <PhotoStrip photos={task.photos} />
      )}
    </Section>
  );
}
