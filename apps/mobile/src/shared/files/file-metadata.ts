import { FILE_TYPES, type StoredFile } from '@toeboard/contracts';
import { joinDetails } from '@toeboard/shared';
import type { PickedFile } from '../device';

/** A file that was just picked, or one that has a `fileKey` (queued or on the server). */
export type Attachment = PickedFile | StoredFile;

/** The minimum needed to locate a file's content. */
export type FileSource = Pick<PickedFile, 'uri'> | Pick<StoredFile, 'fileKey'>;

export type FileKind = 'pdf' | 'image' | 'other';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MIME_TYPES = new Map<string, string>(Object.entries(FILE_TYPES));

/** Lower case, without the dot. Empty when `fileName` has no extension. */
function getExtension(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

/** Pickers report an empty or generic MIME type for many formats, so the extension has priority. */
export function inferMimeType({ fileName, mimeType }: PickedFile): string {
  return MIME_TYPES.get(getExtension(fileName)) ?? mimeType;
}

export function getFileKind(mimeType: string): FileKind {
  if (mimeType === FILE_TYPES.pdf) return 'pdf';
  return mimeType.startsWith('image/') ? 'image' : 'other';
}

export function getSourceId(source: FileSource): string {
  return 'uri' in source ? source.uri : source.fileKey;
}

/** `820 KB`, `1.4 MB`. Binary units, like the upload limit. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

/** `PDF · 1.4 MB`. */
export function formatFileSummary({ fileName, sizeBytes }: Attachment): string {
  const parts = [getExtension(fileName).toUpperCase(), formatFileSize(sizeBytes)];
  return joinDetails(parts);
}
