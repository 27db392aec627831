import { useQueue, useUnsentEntries } from '../../../shared/offline';

/** Returns a function that removes from the queue the unsent uploads of photos that a draft dropped. */
export function useDiscardUploads(): (fileKeys: readonly string[]) => void {
  const queue = useQueue();
  const entries = useUnsentEntries();
  return (fileKeys) => {
    for (const { id, file } of entries) {
      if (file && fileKeys.includes(file.fileKey)) queue.discard(id);
    }
  };
}
