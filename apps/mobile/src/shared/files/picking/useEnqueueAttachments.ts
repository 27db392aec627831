import type { StoredFile } from '@toeboard/contracts';
import { useCallback, useState } from 'react';
import { useQueue } from '../../offline';
import type { Attachment } from '../file-metadata';

/**
 * Returns a function that enqueues an upload for each picked file and passes stored files through,
 * in order. Submitting a form again after a failure reuses the uploads of the first attempt.
 */
export function useEnqueueAttachments(): (files: readonly Attachment[]) => Promise<StoredFile[]> {
  const queue = useQueue();
  const [enqueuedByUri] = useState(() => new Map<string, StoredFile>());

  return useCallback(
    async (files) => {
      const storedFiles: StoredFile[] = [];
      for (const file of files) {
        if ('uri' in file) {
          const stored = enqueuedByUri.get(file.uri) ?? (await queue.enqueueAttachment(file));
          enqueuedByUri.set(file.uri, stored);
          storedFiles.push(stored);
        } else {
          storedFiles.push(file);
        }
      }
      return storedFiles;
    },
    [queue, enqueuedByUri],
  );
}
