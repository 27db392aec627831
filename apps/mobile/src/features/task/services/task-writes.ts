import {
  taskFieldsSchema,
  type StoredFile,
  type Task,
  type TaskPhoto,
  type UpdateTask,
} from '@toeboard/contracts';
import { TASK_STATUS_LABELS } from '@toeboard/shared';
import { defineQueuedWrite, type WriteRequest } from '../../../shared/offline';

export interface TaskUpdate {
  /** The task as the user saw it, for lists that do not contain it yet. */
  task: Task;
  patch: Omit<UpdateTask, 'addPhotoKeys'>;
  /** The expected values of the fields that the server derives from `patch`. */
  derived?: Partial<Task>;
  addedPhotos?: TaskPhoto[];
  /** Verifies a corrective action. `patch` is empty. */
  isVerification?: boolean;
}

function describeUpdate({ task, patch, addedPhotos }: TaskUpdate): string {
  if (patch.status) return `Set "${task.title}" to ${TASK_STATUS_LABELS[patch.status]}`;
  if (addedPhotos) return `Add photos to "${task.title}"`;
  if (patch.removePhotoKeys) return `Remove a photo from "${task.title}"`;
  return `Edit "${task.title}"`;
}

function getCreationRoute({ portalId, correctiveAction }: Task): string {
  if (!correctiveAction) return `/portals/${portalId}/tasks`;
  const { inspectionId, hazardId } = correctiveAction;
  return inspectionId ? `/inspections/${inspectionId}/actions` : `/hazards/${hazardId}/actions`;
}

/** Gives a new corrective action the photos of its finding, which do not count as proof. */
export function addFindingPhotos(task: Task, photos: readonly StoredFile[]): Task {
  const priorPhotoKeys = photos.map(({ fileKey }) => fileKey);
  return {
    ...task,
    photos: photos.map((photo) => ({ ...photo, addedBy: task.createdBy })),
    correctiveAction: task.correctiveAction && { ...task.correctiveAction, priorPhotoKeys },
  };
}

export const createTaskWrite = defineQueuedWrite('task.create', (task: Task) => ({
  label: `New task "${task.title}"`,
  preview: task.description || undefined,
  method: 'post',
  route: getCreationRoute(task),
  body: {
    id: task.id,
    ...taskFieldsSchema.parse(task),
    photoKeys: task.photos.map(({ fileKey }) => fileKey),
    itemKey: task.correctiveAction?.itemKey ?? undefined,
  },
  invalidates: task.correctiveAction?.hazardId ? ['task', 'hazard'] : ['task'],
}));

function buildPatchRequest(update: TaskUpdate): WriteRequest {
  return {
    label: describeUpdate(update),
    preview:
      [update.patch.title, update.patch.description, update.patch.reopenReason]
        .filter(Boolean)
        .join('\n') || undefined,
    method: 'patch',
    route: `/tasks/${update.task.id}`,
    body: { ...update.patch, addPhotoKeys: update.addedPhotos?.map(({ fileKey }) => fileKey) },
    invalidates: ['task'],
  };
}

function buildVerificationRequest({ id, title, completedAt }: Task): WriteRequest {
  return {
    label: `Verify "${title}"`,
    method: 'post',
    route: `/tasks/${id}/verify`,
    body: { completedAt },
    invalidates: ['task'],
  };
}

export const updateTaskWrite = defineQueuedWrite('task.update', (update: TaskUpdate) =>
  update.isVerification ? buildVerificationRequest(update.task) : buildPatchRequest(update),
);
