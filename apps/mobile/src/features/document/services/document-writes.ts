import type { CreateDocument } from '@toeboard/contracts';
import { defineQueuedWrite } from '../../../shared/offline';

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
