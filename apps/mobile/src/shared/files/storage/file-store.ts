import pLimit from 'p-limit';
import type { Api } from '../../api';
import type { Device } from '../../device';

export const MAX_CACHE_BYTES = 200 * 2 ** 20;
/** Browsers open six HTTP/1.1 connections per host; API calls need the other two. */
const MAX_CONCURRENT_DOWNLOADS = 4;

const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);

interface FileStoreOptions {
  device: Pick<Device, 'files' | 'runExclusive'>;
  api: Pick<Api, 'download'>;
  /** The data directory of the current user and organization. */
  directory: string;
  /** The path of a file whose upload is still in the queue. */
  getQueuedPath(fileKey: string): string | undefined;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

interface LocalFile {
  path: string;
  uri: string;
}

/** Local copies of stored files. The content of a `fileKey` is immutable, so none goes stale. */
export interface FileStore {
  /** Returns the local copy, downloading it into the evictable cache if there is none. */
  fetchFile(fileKey: string, options?: DownloadOptions): Promise<LocalFile>;
  /** Stores a copy that is exempt from eviction and from the purge on an access change. */
  pinFile(fileKey: string, options?: DownloadOptions): Promise<void>;
  /** Deletes the pinned copy and the cached copy. */
  removeFile(fileKey: string): Promise<void>;
  listPinnedFiles(): Promise<{ fileKey: string; sizeBytes: number }[]>;
}

export function createFileStore(options: FileStoreOptions): FileStore {
  const { device, api, directory, getQueuedPath } = options;
  const { files } = device;
  const cacheDirectory = `${directory}/cache`;
  const pinnedDirectory = `${directory}/pinned`;
  const getCachePath = (fileKey: string): string => `${cacheDirectory}/${fileKey}`;
  const getPinnedPath = (fileKey: string): string => `${pinnedDirectory}/${fileKey}`;

  function withFileLock<Result>(fileKey: string, task: () => Promise<Result>): Promise<Result> {
    return device.runExclusive(getCachePath(fileKey), task);
  }

  async function findFile(path: string | undefined): Promise<LocalFile | undefined> {
    const uri = path && (await files.getUri(path));
    return path && uri ? { path, uri } : undefined;
  }

  async function evictOldestFiles(): Promise<void> {
    const newestFirst = (await files.list(cacheDirectory)).sort((a, b) => b.savedAt - a.savedAt);
    let totalBytes = 0;
    for (const { path, sizeBytes } of newestFirst) {
      totalBytes += sizeBytes;
      if (totalBytes > MAX_CACHE_BYTES) await files.remove(path);
    }
  }

  /** Returns false when there is no cached or queued copy to read. */
  async function copyLocalFile(fileKey: string, destinationPath: string): Promise<boolean> {
    const source =
      (await findFile(getCachePath(fileKey))) ?? (await findFile(getQueuedPath(fileKey)));
    if (!source) return false;
    try {
      await files.save(source, destinationPath);
      return true;
    } catch {
      // The queue deletes its copy as soon as the upload is acknowledged.
      return false;
    }
  }

  async function ensureFile(
    fileKey: string,
    path: string,
    downloadOptions?: DownloadOptions,
  ): Promise<LocalFile> {
    const existing = await findFile(path);
    if (existing) return existing;
    if (!(await copyLocalFile(fileKey, path))) {
      await limitDownloads(async () => {
        // Eviction lists the whole cache, so a burst of downloads runs it only once.
        if (limitDownloads.activeCount === 1) await evictOldestFiles();
        await api.download(`/files/${fileKey}`, { ...downloadOptions, path });
      });
    }
    const created = await findFile(path);
    if (!created) throw new Error(`File ${path} was deleted immediately after it was written`);
    return created;
  }

  return {
    fetchFile: (fileKey, downloadOptions) =>
      withFileLock(fileKey, async () => {
        const pinned = await findFile(getPinnedPath(fileKey));
        return pinned ?? ensureFile(fileKey, getCachePath(fileKey), downloadOptions);
      }),

    pinFile: (fileKey, downloadOptions) =>
      withFileLock(fileKey, async () => {
        await ensureFile(fileKey, getPinnedPath(fileKey), downloadOptions);
      }),

    removeFile: (fileKey) =>
      withFileLock(fileKey, async () => {
        await files.remove(getPinnedPath(fileKey));
        await files.remove(getCachePath(fileKey));
      }),

    async listPinnedFiles() {
      const pinnedFiles = await files.list(pinnedDirectory);
      return pinnedFiles.map(({ path, sizeBytes }) => ({
        fileKey: path.slice(pinnedDirectory.length + 1),
        sizeBytes,
      }));
    },
  };
}
