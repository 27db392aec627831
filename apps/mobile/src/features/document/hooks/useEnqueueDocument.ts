import type { PickedFile } from '../../../shared/device';
import { useQueue } from '../../../shared/offline';
import {
  createDocumentWrite,
  uploadFirstVersionWrite,
  type NewDocument,
} from '../services/document-writes';

type EnqueueDocument = (fields: Omit<NewDocument, 'id'>, file: PickedFile) => Promise<string>;

/**
 * Returns a function that queues a document with its first version, and resolves to the document's
 * id. A later queued write that contains that id is sent after the upload.
 */
export function useEnqueueDocument(): EnqueueDocument {
  const queue = useQueue();

  return async (fields, file) => {
    const document = { ...fields, id: queue.newId() };
    const creation = queue.enqueue(createDocumentWrite, document);
    try {
      await queue.enqueueUpload(uploadFirstVersionWrite, document, file);
    } catch (error) {
      queue.discard(creation.id);
      throw error;
    }
    return document.id;
  };
}
