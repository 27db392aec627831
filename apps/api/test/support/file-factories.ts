import type { StoredFile } from '@toeboard/contracts';
import { buildUpload, type ApiClient, type FileContent } from './api-client';
import { buildJpeg } from './sample-files';

/** Uploads a photo, by default a plain JPEG, and returns its file key. */
export async function uploadPhoto(
  uploader: ApiClient,
  { name = 'photo.jpg', content }: Partial<FileContent> = {},
): Promise<string> {
  const upload = buildUpload({ name, content: content ?? (await buildJpeg()) });
  return (await uploader.post<StoredFile>('/files', upload)).fileKey;
}
