import type { ReactNode } from 'react';
import {
  useDraftRecordStore,
  useEntryStatus,
  useQueue,
  useUnsentEntries,
  type QueueEntry,
} from '../../../../shared/offline';
import { Button, useToast } from '../../../../shared/ui';
import {
  omitPhotos,
  type FinishedDraft,
  type InspectionDraft,
} from '../../services/inspection-draft';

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
    const rejectedKeys = uploads.flatMap(({ file }) => file?.fileKey ?? []);
    try {
      store.saveRecord(input.id, { ...input, answers: omitPhotos(input.answers, rejectedKeys) });
      queue.discard(entry.id);
    } catch (error) {
      toast.error(error);
    }
  }

  return <Button icon="edit-2" label="Correct and finish again" onPress={restoreDraft} />;
}
