import type {
  CreateDocument,
  Document,
  ReadRequest,
  SetReadRequest,
  UpdateDocument,
} from '@toeboard/contracts';
import type { Api } from '../../../shared/api';
import { defineQueuedWrite, type QueueEntry } from '../../../shared/offline';

export interface NewDocument extends CreateDocument {
  id: string;
  portalId: string;
}

export const createDocumentWrite = defineQueuedWrite(
  'document.create',
  ({ portalId, ...body }: NewDocument) => ({
    label: `Add document "${body.title}"`,
    method: 'post',
    route: `/portals/${portalId}/documents`,
    body,
    // Lists show a document only once it has a file.
    invalidates: [],
  }),
);

export const uploadFirstVersionWrite = defineQueuedWrite(
  'document.uploadFirstVersion',
  ({ id, title }: NewDocument) => ({
    label: `Upload "${title}"`,
    method: 'post',
    route: `/documents/${id}/versions`,
    // Makes every later write that names the document wait for its file.
    body: { id },
    invalidates: ['document'],
  }),
);

export const uploadVersionWrite = defineQueuedWrite(
  'document.uploadVersion',
  ({ id, title }: Pick<Document, 'id' | 'portalId' | 'title'>) => ({
    label: `New version of "${title}"`,
    method: 'post',
    route: `/documents/${id}/versions`,
    invalidates: ['document'],
  }),
);

interface Confirmation extends Pick<Document, 'id' | 'title'> {
  version: number;
}

export const confirmReadWrite = defineQueuedWrite(
  'document.confirmRead',
  ({ id, title, version }: Confirmation) => ({
    label: `Confirm that you read version ${version} of "${title}"`,
    method: 'post',
    route: `/documents/${id}/confirmations`,
    body: { version },
    invalidates: ['document'],
  }),
);

/** Returns the queued confirmation of `document`'s current version. */
export function findConfirmation(
  entries: readonly QueueEntry<Confirmation>[],
  { id, currentVersion }: Document,
): QueueEntry<Confirmation> | undefined {
  return entries.find(({ input }) => input.id === id && input.version === currentVersion);
}

export function updateDocument(
  api: Api,
  { id, ...patch }: UpdateDocument & { id: string },
): Promise<Document> {
  return api.patch(`/documents/${id}`, patch);
}

export function deleteDocument(api: Api, documentId: string): Promise<void> {
  return api.delete(`/documents/${documentId}`);
}

export function restoreDocument(api: Api, documentId: string): Promise<Document> {
  return api.post(`/documents/${documentId}/restore`);
}

export function setReadRequest(
  api: Api,
  { documentId, ...body }: SetReadRequest & { documentId: string },
): Promise<ReadRequest> {
  return api.put(`/documents/${documentId}/read-request`, body);
}

export function remindReaders(api: Api, documentId: string): Promise<void> {
  return api.post(`/documents/${documentId}/read-request/reminders`);
}
