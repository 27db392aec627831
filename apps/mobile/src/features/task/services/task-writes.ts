import { taskFieldsSchema, type Task, type TaskPhoto, type UpdateTask } from '@toeboard/contracts';
import { TASK_STATUS_LABELS } from '@toeboard/shared';
import { defineQueuedWrite } from '../../../shared/offline';

export interface TaskUpdate {
  /** The task as the user saw it, for lists that do not contain it yet. */
  task: Task;
  patch: Omit<UpdateTask, 'addPhotoKeys'>;
  /** The expected values of the fields that the server derives from `patch`. */
  derived?: Partial<Task>;
  addedPhotos?: TaskPhoto[];
}

function describeUpdate({ task, patch, addedPhotos }: TaskUpdate): string {
  if (patch.status) return `Set "${task.title}" to ${TASK_STATUS_LABELS[patch.status]}`;
  if (addedPhotos) return `Add photos to "${task.title}"`;
  if (patch.removePhotoKeys) return `Remove a photo from "${task.title}"`;
  return `Edit "${task.title}"`;
}

export const createTaskWrite = defineQueuedWrite('task.create', (task: Task) => ({
  label: `New task "${task.title}"`,
  preview: task.description || undefined,
  method: 'post',
  route: `/portals/${task.portalId}/tasks`,
  body: {
    id: task.id,
    ...taskFieldsSchema.parse(task),
    photoKeys: task.photos.map(({ fileKey }) => fileKey),
  },
  invalidates: ['task'],
}));

export const updateTaskWrite = defineQueuedWrite('task.update', (update: TaskUpdate) => ({
  label: describeUpdate(update),
  preview: [update.patch.title, update.patch.description].filter(Boolean).join('\n') || undefined,
  method: 'patch',
  route: `/tasks/${update.task.id}`,
  body: { ...update.patch, addPhotoKeys: update.addedPhotos?.map(({ fileKey }) => fileKey) },
  invalidates: ['task'],
}));
