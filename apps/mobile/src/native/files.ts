import { Directory, File, UploadType } from 'expo-file-system';
import type { DeviceFiles, FileEntry, HttpResponse, Transfer } from '../shared/device';
import { deleteIfExists, resolveDirectory, resolveFile } from './paths';
import { writeAtomically } from './temporary-files';

/** In the message with which `downloadFileAsync` rejects a non-2xx response, on both platforms. */
const HTTP_ERROR_TEXT = 'response has status';

/** The native modules report an unknown total as -1. */
function toFraction(byteCount: number, totalBytes: number): number {
  return totalBytes > 0 ? Math.min(1, byteCount / totalBytes) : 0;
}

function listRecursively(directory: Directory, directoryPath: string): FileEntry[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    if (entry instanceof Directory) return listRecursively(entry, path);
    return { path, sizeBytes: entry.size, savedAt: entry.lastModified ?? 0 };
  });
}

/** `downloadFileAsync` discards the body of an error response, so the request is repeated for it. */
async function fetchErrorResponse({ url, headers, signal }: Transfer): Promise<HttpResponse> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) return { status: response.status, body: await response.text() };
  await response.body?.cancel();
  throw new Error(`Download of ${url} failed with a transient HTTP error`);
}

export const files: DeviceFiles = {
  async save({ uri }, path) {
    await writeAtomically(resolveFile(path), (temporaryFile) => new File(uri).copy(temporaryFile));
  },

  async getUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },

  async list(path) {
    const directory = resolveDirectory(path);
    return directory.exists ? listRecursively(directory, path) : [];
  },

  async remove(path) {
    deleteIfExists(resolveFile(path));
    deleteIfExists(resolveDirectory(path));
  },

  async upload({ path, url, headers, mimeType, fields, signal, onProgress }) {
    const { status, body } = await resolveFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      // An iOS background session waits for connectivity instead of failing; the queue owns retries.
      sessionType: 'foreground',
      headers,
      mimeType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(toFraction(bytesSent, totalBytes)),
    });
    return { status, body };
  },

  async download(transfer) {
    const { path, url, headers, signal, onProgress } = transfer;
    try {
      await writeAtomically(resolveFile(path), (temporaryFile) =>
        File.downloadFileAsync(url, temporaryFile, {
          headers,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress(toFraction(bytesWritten, totalBytes)),
        }),
      );
      return { status: 200, body: '' };
    } catch (error) {
      if (String(error).includes(HTTP_ERROR_TEXT)) return fetchErrorResponse(transfer);
      throw error;
    }
  },
};
