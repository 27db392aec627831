import type { Task, TaskPhoto } from '@toeboard/contracts';

interface PhotographedTask<Photo> {
  photos: readonly Photo[];
  correctiveAction: { priorPhotoKeys: readonly string[] } | null;
}

/** Proof is a photo that `userId` added since the action was raised or last reopened. */
export function findProofPhotos<Photo extends Pick<TaskPhoto, 'fileKey' | 'addedBy'>>(
  { photos, correctiveAction }: PhotographedTask<Photo>,
  userId: string | null | undefined,
): Photo[] {
  if (!correctiveAction) return [];
  return photos.filter(
    ({ fileKey, addedBy }) =>
      addedBy === userId && !correctiveAction.priorPhotoKeys.includes(fileKey),
  );
}

export function isAwaitingVerification({ status, correctiveAction }: Task): boolean {
  return status === 'done' && correctiveAction?.verifiedAt === null;
}
