import type { Answers } from '@toeboard/contracts';
import type { ReactNode } from 'react';
import {
  useDraftRecordStore,
  useEntryStatus,
  useQueue,
  useUnsentEntries,
  type QueueEntry,
} from '../../../../shared/offline';
import { Button, useToast } from '../../../../shared/ui';
import type { FinishedDraft, InspectionDraft } from '../../services/inspection-draft';

function omitPhotos(answers: Answers, uploads: readonly QueueEntry[]): Answers {
  const omittedKeys = uploads.map(({ file }) => file?.fileKey);
  return Object.fromEntries(
    Object.entries(answers).map(([key, answer]) => {
      const photos = answer.photos.filter(({ fileKey }) => !omittedKeys.includes(fileKey));
      return [key, { ...answer, photos }];
    }),
  );
}

/** Turns a rejected inspection back into a draft, without the photos that were rejected. */
export function RestoreDraftButton({ entry }: { entry: QueueEntry<FinishedDraft> }): ReactNode {
  const queue = useQueue();
  const store = useDraftRecordStore<InspectionDraft>();
  const toast = useToast();
  const { rejection } = useEntryStatus(entry);
  const uploads = useUnsentEntries().filter(({ id }) => entry.dependsOn.includes(id));
  // Discarding `entry` would also discard its pending uploads.
  if (!rejection || uploads.some(({ state }) => state === 'pending')) return null;

  function restoreDraft(): void {
    const { input } = entry;
    try {
      store.saveRecord(input.id, { ...input, answers: omitPhotos(input.answers, uploads) });
      queue.discard(entry.id);
    } catch (error) {
      toast.error(error);
    }
  }

  return <Button icon="edit-2" label="Correct and finish again" onPress={restoreDraft} />;
}
