import type { CreateDocument, Document, DocumentVersion, Portal } from '@toeboard/contracts';
import { buildUpload, type ApiClient, type FileContent } from './api-client';

/** Plain text starts no extraction job, which keeps tests fast. */
const DEFAULT_FILE: FileContent = { name: 'notes.txt', content: 'Keep clear of the load.' };

export type UploadedDocument = Document & { latestVersion: DocumentVersion };

export function uploadVersion(
  uploader: ApiClient,
  document: Pick<Document, 'id'>,
  file: FileContent = DEFAULT_FILE,
): Promise<DocumentVersion> {
  return uploader.post(`/documents/${document.id}/versions`, buildUpload(file));
}

/** Creates a document, and uploads its first version. */
export async function uploadDocument(
  uploader: ApiClient,
  portal: Pick<Portal, 'id'>,
  fields: Partial<CreateDocument> = {},
  file: FileContent = DEFAULT_FILE,
): Promise<UploadedDocument> {
  const route = `/portals/${portal.id}/documents`;
  const document = await uploader.post<Document>(route, { title: 'Crane Lift Plan', ...fields });
  await uploadVersion(uploader, document, file);
  return uploader.get(`/documents/${document.id}`);
}
