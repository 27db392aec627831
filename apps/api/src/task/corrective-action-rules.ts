import { TASK_ERRORS, type TaskFields } from '@toeboard/contracts';
import { findProofPhotos } from '@toeboard/shared';
import { eq } from 'drizzle-orm';
import type { UserChange } from '../change/change';
import { ConflictError, InvalidFieldError } from '../common/errors';
import {
  correctiveActions,
  taskPhotos,
  type CorrectiveActionRow,
  type TaskRow,
} from '../database/schema';
import type { FieldChange } from './task-history';

interface ActionUpdate {
  before: TaskRow;
  /** The task with the patch applied. Its photos are already stored. */
  after: TaskRow;
  hasPhotoChanges: boolean;
  reopenReason: string | undefined;
}

export function validateActionFields({ dueOn, repeat }: Partial<TaskFields>): void {
  if (!dueOn) throw new InvalidFieldError('dueOn', TASK_ERRORS.actionDueDateRequired);
  if (repeat) throw new InvalidFieldError('repeat', 'A corrective action cannot repeat');
}

/** Enforces the proof and reopening rules, and stores their state. Returns additional history events. */
export async function applyActionRules(
  { tx, grant }: UserChange,
  correctiveAction: CorrectiveActionRow,
  { before, after, hasPhotoChanges, reopenReason }: ActionUpdate,
): Promise<FieldChange[]> {
  validateActionFields(after);
  const wasDone = before.status === 'done';
  const isDone = after.status === 'done';
  if (wasDone && isDone && hasPhotoChanges) {
    throw new ConflictError('This action is done, so its photos cannot change.', 'proof_locked');
  }
  if (wasDone === isDone) return [];

  const photos = await tx.select().from(taskPhotos).where(eq(taskPhotos.taskId, after.id));
  const isAction = eq(correctiveActions.taskId, after.id);
  if (isDone) {
    if (findProofPhotos({ photos, correctiveAction }, grant.userId).length === 0) {
      throw new ConflictError('Add your own photo of the fix first.', 'proof_required');
    }
    await tx.update(correctiveActions).set({ completedBy: grant.userId }).where(isAction);
    return [];
  }

  if (!reopenReason) throw new InvalidFieldError('reopenReason', TASK_ERRORS.reopenReasonRequired);
  const priorPhotoKeys = photos.map(({ fileKey }) => fileKey);
  await tx
    .update(correctiveActions)
    .set({ priorPhotoKeys, reopenReason, completedBy: null, verifiedBy: null, verifiedAt: null })
    .where(isAction);
  return [{ field: 'reopenReason', oldValue: null, newValue: reopenReason }];
}
